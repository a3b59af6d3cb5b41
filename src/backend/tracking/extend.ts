import type {Fix} from '../../common/tracking/fix';
import {traceFixes, type Trace} from '../../common/tracking/trace';
import type {TrailPatch} from '../../common/wire/patches';
import type {Db, ParticipationRow} from '../db/tables';
import {readFixes} from './log';

export type Extension = {added: Fix[]; patch: TrailPatch; trace: Trace};

/**
 * What these fixes, in time order, add to a participation's track; null if all
 * are stored already. Fixes that come in order need none of the history.
 */
export async function extendTrack(
  db: Db,
  participation: ParticipationRow,
  fixes: Fix[],
): Promise<Extension | null> {
  const {id, slot, pointCount} = participation;
  if (!fixes[0]) return null;
  const before: Trace | null = JSON.parse(participation.trace ?? 'null');
  const isLate = (fix: Fix) => before !== null && fix.at <= before.latest.at;

  const overlap = isLate(fixes[0]) ? await readFixes(db, id, fixes[0].at) : [];
  const times = new Set(overlap.map(({at}) => at));
  const added = fixes.filter(({at}) => !times.has(at) && times.add(at));
  if (!added[0]) return null;

  if (!isLate(added[0])) {
    const {points, trace} = traceFixes(added, before);
    return {added, patch: {slot, from: pointCount, points}, trace: trace!};
  }
  const all = [...(await readFixes(db, id)), ...added];
  const {points, trace} = traceFixes(all.sort((a, b) => a.at - b.at));
  const from = all.indexOf(added[0]);
  return {
    added,
    patch: {slot, from, points: points.slice(from)},
    trace: trace!,
  };
}
