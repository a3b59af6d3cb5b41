import {readAlertEvent} from '../alerts/present';
import {plainViewer, readViewersOf} from '../alerts/viewer';
import {readClues} from '../clues/readClues';
import {readParticipationEvents} from '../tracking/participations';
import type {Hub} from './hub';
import type {SignalOf} from './signals';

// These go out at once, without waiting for the room's next frame.

export async function announceClue(
  hub: Hub,
  {alertId, clueId}: SignalOf<'clue'>,
): Promise<void> {
  if (!hub.rooms.has(alertId)) return;
  const {db} = hub.store;
  const cluesFor = await readClues(db, alertId, clueId);
  const authorId = cluesFor(plainViewer(''))[0]?.authorId;
  const viewerOf = await readViewersOf(db, authorId);
  for (const watcher of hub.watchersOf(alertId)) {
    const [clue] = cluesFor(viewerOf(watcher.userId));
    if (clue) watcher.send({type: 'clue', alertId, clue});
  }
}

export async function announceAlert(
  hub: Hub,
  signal: SignalOf<'edited' | 'reached'>,
): Promise<void> {
  if (!hub.rooms.has(signal.alertId)) return;
  const eventFor = await readAlertEvent(hub.store.db, signal.alertId);
  const {creatorId} = eventFor('').alert;
  for (const watcher of hub.watchersOf(signal.alertId)) {
    const {userId} = watcher;
    if (signal.type === 'edited') {
      watcher.sendOnce(signal.noticeId, eventFor(userId));
    } else if (userId === creatorId) {
      watcher.send(eventFor(userId));
    }
  }
}

export function announceEnding(
  hub: Hub,
  {noticeId, event}: SignalOf<'ended'>,
): void {
  const isGone = event.status === 'removed' || event.status === 'deleted';
  for (const watcher of hub.watchersOf(event.alertId)) {
    watcher.sendOnce(noticeId, event);
    if (isGone) hub.unsubscribe(watcher, event.alertId);
  }
}

/** Stops the GPS of a phone whose owner has left, or joined elsewhere, on another device. */
export async function announceLeave(
  hub: Hub,
  {alertId, participationId, userId}: SignalOf<'left'>,
): Promise<void> {
  const unsubscribed = hub
    .connectionsOf(userId)
    .filter(({alertIds}) => !alertIds.has(alertId));
  if (unsubscribed.length === 0) return;
  const [event] = await readParticipationEvents(hub.store.db, alertId, [
    participationId,
  ]);
  if (event) for (const connection of unsubscribed) connection.send(event);
}
