import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';

// The default would hide the token from the background task of a locked iPhone.
const options = {keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK};

export const tokenStore = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, options),
  write: (token: string): Promise<void> =>
    SecureStore.setItemAsync(KEY, token, options),
  erase: (): Promise<void> => SecureStore.deleteItemAsync(KEY, options),
};
