import {createClient} from './client';
import {createSessionStore} from './contexts/session';
import {forgetPhotos, waitingPhotos} from './photos/waiting';
import {serverUrl} from './platform/links';
import {deviceLocation} from './platform/location';
import {storage} from './platform/storage';
import {tokenStore} from './platform/token';

/** At module level, because the background task needs the client with no screen mounted. */
export const appSession = createSessionStore({
  storage,
  tokens: tokenStore,
  forgetPhotos,
  openClient: (userId, onUnauthorized) =>
    createClient({
      serverUrl,
      userId,
      // A keychain that cannot be read just now is not a sign-out.
      getToken: () => tokenStore.read().catch(() => null),
      storage,
      location: deviceLocation,
      photos: waitingPhotos,
      onUnauthorized,
    }),
});
