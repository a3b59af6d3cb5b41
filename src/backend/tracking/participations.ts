import type {LiveEventOf} from '../../common/schemas/live';
import type {Participation} from '../../common/schemas/tracking';
import {toIso} from '../../common/time';
import {
  IDLE_AFTER_MS,
  LEFT_AFTER_MS,
  presenceAt,
} from '../../common/tracking/presence';
import {compileOnce} from '../db/compileOnce';
import type {Tx} from '../db/store';
import type {AlertRow, Db, ParticipationRow} from '../db/tables';

export type NamedParticipation = Omit<ParticipationRow, 'trace' | 'dueAt'> & {
  displayName: string;
};

/** A search's participations in order of joining, with what `presentParticipation` needs. */
export function selectParticipations(db: Db, alertId: string) {
  return db
    .selectFrom('participations')
    .innerJoin('users', 'users.id', 'participations.userId')
    .select([
      'participations.id',
      'alertId',
      'userId',
      'displayName',
      'slot',
      'joinedAt',
      'leftAt',
      'lastLat',
      'lastLon',
      'lastFixAt',
      'lastMoveAt',
      'state',
      'isOutside',
      'pointCount',
    ])
    .where('alertId', '=', alertId)
    .orderBy('slot');
}

export function presentParticipation(row: NamedParticipation): Participation {
  return {
    id: row.id,
    alertId: row.alertId,
    userId: row.userId,
    displayName: row.displayName,
    slot: row.slot,
    joinedAt: toIso(row.joinedAt),
    leftAt: row.leftAt === null ? null : toIso(row.leftAt),
    lastLat: row.lastLat,
    lastLon: row.lastLon,
    lastFixAt: toIso(row.lastFixAt),
    lastMoveAt: toIso(row.lastMoveAt),
    state: row.state,
    isOutside: Boolean(row.isOutside),
    pointCount: row.pointCount,
  };
}

export async function readParticipationEvents(
  db: Db,
  alertId: string,
  ids: string[],
): Promise<LiveEventOf<'participation'>[]> {
  if (ids.length === 0) return [];
  const rows = await selectParticipations(db, alertId)
    .where('participations.id', 'in', ids)
    .execute();
  return rows.map(row => ({
    type: 'participation',
    alertId,
    participation: presentParticipation(row),
  }));
}

const selectById = compileOnce((db, {id}: {id: string}) =>
  db.selectFrom('participations').selectAll().where('id', '=', id),
);

export async function findParticipation(
  db: Db,
  id: string,
): Promise<ParticipationRow | undefined> {
  return (await selectById(db, {id}))[0];
}

/** Each time that this user has joined this search. */
export function selectOwn(db: Db, alertId: string, userId: string) {
  return db
    .selectFrom('participations')
    .selectAll()
    .where('userId', '=', userId)
    .where('alertId', '=', alertId);
}

/** The state that these facts give now, and when the sweep must look again. */
export function judge(
  facts: Omit<ParticipationRow, 'dueAt'>,
  alert: AlertRow,
  now: number,
): Pick<ParticipationRow, 'state' | 'dueAt'> {
  const state =
    alert.status === 'open'
      ? presenceAt({...facts, isOutside: Boolean(facts.isOutside)}, now)
      : 'left';
  const dueAt = {
    active: facts.lastMoveAt + IDLE_AFTER_MS,
    idle: facts.lastFixAt + LEFT_AFTER_MS,
    left: null,
  }[state];
  return {state, dueAt};
}

const CHANGING = [
  'leftAt',
  'lastLat',
  'lastLon',
  'lastFixAt',
  'lastMoveAt',
  'state',
  'isOutside',
  'pointCount',
  'trace',
  'dueAt',
] as const;
export type ParticipationChanges = Partial<
  Pick<ParticipationRow, (typeof CHANGING)[number]>
>;

const save = compileOnce((db, row: ParticipationRow) =>
  db
    .updateTable('participations')
    .set(Object.fromEntries(CHANGING.map(column => [column, row[column]])))
    .where('id', '=', row.id),
);

/**
 * Saves changes and the state that follows from them, under the search's lock.
 * Watchers are told only of what they cannot work out from the track.
 */
export async function updateParticipation(
  tx: Tx,
  alert: AlertRow,
  before: ParticipationRow,
  changes: ParticipationChanges,
): Promise<ParticipationRow> {
  const verdict = judge({...before, ...changes}, alert, tx.now);
  const after = {...before, ...changes, ...verdict};
  await save(tx.db, after);
  const {alertId, id: participationId, userId} = before;
  const hasLeft = after.leftAt !== before.leftAt;
  if (
    hasLeft ||
    after.state !== before.state ||
    after.isOutside !== before.isOutside ||
    (after.lastLat === null) !== (before.lastLat === null)
  ) {
    tx.publish({type: 'participation', alertId, participationId});
  }
  if ((after.state === 'active') !== (before.state === 'active')) {
    tx.publish({type: 'count', alertId});
  }
  if (hasLeft) tx.publish({type: 'left', alertId, participationId, userId});
  return after;
}
