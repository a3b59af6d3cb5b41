import {sql, type SqlBool} from 'kysely';
import {isWithinReach} from '../../common/zone';
import {lockAlert} from '../db/locks';
import type {Tx} from '../db/store';
import type {Db, NoticeRow} from '../db/tables';
import type {Notice} from './notices';

export type WaitingNotice = Pick<NoticeRow, 'id' | 'userId' | 'kind'> &
  Pick<Notice, 'event'>;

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
    .leftJoin('alerts', 'alerts.id', 'notices.alertId')
    .select(['notices.id', 'userId', 'kind', 'event'])
    .select(['lastCoarseLat', 'lastCoarseLon', 'notifyRadiusM'])
    .select(['lat', 'lon', 'radiusM'])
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
  // Either the user or the zone may have moved since.
  const isStillNear = (row: (typeof rows)[number]) =>
    isWithinReach(
      {lat: row.lat!, lon: row.lon!, radiusM: row.radiusM!},
      {lat: row.lastCoarseLat ?? NaN, lon: row.lastCoarseLon ?? NaN},
      row.notifyRadiusM,
    );
  return rows
    .filter(row => row.kind !== 'nearby' || isStillNear(row))
    .map(({id, userId, kind, event}) => ({
      id,
      userId,
      kind,
      event: JSON.parse(event),
    }));
}

/** These users' apps have the notice. Each person counts as reached once. */
export async function markReceived(
  tx: Tx,
  {id, kind, event: {alertId}}: WaitingNotice,
  userIds: string[],
): Promise<void> {
  if (kind === 'nearby') await lockAlert(tx, alertId);
  const received = await tx.db
    .deleteFrom('notices')
    .where('userId', 'in', userIds)
    .where('id', '=', id)
    .executeTakeFirst();
  const count = Number(received.numDeletedRows);
  if (kind !== 'nearby' || count === 0) return;
  await tx.db
    .updateTable('alerts')
    .set(eb => ({reachedCount: eb('reachedCount', '+', count)}))
    .where('id', '=', alertId)
    .execute();
  tx.publish({type: 'reached', alertId});
}
