import type {LiveEventOf} from '../../common/schemas/live';

/**
 * What a transaction tells every node. Signals name things rather than carry
 * them: PostgreSQL takes 8,000 bytes at most, and each viewer may see less.
 */
export type Signal =
  /** The search's log has grown. */
  | {type: 'track'; alertId: string}
  | {type: 'participation'; alertId: string; participationId: string}
  /** Someone has become active, or has stopped being so. */
  | {type: 'count'; alertId: string}
  /** An explicit Leave, which that user's other devices must hear of. */
  | {type: 'left'; alertId: string; participationId: string; userId: string}
  /** A clue is new, or has gained its photo. */
  | {type: 'clue'; alertId: string; clueId: string}
  | {type: 'edited'; alertId: string; noticeId: string}
  /** The alert's `reachedCount` has grown. */
  | {type: 'reached'; alertId: string}
  | {type: 'ended'; noticeId: string; event: LiveEventOf<'resolved'>}
  /** The search's subscribers must fetch it again. */
  | {type: 'stale'; alertId: string}
  /** This user must fetch again whatever they watch, and may have lost access to it. */
  | {type: 'viewerStale'; userId: string}
  /** Notices about this search are waiting. */
  | {type: 'notices'; alertId: string}
  /** Closes one session's sockets, or all of the user's. */
  | {type: 'signedOut'; userId: string; tokenHash?: string}
  /** From the node to itself: it was cut off, and may have missed any of the above. */
  | {type: 'missed'};

export type SignalOf<Type extends Signal['type']> = Extract<
  Signal,
  {type: Type}
>;
