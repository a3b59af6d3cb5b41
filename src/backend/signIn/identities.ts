import type {FastifyInstance} from 'fastify';
import type {Provider} from '../../common/schemas/session';
import {createUser} from '../accounts/users';
import type {Tx} from '../db/store';
import type {UserRow} from '../db/tables';
import type {Identity} from './attempts';
import {revoke} from './openId';
import {settingsOf} from './providers';

/** The account of this platform identity, made on its first sign-in. */
export async function userOf(
  tx: Tx,
  provider: Provider,
  {subject, refreshToken}: Identity,
): Promise<UserRow> {
  const known = await tx.db
    .selectFrom('users')
    .selectAll()
    .where(eb => eb.and({provider, subject}))
    .executeTakeFirst();
  const user = known ?? (await createUser(tx, {provider, subject}));
  if (refreshToken) {
    await tx.db
      .insertInto('providerGrants')
      .values({userId: user.id, refreshToken})
      .onConflict(conflict =>
        conflict.column('userId').doUpdateSet({refreshToken}),
      )
      .execute();
  }
  return user;
}

/** Apple requires this when an account is deleted. A provider's outage must not stop the deletion. */
export async function revokeGrant(
  {config, store, log}: FastifyInstance,
  user: UserRow,
): Promise<void> {
  const grant = await store.db
    .selectFrom('providerGrants')
    .select('refreshToken')
    .where('userId', '=', user.id)
    .executeTakeFirst();
  if (!grant || user.provider === 'guest') return;
  try {
    await revoke(settingsOf(config, user.provider), grant.refreshToken);
  } catch (error) {
    log.warn(`Could not revoke a grant at ${user.provider}: ${String(error)}`);
  }
}
