import type {LiveEvent} from '../../common/schemas/live';
import type {Origin} from '../../common/wire/patches';
import {readAlert} from '../alerts/present';
import {
  mayLearnOf,
  readBlockedViewers,
  seesPerson,
  type Viewer,
} from '../alerts/viewer';
import type {Db} from '../db/tables';
import {packEntries, readLog} from '../tracking/log';
import {readParticipationEvents} from '../tracking/participations';

/** A search as one node streams it. Everything up to `seq` has been sent. */
export type Channel = {
  alertId: string;
  ch: number;
  origin: Origin;
  seq: number;
};

/** What has changed besides the log. */
export type Pending = {participationIds: Set<string>; isCountStale: boolean};

export type Changes = {
  seq: number;
  /** Those who may see less than the rest. */
  blockedViewers: Map<string, Viewer>;
  eventsFor(viewer: Viewer): LiveEvent[];
};

export async function readChanges(
  db: Db,
  {alertId, ch, origin, seq: after}: Channel,
  {participationIds, isCountStale}: Pending,
): Promise<Changes> {
  const entries = await readLog(db, alertId, after);
  const seq = entries.at(-1)?.seq ?? after;
  const people = await readParticipationEvents(db, alertId, [
    ...participationIds,
  ]);
  const counted = isCountStale && (await readAlert(db, alertId));
  const userIds = new Set([
    ...entries.map(({userId}) => userId),
    ...people.map(({participation}) => participation.userId),
  ]);
  // Read last, so that nothing stored after a block gets past it.
  const blockedViewers = await readBlockedViewers(db, [...userIds]);

  function eventsFor(viewer: Viewer) {
    const events: LiveEvent[] = people.filter(({participation}) =>
      seesPerson(viewer, participation.userId),
    );
    const shown = entries.filter(({userId}) => mayLearnOf(viewer, userId));
    if (shown.length > 0) {
      events.push({type: 'track', ch, seq, data: packEntries(shown, origin)});
    }
    if (counted) {
      const searcherCount = counted.searcherCount ?? 0;
      events.push({type: 'count', alertId, searcherCount});
    }
    return events;
  }
  return {seq, blockedViewers, eventsFor};
}
