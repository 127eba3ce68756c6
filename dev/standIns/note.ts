const SHOWN_MS = 6_000;

/** Says what a phone would have done, where a browser can't do it. */
export function showNote(text: string): void {
  const note = document.createElement('p');
  note.role = 'status';
  note.textContent = text;
  note.style.cssText = `position: fixed; inset: 8px 8px auto; z-index: 10000; padding: 12px;
    border-radius: 12px; background: white; color: black; font: 14px system-ui; pointer-events: none`;
  document.body.append(note);
  setTimeout(() => note.remove(), SHOWN_MS);
}
