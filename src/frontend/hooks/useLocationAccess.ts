import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {createStore} from 'zustand/vanilla';
import {SECOND_MS} from '../../common/time';
import {askForLocationAccess, checkLocationAccess} from '../platform/location';
import type {LocationAccess} from '../tracking/locationSource';

/** Quick settings and a browser's site settings change it without the app leaving the screen. */
const CHECK_EVERY_MS = 3 * SECOND_MS;

const store = createStore<LocationAccess>(() => 'unasked');
let watchers = 0;
let stopChecking = () => {};

async function check() {
  if (AppState.currentState === 'background') return;
  store.setState(await checkLocationAccess().catch(store.getState));
}

function subscribe(listener: () => void): () => void {
  if (watchers++ === 0) {
    const timer = setInterval(check, CHECK_EVERY_MS);
    const onReturn = AppState.addEventListener('change', check);
    stopChecking = () => {
      clearInterval(timer);
      onReturn.remove();
    };
    void check();
  }
  const unsubscribe = store.subscribe(listener);
  return () => {
    unsubscribe();
    if (--watchers === 0) stopChecking();
  };
}

/** Never prompts, and notices a return from Settings. */
export function useLocationAccess(): LocationAccess {
  return useSyncExternalStore(subscribe, store.getState);
}

/** Prompts if the system still lets it. */
export async function requestLocationAccess(): Promise<LocationAccess> {
  const access = await askForLocationAccess().catch(() => 'denied' as const);
  store.setState(access);
  return access;
}
