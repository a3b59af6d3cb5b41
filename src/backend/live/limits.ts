import {SECOND_MS} from '../../common/time';

export const LIVE_LIMITS = {
  frameBytes: 1024,
  socketsPerUser: 32,
  subscriptionsPerSocket: 32,
  /** An app sends two or three. */
  framesPerBeat: 600,
  /** A watcher this far behind has stopped reading. It can catch up from the log. */
  unsentBytes: 1024 * 1024,
} as const;

/** A socket that is silent for one beat is pinged, and after a second is dropped. */
export const BEAT_MS = 30 * SECOND_MS;

export const CLOSE_GOING_AWAY = 1001;
export const CLOSE_OVER_LIMIT = 1008;
export const CLOSE_TRY_AGAIN = 1013;
