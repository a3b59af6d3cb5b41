import type {FastifyBaseLogger} from 'fastify';
import {SECOND_MS} from '../../common/time';
import {lockAlert} from '../db/locks';
import type {Store, Tx} from '../db/store';
import {Refusal} from '../http/refusal';
import {updateParticipation} from './participations';

async function sweepSearch(tx: Tx, alertId: string) {
  const alert = await lockAlert(tx, alertId);
  // Read under the lock: of several nodes, only the first still finds them due.
  const due = await tx.db
    .selectFrom('participations')
    .selectAll()
    .where('alertId', '=', alertId)
    .where('dueAt', '<=', tx.now)
    .execute();
  for (const row of due) await updateParticipation(tx, alert, row, {});
}

/** Applies the idle and left timers. With nobody due, it is one look at an index. */
async function sweep({db, now, write}: Store) {
  const due = await db
    .selectFrom('participations')
    .select('alertId')
    .where('dueAt', '<=', now())
    .execute();
  const alertIds = [...new Set(due.map(row => row.alertId))];
  const outcomes = await Promise.allSettled(
    alertIds.map(alertId => write(tx => sweepSearch(tx, alertId))),
  );
  for (const outcome of outcomes) {
    // A refusal means that the search was deleted meanwhile.
    if (outcome.status === 'rejected' && !(outcome.reason instanceof Refusal)) {
      throw outcome.reason;
    }
  }
}

/** Sweeps once a second. Gives a way to stop. */
export function startSweeping(
  store: Store,
  log: FastifyBaseLogger,
): () => Promise<void> {
  let running: Promise<void> | undefined;
  const timer = setInterval(() => {
    running ??= sweep(store)
      .catch((error: Error) => log.error(error.stack))
      .finally(() => (running = undefined));
  }, SECOND_MS);
  return async () => {
    clearInterval(timer);
    await running;
  };
}
