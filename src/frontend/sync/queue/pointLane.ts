import * as v from 'valibot';
import {MAX_POINTS_PER_UPLOAD} from '../../../common/limits';
import {SECOND_MS, toIso} from '../../../common/time';
import type {Fix} from '../../../common/tracking/fix';
import {readStored, writeStored} from '../storage';
import {type LaneOptions, refusalOf, sendEach} from './lane';

export const UPLOAD_INTERVAL_MS = 15 * SECOND_MS;

/** Enough of the latest points for the server to tell whether they are moving. */
const PRESENT_POINTS = 10;
/** A batch shrinks towards this while uploads fail, so that a thread of signal still carries some. */
const SMALLEST_BATCH = 25;

/** Latitude, longitude and accuracy. The participation and the time are in the key. */
const Place = v.tuple([v.number(), v.number(), v.number()]);

const keyOf = (participationId: string, at: number) =>
  `${participationId}/${at}`;

/** The waiting points of one participation, by their times, oldest first. */
type Run = {participationId: string; times: number[]};

/** The run with the latest point comes first. */
function runsOf(keys: string[]): Run[] {
  const runs = new Map<string, Run>();
  for (const key of keys) {
    const [participationId = '', at] = key.split('/');
    const run = runs.get(participationId) ?? {participationId, times: []};
    runs.set(participationId, run);
    run.times.push(Number(at));
  }
  for (const {times} of runs.values()) times.sort((a, b) => a - b);
  return [...runs.values()].sort((a, b) => b.times.at(-1)! - a.times.at(-1)!);
}

type PointLaneOptions = LaneOptions & {
  isJoining(participationId: string): boolean;
  onCount(waitingPoints: number): void;
};

export type PointLane = {
  add(participationId: string, fix: Fix): void;
  drain(): Promise<{restMs: number} | void>;
};

export function createPointLane(options: PointLaneOptions): PointLane {
  const {storage, api, onRefused, isJoining, onCount} = options;
  let batchSize = MAX_POINTS_PER_UPLOAD;
  /** Keys saved since the drain under way took stock. */
  let fresh: string[] = [];
  let count = 0;

  function setCount(waitingPoints: number) {
    count = Math.max(0, waitingPoints);
    onCount(count);
  }

  async function post({participationId, times}: Run) {
    const points = times.flatMap(at => {
      const place = readStored(storage, keyOf(participationId, at), Place);
      if (!place) return [];
      const [lat, lon, accuracyM] = place;
      return {participationId, lat, lon, accuracyM, at: toIso(at)};
    });
    if (points.length > 0) await api.post('/track', {points});
  }

  /** Of a batch that straddles the search's end, the server keeps the earlier part and refuses nothing. */
  async function send(batch: Run) {
    const {participationId, times} = batch;
    const refusal = await refusalOf(post(batch));
    if (refusal) onRefused({kind: 'points', participationId, ...refusal});
    for (const at of times) storage.remove(keyOf(participationId, at));
    setCount(count - times.length);
  }

  const sendable = (keys: string[]) =>
    runsOf(keys).filter(run => !isJoining(run.participationId));

  const sendPresent = ({participationId, times}: Run) =>
    send({participationId, times: times.splice(-PRESENT_POINTS)});

  async function sendRun(run: Run) {
    const {participationId, times} = run;
    if (times.length > batchSize) await sendPresent(run);
    while (times.length > 0) {
      await send({participationId, times: times.splice(0, batchSize)});
      batchSize = Math.min(MAX_POINTS_PER_UPLOAD, batchSize * 2);
      // The marker keeps moving while the backlog goes up.
      const [present] = times.length > 0 ? sendable(fresh.splice(0)) : [];
      if (present) await sendPresent(present);
    }
  }

  setCount(storage.getAllKeys().length);
  return {
    add(participationId, {lat, lon, accuracyM, at}) {
      const key = keyOf(participationId, Math.trunc(at));
      writeStored(storage, key, [lat, lon, accuracyM]);
      fresh.push(key);
      setCount(count + 1);
    },
    async drain() {
      fresh = [];
      const keys = storage.getAllKeys();
      setCount(keys.length);
      if (keys.length === 0) return;
      try {
        await sendEach(sendable(keys), sendRun);
      } catch (error) {
        batchSize = Math.max(SMALLEST_BATCH, Math.floor(batchSize / 2));
        throw error;
      }
      return {restMs: UPLOAD_INTERVAL_MS};
    },
  };
}
