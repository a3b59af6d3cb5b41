import {TRUST} from '../../common/limits';
import type {BlockList} from '../../common/schemas/moderation';
import {toIso} from '../../common/time';
import {requireUser} from '../accounts/users';
import {bumpViewerEpoch} from '../alerts/epochs';
import {lockUser} from '../db/locks';
import type {Tx} from '../db/store';
import type {Db} from '../db/tables';
import {Refusal} from '../http/refusal';

/** Counted afresh each time, so that a withdrawn penalty is refunded exactly. */
async function recountTrust(tx: Tx, userId: string) {
  await lockUser(tx, userId);
  const {count} = await tx.db
    .selectFrom('penalties')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('blockedId', '=', userId)
    .executeTakeFirstOrThrow();
  await tx.db
    .updateTable('users')
    .set({trustScore: Math.max(0, TRUST.initial - count * TRUST.blockPenalty)})
    .where('id', '=', userId)
    .execute();
}

export async function block(
  tx: Tx,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const {db, now} = tx;
  if (blockerId === blockedId) {
    throw new Refusal('forbidden', 'You cannot block yourself.');
  }
  await lockUser(tx, blockerId);
  await requireUser(db, blockedId);
  const isNew = await db
    .insertInto('blocks')
    .values({blockerId, blockedId, createdAt: now})
    .onConflict(conflict => conflict.doNothing())
    .returning('blockedId')
    .executeTakeFirst();
  if (!isNew) return;
  await db
    .insertInto('penalties')
    .values({blockerId, blockedId})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await recountTrust(tx, blockedId);
  for (const id of [blockerId, blockedId]) await bumpViewerEpoch(tx, id);
}

export async function unblock(
  tx: Tx,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const wasBlocked = await tx.db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .returning('blockedId')
    .executeTakeFirst();
  if (!wasBlocked) return;
  for (const id of [blockerId, blockedId]) await bumpViewerEpoch(tx, id);
}

export async function withdrawPenalties(
  tx: Tx,
  blockerId: string,
): Promise<void> {
  const withdrawn = await tx.db
    .deleteFrom('penalties')
    .where('blockerId', '=', blockerId)
    .returning('blockedId')
    .execute();
  for (const {blockedId} of withdrawn) await recountTrust(tx, blockedId);
}

export async function listBlocks(
  db: Db,
  blockerId: string,
): Promise<BlockList> {
  const rows = await db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['blockedId', 'displayName', 'blocks.createdAt'])
    .where('blockerId', '=', blockerId)
    .orderBy('blocks.createdAt', 'desc')
    .execute();
  return {blocks: rows.map(row => ({...row, createdAt: toIso(row.createdAt)}))};
}
