import type {Provider} from '../../common/schemas/session';
import {MINUTE_MS} from '../../common/time';
import {hashOf, newToken} from '../accounts/tokens';
import type {Store} from '../db/store';

export type Identity = {subject: string; refreshToken?: string};

/** What is remembered between the steps of a provider's sign-in. */
type Steps = {
  /** The user is away at the provider. */
  asked: {nonce: string; appState: string; redirectUri: string};
  /** The provider has vouched for them, and the app has yet to collect its session. */
  vouched: Identity;
};
type Details<Step extends keyof Steps> = Steps[Step] & {codeChallenge: string};

const LIFETIME_MS = {asked: 15 * MINUTE_MS, vouched: 2 * MINUTE_MS};

/** Gives the one-time key that `takeAttempt` needs. */
export async function saveAttempt<Step extends keyof Steps>(
  store: Store,
  provider: Provider,
  step: Step,
  details: Details<Step>,
): Promise<string> {
  const key = newToken();
  await store.write(async ({db, now}) => {
    await db
      .deleteFrom('signInAttempts')
      .where('expiresAt', '<=', now)
      .execute();
    await db
      .insertInto('signInAttempts')
      .values({
        keyHash: hashOf(`${provider} ${step} ${key}`),
        details: JSON.stringify(details),
        expiresAt: now + LIFETIME_MS[step],
      })
      .execute();
  });
  return key;
}

/** Null for a key that is unknown, used, expired, or of another provider or step. */
export async function takeAttempt<Step extends keyof Steps>(
  store: Store,
  provider: Provider,
  step: Step,
  key: string,
): Promise<Details<Step> | null> {
  const row = await store.write(({db, now}) =>
    db
      .deleteFrom('signInAttempts')
      .where('keyHash', '=', hashOf(`${provider} ${step} ${key}`))
      .where('expiresAt', '>', now)
      .returning('details')
      .executeTakeFirst(),
  );
  return row ? JSON.parse(row.details) : null;
}
