import {flatten} from '@turf/turf';
import CheapRuler from 'cheap-ruler';
import type {Feature} from 'geojson';
import {distanceM, type LatLon} from '../../../src/common/geo';
import type {Zone} from '../../../src/common/zone';
import {readTileLayer} from './tiles';

/** A point on a street, and the next points that can be walked to from it. */
export type Spot = LatLon & {roadClass: string; next: Spot[]};

const SPACING_M = 10;
// Tiles keep no junctions, so streets are tied together wherever their spots nearly touch.
const JUNCTION_M = SPACING_M * 0.75;

function isWalkable({properties}: Feature): boolean {
  return (
    properties?.class !== 'minor_rail' && properties?.structure !== 'tunnel'
  );
}

function tie(a: Spot, b: Spot): void {
  if (a.next.includes(b)) return;
  a.next.push(b);
  b.next.push(a);
}

function spotsAlong(road: Feature, zone: Zone): Spot[] {
  if (road.geometry.type !== 'LineString') return [];
  const line = road.geometry.coordinates as [number, number][];
  const ruler = new CheapRuler(zone.lat, 'meters');
  const length = ruler.lineDistance(line);
  const steps = Math.max(1, Math.ceil(length / SPACING_M));
  const spots: Spot[] = [];
  let previous: Spot | null = null;
  for (let step = 0; step <= steps; step++) {
    const [lon, lat] = ruler.along(line, (length * step) / steps);
    if (distanceM(zone, {lat, lon}) > zone.radiusM) {
      previous = null;
      continue;
    }
    const spot: Spot = {lat, lon, roadClass: road.properties?.class, next: []};
    if (previous) tie(previous, spot);
    spots.push(spot);
    previous = spot;
  }
  return spots;
}

function tieJunctions(spots: Spot[]): void {
  const northwards = [...spots].sort((a, b) => a.lat - b.lat);
  northwards.forEach((spot, index) => {
    for (let i = index + 1; ; i++) {
      const other = northwards[i];
      if (
        !other ||
        distanceM(spot, {lat: other.lat, lon: spot.lon}) > JUNCTION_M
      )
        break;
      if (distanceM(spot, other) <= JUNCTION_M) tie(spot, other);
    }
  });
}

/** The `limit` spots nearest to `from` on foot, in order, each with the spot before it on the way there. */
export function explore(from: Spot, limit = Infinity): Map<Spot, Spot | null> {
  const cameFrom = new Map<Spot, Spot | null>([[from, null]]);
  for (const spot of cameFrom.keys()) {
    if (cameFrom.size >= limit) break;
    for (const next of spot.next) {
      if (!cameFrom.has(next)) cameFrom.set(next, spot);
    }
  }
  return cameFrom;
}

/** The zone's streets and paths that can be reached on foot from its pin, nearest first. */
export function streetNetwork(zone: Zone): Spot[] {
  const spots = readTileLayer('road')
    .filter(isWalkable)
    .flatMap(road => flatten(road as Parameters<typeof flatten>[0]).features)
    .flatMap(road => spotsAlong(road, zone));
  tieJunctions(spots);
  const atPin = spots.reduce((a, b) =>
    distanceM(zone, a) <= distanceM(zone, b) ? a : b,
  );
  return [...explore(atPin).keys()];
}
