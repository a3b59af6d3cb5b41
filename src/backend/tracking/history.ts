import type {Cursor, TrackPage} from '../../common/schemas/tracking';
import type {OpenSearch} from '../alerts/access';
import {mayLearnOf} from '../alerts/viewer';
import type {Db} from '../db/tables';
import {originOf, packEntries, readLog} from './log';

const ENTRIES_PER_PAGE = 2000;

export async function readTrackPage(
  db: Db,
  {alert, viewer}: OpenSearch,
  epoch: string,
  cursor: Partial<Cursor>,
): Promise<TrackPage> {
  const head = alert.seq;
  const after = cursor.epoch === epoch ? Math.min(cursor.seq ?? 0, head) : 0;
  const seq = Math.min(head, after + ENTRIES_PER_PAGE);
  const origin = originOf(alert);
  const entries = await readLog(db, alert.id, after, seq);
  const data = packEntries(
    entries.filter(({userId}) => mayLearnOf(viewer, userId)),
    origin,
  );
  return {epoch, seq, head, origin, data};
}
