import type {tokenStore as nativeStore} from './token';

const KEY = 'session-token';

export const tokenStore: typeof nativeStore = {
  read: async () => localStorage.getItem(KEY),
  write: async token => localStorage.setItem(KEY, token),
  erase: async () => localStorage.removeItem(KEY),
};
