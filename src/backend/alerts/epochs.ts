import {nanoid} from 'nanoid';
import type {Tx} from '../db/store';
import type {AlertRow, UserRow} from '../db/tables';

/** Random, so that a cursor never fits another search that had the same id. */
export function newEpoch(): string {
  return nanoid(8);
}

export function epochOf(alert: AlertRow, user: Pick<UserRow, 'epoch'>): string {
  return `${alert.epoch}.${user.epoch}`;
}

/** Makes everyone reload this search's track: some of it was taken away. */
export async function bumpSearchEpoch(tx: Tx, alertId: string): Promise<void> {
  await tx.db
    .updateTable('alerts')
    .set({epoch: newEpoch()})
    .where('id', '=', alertId)
    .execute();
  tx.publish({type: 'stale', alertId});
}

/** Makes one user reload every track: what they may see has changed. */
export async function bumpViewerEpoch(tx: Tx, userId: string): Promise<void> {
  await tx.db
    .updateTable('users')
    .set(eb => ({epoch: eb('epoch', '+', 1)}))
    .where('id', '=', userId)
    .execute();
  tx.publish({type: 'viewerStale', userId});
}
