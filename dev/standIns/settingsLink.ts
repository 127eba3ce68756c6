const SHOWN_MS = 6_000;

/** A page can't open the browser's settings, so this says where they are. */
export async function openSettings(): Promise<void> {
  const note = document.createElement('p');
  note.role = 'status';
  note.textContent = 'On a phone, this opens Settings. Here, use the icon beside the address bar.';
  note.style.cssText = `position: fixed; inset: 8px 8px auto; z-index: 10000; padding: 12px;
    border-radius: 12px; background: white; color: black; font: 14px system-ui; pointer-events: none`;
  document.body.append(note);
  setTimeout(() => note.remove(), SHOWN_MS);
}
