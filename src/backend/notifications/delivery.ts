import {sql, type SqlBool} from 'kysely';
import type {LiveEvent} from '../../common/schemas/live';
import type {Tx} from '../db/store';
import type {Db} from '../db/tables';

export type WaitingNotice = {id: string; userId: string; event: LiveEvent};

const isFromBlockedUser = sql<SqlBool>`exists (select 1 from blocks
  where "blockerId" = notices."userId" and "blockedId" = notices."sourceId")`;

const isAboutHiddenItem = sql<SqlBool>`(
  exists (select 1 from reports
    where "reporterId" = notices."userId"
      and "targetId" = coalesce(notices."clueId", notices."alertId"))
  or exists (select 1 from clues where id = notices."clueId" and removed = 1))`;

/** The waiting notices of one user or one search that are still wanted, oldest first. */
export async function readNotices(
  db: Db,
  column: 'userId' | 'alertId',
  id: string,
): Promise<WaitingNotice[]> {
  const rows = await db
    .selectFrom('notices')
    .innerJoin('users', 'users.id', 'notices.userId')
    .select(['notices.id', 'userId', 'event'])
    .where(column, '=', id)
    .where(eb =>
      eb.or([
        // A phone that is tracking needs these, whatever its owner has muted.
        eb('kind', 'in', ['ended', 'moved']),
        eb.and([
          eb('notificationsOn', '=', 1),
          eb.not(isFromBlockedUser),
          eb.not(isAboutHiddenItem),
        ]),
      ]),
    )
    .orderBy('notices.createdAt')
    .execute();
  return rows.map(row => ({...row, event: JSON.parse(row.event)}));
}

/** One of the user's apps has these notices. A person counts as reached once. */
export async function markReceived(
  {db}: Tx,
  userId: string,
  noticeIds: string[],
): Promise<void> {
  const received = await db
    .deleteFrom('notices')
    .where('userId', '=', userId)
    .where('id', 'in', noticeIds)
    .returning(['kind', 'alertId'])
    .execute();
  for (const {kind, alertId} of received) {
    if (kind !== 'nearby') continue;
    await db
      .updateTable('alerts')
      .set(eb => ({reachedCount: eb('reachedCount', '+', 1)}))
      .where('id', '=', alertId)
      .execute();
  }
}
