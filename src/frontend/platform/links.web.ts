export const serverUrl: string = location.origin;

export function openedLink(): string | null {
  return location.href;
}

export function forgetOpenedLink(): void {
  history.replaceState(null, '', '/');
}
