import { z } from 'zod';

/** Every way in which the phone or the server says no, as [HTTP status, words for a driver]. */
const CATALOGUE = {
  malformed_request: [400, 'The request could not be read.'],
  wrong_credentials: [401, 'Wrong email or password.'],
  session_expired: [401, 'Your sign-in has expired. Sign in again; your work is still saved.'],
  account_not_active: [403, 'Access blocked: account not active. Ask your dairy to restore it.'],
  no_dairy: [403, 'Access blocked: no dairy linked. Ask your dairy to link your account.'],
  not_found: [404, 'There is nothing here.'],
  too_large: [413, 'The request is too large.'],
  invalid_input: [422, 'Something in the request is not valid.'],
  too_many_attempts: [429, 'Too many attempts. Wait a few minutes, then try again.'],
  internal_error: [500, 'Something went wrong on the server. Try again soon.'],
  unavailable: [503, 'The server is not available. Try again soon.'],
  phone_full: [507, 'Your phone is too full to save this. Free some space, then try again.'],
  not_saved: [500, 'This could not be saved on your phone. Try again, or restart the phone.'],
  id_reused: [409, 'Something else was already saved in this item’s place.'],

  unknown_run: [422, 'This run is not one of yours.'],
  run_cancelled: [409, 'The dairy has cancelled this run.'],
  run_finished: [409, 'This run is already finished.'],
  run_already_active: [409, 'This run is already under way.'],
  run_not_started: [409, 'Start this run first.'],
  run_paused: [409, 'This run is paused. Resume it first.'],
  another_run_active: [409, 'Another run is active. Pause or finish it first.'],
  stops_remaining: [409, 'Some stops are still to do.'],

  unknown_stop: [422, 'This stop is not on your run.'],
  stop_confirmed: [409, 'This stop is already confirmed.'],
  stop_not_pending: [409, 'Only a stop that you have not reached can be skipped.'],
  note_required: [422, 'Say why the count is different.'],

  unknown_keg: [422, 'Unknown keg'],
  ambiguous_code: [422, 'More than one keg matches. Type the code with its hyphens.'],
  already_scanned: [409, 'Already scanned'],
  keg_retired: [409, 'This keg is retired.'],
  keg_not_loaded: [409, 'This keg was not loaded onto the van.'],
  keg_empty: [409, 'This keg is an empty that you collected on this run.'],
  keg_already_here: [409, 'This keg is already at this venue.'],
  wrong_venue: [409, 'This keg is recorded at another venue.'],
  keg_not_at_venue: [409, 'This keg is not recorded at this venue.'],
  keg_moved: [409, 'This keg has already been moved by someone else.'],

  unknown_scan: [422, 'That scan was not counted, so there is nothing to undo.'],
  already_undone: [409, 'That scan is already undone.'],
  scan_superseded: [409, 'This keg has moved since, so that scan can’t be undone.'],

  unknown_issue: [422, 'The problem that this photo belongs to was not saved.'],
  unknown_photo: [422, 'The photo for this message was not saved.'],
  photo_limit: [409, 'No more photos can be added here.'],
  photo_removed: [409, 'This photo was removed.'],
  photo_damaged: [422, 'This photo is damaged and can’t be opened.'],
  photo_too_large: [422, 'This photo is too large.'],
  storage_full: [507, 'The server has no room for photos just now.'],

  unknown_conversation: [422, 'You can’t message this contact.'],
} as const satisfies Record<string, readonly [number, string]>;

export type ErrorCode = keyof typeof CATALOGUE;

/** `error` is any text here, so that an older app can still show a newer server's message. */
export const errorBodySchema = z.object({ error: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorBodySchema>;

export interface Refusal extends ErrorBody {
  error: ErrorCode;
}

export function refusal(error: ErrorCode, message: string = CATALOGUE[error][1]): Refusal {
  return { error, message };
}

export function isRefusal(value: object): value is Refusal {
  return 'error' in value;
}

export function statusOf(error: ErrorCode): number {
  return CATALOGUE[error][0];
}

/** Sending the same write again can never change these answers. */
export function isPermanent(status: number): boolean {
  return status === 409 || status === 422;
}

/** Names the first field that is wrong, and why. */
export function invalidInput({ issues: [issue] }: z.ZodError): Refusal {
  const message = issue?.path.length ? `${issue.path.join('.')}: ${issue.message}` : issue?.message;
  return refusal('invalid_input', message);
}
