import fc from 'fast-check';
import {expect, test} from 'vitest';
import {distanceM} from '../geo';
import {fixAt, START, walkEast} from '../testing/walks';
import {Link, traceFixes} from './trace';

const linksOf = fixes => traceFixes(fixes).points.map(point => point.link);
const lastMoveOf = fixes => (traceFixes(fixes).trace.lastMoveAt - START) / 1000;
const poor = {accuracyM: 30};

test.each([
  ['60 s apart', fixAt(10, 0, 60), Link.ground],
  ['61 s apart', fixAt(10, 0, 61), Link.start],
  ['59.9 m apart', fixAt(59.9, 0, 30), Link.ground],
  ['60.1 m apart', fixAt(60.1, 0, 30), Link.start],
  ['at 4.9 m/s', fixAt(49, 0, 10), Link.ground],
  ['at 5.1 m/s', fixAt(51, 0, 10), Link.start],
  ['accurate to 20 m', fixAt(10, 0, 10, {accuracyM: 20}), Link.ground],
  ['accurate to 21 m', fixAt(10, 0, 10, {accuracyM: 21}), Link.stray],
])('a second fix %s', (_, second, link) => {
  expect(linksOf([fixAt(0, 0, 0), second])).toEqual([Link.start, link]);
});

test('a spike breaks the line on both sides and is not movement', () => {
  const fixes = [fixAt(0, 0, 0), fixAt(300, 0, 10), fixAt(1, 0, 20)];
  expect(linksOf(fixes)).toEqual([Link.start, Link.start, Link.start]);
  expect(lastMoveOf(fixes.slice(0, 2))).toBe(0);
  expect(lastMoveOf(fixes)).toBe(0);
});

test('a step of 15 m is movement at once, unless the next fix is back', () => {
  const away = [fixAt(0, 0, 0), fixAt(16, 0, 10)];
  expect(lastMoveOf(away)).toBe(10);
  expect(lastMoveOf([...away, fixAt(14, 0, 20)])).toBe(10);
  expect(lastMoveOf([...away, fixAt(1, 0, 20)])).toBe(0);
});

test('poor fixes drifting within 25 m add no line and no movement', () => {
  const drift = Array.from({length: 40}, (_, i) =>
    fixAt(25 * Math.cos(i * 2), 25 * Math.sin(i * 2), i * 10, poor),
  );
  expect(new Set(linksOf(drift).slice(1))).toEqual(new Set([Link.stray]));
  expect(lastMoveOf(drift)).toBe(0);
});

test('a walk on poor fixes extends the line and shades nothing', () => {
  const links = linksOf(walkEast(300, poor)).slice(1);
  expect(new Set(links)).toEqual(new Set([Link.stray, Link.line]));
});

test('a drive on poor fixes draws no line', () => {
  const drive = Array.from({length: 30}, (_, i) => fixAt(i * 12, 0, i, poor));
  expect(new Set(linksOf(drive))).toEqual(new Set([Link.stray, Link.start]));
});

const anyWalk = fc
  .array(
    fc.tuple(
      fc.integer({min: -70, max: 70}),
      fc.integer({min: 1, max: 70}),
      fc.constantFrom(3, 15, 20, 35),
    ),
    {minLength: 2, maxLength: 60},
  )
  .map(steps => {
    let east = 0;
    let seconds = 0;
    return steps.map(([metres, wait, accuracyM]) =>
      fixAt((east += metres), 0, (seconds += wait), {accuracyM}),
    );
  });

test('ground lies only between accurate fixes a walkable step apart', () => {
  fc.assert(
    fc.property(anyWalk, fixes => {
      let lineEnd;
      linksOf(fixes).forEach((link, index) => {
        const fix = fixes[index];
        if (link === Link.ground) {
          const seconds = (fix.at - lineEnd.at) / 1000;
          expect(seconds).toBeLessThanOrEqual(60);
          expect(distanceM(lineEnd, fix)).toBeLessThan(
            Math.min(60, 5 * seconds) + 1e-6,
          );
          expect(
            Math.max(fix.accuracyM, lineEnd.accuracyM),
          ).toBeLessThanOrEqual(20);
        }
        if (link !== Link.stray) lineEnd = fix;
      });
    }),
  );
});

test('tracing in two parts, through JSON, equals tracing at once', () => {
  fc.assert(
    fc.property(anyWalk, fc.nat(60), (fixes, cut) => {
      const first = traceFixes(fixes.slice(0, cut));
      const saved = JSON.parse(JSON.stringify(first.trace));
      const second = traceFixes(fixes.slice(cut), saved);
      expect([...first.points, ...second.points]).toEqual(
        traceFixes(fixes).points,
      );
    }),
  );
});
