import {createMemoryStore, writeStored} from '../../src/frontend/sync/storage';

/** What a browser holds once this user has signed in, as Playwright's `storageState`. */
export function signedInStorage(
  origin: string,
  {id, token}: {id: string; token: string},
) {
  const saved = createMemoryStore();
  writeStored(saved, 'user', id);
  const localStorage = [
    {name: 'session-token', value: token},
    {name: 'community-search\\signed-in-user', value: saved.getString('user')!},
  ];
  return {cookies: [], origins: [{origin, localStorage}]};
}
