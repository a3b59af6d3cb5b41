import type {Kysely} from 'kysely';

export async function signIn({schema}: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('signInAttempts')
    .addColumn('keyHash', 'text', column => column.primaryKey())
    .addColumn('details', 'text', column => column.notNull())
    .addColumn('expiresAt', 'bigint', column => column.notNull())
    .execute();
  await schema
    .createTable('providerGrants')
    .addColumn('userId', 'text', column =>
      column.primaryKey().references('users.id').onDelete('cascade'),
    )
    .addColumn('refreshToken', 'text', column => column.notNull())
    .execute();
}
