import {nanoid} from 'nanoid';
import {REPORTS_TO_HIDE} from '../../common/limits';
import type {NewReport} from '../../common/schemas/moderation';
import {requireUser} from '../accounts/users';
import {endSearch} from '../alerts/ending';
import {lockClue} from '../clues/lockClue';
import {lockAlert, lockUser} from '../db/locks';
import type {Tx} from '../db/store';
import {Refusal} from '../http/refusal';

export type Target = Pick<NewReport, 'targetType' | 'targetId'>;

/** Locks the target, and gives whose it is. */
async function lockTarget(tx: Tx, {targetType, targetId}: Target) {
  switch (targetType) {
    case 'alert':
      return (await lockAlert(tx, targetId)).creatorId;
    case 'clue':
      return (await lockClue(tx, targetId)).authorId;
    case 'user':
      await requireUser(tx.db, targetId);
      return targetId;
  }
}

/** Saves and gives the `reportCount` of an alert or clue. */
export async function recountReports(
  {db}: Tx,
  {targetType, targetId}: Target,
): Promise<number> {
  if (targetType === 'user') return 0;
  const row = await db
    .updateTable(targetType === 'alert' ? 'alerts' : 'clues')
    .set({
      reportCount: db
        .selectFrom('reports')
        .select(eb => eb.fn.countAll<number>().as('count'))
        .where('targetType', '=', targetType)
        .where('targetId', '=', targetId)
        .where('dismissed', '=', 0),
    })
    .where('id', '=', targetId)
    .returning('reportCount')
    .executeTakeFirst();
  return row?.reportCount ?? 0;
}

/** Gives false if the clue was already so. */
export async function setClueHidden(
  tx: Tx,
  clueId: string,
  isHidden: boolean,
): Promise<boolean> {
  const changed = await tx.db
    .updateTable('clues')
    .set({removed: Number(isHidden)})
    .where('id', '=', clueId)
    .where('removed', '=', Number(!isHidden))
    .returning('alertId')
    .executeTakeFirst();
  if (changed) tx.publish({type: 'stale', alertId: changed.alertId});
  return Boolean(changed);
}

export async function report(
  tx: Tx,
  reporterId: string,
  fields: NewReport,
): Promise<void> {
  const {targetType, targetId} = fields;
  await lockUser(tx, reporterId);
  if ((await lockTarget(tx, fields)) === reporterId) {
    throw new Refusal('forbidden', 'You cannot report yourself.');
  }
  const isNew = await tx.db
    .insertInto('reports')
    .values({...fields, id: nanoid(), reporterId, createdAt: tx.now})
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!isNew || targetType === 'user') return;

  if ((await recountReports(tx, fields)) >= REPORTS_TO_HIDE) {
    if (targetType === 'alert') await endSearch(tx, targetId, 'removed');
    else await setClueHidden(tx, targetId, true);
  }
  tx.publish({type: 'viewerStale', userId: reporterId});
}

/** What is already hidden stays so, until the operator restores it. */
export async function withdrawReports(
  tx: Tx,
  reporterId: string,
): Promise<void> {
  const withdrawn = await tx.db
    .deleteFrom('reports')
    .where('reporterId', '=', reporterId)
    .returning(['targetType', 'targetId'])
    .execute();
  for (const target of withdrawn) await recountReports(tx, target);
}
