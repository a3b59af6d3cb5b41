import {createStore, type StoreApi} from 'zustand/vanilla';
import {Id} from '../../common/schemas/fields';
import type {Session} from '../../common/schemas/session';
import type {Client} from '../client';
import type {tokenStore} from '../platform/token';
import {
  folderOf,
  readStored,
  removeAll,
  writeStored,
  type KeyValueStore,
} from '../sync/storage';

const KEY = 'signed-in-user';

export type SessionState = {
  client: Client | null;
  /** The token was refused. The client lives on, so a walk in progress loses nothing. */
  isExpired: boolean;
  signIn(session: Session): Promise<void>;
  /** Keeps the account's upload queue, for when it signs in again. */
  signOut(): Promise<void>;
  /** For an account that can never come back: erases all that this device holds of it. */
  forgetAccount(): Promise<void>;
};

type Options = {
  storage: KeyValueStore;
  tokens: typeof tokenStore;
  forgetPhotos(userId: string): Promise<void>;
  openClient(userId: string, onUnauthorized: () => void): Client;
};

export function createSessionStore({
  storage,
  tokens,
  forgetPhotos,
  openClient,
}: Options): StoreApi<SessionState> {
  return createStore<SessionState>((set, get) => {
    const open = (userId: string) => {
      const client: Client = openClient(userId, () => {
        if (get().client === client) set({isExpired: true});
      });
      return client;
    };
    const savedUserId = readStored(storage, KEY, Id);

    return {
      client: savedUserId ? open(savedUserId) : null,
      isExpired: false,

      async signIn({token, user}) {
        // First, so that the old account's queue never meets the new token.
        if (get().client?.userId !== user.id) await get().signOut();
        await tokens.write(token);
        writeStored(storage, KEY, user.id);
        const client = get().client ?? open(user.id);
        set({client, isExpired: false});
        client.wake();
      },

      async signOut() {
        const {client} = get();
        await client?.recorder.leave();
        client?.close();
        storage.remove(KEY);
        set({client: null, isExpired: false});
        await tokens.erase();
      },

      async forgetAccount() {
        const {client, signOut} = get();
        await signOut();
        if (!client) return;
        removeAll(folderOf(storage, client.userId));
        await forgetPhotos(client.userId);
      },
    };
  });
}
