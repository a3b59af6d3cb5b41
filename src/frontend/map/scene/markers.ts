import type {Feature, Point, Position} from 'geojson';
import {distanceM, type LatLon} from '../../../common/geo';
import {toPosition, type Trail} from '../../../common/trails/trail';
import {glideAt, wayAfter, type Glide} from './glide';
import type {Person} from './people';
import {createSource, type Source} from './source';

/** From the centre of the largest screen to its corner. */
const VIEW_RADIUS_PX = 900;

export type View = LatLon & {metresPerPixel: number};

type Marker = {
  feature: Feature<Point>;
  /** Where it is heading, or resting, and the time of that fix. */
  target: Position;
  at: number;
};

export type Markers = {
  source: Source;
  /** Puts a person's marker at their place, along `trail` if they may glide. */
  move(person: Person, trail: Trail, mayGlide: boolean, now: number): void;
  keepOnly(isKept: (userId: string) => boolean): void;
  /** Ends every glide at its last fix. */
  settle(): void;
  /** Publishes what has changed. */
  update(now: number): void;
  /** Publishes a frame only if someone looking at `view` would see a difference. */
  animate(now: number, view: View): void;
};

const toPlace = ([lon, lat]: Position): LatLon => ({lat: lat!, lon: lon!});

function moved(feature: Feature<Point>, coordinates: Position): Feature<Point> {
  const {type, properties} = feature;
  return {type, properties, geometry: {type: 'Point', coordinates}};
}

export function createMarkers(): Markers {
  const source = createSource('markers');
  const markers = new Map<string, Marker>();
  const glides = new Map<Marker, Glide>();
  let hasChanged = false;

  function advance(now: number): void {
    glides.forEach((glide, marker) => {
      const {position, ahead} = glideAt(glide, now);
      marker.feature = moved(marker.feature, position);
      if (ahead.length === 0) glides.delete(marker);
      hasChanged = true;
    });
  }

  function update(now: number): void {
    advance(now);
    if (!hasChanged) return;
    const features: Feature[] = [];
    markers.forEach(marker => features.push(marker.feature));
    source.publish(features);
    hasChanged = false;
  }

  function isSeenMoving(marker: Marker, position: Position, view: View) {
    const place = toPlace(position);
    const drawn = toPlace(marker.feature.geometry.coordinates);
    return (
      distanceM(drawn, place) >= view.metresPerPixel &&
      distanceM(view, place) <= view.metresPerPixel * VIEW_RADIUS_PX
    );
  }

  return {
    source,
    update,

    move({userId, state, place, lastFixAt}, trail, mayGlide, now) {
      const old = markers.get(userId);
      const glide = old && glides.get(old);
      if (old) glides.delete(old);
      if (!place) {
        hasChanged = markers.delete(userId) || hasChanged;
        return;
      }
      const target = toPosition(place, trail.nearLon);
      const feature: Feature<Point> = {
        type: 'Feature',
        properties: {userId, state},
        geometry: {type: 'Point', coordinates: target},
      };
      const marker = {feature, target, at: lastFixAt};
      markers.set(userId, marker);
      hasChanged = true;
      if (!old || !mayGlide || state !== 'active') return;

      const way = wayAfter(trail, old.at);
      if (way && lastFixAt === trail.points.at(-1)?.at) {
        const {position, ahead} = glide
          ? glideAt(glide, now)
          : {position: old.target, ahead: []};
        glides.set(marker, {
          path: [position, ...ahead, ...way],
          startedAt: now,
        });
      } else if (glide && old.at === lastFixAt) {
        glides.set(marker, glide);
      }
    },

    keepOnly(isKept) {
      markers.forEach((marker, userId) => {
        if (isKept(userId)) return;
        markers.delete(userId);
        glides.delete(marker);
        hasChanged = true;
      });
    },

    settle: () => advance(Infinity),

    animate(now, view) {
      for (const [marker, glide] of glides) {
        if (isSeenMoving(marker, glideAt(glide, now).position, view)) {
          return update(now);
        }
      }
    },
  };
}
