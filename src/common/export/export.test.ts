import {gpx} from '@tmcw/togeojson';
import * as turf from '@turf/turf';
import {DOMParser} from '@xmldom/xmldom';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {traced} from '../ground/testing/truth';
import {fixAt, PIN, START, walkEast} from '../testing/walks';
import {toIso} from '../time';
import {exportFileName} from './formats';
import {writeGeoJson} from './geojson';
import {writeGpx} from './gpx';

function recordOf({fixes = walkEast(100), text = 'Ann', pin = PIN}) {
  return {
    alert: {
      ...pin,
      radiusM: 500,
      category: 'pet',
      status: 'open',
      title: text,
      description: text,
    },
    tracks: [
      {
        participation: {userId: 'ann', displayName: text},
        points: traced(fixes),
      },
    ],
    clues: [
      {
        ...pin,
        id: 'c',
        kind: 'clue',
        note: text,
        authorName: text,
        createdAt: toIso(START),
      },
    ],
  };
}

const geoJsonOf = record => JSON.parse([...writeGeoJson(record)].join(''));
const ofKind = ({features}, kind) =>
  features.filter(f => f.properties.kind === kind);
const xmlOf = record =>
  new DOMParser({
    onError: (level, message) => expect(level, message).toBe('warning'),
  }).parseFromString([...writeGpx(record)].join(''), 'text/xml');
const all = (node, name) => [...node.getElementsByTagName(name)];

const anyText = fc.string({
  minLength: 1,
  unit: fc.constantFrom(
    ...'<>&"\'\r\n\t é🐕a',
    ']]>',
    '&amp;',
    '</gpx>',
    '<!--',
  ),
});

test('users’ text stays text', () => {
  fc.assert(
    fc.property(anyText, text => {
      const record = recordOf({text, fixes: walkEast(10)});
      const xml = xmlOf(record);
      expect(all(all(xml, 'trk')[0], 'name')[0].textContent).toBe(text);
      expect(all(all(xml, 'wpt')[1], 'desc')[0].textContent).toBe(text);
      expect(ofKind(geoJsonOf(record), 'clue')[0].properties.note).toBe(text);
    }),
    {numRuns: 40},
  );
});

test('characters that XML cannot hold are replaced in GPX, and kept in GeoJSON', () => {
  const text = 'a\u0001b\u001bc\uffffd\ud800';
  const record = recordOf({text});
  expect(all(xmlOf(record), 'name')[0].textContent).toBe(
    'a\ufffdb\ufffdc\ufffdd\ufffd',
  );
  expect(ofKind(geoJsonOf(record), 'zone')[0].properties.title).toBe(text);
});

test('GPX holds every point once, in segments that break as the map does', () => {
  const fixes = [
    ...walkEast(20),
    fixAt(25, 30, 20, {accuracyM: 45}),
    fixAt(30, 0, 24),
    fixAt(300, 0, 300),
    fixAt(310, 0, 308),
  ];
  const xml = xmlOf(recordOf({fixes}));
  expect(
    all(xml, 'trkseg').map(segment => all(segment, 'trkpt').length),
  ).toEqual([4, 1, 2]);
  expect(
    all(all(xml, 'trk')[0], 'time')
      .map(t => t.textContent)
      .sort(),
  ).toEqual(fixes.map(({at}) => toIso(at)));
  const track = gpx(xml).features.find(f => f.properties._gpxType === 'trk');
  expect(turf.length(track, {units: 'meters'})).toBeCloseTo(40, 1);
});

test('GPX coordinates are plain decimals in range', () => {
  const [pin] = all(
    xmlOf(recordOf({pin: {lat: 1e-7, lon: 180}, fixes: []})),
    'wpt',
  );
  expect(pin.getAttribute('lat')).toBe('0.00000010');
  expect(pin.getAttribute('lon')).toBe('-180.00000000');
});

test.each([179.999, -179.999, 180, -180])(
  'GeoJSON is cut at the 180th meridian (%d)',
  lon => {
    const pin = {lat: 70, lon};
    const file = geoJsonOf(
      recordOf({pin, fixes: walkEast(400, {pin, fromM: -205})}),
    );
    const [zone] = ofKind(file, 'zone');
    const [trail] = ofKind(file, 'trail');
    expect(turf.area(zone) / (Math.PI * 500 ** 2)).toBeCloseTo(1, 2);
    expect(zone.geometry.coordinates).toHaveLength(2);
    expect(trail.geometry.coordinates).toHaveLength(2);
    expect(turf.length(trail, {units: 'meters'})).toBeCloseTo(400, 0);
    for (const [x] of turf.coordAll(file))
      expect(Math.abs(x)).toBeLessThanOrEqual(180);
  },
);

test('file names are plain, whatever the title', () => {
  expect(exportFileName('Zoë’s cat: "Tab"\r\n../x', 'gpx')).toBe(
    'search-zoe-s-cat-tab-x.gpx',
  );
  expect(exportFileName('迷子の猫', 'geojson')).toBe('search.geojson');
});
