const MAX_BLOCKS_ACROSS = 256;

/** A coarse view of the grid, for finding gaps. A block is walked if any of its cells is. */
export type Blocks = {
  /** A block is `2 ** shift` cells wide. */
  shift: number;
  across: number;
  /** Records that a cell became walked (1) or stopped being so (-1). */
  count(column: number, row: number, change: number): void;
  /** From a block's centre to the nearest walked block, in blocks, or `limit` if that is less. */
  clearance(x: number, y: number, limit: number): number;
  /** How many times a block has stopped being walked. */
  freedCount: number;
};

export function createBlocks(cellsAcross: number): Blocks {
  const shift = Math.max(
    0,
    Math.ceil(Math.log2(cellsAcross / MAX_BLOCKS_ACROSS)),
  );
  const across = Math.ceil(cellsAcross / 2 ** shift);
  // Both are stored column by column.
  const walkedCells = new Uint16Array(across * across);
  /** Rows to the nearest walked block of the same column. */
  const rowsAway = new Uint16Array(across * across).fill(across);
  const isStale = new Uint8Array(across);

  function measureColumn(x: number): void {
    const first = x * across;
    const end = first + across;
    let away = across;
    for (let index = first; index < end; index++) {
      rowsAway[index] = away = walkedCells[index] ? 0 : away + 1;
    }
    for (let index = end - 1; index >= first; index--) {
      if (++away < rowsAway[index]!) rowsAway[index] = away;
      else away = rowsAway[index]!;
    }
    isStale[x] = 0;
  }

  const blocks: Blocks = {
    shift,
    across,
    freedCount: 0,

    count(column, row, change) {
      const x = column >> shift;
      const cells = (walkedCells[x * across + (row >> shift)]! += change);
      if (cells === 0) blocks.freedCount++;
      if (cells === 0 || cells === change) isStale[x] = 1;
    },

    clearance(x, y, limit) {
      let leastSquared = limit * limit;
      // Columns in turn: its own, then one to each side, then two.
      for (let step = 0; ; step = step > 0 ? -step : 1 - step) {
        const dx = step === 0 ? 0 : (step > 0 ? step : -step) - 0.5;
        if (dx * dx >= leastSquared) return Math.sqrt(leastSquared);
        const column = x + step;
        if (column < 0 || column >= across) continue;
        if (isStale[column]) measureColumn(column);
        const rows = rowsAway[column * across + y]!;
        const dy = rows === 0 ? 0 : rows - 0.5;
        const squared = dx * dx + dy * dy;
        if (squared < leastSquared) leastSquared = squared;
      }
    },
  };
  return blocks;
}
