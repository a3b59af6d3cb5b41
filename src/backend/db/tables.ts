import type {Generated, Kysely, Selectable} from 'kysely';
import type {AlertStatus, Category} from '../../common/schemas/alert';
import type {ClueKind} from '../../common/schemas/clue';
import type {NewReport} from '../../common/schemas/moderation';
import type {Provider} from '../../common/schemas/session';
import type {Presence} from '../../common/tracking/presence';

// Times are milliseconds. Flags are 0 or 1, since SQLite cannot bind a boolean.
export type Tables = {
  users: {
    id: string;
    provider: Provider | 'guest';
    /** The provider's id for them. A guest has none. */
    subject: string | null;
    displayName: string;
    contact: string | null;
    trustScore: number;
    notifyRadiusM: number;
    notificationsOn: Generated<number>;
    lastCoarseLat: number | null;
    lastCoarseLon: number | null;
    cell: number | null;
    /** Their half of every cursor's epoch. */
    epoch: Generated<number>;
    createdAt: number;
  };
  sessions: {
    tokenHash: string;
    userId: string;
    createdAt: number;
    expiresAt: number | null;
  };
  /** A provider's sign-in that is under way. `details` is JSON. */
  signInAttempts: {keyHash: string; details: string; expiresAt: number};
  /** Kept only to be revoked when the account is deleted. */
  providerGrants: {userId: string; refreshToken: string};
  photos: {id: string; ownerId: string; jpeg: Buffer; createdAt: number};
  alerts: {
    id: string;
    creatorId: string;
    category: Category;
    title: string;
    description: string;
    photoRef: string | null;
    lat: number;
    lon: number;
    cell: number;
    radiusM: number;
    contact: string | null;
    status: AlertStatus;
    /** While removed: the status that restoring it brings back. */
    statusBeforeRemoval: AlertStatus | null;
    thankNote: string | null;
    createdAt: number;
    /** When it stopped being open, for whatever reason. */
    resolvedAt: number | null;
    reportCount: Generated<number>;
    reachedCount: Generated<number>;
    /** Where the pin first stood. Patches are packed against it. */
    originLat: number;
    originLon: number;
    epoch: string;
    /** The last `seq` in its track log. */
    seq: Generated<number>;
    slotCount: Generated<number>;
  };
  participations: {
    id: string;
    alertId: string;
    userId: string;
    slot: number;
    joinedAt: number;
    leftAt: number | null;
    lastLat: number | null;
    lastLon: number | null;
    lastFixAt: number;
    lastMoveAt: number;
    state: Presence;
    isOutside: number;
    pointCount: number;
    /** The `Trace` after its latest stored fix, as JSON. */
    trace: string | null;
    /** When `state` changes unless a fix comes first. */
    dueAt: number | null;
  };
  /** Append-only: a row for each upload that stored something. */
  trackLog: {
    alertId: string;
    seq: number;
    participationId: string;
    userId: string;
    /** The exact fixes that were new, and the time of the last. */
    fixes: string;
    lastAt: number;
    /** What they changed on the map, packed. */
    patch: string;
  };
  clues: {
    id: string;
    alertId: string;
    authorId: string | null;
    kind: ClueKind;
    note: string;
    photoRef: string | null;
    lat: number;
    lon: number;
    createdAt: number;
    reportCount: Generated<number>;
    removed: Generated<number>;
  };
  reports: NewReport & {
    id: string;
    reporterId: string;
    createdAt: number;
    /** The operator has restored its target, so it no longer counts. */
    dismissed: Generated<number>;
  };
  blocks: {blockerId: string; blockedId: string; createdAt: number};
  /** Outlives its block, so that blocking again costs nothing more. */
  penalties: {blockerId: string; blockedId: string};
  /** An event that waits until one of the user's apps has received it. */
  notices: {
    /** Shared by everyone who is told the same thing. */
    id: string;
    userId: string;
    kind: 'nearby' | 'clue' | 'moved' | 'ended';
    /** No foreign key: the news may be that it was deleted. */
    alertId: string;
    clueId: string | null;
    /** Whose doing it is. */
    sourceId: string | null;
    /** As JSON. */
    event: string;
    createdAt: number;
  };
};

export type Db = Kysely<Tables>;
export type UserRow = Selectable<Tables['users']>;
export type SessionRow = Selectable<Tables['sessions']>;
export type AlertRow = Selectable<Tables['alerts']>;
export type ParticipationRow = Selectable<Tables['participations']>;
export type ClueRow = Selectable<Tables['clues']>;
export type NoticeRow = Selectable<Tables['notices']>;
