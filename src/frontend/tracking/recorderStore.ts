import {createStore, type StoreApi} from 'zustand/vanilla';
import {readStored, writeStored, type KeyValueStore} from '../sync/storage';
import {Ending} from './ending';
import {Recording} from './recording';

type Saved = {recording: Recording | null; ending: Ending | null};

export type RecorderState = Saved & {
  /** The device would not start sending positions. */
  hasFailedToStart: boolean;
  /** The last attempt to save found no room. */
  isStorageFull: boolean;
};

export type RecorderStore = StoreApi<RecorderState> & {
  /** Reads what is saved rather than what is held, since another tab may have changed it. */
  load(): Saved;
  /** Throws when storage is full. */
  save(change: Partial<Saved>): void;
  /** Runs `write`, noting a full storage instead of throwing. Says whether it went through. */
  attempt(write: () => void): boolean;
  /** Attempts to change the recording, if there is one. */
  amend(change: Partial<Recording>): boolean;
};

export function createRecorderStore(storage: KeyValueStore): RecorderStore {
  const load = (): Saved => ({
    recording: readStored(storage, 'recording', Recording) ?? null,
    ending: readStored(storage, 'ending', Ending) ?? null,
  });
  const store = createStore(() => ({
    ...load(),
    hasFailedToStart: false,
    isStorageFull: false,
  }));

  function save(change: Partial<Saved>) {
    for (const [key, value] of Object.entries(change)) {
      if (value) writeStored(storage, key, value);
      else storage.remove(key);
    }
    store.setState(change);
  }

  function attempt(write: () => void) {
    try {
      write();
      return true;
    } catch {
      store.setState({isStorageFull: true});
      return false;
    }
  }

  function amend(change: Partial<Recording>) {
    const {recording} = load();
    if (!recording) return false;
    return attempt(() => save({recording: {...recording, ...change}}));
  }

  return {...store, load, save, attempt, amend};
}
