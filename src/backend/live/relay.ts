import {CLOSE_UNAUTHORIZED} from '../../common/schemas/live';
import {openSearch} from '../alerts/access';
import {presentAlert, readAlert} from '../alerts/present';
import {plainViewer, readBlockedViewers} from '../alerts/viewer';
import {readClues} from '../clues/readClues';
import {Refusal} from '../http/refusal';
import type {Connection} from './connection';
import type {Hub} from './hub';
import {sendNotices} from './sendNotices';
import type {Signal} from './signals';

type SignalOf<Type> = Extract<Signal, {type: Type}>;

function watchersOf(hub: Hub, alertId: string): Connection[] {
  return [...(hub.rooms.get(alertId)?.watchers ?? [])];
}

async function sendClue(hub: Hub, {alertId, clueId}: SignalOf<'clue'>) {
  if (!hub.rooms.has(alertId)) return;
  const {db} = hub.store;
  const cluesFor = await readClues(db, alertId, clueId);
  const authorId = cluesFor(plainViewer(''))[0]?.authorId;
  const viewers = await readBlockedViewers(db, authorId ? [authorId] : []);
  for (const watcher of watchersOf(hub, alertId)) {
    const {userId} = watcher;
    const [clue] = cluesFor(viewers.get(userId) ?? plainViewer(userId));
    if (clue) watcher.send({type: 'clue', alertId, clue});
  }
}

async function sendEdit(hub: Hub, alertId: string) {
  const {db} = hub.store;
  const alert = await readAlert(db, alertId);
  const searchers = await db
    .selectFrom('participations')
    .select('userId')
    .where('alertId', '=', alertId)
    .where('leftAt', 'is', null)
    .execute();
  const viewers = await readBlockedViewers(db, [alert.creatorId]);
  const audience = new Set([
    ...watchersOf(hub, alertId),
    ...searchers.flatMap(({userId}) => hub.connectionsOf(userId)),
  ]);
  for (const connection of audience) {
    const {userId} = connection;
    const viewer = viewers.get(userId) ?? plainViewer(userId);
    connection.send({
      type: 'alert',
      alertId,
      alert: presentAlert(alert, viewer),
    });
  }
}

function sendEnding(hub: Hub, {noticeId, event}: SignalOf<'ended'>) {
  const isGone = event.status === 'removed' || event.status === 'deleted';
  for (const watcher of watchersOf(hub, event.alertId)) {
    watcher.sendOnce(noticeId, event);
    if (isGone) hub.unsubscribe(watcher, event.alertId);
  }
}

async function recheck(hub: Hub, connection: Connection) {
  const {db, now} = hub.store;
  for (const alertId of [...connection.alertIds]) {
    try {
      await openSearch(db, alertId, connection.userId, now());
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      hub.unsubscribe(connection, alertId);
    }
    connection.send({type: 'stale', alertId});
  }
}

/** Turns a signal from any node into events on this node's sockets. */
export async function relay(hub: Hub, signal: Signal): Promise<void> {
  switch (signal.type) {
    case 'track':
      return hub.rooms.get(signal.alertId)?.wake();
    case 'participation':
      return hub.rooms.get(signal.alertId)?.wake(signal.participationId);
    case 'clue':
      return sendClue(hub, signal);
    case 'edited':
      return sendEdit(hub, signal.alertId);
    case 'ended':
      return sendEnding(hub, signal);
    case 'notices':
      return sendNotices(hub, 'alertId', signal.alertId);
    case 'stale':
      for (const watcher of watchersOf(hub, signal.alertId)) {
        watcher.send({type: 'stale', alertId: signal.alertId});
      }
      return;
    case 'viewerStale':
      for (const connection of hub.connectionsOf(signal.userId)) {
        await recheck(hub, connection);
      }
      return;
    case 'signedOut':
      for (const {session, socket} of hub.connectionsOf(signal.userId)) {
        if ((signal.tokenHash ?? session.tokenHash) === session.tokenHash) {
          socket.close(CLOSE_UNAUTHORIZED);
        }
      }
      return;
    case 'missed':
      for (const {socket} of hub.everyone()) socket.close(1012);
  }
}
