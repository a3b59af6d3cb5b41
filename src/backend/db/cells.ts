import {sql, type Expression, type SqlBool} from 'kysely';
import {METRES_PER_DEGREE, RADIANS, type LatLon} from '../../common/geo';

// The geographic index: a grid numbered row by row, so that the cells around a
// place are a few ranges of an ordinary integer index, on either engine.
const CELLS_PER_DEGREE = 4;
const COLUMNS = 360 * CELLS_PER_DEGREE;

const rowOf = (lat: number) => Math.floor((lat + 90) * CELLS_PER_DEGREE);
const columnOf = (lon: number) =>
  Math.floor((lon + 540) * CELLS_PER_DEGREE) % COLUMNS;

export function cellOf({lat, lon}: LatLon): number {
  return rowOf(lat) * COLUMNS + columnOf(lon);
}

type Range = [first: number, last: number];

function columnsAround({lat, lon}: LatLon, degrees: number): Range[] {
  const holdsPole = Math.abs(lat) + degrees >= 90;
  if (holdsPole) return [[0, COLUMNS - 1]];
  const halfWidth =
    Math.asin(Math.sin(degrees * RADIANS) / Math.cos(lat * RADIANS)) / RADIANS;
  const west = columnOf(lon - halfWidth);
  const east = columnOf(lon + halfWidth);
  if (west <= east) return [[west, east]];
  return [
    [west, COLUMNS - 1],
    [0, east],
  ];
}

/** Ranges that hold the cell of every place within `radiusM`. */
export function cellsAround(place: LatLon, radiusM: number): Range[] {
  const degrees = (radiusM + 1) / METRES_PER_DEGREE;
  const columns = columnsAround(place, degrees);
  const ranges: Range[] = [];
  const lastRow = rowOf(place.lat + degrees);
  for (let row = rowOf(place.lat - degrees); row <= lastRow; row++) {
    for (const [west, east] of columns) {
      ranges.push([row * COLUMNS + west, row * COLUMNS + east]);
    }
  }
  return ranges;
}

/** True of every row within `radiusM`, and of some beyond: measure afterwards. */
export function mayBeWithin(
  column: 'users.cell' | 'alerts.cell',
  place: LatLon,
  radiusM: number,
): Expression<SqlBool> {
  const ranges = cellsAround(place, radiusM).map(
    ([first, last]) => sql`${sql.ref(column)} between ${first} and ${last}`,
  );
  return sql`(${sql.join(ranges, sql` or `)})`;
}
