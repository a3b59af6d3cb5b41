import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../common/time';

/** How far back the map looks. Null is all time. */
export const TIME_WINDOWS_MS = [null, DAY_MS, 6 * HOUR_MS, HOUR_MS] as const;
export type TimeWindow = (typeof TIME_WINDOWS_MS)[number];

export const SLIDE_MS = MINUTE_MS;
const BRIGHT_MS = 3 * MINUTE_MS;

/** The map shows the steps from `since` on, and those from `brightSince` on brightly. */
export type Horizon = {since: number; brightSince: number};

/** Slides a minute at a time, rounding up, so ground expires early rather than late. */
export function horizonAt(now: number, window: TimeWindow): Horizon {
  const back = (ms: number) =>
    (Math.floor((now - ms) / SLIDE_MS) + 1) * SLIDE_MS;
  return {since: window ? back(window) : 0, brightSince: back(BRIGHT_MS)};
}
