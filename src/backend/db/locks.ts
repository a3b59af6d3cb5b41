import type {Expression} from 'kysely';
import {Refusal} from '../http/refusal';
import type {Tx} from './store';
import type {AlertRow, UserRow} from './tables';

// An update that changes nothing is a row lock that both engines understand.
// Take a user's before a search's.

/** Makes this user's other transactions wait for this one. */
export async function lockUser({db}: Tx, id: string): Promise<UserRow> {
  const user = await db
    .updateTable('users')
    .set(eb => ({epoch: eb.ref('epoch')}))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  if (!user) throw new Refusal('unauthorized', 'Please sign in again.');
  return user;
}

export function searchNotFound(): Refusal {
  return new Refusal('not_found', 'This search is no longer available.');
}

/** Held by whatever changes a search or its participations. */
export async function lockAlert(
  {db}: Tx,
  id: string | Expression<string>,
): Promise<AlertRow> {
  const alert = await db
    .updateTable('alerts')
    .set(eb => ({seq: eb.ref('seq')}))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  if (!alert) throw searchNotFound();
  return alert;
}
