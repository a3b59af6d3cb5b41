import {nanoid} from 'nanoid';
import {NOTIFY_RADIUS_M, TRUST} from '../../common/limits';
import type {AccountEdit, User} from '../../common/schemas/account';
import {toIso} from '../../common/time';
import {cellOf} from '../db/cells';
import {lockUser} from '../db/locks';
import type {Tx} from '../db/store';
import type {Db, UserRow} from '../db/tables';
import {Refusal} from '../http/refusal';

export function createUser(
  {db, now}: Tx,
  identity: Pick<UserRow, 'provider' | 'subject'>,
): Promise<UserRow> {
  return db
    .insertInto('users')
    .values({
      id: nanoid(),
      ...identity,
      displayName: '',
      trustScore: TRUST.initial,
      notifyRadiusM: NOTIFY_RADIUS_M.initial,
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function editUser(
  tx: Tx,
  userId: string,
  {notificationsOn, ...edit}: AccountEdit,
): Promise<UserRow> {
  const user = {...(await lockUser(tx, userId)), ...edit};
  const {lastCoarseLat: lat, lastCoarseLon: lon} = user;
  return tx.db
    .updateTable('users')
    .set({
      ...edit,
      notificationsOn: Number(notificationsOn ?? user.notificationsOn),
      cell: lat === null || lon === null ? null : cellOf({lat, lon}),
    })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function presentUser(user: UserRow): User {
  return {
    id: user.id,
    displayName: user.displayName,
    contact: user.contact,
    trustScore: user.trustScore,
    notifyRadiusM: user.notifyRadiusM,
    notificationsOn: Boolean(user.notificationsOn),
    lastCoarseLat: user.lastCoarseLat,
    lastCoarseLon: user.lastCoarseLon,
    pushToken: null,
    isGuest: user.provider === 'guest',
    createdAt: toIso(user.createdAt),
  };
}

export async function requireUser(db: Db, id: string): Promise<void> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!user) throw new Refusal('not_found', 'That account no longer exists.');
}
