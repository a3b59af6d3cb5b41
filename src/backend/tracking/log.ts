import type {Fix} from '../../common/tracking/fix';
import {
  mergePatches,
  packPatches,
  unpackPatches,
  type Origin,
  type TrailPatch,
} from '../../common/wire/patches';
import {compileOnce} from '../db/compileOnce';
import type {Tx} from '../db/store';
import type {AlertRow, Db, ParticipationRow, Tables} from '../db/tables';

type StoredFix = [at: number, lat: number, lon: number, accuracyM: number];

const MAX_SEQ = 2 ** 31 - 1;

export type LogEntry = {seq: number; userId: string; patch: string};

export function originOf(alert: AlertRow): Origin {
  return {lat: alert.originLat, lon: alert.originLon, at: alert.createdAt};
}

type LogRow = Tables['trackLog'];

const advanceSeq = compileOnce((db, {alertId, seq}: LogRow) =>
  db.updateTable('alerts').set({seq}).where('id', '=', alertId),
);

const insertRow = compileOnce(
  (db, {alertId, seq, participationId, userId, fixes, lastAt, patch}: LogRow) =>
    db
      .insertInto('trackLog')
      .values({alertId, seq, participationId, userId, fixes, lastAt, patch}),
);

/** Under the search's lock, so that `seq` follows commit order and a reader skips nothing. */
export async function appendToLog(
  {db, publish}: Tx,
  alert: AlertRow,
  participation: ParticipationRow,
  fixes: Fix[],
  patch: TrailPatch,
): Promise<void> {
  const row = {
    alertId: alert.id,
    seq: alert.seq + 1,
    participationId: participation.id,
    userId: participation.userId,
    fixes: JSON.stringify(
      fixes.map((fix): StoredFix => [fix.at, fix.lat, fix.lon, fix.accuracyM]),
    ),
    lastAt: fixes.at(-1)!.at,
    patch: packPatches([patch], originOf(alert)),
  };
  await advanceSeq(db, row);
  await insertRow(db, row);
  publish({type: 'track', alertId: alert.id});
}

/** A participation's exact fixes in time order: all from `since` on, and perhaps a few before. */
export async function readFixes(
  db: Db,
  participationId: string,
  since = 0,
): Promise<Fix[]> {
  const rows = await db
    .selectFrom('trackLog')
    .select('fixes')
    .where('participationId', '=', participationId)
    .where('lastAt', '>=', since)
    .execute();
  return rows
    .flatMap(row => JSON.parse(row.fixes) as StoredFix[])
    .map(([at, lat, lon, accuracyM]) => ({lat, lon, accuracyM, at}))
    .sort((a, b) => a.at - b.at);
}

const selectEntries = compileOnce(
  (
    db,
    {alertId, after, upTo}: {alertId: string; after: number; upTo: number},
  ) =>
    db
      .selectFrom('trackLog')
      .select(['seq', 'userId', 'patch'])
      .where('alertId', '=', alertId)
      .where('seq', '>', after)
      .where('seq', '<=', upTo)
      .orderBy('seq'),
);

/** The entries with `after < seq <= upTo`. */
export function readLog(
  db: Db,
  alertId: string,
  after: number,
  upTo = MAX_SEQ,
): Promise<LogEntry[]> {
  return selectEntries(db, {alertId, after, upTo});
}

/** One packed patch for each participation, with the effect of all these entries. */
export function packEntries(entries: LogEntry[], origin: Origin): string {
  const patches = entries.flatMap(({patch}) => unpackPatches(patch, origin));
  return packPatches(mergePatches(patches), origin);
}
