import {restoreSearch} from '../alerts/ending';
import type {Tx} from '../db/store';
import type {Db} from '../db/tables';
import {recountReports, setClueHidden, type Target} from './reports';

export type HiddenItem = Target & {text: string};

/** Alerts, then clues; of each, the newest first. */
export async function readHidden(db: Db): Promise<HiddenItem[]> {
  const alerts = await db
    .selectFrom('alerts')
    .select(['id as targetId', 'title as text'])
    .where('status', '=', 'removed')
    .orderBy('createdAt', 'desc')
    .execute();
  const clues = await db
    .selectFrom('clues')
    .select(['id as targetId', 'note as text'])
    .where('removed', '=', 1)
    .orderBy('createdAt', 'desc')
    .execute();
  return [
    ...alerts.map(row => ({...row, targetType: 'alert' as const})),
    ...clues.map(row => ({...row, targetType: 'clue' as const})),
  ];
}

/** Gives what it restored. Hiding that again takes five new reporters. */
export async function restoreHidden(tx: Tx, id: string): Promise<HiddenItem[]> {
  const items = (await readHidden(tx.db)).filter(item => item.targetId === id);
  for (const item of items) {
    if (item.targetType === 'alert') await restoreSearch(tx, id);
    else await setClueHidden(tx, id, false);
    await tx.db
      .updateTable('reports')
      .set({dismissed: 1})
      .where('targetType', '=', item.targetType)
      .where('targetId', '=', id)
      .execute();
    await recountReports(tx, item);
  }
  return items;
}
