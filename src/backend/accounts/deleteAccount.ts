import {endSearch} from '../alerts/ending';
import {bumpSearchEpoch} from '../alerts/epochs';
import {lockUser} from '../db/locks';
import type {Tx} from '../db/store';
import {withdrawPenalties} from '../moderation/blocks';
import {withdrawReports} from '../moderation/reports';

async function deleteOwnAlerts(tx: Tx, userId: string) {
  const alerts = await tx.db
    .selectFrom('alerts')
    .select('id')
    .where('creatorId', '=', userId)
    .execute();
  for (const {id} of alerts) await endSearch(tx, id, 'deleted');
}

/** Open maps must drop the user's trails, and their name from clues. */
async function refreshMaps(tx: Tx, userId: string) {
  const walks = await tx.db
    .selectFrom('participations')
    .select('alertId')
    .distinct()
    .where('userId', '=', userId)
    .execute();
  for (const {alertId} of walks) {
    await bumpSearchEpoch(tx, alertId);
    tx.publish({type: 'count', alertId});
  }
  const withClues = await tx.db
    .selectFrom('clues')
    .select('alertId')
    .distinct()
    .where('authorId', '=', userId)
    .execute();
  for (const {alertId} of withClues) tx.publish({type: 'stale', alertId});
}

export async function deleteAccount(tx: Tx, userId: string): Promise<void> {
  await lockUser(tx, userId);
  await deleteOwnAlerts(tx, userId);
  await refreshMaps(tx, userId);
  await withdrawReports(tx, userId);
  await withdrawPenalties(tx, userId);
  await tx.db
    .deleteFrom('reports')
    .where('targetType', '=', 'user')
    .where('targetId', '=', userId)
    .execute();
  // Sessions, photos, tracks and blocks go with it. Clues lose their author.
  await tx.db.deleteFrom('users').where('id', '=', userId).execute();
  tx.publish({type: 'signedOut', userId});
}
