import type {KeyValueStore} from './storage';

/** Whatever is kept in a folder of this name, by any account, may be thrown away. */
export const CACHE_FOLDER = 'cache';

/** When storage is full, the caches make room. A write throws only if that is not enough. */
export function createRoomyStore(storage: KeyValueStore): KeyValueStore {
  return {
    getString: key => storage.getString(key),
    set(key, value) {
      try {
        storage.set(key, value);
      } catch {
        for (const other of storage.getAllKeys()) {
          if (other.includes(`/${CACHE_FOLDER}/`)) storage.remove(other);
        }
        storage.set(key, value);
      }
    },
    remove: key => storage.remove(key),
    getAllKeys: () => storage.getAllKeys(),
  };
}
