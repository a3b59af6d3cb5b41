import {compileOnce} from '../db/compileOnce';
import type {Db} from '../db/tables';

/** Someone looking at a search, and the blocks that limit what they see. */
export type Viewer = {
  id: string;
  blocked: Set<string>;
  blockedBy: Set<string>;
};

export function plainViewer(id: string): Viewer {
  return {id, blocked: new Set(), blockedBy: new Set()};
}

function selectBlocks(db: Db, userIds: string[]) {
  return db
    .selectFrom('blocks')
    .select(['blockerId', 'blockedId'])
    .where(eb => eb('blockerId', 'in', userIds).or('blockedId', 'in', userIds));
}

const selectBlocksOfOne = compileOnce((db, {userId}: {userId: string}) =>
  selectBlocks(db, [userId]),
);

/** Both sides of every block that involves one of these users, knowing only those blocks. */
export async function readBlockedViewers(
  db: Db,
  userIds: string[],
): Promise<Map<string, Viewer>> {
  const viewers = new Map<string, Viewer>();
  if (userIds.length === 0) return viewers;
  const blocks = await (userIds.length === 1
    ? selectBlocksOfOne(db, {userId: userIds[0]!})
    : selectBlocks(db, userIds).execute());
  const viewerOf = (id: string) => {
    if (!viewers.has(id)) viewers.set(id, plainViewer(id));
    return viewers.get(id)!;
  };
  for (const {blockerId, blockedId} of blocks) {
    viewerOf(blockerId).blocked.add(blockedId);
    viewerOf(blockedId).blockedBy.add(blockerId);
  }
  return viewers;
}

/** Reads once for any number of viewers, to show each of them something of this user's. */
export async function readViewersOf(
  db: Db,
  userId: string | null | undefined,
): Promise<(viewerId: string) => Viewer> {
  const viewers = await readBlockedViewers(db, userId ? [userId] : []);
  return viewerId => viewers.get(viewerId) ?? plainViewer(viewerId);
}

export async function readViewer(db: Db, id: string): Promise<Viewer> {
  return (await readViewersOf(db, id))(id);
}

/** Whether the viewer is sent anything of this user's position, track or contact. */
export function mayLearnOf(viewer: Viewer, userId: string): boolean {
  return !viewer.blockedBy.has(userId);
}

/** Whether they also get the name, marker and line. If not, the ground is only shaded. */
export function seesPerson(viewer: Viewer, userId: string): boolean {
  return mayLearnOf(viewer, userId) && !viewer.blocked.has(userId);
}
