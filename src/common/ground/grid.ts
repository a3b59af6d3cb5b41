import type {LatLon} from '../geo';
import {createPlane, type Plane} from '../plane';
import type {Zone} from '../zone';
import {createBlocks, type Blocks} from './blocks';

const CELLS_PER_SWATH = 4;
/** Small zones get finer cells than the swath asks for, down to this. */
const FINEST_CELL_M = 2.5;
const CELLS_PER_RADIUS = 200;

const TILE_SHIFT = 5;
const TILE_MASK = 2 ** TILE_SHIFT - 1;

// A regular lattice miscounts straight walks that line up with it, by up to 29%.
// So the rows lie at an angle that few streets have, and each is shifted differently.
const TURN = 0.3;
const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

/** Counts, for each cell of the zone, the steps that have walked it. */
export type Grid = {
  cellM: number;
  /** In cells, around the zone's centre. */
  plane: Plane;
  /** In cells. The centre lies this far from the first row and column. */
  radius: number;
  blocks: Blocks;
  zoneCells: number;
  walkedCells: number;
  /** Adds a step's swath (1), or takes back one that was added (-1). */
  stamp(start: LatLon, end: LatLon, change: 1 | -1): void;
};

export function createGrid(zone: Zone, swathM: number): Grid {
  const cellM = Math.min(
    swathM / CELLS_PER_SWATH,
    Math.max(FINEST_CELL_M, zone.radiusM / CELLS_PER_RADIUS),
  );
  const plane = createPlane(zone, cellM, TURN);
  const radius = zone.radiusM / cellM;
  const reach = swathM / 2 / cellM;
  const across = Math.ceil(2 * radius) + 1;
  const blocks = createBlocks(across);
  const tilesAcross = (across >> TILE_SHIFT) + 1;
  const tiles = new Array<Uint16Array | undefined>(tilesAcross ** 2);
  const {ceil, floor, sqrt} = Math;

  // A cell is sampled at (column + shift - radius, row + 0.5 - radius).
  let zoneCells = 0;
  const rows = Array.from({length: across}, (_, row) => {
    const y = row + 0.5 - radius;
    const origin = radius - ((row * row * GOLDEN_RATIO) % 1);
    const half = sqrt(Math.max(0, radius * radius - y * y));
    const first = ceil(origin - half);
    const end = ceil(origin + half);
    zoneCells += end - first;
    return {y, origin, first, end};
  });

  function stampRow(row: number, from: number, to: number, change: number) {
    const tileRow = (row >> TILE_SHIFT) * tilesAcross;
    const rowInTile = (row & TILE_MASK) << TILE_SHIFT;
    for (let column = from; column < to;) {
      const tile = (tiles[tileRow + (column >> TILE_SHIFT)] ??= new Uint16Array(
        4 ** TILE_SHIFT,
      ));
      const tileEnd = (column | TILE_MASK) + 1;
      const stop = to < tileEnd ? to : tileEnd;
      for (; column < stop; column++) {
        const index = rowInTile + (column & TILE_MASK);
        const before = tile[index]!;
        const after = (tile[index] = (before + change) & 0xffff);
        if (before !== 0 && after !== 0) continue;
        const flip = before === 0 ? 1 : -1;
        grid.walkedCells += flip;
        blocks.count(column, row, flip);
      }
    }
  }

  function stamp(start: LatLon, end: LatLon, change: number): void {
    const a = plane.project(start);
    const b = plane.project(end);
    const {x: lowX, y: lowY} = a.y <= b.y ? a : b;
    const {x: highX, y: highY} = a.y <= b.y ? b : a;
    const dx = highX - lowX;
    const dy = highY - lowY;
    const length = sqrt(dx * dx + dy * dy);
    const normalX = length ? (reach * dy) / length : reach;
    const normalY = length ? (-reach * dx) / length : 0;

    /** Where a row leaves the swath, on the right (1) or the left (-1). */
    const edge = (y: number, side: number) => {
      const along = y - lowY - side * normalY;
      if (along > 0 && along < dy) {
        return lowX + side * normalX + (along * dx) / dy;
      }
      const rise = y - (along > 0 ? highY : lowY);
      const squared = reach * reach - rise * rise;
      return (
        (along > 0 ? highX : lowX) + (squared > 0 ? side * sqrt(squared) : 0)
      );
    };

    const firstRow = Math.max(0, ceil(lowY - reach + radius - 0.5));
    const lastRow = Math.min(across - 1, floor(highY + reach + radius - 0.5));
    for (let row = firstRow; row <= lastRow; row++) {
      const {y, origin, first, end} = rows[row]!;
      const from = ceil(origin + edge(y, -1));
      const to = ceil(origin + edge(y, 1));
      stampRow(row, from > first ? from : first, to < end ? to : end, change);
    }
  }

  const grid = {cellM, plane, radius, blocks, zoneCells, walkedCells: 0, stamp};
  return grid;
}
