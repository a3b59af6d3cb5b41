import type {Position} from 'geojson';
import {wrapLon, type LatLon} from '../geo';

/** GeoJSON wants a line that crosses the 180th meridian cut there into parts. */
export function cutAtMeridian(places: readonly LatLon[]): Position[][] {
  const parts: Position[][] = [[]];
  places.forEach(({lat, lon}, index) => {
    const before = places[index - 1];
    if (before && Math.abs(lon - before.lon) > 180) {
      const edge = Math.sign(before.lon) * 180;
      const share = (edge - before.lon) / wrapLon(lon - before.lon) || 0;
      const edgeLat = before.lat + share * (lat - before.lat);
      parts.at(-1)!.push([edge, edgeLat]);
      parts.push([[-edge, edgeLat]]);
    }
    parts.at(-1)!.push([lon, lat]);
  });
  return parts;
}
