export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Milliseconds since 1970. Injected wherever time is read, so tests can move it. */
export type Clock = () => number;

export function toIso(ms: number): string {
  return new Date(ms).toISOString();
}
