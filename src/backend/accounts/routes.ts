import {AccountEdit, User} from '../../common/schemas/account';
import type {Routes} from '../http/validation';
import {revokeGrant} from '../signIn/identities';
import {deleteAccount} from './deleteAccount';
import {editUser, presentUser} from './users';

export const accountRoutes: Routes = async app => {
  const {store} = app;

  app.get(
    '/account',
    {schema: {summary: 'The signed-in user', response: {200: User}}},
    ({user}) => presentUser(user),
  );

  app.patch(
    '/account',
    {
      schema: {
        summary: 'Change the profile, settings or coarse position',
        body: AccountEdit,
        response: {200: User},
      },
    },
    async ({user, body}) =>
      presentUser(await store.write(tx => editUser(tx, user.id, body))),
  );

  app.delete(
    '/account',
    {
      schema: {
        summary: 'Delete the account with its alerts, tracks and photos',
      },
    },
    async ({user}, reply) => {
      await revokeGrant(app, user);
      await store.write(tx => deleteAccount(tx, user.id));
      return reply.code(204).send();
    },
  );

  app.delete(
    '/auth/session',
    {schema: {summary: 'Sign out'}},
    async ({user, session: {tokenHash}}, reply) => {
      await store.write(async ({db, publish}) => {
        await db
          .deleteFrom('sessions')
          .where('tokenHash', '=', tokenHash)
          .execute();
        publish({type: 'signedOut', userId: user.id, tokenHash});
      });
      return reply.code(204).send();
    },
  );
};
