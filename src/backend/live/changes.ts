import type {LiveEvent} from '../../common/schemas/live';
import {readAlert} from '../alerts/present';
import {
  mayLearnOf,
  readBlockedViewers,
  seesPerson,
  type Viewer,
} from '../alerts/viewer';
import type {Db} from '../db/tables';
import {originOf, packEntries, readLog} from '../tracking/log';
import {
  presentParticipation,
  selectParticipations,
} from '../tracking/participations';

export type Changes = {
  seq: number;
  /** Those who may see less than the rest. */
  blockedViewers: Map<string, Viewer>;
  eventsFor(viewer: Viewer): LiveEvent[];
  searcherCount: number;
};

/** What has happened in a search after `seq`, and to these participations. */
export async function readChanges(
  db: Db,
  {alertId, ch, seq: after}: {alertId: string; ch: number; seq: number},
  participationIds: string[],
): Promise<Changes> {
  const alert = await readAlert(db, alertId);
  const {seq} = alert;
  const entries = await readLog(db, alertId, after, seq);
  const people =
    participationIds.length === 0
      ? []
      : await selectParticipations(db, alertId)
          .where('participations.id', 'in', participationIds)
          .execute();
  // Read last, so that nothing stored after a block gets past it.
  const blockedViewers = await readBlockedViewers(db, [
    ...new Set([...entries, ...people].map(({userId}) => userId)),
  ]);

  function eventsFor(viewer: Viewer) {
    const events: LiveEvent[] = people
      .filter(({userId}) => seesPerson(viewer, userId))
      .map(row => ({
        type: 'participation',
        alertId,
        participation: presentParticipation(row),
      }));
    const shown = entries.filter(({userId}) => mayLearnOf(viewer, userId));
    if (shown.length > 0) {
      const data = packEntries(shown, originOf(alert));
      events.push({type: 'track', ch, seq, data});
    }
    return events;
  }
  const searcherCount = alert.searcherCount ?? 0;
  return {seq, blockedViewers, eventsFor, searcherCount};
}
