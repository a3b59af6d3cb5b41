import {SECOND_MS} from '../../../common/time';
import {createSource, type Source} from './source';
import type {Horizon} from './timeWindow';
import {countBefore, featuresBetween, type Track} from './tracks';

const SOURCE_COUNT = 10;
/** The newest chunk grows until it has this many vertices, and is then left alone. */
const SEAL_AT = 3000;
/** A larger share of the history is split, which bounds the cost of any one redraw. */
const LARGEST_SHARE = 1 / 4;

/** Everyone's steps of one period, in one source. */
type Chunk = {
  from: number;
  to: number;
  size: number;
  isStale: boolean;
  source?: Source;
};

export type History = {
  sources: Source[];
  /** Marks what is drawn of this period, ends included, as out of date. */
  invalidate(from: number, to: number): void;
  update(horizon: Horizon): void;
};

/** The faint part of the trails, and the ground under it, cut by time into chunks. */
export function createHistory(tracks: ReadonlyMap<number, Track>): History {
  const sources = Array.from({length: SOURCE_COUNT}, (_, index) =>
    createSource(`history-${index}`),
  );
  let chunks: Chunk[] = [];
  let hasSpareData = false;
  const before = (at: number) => countBefore(tracks.values(), at);
  const newChunk = (from: number, to: number, size = 0): Chunk => ({
    from,
    to,
    size,
    isStale: true,
  });

  function fit({since, brightSince}: Horizon): void {
    const oldCount = chunks.length;
    chunks = chunks.filter(({from, to}) => to > since && from < brightSince);
    if (chunks.length < oldCount) clearSpares();
    if (chunks.length === 0) chunks.push(newChunk(since, brightSince));
    const first = chunks[0]!;
    const last = chunks.at(-1)!;
    if (first.from !== since)
      Object.assign(first, {from: since, isStale: true});
    if (last.to < brightSince && last.size >= SEAL_AT) {
      chunks.push(newChunk(last.to, brightSince));
    } else if (last.to !== brightSince) {
      Object.assign(last, {to: brightSince, isStale: true});
    }
  }

  function split(chunk: Chunk, largest: number): Chunk[] {
    if (chunk.size <= largest || !chunk.isStale) return [chunk];
    const earlier = before(chunk.from);
    let {from: low, to: high} = chunk;
    while (high - low > SECOND_MS) {
      const middle = (low + high) / 2;
      if (before(middle) - earlier < chunk.size / 2) low = middle;
      else high = middle;
    }
    const size = before(high) - earlier;
    if (size === chunk.size) return [chunk];
    return [
      {...chunk, to: high, size},
      newChunk(high, chunk.to, chunk.size - size),
    ].flatMap(part => split(part, largest));
  }

  function mergeSmallestPair(): void {
    // Never the newest, which is redrawn every minute.
    const sizes = chunks
      .slice(1, -1)
      .map(({size}, i) => size + chunks[i]!.size);
    const size = Math.min(...sizes);
    const index = sizes.indexOf(size);
    const {to} = chunks[index + 1]!;
    chunks.splice(index, 2, {...chunks[index]!, to, size, isStale: true});
    // Its old source is emptied an update later, so that its ground does not blink.
    hasSpareData = true;
  }

  function spares(): Source[] {
    return sources.filter(spare => !chunks.some(c => c.source === spare));
  }

  function clearSpares(): void {
    for (const source of spares()) source.publish([]);
    hasSpareData = false;
  }

  return {
    sources,

    invalidate(from, to) {
      for (const chunk of chunks) {
        if (chunk.from <= to && from < chunk.to) chunk.isStale = true;
      }
    },

    update(horizon) {
      if (hasSpareData) clearSpares();
      fit(horizon);
      if (!chunks.some(chunk => chunk.isStale)) return;

      let total = 0;
      for (const chunk of chunks) {
        if (chunk.isStale) chunk.size = before(chunk.to) - before(chunk.from);
        total += chunk.size;
      }
      const largest = Math.max(2 * SEAL_AT, total * LARGEST_SHARE);
      chunks = chunks.flatMap(chunk => split(chunk, largest));
      const unused = spares();
      while (chunks.length >= SOURCE_COUNT) mergeSmallestPair();

      for (const chunk of chunks.filter(({isStale}) => isStale)) {
        chunk.source ??= unused.shift() ?? spares()[0]!;
        chunk.source.publish(
          featuresBetween(tracks.values(), chunk.from, chunk.to),
        );
        chunk.isStale = false;
      }
    },
  };
}
