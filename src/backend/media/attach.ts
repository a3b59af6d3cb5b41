import type {Db} from '../db/tables';
import {Refusal} from '../http/refusal';

/** An alert or a clue may only show a photo that its author uploaded. */
export async function requireOwnPhoto(
  db: Db,
  photoRef: string | null | undefined,
  userId: string,
): Promise<void> {
  if (!photoRef) return;
  const photo = await db
    .selectFrom('photos')
    .select('id')
    .where('id', '=', photoRef)
    .where('ownerId', '=', userId)
    .executeTakeFirst();
  if (!photo) {
    throw new Refusal('invalid_request', 'The photo has not been uploaded.');
  }
}
