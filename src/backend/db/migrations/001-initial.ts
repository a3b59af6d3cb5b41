import {sql, type Kysely} from 'kysely';

const user = 'text not null references users on delete cascade';
const alert = 'text not null references alerts on delete cascade';
const photo = 'text references photos on delete set null';
const counter = 'integer not null default 0';

const statements = (blob: string) => `
  create table users (
    id text primary key,
    provider text not null,
    subject text,
    "displayName" text not null,
    contact text,
    "trustScore" integer not null,
    "notifyRadiusM" integer not null,
    "notificationsOn" integer not null default 1,
    "lastCoarseLat" double precision,
    "lastCoarseLon" double precision,
    cell integer,
    epoch ${counter},
    "createdAt" bigint not null,
    unique (provider, subject)
  );
  create index users_cell on users (cell);

  create table sessions (
    "tokenHash" text primary key,
    "userId" ${user},
    "createdAt" bigint not null,
    "expiresAt" bigint
  );
  create index sessions_user on sessions ("userId");

  create table photos (
    id text primary key,
    "ownerId" ${user},
    "createdAt" bigint not null,
    jpeg ${blob} not null
  );
  create index photos_owner on photos ("ownerId");

  create table alerts (
    id text primary key,
    "creatorId" ${user},
    category text not null,
    title text not null,
    description text not null,
    "photoRef" ${photo},
    lat double precision not null,
    lon double precision not null,
    cell integer not null,
    "radiusM" integer not null,
    contact text,
    status text not null,
    "statusBeforeRemoval" text,
    "thankNote" text,
    "createdAt" bigint not null,
    "resolvedAt" bigint,
    "reportCount" ${counter},
    "reachedCount" ${counter},
    "originLat" double precision not null,
    "originLon" double precision not null,
    epoch text not null,
    seq ${counter},
    "slotCount" ${counter}
  );
  create index alerts_cell on alerts (cell, "resolvedAt");
  create index alerts_creator on alerts ("creatorId");
  create index alerts_photo on alerts ("photoRef");

  create table participations (
    id text primary key,
    "alertId" ${alert},
    "userId" ${user},
    slot integer not null,
    "joinedAt" bigint not null,
    "leftAt" bigint,
    "lastLat" double precision,
    "lastLon" double precision,
    "lastFixAt" bigint not null,
    "lastMoveAt" bigint not null,
    state text not null,
    "isOutside" integer not null,
    "pointCount" integer not null,
    trace text,
    "dueAt" bigint
  );
  create index participations_alert on participations ("alertId", state);
  create index participations_user on participations ("userId", "alertId");
  create index participations_due on participations ("dueAt");

  create table "trackLog" (
    "alertId" text not null,
    seq integer not null,
    "participationId" text not null references participations on delete cascade,
    "userId" text not null,
    "lastAt" bigint not null,
    patch text not null,
    fixes text not null,
    primary key ("alertId", seq)
  );
  create index track_log_participation on "trackLog" ("participationId", "lastAt");

  create table clues (
    id text primary key,
    "alertId" ${alert},
    "authorId" text references users on delete set null,
    kind text not null,
    note text not null,
    "photoRef" ${photo},
    lat double precision not null,
    lon double precision not null,
    "createdAt" bigint not null,
    "reportCount" ${counter},
    removed ${counter}
  );
  create index clues_alert on clues ("alertId", "createdAt");
  create index clues_author on clues ("authorId");
  create index clues_photo on clues ("photoRef");

  create table reports (
    id text primary key,
    "reporterId" ${user},
    "targetType" text not null,
    "targetId" text not null,
    reason text not null,
    dismissed ${counter},
    "createdAt" bigint not null,
    unique ("reporterId", "targetType", "targetId")
  );
  create index reports_target on reports ("targetId", "targetType");

  create table blocks (
    "blockerId" ${user},
    "blockedId" ${user},
    "createdAt" bigint not null,
    primary key ("blockerId", "blockedId")
  );
  create index blocks_blocked on blocks ("blockedId");

  create table penalties (
    "blockerId" ${user},
    "blockedId" ${user},
    primary key ("blockerId", "blockedId")
  );
  create index penalties_blocked on penalties ("blockedId");

  create table notices (
    id text not null,
    "userId" ${user},
    kind text not null,
    "alertId" text not null,
    "clueId" text references clues on delete cascade,
    "sourceId" text references users on delete set null,
    event text not null,
    "createdAt" bigint not null,
    primary key ("userId", id)
  );
  create index notices_alert on notices ("alertId");
  create index notices_clue on notices ("clueId");
  create index notices_source on notices ("sourceId")
`;

export async function initial(
  db: Kysely<unknown>,
  blob: string,
): Promise<void> {
  for (const statement of statements(blob).split(';')) {
    await sql.raw(statement).execute(db);
  }
}
