import type {Zone} from '../zone';
import type {Grid} from './grid';

export const GAP_COUNT = 3;
/** Anything smaller can be looked over from the ground beside it. */
const MIN_GAP_RADIUS_M = 10;
/** The search stops once no circle could be this much larger than its best. */
const CLOSE_ENOUGH = 1.03;

/** An unwalked circle inside the zone, in the grid's blocks. */
export type Circle = {x: number; y: number; radius: number};
export type Gap = Zone;

/** The zone's centre, counted from the centre of the first block. */
function centreOf({radius, blocks}: Grid): number {
  return radius / 2 ** blocks.shift - 0.5;
}

function blockM({cellM, blocks}: Grid): number {
  return cellM * 2 ** blocks.shift;
}

/** The largest unwalked circle inside the zone that overlaps none of `others`. */
export function findGap(grid: Grid, others: readonly Circle[]): Circle | null {
  const {blocks} = grid;
  const {sqrt} = Math;
  const centre = centreOf(grid);
  let best: Circle | null = null;
  let bestRadius = Math.max(1, MIN_GAP_RADIUS_M / blockM(grid));

  /** Room up to the zone's edge and the other gaps; negative beyond them. */
  function roomAt(x: number, y: number): number {
    let dx = x - centre;
    let dy = y - centre;
    let room = centre + 0.5 - sqrt(dx * dx + dy * dy);
    for (let index = 0; index < others.length; index++) {
      const other = others[index]!;
      dx = x - other.x;
      dy = y - other.y;
      const away = sqrt(dx * dx + dy * dy) - other.radius;
      if (away < room) room = away;
    }
    return room;
  }

  // Branch and bound: no circle within a square beats the one at its centre by
  // more than half its diagonal, so only promising squares are divided, in nine.
  const middle = Math.round(centre);
  let size = 3 ** Math.ceil(Math.log(blocks.across + 1) / Math.log(3));
  let squares: Circle[] = [{x: middle, y: middle, radius: Infinity}];
  while (size > 1) {
    const slack = ((size - 1) / 2) * Math.SQRT2;
    size /= 3;
    const partSlack = ((size - 1) / 2) * Math.SQRT2;
    const parts: Circle[] = [];
    for (const square of squares) {
      if (square.radius + slack <= bestRadius * CLOSE_ENOUGH) continue;
      for (let x = square.x - size; x <= square.x + size; x += size) {
        for (let y = square.y - size; y <= square.y + size; y += size) {
          let radius = roomAt(x, y);
          if (radius + partSlack <= bestRadius) continue;
          if (radius > 0) radius = blocks.clearance(x, y, radius);
          if (radius + partSlack <= bestRadius) continue;
          const part = {x, y, radius};
          parts.push(part);
          if (radius > bestRadius) [best, bestRadius] = [part, radius];
        }
      }
    }
    squares = parts;
  }
  return best;
}

/** The circle itself while it is unwalked; otherwise what is left of it around its centre. */
export function shrinkToUnwalked(grid: Grid, circle: Circle): Circle {
  const radius = grid.blocks.clearance(circle.x, circle.y, circle.radius + 1);
  return radius < circle.radius ? {...circle, radius} : circle;
}

export function toGap(grid: Grid, {x, y, radius}: Circle): Gap {
  const centre = centreOf(grid);
  const cells = 2 ** grid.blocks.shift;
  const place = {x: (x - centre) * cells, y: (y - centre) * cells};
  return {...grid.plane.unproject(place), radiusM: radius * blockM(grid)};
}
