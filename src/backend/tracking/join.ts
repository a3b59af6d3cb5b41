import {nanoid} from 'nanoid';
import type {Join} from '../../common/schemas/tracking';
import {DAY_MS, SECOND_MS} from '../../common/time';
import {acceptsRecord, openSearch, searchEnded} from '../alerts/access';
import {endingNotice} from '../alerts/ending';
import {lockAlert, lockUser} from '../db/locks';
import type {Tx} from '../db/store';
import type {AlertRow, ParticipationRow} from '../db/tables';
import {Refusal} from '../http/refusal';
import {leaveNotice} from '../notifications/notices';
import {leave} from './leave';
import {findParticipation, judge, selectOwn} from './participations';

/** A Join keeps its own time, however late it arrives, unless that time is absurd. */
const MAX_BACKDATING_MS = 30 * DAY_MS;
/** Joins this close in time are taken in order of arrival, since clocks differ. */
const CLOCK_SLACK_MS = 30 * SECOND_MS;

function joinTime(alert: AlertRow, at: string | undefined, now: number) {
  if (!at) return now;
  const earliest = alert.createdAt - MAX_BACKDATING_MS;
  return Math.max(earliest, Math.min(Date.parse(at), now));
}

/**
 * A person is in one search at a time, so this leaves the one they are in. But
 * a Join that was overtaken by a later one gives way: this gives when it ends.
 */
async function makeRoom(tx: Tx, userId: string, joinedAt: number) {
  const current = await tx.db
    .selectFrom('participations')
    .select(['id', 'alertId', 'joinedAt'])
    .where('userId', '=', userId)
    .where('leftAt', 'is', null)
    .executeTakeFirst();
  if (!current) return null;
  if (current.joinedAt > joinedAt + CLOCK_SLACK_MS) return current.joinedAt;
  await leave(tx, current, joinedAt);
  return null;
}

export async function joinSearch(
  tx: Tx,
  alertId: string,
  userId: string,
  {id, at}: Join,
): Promise<ParticipationRow> {
  const {db, now} = tx;
  await lockUser(tx, userId);
  const alert = await lockAlert(tx, alertId);
  const earlier = await selectOwn(db, alertId, userId).execute();
  const repeat = id
    ? await findParticipation(db, id)
    : earlier.find(({state}) => state !== 'left');
  if (repeat?.userId === userId && repeat.alertId === alertId) return repeat;
  if (repeat) throw new Refusal('id_taken', 'That id is already in use.');

  const joinedAt = joinTime(alert, at, now);
  const isAccepted = acceptsRecord(alert, joinedAt, now);
  // What someone walked offline is kept even if reports have hidden the search since.
  if (!isAccepted || alert.status !== 'removed') {
    await openSearch(db, alertId, userId, now);
  }
  if (!isAccepted) throw searchEnded();

  if (alert.status !== 'open' && earlier.length === 0) {
    await leaveNotice(tx, [userId], endingNotice(alert, alert.status));
  }

  const facts = {
    id: id ?? nanoid(),
    alertId,
    userId,
    slot: alert.slotCount,
    joinedAt,
    leftAt: await makeRoom(tx, userId, joinedAt),
    lastLat: null,
    lastLon: null,
    lastFixAt: joinedAt,
    lastMoveAt: joinedAt,
    state: 'active',
    isOutside: 0,
    pointCount: 0,
    trace: null,
  } as const;
  const participation = {...facts, ...judge(facts, alert, now)};
  await db.insertInto('participations').values(participation).execute();
  await db
    .updateTable('alerts')
    .set({slotCount: facts.slot + 1})
    .where('id', '=', alertId)
    .execute();
  tx.publish({type: 'participation', alertId, participationId: facts.id});
  if (participation.state === 'active') tx.publish({type: 'count', alertId});
  return participation;
}
