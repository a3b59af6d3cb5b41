import * as turf from '@turf/turf';
import {describe, expect, test} from 'vitest';
import {distanceM} from '../../src/common/geo';
import {createCoverage} from '../../src/common/ground/coverage';
import {outlineGround} from '../../src/common/ground/outline';
import {traced, trueGround} from '../../src/common/ground/testing/truth';
import {isUsable} from '../../src/common/tracking/fix';
import {trailLines, trailOf} from '../../src/common/trails/trail';
import {packPatches, unpackPatches} from '../../src/common/wire/patches';
import {NEW_SAMPLER, sample} from '../../src/frontend/tracking/sampler';
import {listRealWalks, readRealWalk, WALKS_DIR} from './testing/realWalks';

function sampled(readings) {
  let state = {sampler: NEW_SAMPLER};
  return readings
    .filter(reading => isUsable(reading, 0, Infinity))
    .filter(fix => (state = sample(state.sampler, fix)).verdict === 'taken');
}

function asSentToTheMap(points) {
  const text = packPatches([{slot: 0, from: 0, points}], points[0]);
  return trailOf(unpackPatches(text, points[0])[0].points);
}

describe.skipIf(!WALKS_DIR)('on real walks, within 5% of turf', () => {
  const cases = listRealWalks().flatMap(({name}) => [
    [name, 20],
    [name, 10],
  ]);

  test.each(cases)('%s, %i m wide', (name, swathM) => {
    const walks = readRealWalk(name).map(readings => traced(sampled(readings)));
    const zone = {...walks[0][0], radiusM: 10_000};
    const exact = walks
      .map(points => points.filter(point => distanceM(zone, point) < 9900))
      .filter(points => points.length > 0);
    const trails = exact.map(asSentToTheMap);

    const coverage = createCoverage(zone, swathM);
    coverage.count(trails, 0, Infinity);
    const drawn = trails
      .flatMap(trail => trailLines(trail))
      .flatMap(({isGround, positions}) => (isGround ? [positions] : []));
    const polygons = [...outlineGround(exact, swathM, zone)].flat();
    const areas = {
      percentage: coverage.walkedFraction() * Math.PI * zone.radiusM ** 2,
      shade: turf.area(turf.buffer(turf.multiLineString(drawn), swathM / 2000)),
      export: turf.area(turf.geometryCollection(polygons)),
    };

    const truth = turf.area(trueGround(exact, swathM));
    for (const [use, area] of Object.entries(areas)) {
      expect(Math.abs(area / truth - 1), use).toBeLessThan(0.05);
    }
  });
});
