import type {Tx} from '../db/store';
import type {ClueRow} from '../db/tables';
import {Refusal} from '../http/refusal';

/** Makes other transactions that change this clue wait for this one. */
export async function lockClue({db}: Tx, id: string): Promise<ClueRow> {
  const clue = await db
    .updateTable('clues')
    .set(eb => ({removed: eb.ref('removed')}))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  if (!clue)
    throw new Refusal('not_found', 'This clue is no longer available.');
  return clue;
}
