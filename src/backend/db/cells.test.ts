import {destination} from '@turf/turf';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {cellOf, cellsAround} from './cells';

const between = (min, max) => fc.double({min, max, noNaN: true});
const lats = fc.oneof(between(-90, 90), between(89, 90), between(-90, -89));
const lons = fc.oneof(
  between(-180, 180),
  between(179, 180),
  between(-180, -179),
);
const uniform = (max: number) => fc.integer({min: 0, max});

test('the cells around a place hold everything within the radius, at the poles and the 180th meridian too', () => {
  fc.assert(
    fc.property(
      fc.oneof(
        lats,
        uniform(1800).map(n => n / 10 - 90),
      ),
      lons,
      uniform(110_000),
      uniform(360),
      (lat, lon, radiusM, bearing) => {
        const [farLon, farLat] = destination([lon, lat], radiusM, bearing, {
          units: 'meters',
        }).geometry.coordinates;
        const cell = cellOf({lat: farLat, lon: farLon});
        return cellsAround({lat, lon}, radiusM).some(
          ([first, last]) => first <= cell && cell <= last,
        );
      },
    ),
    {numRuns: 20_000},
  );
});

test('a neighbourhood is a few cells', () => {
  const ranges = cellsAround({lat: 51.5, lon: 179.99}, 35_000);
  const cells = ranges.reduce(
    (sum, [first, last]) => sum + last - first + 1,
    0,
  );
  expect(cells).toBeLessThanOrEqual(24);
});
