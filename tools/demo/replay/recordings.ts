import {basename, resolve} from 'node:path';
import {ACCURACY_M, isUsable} from '../../../src/common/tracking/fix';
import type {Reading} from '../../../src/common/tracking/fix';
import type {Zone} from '../../../src/common/zone';
import {GpxError} from '../../gpx/parseGpx';
import {readGpx} from '../../gpx/readGpx';
import {fitZone} from './fitZone';

/** One track of a file. */
export type Recording = {
  file: string;
  /** All of them: judging readings is the sampler's job. */
  readings: Reading[];
  /** Those accurate enough to be used, which say where and when the walk was. */
  fixes: Reading[];
  zone: Zone;
  from: number;
  to: number;
};

export type Refusal = {path: string; cause: string};

function readRecordings(path: string): Recording[] {
  const recordings = readGpx(path).flatMap(readings => {
    const fixes = readings.filter(reading =>
      isUsable(reading, -Infinity, Infinity),
    );
    const [first, last] = [fixes[0], fixes.at(-1)];
    if (!first || !last) return [];
    return {
      file: basename(path),
      readings,
      fixes,
      zone: fitZone(fixes),
      from: first.at,
      to: last.at,
    };
  });
  if (recordings.length === 0) {
    throw new GpxError(`no track point is accurate to ${ACCURACY_M.usable} m`);
  }
  return recordings;
}

/** A file that cannot be replayed does not hold up the others. */
export function loadRecordings(
  paths: readonly string[],
  folder: string,
): {recordings: Recording[]; refusals: Refusal[]} {
  const refusals: Refusal[] = [];
  const recordings = paths.flatMap(path => {
    try {
      return readRecordings(resolve(folder, path));
    } catch (error) {
      if (!(error instanceof GpxError)) throw error;
      refusals.push({path, cause: error.message});
      return [];
    }
  });
  return {recordings, refusals};
}
