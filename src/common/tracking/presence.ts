import {MINUTE_MS} from '../time';

export const IDLE_AFTER_MS = 2 * MINUTE_MS;
export const LEFT_AFTER_MS = 10 * MINUTE_MS;

export const PRESENCES = ['active', 'idle', 'left'] as const;
export type Presence = (typeof PRESENCES)[number];

export type PresenceFacts = {
  /** The state that they were last given. */
  state: Presence;
  /** Set by an explicit Leave, never by timing out. */
  leftAt: number | null;
  /** Both start at the time of the Join. */
  lastFixAt: number;
  lastMoveAt: number;
  /** Whether the latest fix was beyond the tracked area. */
  isOutside: boolean;
};

export function presenceAt(facts: PresenceFacts, now: number): Presence {
  // Someone who timed out is brought back by a fresh fix, not by their backlog.
  const silenceLimit = facts.state === 'left' ? IDLE_AFTER_MS : LEFT_AFTER_MS;
  if (facts.leftAt !== null || now - facts.lastFixAt >= silenceLimit) {
    return 'left';
  }
  const isStill = now - facts.lastMoveAt >= IDLE_AFTER_MS;
  return facts.isOutside || isStill ? 'idle' : 'active';
}
