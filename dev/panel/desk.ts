import { DESK_PATH } from './deskTypes';

/** Asks the panel's own endpoints, which cutting the phone's signal does not touch. */
export async function askDesk<Answer>(path: string, body?: object): Promise<Answer> {
  const post = body && {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await fetch(`${DESK_PATH}/${path}`, post).catch(() => null);
  const answer = await response?.json().catch(() => null);
  if (response?.ok && answer) return answer;
  throw new Error(answer?.message ?? 'The demo isn’t answering. Is npm run dev still running?');
}

/** Not from a hidden page, nor from a browser that has itself been taken offline. */
export function mayPoll(): boolean {
  return !document.hidden && navigator.onLine;
}
