import {useKeepAwake} from 'expo-keep-awake';
import {useSyncExternalStore, type ReactNode} from 'react';
import {AppState} from 'react-native';

function onAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription?.remove();
}

/** A browser takes the lock back whenever the page is hidden, so it is asked for at each return. */
export function StayAwake(): ReactNode {
  const state = useSyncExternalStore(onAppState, () => AppState.currentState);
  return state === 'background' ? null : <Lock />;
}

function Lock(): ReactNode {
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  return null;
}
