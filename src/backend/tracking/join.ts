import {nanoid} from 'nanoid';
import type {Join} from '../../common/schemas/tracking';
import {DAY_MS, SECOND_MS} from '../../common/time';
import {acceptsRecord, openSearch, searchEnded} from '../alerts/access';
import {lockAlert, lockUser} from '../db/locks';
import type {Tx} from '../db/store';
import type {AlertRow, ParticipationRow} from '../db/tables';
import {Refusal} from '../http/refusal';
import {leave} from './leave';
import {findParticipation, judge} from './participations';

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

function findRepeat({db}: Tx, alertId: string, userId: string, id?: string) {
  if (id) return findParticipation(db, id);
  return db
    .selectFrom('participations')
    .selectAll()
    .where('userId', '=', userId)
    .where('alertId', '=', alertId)
    .where('state', '!=', 'left')
    .executeTakeFirst();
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
  const repeat = await findRepeat(tx, alertId, userId, id);
  if (repeat?.userId === userId && repeat.alertId === alertId) return repeat;
  if (repeat) throw new Refusal('id_taken', 'That id is already in use.');

  const joinedAt = joinTime(alert, at, now);
  const isAccepted = acceptsRecord(alert, joinedAt, now);
  // What someone walked offline is kept even if reports have hidden the search since.
  if (!isAccepted || alert.status !== 'removed') {
    await openSearch(db, alertId, userId, now);
  }
  if (!isAccepted) throw searchEnded();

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
