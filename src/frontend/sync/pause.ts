import type {Clock} from '../../common/time';

export type Pause = {start(ms: number): void; leftMs(): number};

/** A wait measured on the clock, since timers stop while the app is in the background. */
export function createPause(now: Clock): Pause {
  let startedAt = 0;
  let lengthMs = 0;
  return {
    start(ms) {
      startedAt = now();
      lengthMs = ms;
    },
    leftMs() {
      const elapsedMs = now() - startedAt;
      return elapsedMs < 0 ? 0 : Math.max(0, lengthMs - elapsedMs);
    },
  };
}
