import fc from 'fast-check';
import {expect, test} from 'vitest';
import {distanceM, offsetBy} from '../geo';
import {PIN, walkEast} from '../testing/walks';
import {trailOf} from '../trails/trail';
import {createCoverage} from './coverage';
import {findGap, toGap} from './gaps';
import {traced, windingWalk} from './testing/truth';

function gapsOf(zone, walks) {
  const coverage = createCoverage(zone, 20);
  coverage.count(
    walks.map(walk => trailOf(traced(walk))),
    0,
    Infinity,
  );
  const circles = [];
  for (let circle; circles.length < 3; circles.push(circle)) {
    if (!(circle = findGap(coverage.grid, circles))) break;
  }
  return circles.map(circle => toGap(coverage.grid, circle));
}

/** Lanes 15 m apart over the whole zone, with no fix within any of `holes`. */
function sweepAround(zone, holes) {
  const lanes = [];
  const half = zone.radiusM + 20;
  for (let northM = -half; northM <= half; northM += 15) {
    const lane = walkEast(2 * half, {northM, fromM: -half, pin: zone});
    lanes.push(
      lane.filter(fix => holes.every(h => distanceM(h, fix) > h.radiusM + 10)),
    );
  }
  // A hole's edge is crossed in a jump that nobody could walk.
  return lanes.map(lane => lane.map((fix, i) => ({...fix, at: i * 2500})));
}

test.each([100, 650, 10_000])(
  'an unwalked zone of %i m is one gap',
  radiusM => {
    const [first, ...others] = gapsOf({...PIN, radiusM}, []);
    expect(first.radiusM / radiusM).toBeGreaterThan(0.96);
    expect(distanceM(PIN, first) + first.radiusM).toBeLessThan(radiusM * 1.001);
    for (const gap of others) expect(gap.radiusM / radiusM).toBeLessThan(0.04);
  },
);

test('a zone walked all over has none', () => {
  const zone = {...PIN, radiusM: 200};
  expect(gapsOf(zone, sweepAround(zone, []))).toEqual([]);
});

test.each([PIN, {lat: 70, lon: 180}])(
  'the three largest holes are found at %o',
  pin => {
    const zone = {...pin, radiusM: 500};
    const holes = [
      {...offsetBy(pin, -200, 150), radiusM: 120},
      {...offsetBy(pin, 250, 100), radiusM: 90},
      {...offsetBy(pin, 0, -300), radiusM: 60},
      {...offsetBy(pin, 0, -50), radiusM: 30},
    ];
    const gaps = gapsOf(zone, sweepAround(zone, holes));
    expect(gaps).toHaveLength(3);
    gaps.forEach((gap, index) => {
      expect(distanceM(gap, holes[index])).toBeLessThan(10);
      expect(Math.abs(gap.radiusM - holes[index].radiusM)).toBeLessThan(8);
    });
  },
);

test('gaps are inside the zone, apart, unwalked, and none larger was missed', () => {
  const seeds = fc.double({min: 0.01, max: 0.99, noNaN: true});
  fc.assert(
    fc.property(seeds, fc.integer({min: 100, max: 600}), (seed, radiusM) => {
      const zone = {...PIN, radiusM};
      const walk = windingWalk(seed, Math.round(radiusM / 2), {roomM: radiusM});
      const roomAt = place =>
        Math.min(
          radiusM - distanceM(zone, place),
          ...walk.map(fix => distanceM(fix, place) - 10),
        );
      const gaps = gapsOf(zone, [walk]);
      gaps.forEach((gap, index) => {
        expect(gap.radiusM).toBeLessThan(roomAt(gap) + 3);
        for (const other of gaps.slice(0, index)) {
          expect(distanceM(gap, other)).toBeGreaterThan(
            gap.radiusM + other.radiusM - 0.1,
          );
        }
      });
      for (let x = -radiusM; x < radiusM; x += radiusM / 10) {
        for (let y = -radiusM; y < radiusM; y += radiusM / 10) {
          expect(roomAt(offsetBy(zone, x, y))).toBeLessThan(
            gaps[0].radiusM * 1.03 + 10,
          );
        }
      }
    }),
    {numRuns: 25},
  );
});
