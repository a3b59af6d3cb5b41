import * as v from 'valibot';
import {Search} from '../../../common/schemas/search';
import {PackOrigin} from '../../../common/schemas/tracking';
import {
  LEAST_CHARACTERS_PER_POINT,
  mergePatches,
  type Origin,
  packPatches,
  type TrailPatch,
  unpackPatches,
} from '../../../common/wire/patches';
import {
  folderOf,
  type KeyValueStore,
  readStored,
  removeAll,
  writeStored,
} from '../storage';
import type {HeldTrails} from './heldTrails';

/** A browser gives some 2.5 million characters in all, and the queue needs most of them. */
export const CACHE_LIMIT = {searches: 5, characters: 1_000_000} as const;
/** Past this many, a search's chunks are rewritten as one. */
const MAX_CHUNKS = 100;

const PICTURE_KEY = 'picture';

const Picture = v.object({
  search: Search,
  updatedAt: v.number(),
  historyProgress: v.number(),
  /** How far the trails reached when it was saved. */
  seq: v.number(),
});
export type Picture = Omit<v.InferOutput<typeof Picture>, 'seq'>;

/** The patches of the log after `after`, up to `seq`. Each stands alone, whichever tab wrote it. */
const Chunk = v.object({
  epoch: v.string(),
  after: v.number(),
  seq: v.number(),
  origin: PackOrigin,
  data: v.string(),
});

export type SearchCache = {
  /** What an earlier visit saved. Its trails are in `trails` already. */
  picture: Picture | undefined;
  /** Saves the picture, and the points that have come since the last save. */
  save(picture: Picture, origin: Origin | null): void;
  clear(): void;
};

/** Drops the other searches, seen longest ago first. False if this one alone is over the limit. */
function trim(cache: KeyValueStore, alertId: string): boolean {
  const sizes = new Map([[alertId, 0]]);
  let total = 0;
  for (const key of cache.getAllKeys()) {
    const [id = ''] = key.split('/');
    const size = key.length + (cache.getString(key)?.length ?? 0);
    sizes.set(id, (sizes.get(id) ?? 0) + size);
    total += size;
  }
  const isFull = () =>
    total > CACHE_LIMIT.characters || sizes.size > CACHE_LIMIT.searches;
  if (!isFull()) return true;

  const seenAt = (id: string) =>
    readStored(folderOf(cache, id), PICTURE_KEY, Picture)?.updatedAt ?? 0;
  const others = [...sizes.keys()].filter(id => id !== alertId);
  for (const id of others.sort((a, b) => seenAt(a) - seenAt(b))) {
    removeAll(folderOf(cache, id));
    total -= sizes.get(id) ?? 0;
    sizes.delete(id);
    if (!isFull()) return true;
  }
  return false;
}

/** Stops where a chunk is missing or damaged. The rest then comes from the server. */
function restoreTrails(chunks: KeyValueStore, trails: HeldTrails) {
  const inOrder = chunks
    .getAllKeys()
    .flatMap(key => readStored(chunks, key, Chunk) ?? [])
    .sort((a, b) => a.after - b.after);
  try {
    for (const chunk of inOrder) {
      const {epoch, seq} = trails.cursor() ?? {epoch: chunk.epoch, seq: 0};
      if (chunk.epoch === epoch && chunk.after <= seq && seq < chunk.seq) {
        trails.apply(unpackPatches(chunk.data, chunk.origin), chunk);
      }
    }
  } catch {
    removeAll(chunks);
  }
}

/** Keeps a search for opening offline: without its trails, if they do not fit. */
export function openSearchCache(
  cache: KeyValueStore,
  alertId: string,
  trails: HeldTrails,
): SearchCache {
  const storage = folderOf(cache, alertId);
  const chunks = folderOf(storage, 'trails');

  const heldSeq = () => trails.cursor()?.seq ?? 0;

  restoreTrails(chunks, trails);
  const saved = readStored(storage, PICTURE_KEY, Picture);
  const picture = saved && {
    search: saved.search,
    updatedAt: saved.updatedAt,
    historyProgress:
      saved.historyProgress *
      (heldSeq() < saved.seq ? heldSeq() / saved.seq : 1),
  };

  let isTooLarge = false;
  /** Null when the chunks have to be written afresh. */
  let unsaved: {after: number; patches: TrailPatch[]} | null = null;
  trails.listen({
    reset: () => (unsaved = null),
    apply: patches => unsaved?.patches.push(...patches),
  });
  unsaved = {after: heldSeq(), patches: []};

  function saveTrails(origin: Origin) {
    const cursor = trails.cursor();
    if (cursor && cursor.seq === unsaved?.after) return;
    const keys = chunks.getAllKeys();
    const tail = unsaved;
    const canAppend =
      tail &&
      keys.length < MAX_CHUNKS &&
      keys.some(key => key.endsWith(`-${tail.after}`));
    unsaved = null;
    if (!canAppend) removeAll(chunks);
    if (!cursor) return;
    const after = canAppend ? tail.after : 0;
    const patches = canAppend ? mergePatches(tail.patches) : trails.all();
    const chunk = {
      ...cursor,
      after,
      origin,
      data: packPatches(patches, origin),
    };
    writeStored(chunks, `${after}-${cursor.seq}`, chunk);
    unsaved = {after: cursor.seq, patches: []};
  }

  return {
    picture,
    save(latest, origin) {
      if (isTooLarge) return;
      try {
        writeStored(storage, PICTURE_KEY, {...latest, seq: heldSeq()});
        // Packing what cannot fit would only freeze the screen.
        const mayFit =
          trails.pointCount() * LEAST_CHARACTERS_PER_POINT <=
          CACHE_LIMIT.characters;
        if (origin && mayFit) saveTrails(origin);
        isTooLarge = !trim(cache, alertId) || !mayFit;
      } catch {
        // Storage is full, and what room there is belongs to the queue.
        isTooLarge = true;
      }
      if (isTooLarge) {
        unsaved = null;
        removeAll(chunks);
      }
    },
    clear: () => removeAll(storage),
  };
}
