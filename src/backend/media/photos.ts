import {sql, type SqlBool} from 'kysely';
import {nanoid} from 'nanoid';
import {DAY_MS} from '../../common/time';
import {lockUser} from '../db/locks';
import type {Tx} from '../db/store';
import type {Db} from '../db/tables';
import {Refusal} from '../http/refusal';

/** How long an upload waits for the alert or clue that will show it. */
export const UNUSED_PHOTO_MS = DAY_MS;

/** Of a row of `photos`: an alert or clue that meets the condition shows it. */
function isShownBy(condition = sql<SqlBool>`true`) {
  return sql<SqlBool>`exists (select 1 from (
      select id as "alertId", status, 0 as removed
        from alerts where "photoRef" = photos.id
      union all
      select "alertId", status, removed
        from clues join alerts on alerts.id = "alertId" where clues."photoRef" = photos.id
    ) as uses where ${condition})`;
}

export async function savePhoto(
  tx: Tx,
  ownerId: string,
  jpeg: Buffer,
): Promise<string> {
  const id = nanoid();
  await lockUser(tx, ownerId);
  await tx.db
    .insertInto('photos')
    .values({id, ownerId, jpeg, createdAt: tx.now})
    .execute();
  return id;
}

/** A photo that reports have hidden is left to its owner. */
export async function readPhoto(
  db: Db,
  id: string,
  userId: string,
): Promise<Buffer> {
  const isHidden = isShownBy(sql`status = 'removed' or removed = 1`);
  const photo = await db
    .selectFrom('photos')
    .select('jpeg')
    .where('id', '=', id)
    .where(eb => eb('ownerId', '=', userId).or(eb.not(isHidden)))
    .executeTakeFirst();
  if (!photo) {
    throw new Refusal('not_found', 'This photo is no longer available.');
  }
  return photo.jpeg;
}

/** Call before deleting a search. Spares a photo that another search shows too. */
export async function erasePhotosOf({db}: Tx, alertId: string): Promise<void> {
  await db
    .deleteFrom('photos')
    .where('id', 'in', eb =>
      eb
        .selectFrom('alerts')
        .select('photoRef')
        .where('id', '=', alertId)
        .union(
          eb
            .selectFrom('clues')
            .select('photoRef')
            .where('alertId', '=', alertId),
        ),
    )
    .where(eb => eb.not(isShownBy(sql`"alertId" <> ${alertId}`)))
    .execute();
}

export async function eraseUnusedPhotos({db, now}: Tx): Promise<void> {
  await db
    .deleteFrom('photos')
    .where('createdAt', '<', now - UNUSED_PHOTO_MS)
    .where(eb => eb.not(isShownBy()))
    .execute();
}
