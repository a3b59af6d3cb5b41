import {describe, expect, test} from 'vitest';
import {fixAt, START, walkEast} from '../../src/common/testing/walks';
import {parseGpx} from './parseGpx';
import {gpxOf, gpxOfWalks, pointOf, trackOf} from './testing/gpxText';

const [first, second, third] = walkEast(20);
const onePoint = (place, time) =>
  gpxOf(trackOf(`<trkpt ${place}><time>${time}</time></trkpt>`));

test('gives each track as its own readings', () => {
  const walks = [walkEast(50), walkEast(30, {northM: 40, accuracyM: 12})];
  expect(parseGpx(gpxOfWalks(...walks))).toEqual(walks);
});

test('puts the points of all segments in time order', () => {
  const track = trackOf(pointOf(third), '', pointOf(second) + pointOf(first));
  expect(parseGpx(gpxOf(track))).toEqual([[first, second, third]]);
});

test('leaves out untimed points, and tracks that have no other', () => {
  const untimed =
    '<trkpt lat="1" lon="2"><time/></trkpt><trkpt lat="1" lon="2"/>';
  const xml = gpxOf(
    trackOf(untimed) + '<trk/>' + trackOf(untimed + pointOf(first)),
  );
  expect(parseGpx(xml)).toEqual([[first]]);
});

test.each([
  ['nothing', '', 5],
  ['hdop', '<hdop>1.8</hdop>', 9],
  ['an hdop of 0', '<hdop>0</hdop>', 5],
  [
    'hAcc, before hdop',
    '<hdop>9</hdop><extensions><hAcc>1.5</hAcc></extensions>',
    1.5,
  ],
  [
    'a nested extension',
    '<extensions><g:TrackPointExtension><o:accuracy_horizontal>31</o:accuracy_horizontal></g:TrackPointExtension></extensions>',
    31,
  ],
])('takes the accuracy from %s', (_name, extra, accuracyM) => {
  expect(parseGpx(gpxOf(trackOf(pointOf(first, extra))))).toEqual([
    [fixAt(0, 0, 0, {accuracyM})],
  ]);
});

test.each([
  '2027-01-06T10:00:00+01:00',
  '2027-01-06T09:00:00',
  '2027-01-06T09:00:00.0000000Z',
  '\n  2027-01-06T09:00:00Z\n',
])('reads the time %j', time => {
  expect(parseGpx(onePoint('lat="1" lon="2"', time))[0][0].at).toBe(START);
});

describe('refuses', () => {
  const noon = '2027-01-06T12:00:00Z';
  test.each([
    ['an empty file', '', 'not XML'],
    ['a CSV file', 'lat,lon\n1,2', 'not XML'],
    ['a file cut short', gpxOfWalks([first]).slice(0, -30), 'not XML'],
    ['other XML', '<kml><Document/></kml>', 'not GPX'],
    ['an empty document', '<gpx/>', 'no timed track points'],
    [
      'a route',
      gpxOf(`<rte><rtept lat="1" lon="2"><time>${noon}</time></rtept></rte>`),
      'no timed track points',
    ],
    [
      'a decimal comma',
      onePoint('lat="1,5" lon="2"', noon),
      'track 1, point 1: lat "1,5" is not a number',
    ],
    [
      'a missing longitude',
      onePoint('lat="1"', noon),
      'lon "" is not a number',
    ],
    [
      'a latitude past the pole',
      onePoint('lat="122" lon="37"', noon),
      'lat "122" is out of range',
    ],
    [
      'a local date',
      onePoint('lat="1" lon="2"', '01/02/2027 12:00'),
      'time "01/02/2027 12:00" is not like',
    ],
    [
      'a time with no date',
      onePoint('lat="1" lon="2"', '12:00:00'),
      'time "12:00:00" is not like',
    ],
  ])('%s', (_name, xml, cause) => {
    expect(() => parseGpx(xml)).toThrow(cause);
  });
});
