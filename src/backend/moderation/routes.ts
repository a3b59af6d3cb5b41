import {BlockList, NewBlock, NewReport} from '../../common/schemas/moderation';
import type {Routes} from '../http/validation';
import {block, listBlocks, unblock} from './blocks';
import {report} from './reports';

export const moderationRoutes: Routes = async app => {
  const {db, write} = app.store;

  app.post(
    '/reports',
    {
      schema: {
        summary: 'Report an alert, a clue or a user',
        body: NewReport,
      },
    },
    async ({user, body}, reply) => {
      await write(tx => report(tx, user.id, body));
      return reply.code(204).send();
    },
  );

  app.get(
    '/blocks',
    {
      schema: {
        summary: 'Those whom the user has blocked, newest first',
        response: {200: BlockList},
      },
    },
    ({user}) => listBlocks(db, user.id),
  );

  app.post(
    '/blocks',
    {schema: {summary: 'Block a user', body: NewBlock}},
    async ({user, body}, reply) => {
      await write(tx => block(tx, user.id, body.blockedId));
      return reply.code(204).send();
    },
  );

  app.delete(
    '/blocks/:blockedId',
    {schema: {summary: 'Unblock a user', params: NewBlock}},
    async ({user, params}, reply) => {
      await write(tx => unblock(tx, user.id, params.blockedId));
      return reply.code(204).send();
    },
  );
};
