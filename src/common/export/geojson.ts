import type {Feature, Geometry} from 'geojson';
import {wrapLon} from '../geo';
import {outlineGround} from '../ground/outline';
import {SWATH_M} from '../ground/swath';
import {ringAround} from '../ring';
import type {Clue} from '../schemas/clue';
import {toIso} from '../time';
import {trailLengthM, trailOf} from '../trails/trail';
import {cutAtMeridian} from './meridian';
import {
  peopleOf,
  runsOf,
  type RecordedPerson,
  type SearchRecord,
} from './record';

function feature(geometry: Geometry, properties: object): Feature {
  return {type: 'Feature', properties, geometry};
}

function zoneFeature({alert}: SearchRecord): Feature {
  const {title, description, category, status, lat, lon, radiusM} = alert;
  const circle = ringAround(alert)
    .reverse()
    .map(([lon = 0, lat = 0]) => ({lat, lon: wrapLon(lon)}));
  const [first = [], beyond, last = []] = cutAtMeridian(circle);
  const geometry: Geometry = beyond
    ? {
        type: 'MultiPolygon',
        coordinates: [[[...first, ...last]], [[...beyond, beyond[0]!]]],
      }
    : {type: 'Polygon', coordinates: [first]};
  const details = {title, description, category, status, lat, lon, radiusM};
  return feature(geometry, {kind: 'zone', ...details});
}

function trailFeatures({userId, name, trails}: RecordedPerson): Feature[] {
  const runs = trails.flatMap(runsOf).filter(run => run.length > 1);
  if (runs.length === 0) return [];
  const lengths = trails.map(points => trailLengthM(trailOf(points)));
  return [
    feature(
      {type: 'MultiLineString', coordinates: runs.flatMap(cutAtMeridian)},
      {
        kind: 'trail',
        userId,
        displayName: name,
        distanceM: Math.round(lengths.reduce((sum, each) => sum + each)),
        startedAt: toIso(runs[0]![0]!.at),
        endedAt: toIso(runs.at(-1)!.at(-1)!.at),
      },
    ),
  ];
}

/** Without the author's contact: the file is made to be handed on. */
function clueFeature(clue: Clue): Feature {
  const {id, note, authorName, createdAt} = clue;
  return feature(
    {type: 'Point', coordinates: [clue.lon, clue.lat]},
    {kind: 'clue', id, clueKind: clue.kind, note, authorName, createdAt},
  );
}

function* featuresAfterZone(record: SearchRecord): Generator<Feature[]> {
  const swathM = SWATH_M[record.alert.category];
  const trails = record.tracks.map(({points}) => points);
  for (const polygons of outlineGround(trails, swathM, record.alert)) {
    yield polygons.map(polygon => feature(polygon, {kind: 'ground', swathM}));
  }
  for (const person of peopleOf(record)) yield trailFeatures(person);
  yield record.clues.map(clueFeature);
}

/** A FeatureCollection, in pieces that are each quick to make. */
export function* writeGeoJson(record: SearchRecord): Generator<string> {
  yield `{"type":"FeatureCollection","features":[\n${JSON.stringify(zoneFeature(record))}`;
  for (const features of featuresAfterZone(record)) {
    yield features.map(each => `,\n${JSON.stringify(each)}`).join('');
  }
  yield '\n]}\n';
}
