/** The photos table. Every function here runs under the row rules. */
import { refuseIfFull, type PhotoTarget } from '@/domain/photos/target';
import { fieldsOf, type PhotoDetails } from '@/domain/photos/wire';
import type { Queryable } from '@/server/db/pool';
import { statement } from '@/server/db/statement';
import { ApiError } from '@/server/http/apiError';
import { isOwnConversation } from '@/server/messages/conversations';

const IDENTITY = ['sha256', 'stopId', 'issueId', 'conversationId'] as const;
type PhotoRow = Record<(typeof IDENTITY)[number] | 'storagePath', string | null>;

// Seeded apart from the lock that a driver's records take, so that a scan never waits on it.
const lockDriverPhotos = statement(
  'SELECT pg_advisory_xact_lock(uuid_hash_extended(current_driver_id(), 1))',
);
const readPhoto = statement<PhotoRow>(`
  SELECT sha256, stop_id AS "stopId", issue_id AS "issueId", conversation_id AS "conversationId",
    storage_path AS "storagePath"
  FROM photos WHERE id = $1`);
const readStop = statement('SELECT FROM stops WHERE id = $1');
const readIssue = statement('SELECT FROM issues WHERE id = $1 AND stop_id = $2');
const readHeld = statement(`
  SELECT FROM photos WHERE stop_id = $1 AND issue_id IS NOT DISTINCT FROM $2 AND removed_at IS NULL`);
const readOwnChatPhoto = statement(`
  SELECT FROM photos
  WHERE conversation_id = $1 AND storage_path = $2 AND driver_id = current_driver_id()`);
const insertPhoto = statement(`
  INSERT INTO photos (id, storage_path, taken_at, sha256, stop_id, issue_id, conversation_id)
  VALUES ($1, $2, least($3, now()), $4, $5, $6, $7) ON CONFLICT DO NOTHING RETURNING id`);
const insertTombstone = statement(`
  INSERT INTO photos (id, removed_at) VALUES ($1, now()) ON CONFLICT DO NOTHING RETURNING id`);
const markRemoved = statement(`
  UPDATE photos SET storage_path = NULL, removed_at = coalesce(removed_at, now())
  WHERE id = $1 RETURNING id`);

const found = async (rows: Promise<unknown[]>): Promise<boolean> => (await rows).length > 0;

async function checkTarget(db: Queryable, target: PhotoTarget): Promise<void> {
  if (target.kind === 'chat') {
    if (await isOwnConversation(db, target.conversationId)) return;
    throw new ApiError('unknown_conversation');
  }
  const issueId = target.kind === 'issue' ? target.issueId : null;
  if (!(await found(readStop(db, target.stopId)))) throw new ApiError('unknown_stop');
  if (issueId && !(await found(readIssue(db, issueId, target.stopId)))) {
    throw new ApiError('unknown_issue');
  }
  const full = refuseIfFull(target, (await readHeld(db, target.stopId, issueId)).length);
  if (full) throw new ApiError(full.error, full.message);
}

/** Where this very photo is already stored, or null if it may be added. Throws its refusal. */
export async function judgePhoto(db: Queryable, photo: PhotoDetails): Promise<string | null> {
  // Without the lock, a repeat that overlaps its first copy could count that against the limit.
  const [, [earlier]] = await Promise.all([lockDriverPhotos(db), readPhoto(db, photo.id)]);
  if (!earlier) {
    await checkTarget(db, photo.target);
    return null;
  }
  if (!earlier.storagePath) throw new ApiError('photo_removed');
  const fields = fieldsOf(photo);
  if (IDENTITY.some((key) => earlier[key] !== (fields[key] ?? null)))
    throw new ApiError('id_reused');
  return earlier.storagePath;
}

/** Gives the path that stands, which is an earlier copy's if that got here first. */
export async function addPhotoRow(
  db: Queryable,
  photo: PhotoDetails,
  path: string,
): Promise<string> {
  const earlier = await judgePhoto(db, photo);
  if (earlier) return earlier;
  const fields = fieldsOf(photo);
  const identity = IDENTITY.map((key) => fields[key] ?? null);
  if (await found(insertPhoto(db, photo.id, path, photo.takenAt, ...identity))) return path;
  throw new ApiError('id_reused');
}

/** Leaves a tombstone, and gives the path of the file that is no longer wanted, if there is one. */
export async function removePhotoRow(db: Queryable, id: string): Promise<string | null> {
  const [, [photo]] = await Promise.all([lockDriverPhotos(db), readPhoto(db, id)]);
  if (await found(photo ? markRemoved(db, id) : insertTombstone(db, id))) {
    return photo?.storagePath ?? null;
  }
  throw new ApiError('unknown_photo', 'This photo is not one of yours.');
}

export async function findPhotoPath(db: Queryable, id: string): Promise<string | null> {
  const [photo] = await readPhoto(db, id);
  return photo?.storagePath ?? null;
}

export function isOwnChatPhoto(
  db: Queryable,
  conversationId: string,
  photoPath: string,
): Promise<boolean> {
  return found(readOwnChatPhoto(db, conversationId, photoPath));
}
