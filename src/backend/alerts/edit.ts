import type {AlertEdit} from '../../common/schemas/alert';
import {cellOf} from '../db/cells';
import {lockAlert} from '../db/locks';
import type {Tx} from '../db/store';
import {requireOwnPhoto} from '../media/attach';
import {openSearch, requireCreator, searchEnded} from './access';
import {endSearch} from './ending';

export async function editAlert(
  tx: Tx,
  alertId: string,
  userId: string,
  {status, ...fields}: AlertEdit,
): Promise<void> {
  const {db, now} = tx;
  await lockAlert(tx, alertId);
  const {alert} = await openSearch(db, alertId, userId, now);
  requireCreator(alert, userId);
  const edited = {...alert, ...fields};
  const isOpen = alert.status === 'open';
  if (!isOpen && status && status !== alert.status) throw searchEnded();
  await requireOwnPhoto(db, fields.photoRef, userId);

  await db
    .updateTable('alerts')
    .set({...fields, cell: cellOf(edited)})
    .where('id', '=', alertId)
    .execute();
  if (isOpen && status) await endSearch(tx, alertId, status);
  else tx.publish({type: 'edited', alertId});
}
