import type {Clue} from '../../common/schemas/clue';
import {toIso} from '../../common/time';
import {mayLearnOf, type Viewer} from '../alerts/viewer';
import type {ClueRow, Db} from '../db/tables';

type ClueDetails = ClueRow & {
  creatorId: string;
  displayName: string | null;
  contact: string | null;
};

function selectClues(db: Db) {
  return db
    .selectFrom('clues')
    .innerJoin('alerts', 'alerts.id', 'clues.alertId')
    .leftJoin('users', 'users.id', 'clues.authorId')
    .selectAll('clues')
    .select(['creatorId', 'displayName', 'users.contact']);
}

/** Gives the clue as each viewer sees it. All but the alert's creator share one. */
function presentClue(row: ClueDetails): (viewer: Viewer) => Clue {
  const {creatorId, displayName, contact, ...fields} = row;
  const clue = {
    ...fields,
    authorName: displayName ?? 'Deleted user',
    createdAt: toIso(fields.createdAt),
    removed: Boolean(fields.removed),
  };
  return viewer => {
    if (viewer.id !== creatorId) return clue;
    const mayContact = mayLearnOf(viewer, clue.authorId ?? '');
    return {...clue, authorContact: mayContact ? contact : null};
  };
}

/** The reply to its author's write, which must succeed even if the clue is hidden by now. */
export async function readOwnClue(
  db: Db,
  id: string,
  author: Viewer,
): Promise<Clue> {
  const row = await selectClues(db)
    .where('clues.id', '=', id)
    .executeTakeFirstOrThrow();
  return presentClue(row)(author);
}

/** Reads a search's clues, or one of them, once. Gives what each viewer sees of them. */
export async function readClues(
  db: Db,
  alertId: string,
  clueId?: string,
): Promise<(viewer: Viewer) => Clue[]> {
  const clues = selectClues(db)
    .where('alertId', '=', alertId)
    .where('removed', '=', 0)
    .$if(clueId !== undefined, query => query.where('clues.id', '=', clueId!));
  const rows = await clues.orderBy('clues.createdAt').execute();
  const reports = await clues
    .clearSelect()
    .innerJoin('reports', 'reports.targetId', 'clues.id')
    .where('targetType', '=', 'clue')
    .select(['reporterId', 'targetId'])
    .execute();
  const reported = new Map<string, Set<string>>();
  for (const {reporterId, targetId} of reports) {
    const own = reported.get(reporterId) ?? new Set();
    reported.set(reporterId, own.add(targetId));
  }
  const presenters = rows.map(presentClue);

  return viewer =>
    presenters
      .map(present => present(viewer))
      .filter(
        ({id, authorId}) =>
          !reported.get(viewer.id)?.has(id) &&
          !viewer.blocked.has(authorId ?? ''),
      );
}
