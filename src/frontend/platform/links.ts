import * as Linking from 'expo-linking';

/** Set at build time. Empty in a build that was given no server. */
export const serverUrl: string =
  process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') ?? '';

/** The latest link, which may have arrived while Sign-in was showing. */
export function openedLink(): string | null {
  return Linking.getLinkingURL();
}

export function forgetOpenedLink(): void {
  Linking.clearInitialURL();
}
