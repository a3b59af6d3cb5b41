import {distance} from '@turf/turf';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {COARSE_ERROR_M, coarsen, distanceM, offsetBy} from './geo';

const between = (min, max) => fc.double({min, max, noNaN: true});
const anyPlace = fc.record({lat: between(-80, 80), lon: between(-180, 180)});

test('distance agrees with turf', () => {
  fc.assert(
    fc.property(anyPlace, anyPlace, (a, b) => {
      const expected = distance([a.lon, a.lat], [b.lon, b.lat], {
        units: 'meters',
      });
      expect(distanceM(a, b)).toBeCloseTo(expected, 0);
    }),
  );
});

test('an offset crosses the 180th meridian', () => {
  const from = {lat: 70, lon: 179.999};
  const to = offsetBy(from, 300, 400);
  expect(to.lon).toBeLessThan(-179.99);
  expect(distanceM(from, to)).toBeCloseTo(500, 0);
});

test('coarsening stays within its stated error', () => {
  fc.assert(
    fc.property(anyPlace, place => {
      expect(distanceM(place, coarsen(place))).toBeLessThan(COARSE_ERROR_M);
    }),
  );
});
