import fc from 'fast-check';
import {expect, test} from 'vitest';
import {traced, windingWalk} from '../../../common/ground/testing/truth';
import {fixAt, START} from '../../../common/testing/walks';
import {HOUR_MS} from '../../../common/time';
import {segmentsOf, startScene} from './testing/testScene';

/** A walk with a stop, poor fixes and a silence in it. */
function eventfulWalk(slot) {
  return windingWalk(0.1 + slot / 10, 600).flatMap((fix, step, all) => {
    if (step % 100 > 88) return [];
    if (step % 70 > 60) return {...fix, accuracyM: 30};
    if (step % 50 >= 45) return {...all[step - (step % 5)], at: fix.at};
    return fix;
  });
}

function drawnAtOnce(walks, now, window) {
  const map = startScene({people: walks.length});
  walks.forEach((fixes, slot) => fixes.length > 0 && map.walk(slot, fixes));
  map.clock.now = now - 1000;
  map.scene.setWindow(window);
  map.run();
  return map;
}

test('the picture is the same in whatever order batches arrive', () => {
  const batches = [0, 1].flatMap(slot => {
    const fixes = eventfulWalk(slot);
    return Array.from({length: 15}, (_, i) => ({
      slot,
      fixes: fixes.slice(i * 36, i * 36 + 36),
    }));
  });
  fc.assert(
    fc.property(
      fc.shuffledSubarray(batches, {minLength: batches.length}),
      fc.constantFrom(null, HOUR_MS),
      (arrivals, window) => {
        const map = startScene({people: 2});
        map.scene.setWindow(window);
        const walks = [[], []];
        for (const {slot, fixes} of arrivals) {
          walks[slot] = [...walks[slot], ...fixes].sort((a, b) => a.at - b.at);
          const from = walks[slot].indexOf(fixes[0]);
          map.scene.apply([
            {slot, from, points: traced(walks[slot]).slice(from)},
          ]);
          map.clock.now = Math.max(map.clock.now, fixes.at(-1).at);
          map.run(3);
        }
        map.run(12);
        const expected = drawnAtOnce(walks, map.clock.now, window);
        expect(segmentsOf(map.lines())).toEqual(segmentsOf(expected.lines()));
        expect(map.summary().walkedFraction).toBe(
          expected.summary().walkedFraction,
        );
        expect(map.summary().people).toEqual(expected.summary().people);
      },
    ),
    {numRuns: 20},
  );
});

test('walking live, every point is drawn in the update after it arrives, and stays', () => {
  const fixes = eventfulWalk(0).slice(0, 150);
  const points = traced(fixes);
  const map = startScene();
  points.forEach((point, from) => {
    map.run(Math.max(0, (point.at - map.clock.now) / 1000));
    map.scene.apply([{slot: 0, from, points: [point]}]);
    map.run();
    const expected = drawnAtOnce(
      [fixes.slice(0, from + 1)],
      map.clock.now,
      null,
    );
    expect(segmentsOf(map.lines())).toEqual(
      expect.arrayContaining(segmentsOf(expected.lines())),
    );
  });
});

test('a long search stays in a few bounded sources, and loses nothing', () => {
  const people = 40;
  const map = startScene({people, radiusM: 10_000});
  const walks = Array.from({length: people}, (_, slot) =>
    traced(
      Array.from({length: 1500}, (_, step) =>
        fixAt(step * 6, slot * 30, step * 8),
      ),
    ),
  );
  const sizes = () =>
    map
      .overlays('history')
      .map(({data}) =>
        data
          .getState()
          .features.reduce(
            (sum, f) => sum + f.geometry.coordinates[0].length - 1,
            0,
          ),
      );
  for (let from = 0; from < 1500; from += 10) {
    map.scene.apply(
      walks.map((points, slot) => ({
        slot,
        from,
        points: points.slice(from, from + 10),
      })),
    );
    map.clock.now = START + (from + 10) * 8000;
    map.run();
  }
  map.run(200);
  expect(sizes().reduce((sum, size) => sum + size)).toBe(people * 1499);
  expect(Math.max(...sizes())).toBeLessThanOrEqual((people * 1500) / 4);

  map.scene.setWindow(HOUR_MS);
  map.run();
  const expected = drawnAtOnce(
    walks.map(points => points.map(p => ({...p, accuracyM: 5}))),
    map.clock.now,
    HOUR_MS,
  );
  expect(segmentsOf(map.lines())).toEqual(segmentsOf(expected.lines()));
});

test('a loading history is drawn as it doubles, and whole once the pages stop', () => {
  const map = startScene({people: 8, radiusM: 10_000});
  const points = traced(
    Array.from({length: 4001}, (_, step) => fixAt(step * 6, 0, step * 8)),
  );
  map.clock.now = START + 10 * HOUR_MS;
  map.run();
  const pagesDrawn = () => Math.round(segmentsOf(map.lines()).length / 4000);
  const seen = [];
  for (let slot = 0; slot < 7; slot++) {
    map.scene.apply([{slot, from: 0, points}]);
    map.run();
    seen.push(pagesDrawn());
  }
  expect(seen).toEqual([1, 2, 2, 4, 4, 4, 4]);
  map.run();
  expect(pagesDrawn()).toBe(7);

  // Ground that is taken back never waits.
  map.scene.apply([
    {slot: 7, from: 0, points},
    {slot: 0, from: 0, points: []},
  ]);
  map.run();
  expect(map.lines().some(f => f.properties.userId === 'user-0')).toBe(false);
});
