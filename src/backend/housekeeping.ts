import type {FastifyInstance} from 'fastify';
import {HOUR_MS} from '../common/time';
import type {Tx} from './db/store';
import {eraseUnusedPhotos} from './media/photos';

async function eraseLeftovers(tx: Tx) {
  const {db, now} = tx;
  await eraseUnusedPhotos(tx);
  await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
  for (const type of ['alert', 'clue', 'user'] as const) {
    await db
      .deleteFrom('reports')
      .where('targetType', '=', type)
      .where(eb =>
        eb.not(
          eb.exists(
            eb
              .selectFrom(`${type}s`)
              .select('id')
              .whereRef('id', '=', 'reports.targetId'),
          ),
        ),
      )
      .execute();
  }
}

/** At the start and every hour: unused photos, expired sessions, and reports of what is gone. */
export async function housekeeping(app: FastifyInstance): Promise<void> {
  const tidy = () =>
    app.store.write(eraseLeftovers).catch(error => app.log.error(error.stack));
  await tidy();
  const timer = setInterval(tidy, HOUR_MS);
  app.addHook('onClose', async () => clearInterval(timer));
}
