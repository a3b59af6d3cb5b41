import type {Clue} from '../../common/schemas/clue';
import {toIso} from '../../common/time';
import {mayLearnOf, type Viewer} from '../alerts/viewer';
import type {Db} from '../db/tables';

/** Reads a search's clues, or one of them, once. Gives what each viewer sees of them. */
export async function readClues(
  db: Db,
  alertId: string,
  clueId?: string,
): Promise<(viewer: Viewer) => Clue[]> {
  const clues = db
    .selectFrom('clues')
    .where('alertId', '=', alertId)
    .where('removed', '=', 0)
    .$if(clueId !== undefined, query => query.where('clues.id', '=', clueId!));
  const rows = await clues
    .innerJoin('alerts', 'alerts.id', 'clues.alertId')
    .leftJoin('users', 'users.id', 'clues.authorId')
    .selectAll('clues')
    .select(['creatorId', 'displayName', 'users.contact'])
    .orderBy('clues.createdAt')
    .execute();
  const reports = await clues
    .innerJoin('reports', 'reports.targetId', 'clues.id')
    .where('targetType', '=', 'clue')
    .select(['reporterId', 'targetId'])
    .execute();
  const reported = new Set(reports.map(r => `${r.reporterId} ${r.targetId}`));

  return viewer =>
    rows
      .filter(
        ({id, authorId}) =>
          !reported.has(`${viewer.id} ${id}`) &&
          !viewer.blocked.has(authorId ?? ''),
      )
      .map(({creatorId, displayName, contact, ...clue}) => ({
        ...clue,
        authorName: displayName ?? 'Deleted user',
        createdAt: toIso(clue.createdAt),
        removed: false,
        ...(viewer.id === creatorId && {
          authorContact: mayLearnOf(viewer, clue.authorId ?? '')
            ? contact
            : null,
        }),
      }));
}
