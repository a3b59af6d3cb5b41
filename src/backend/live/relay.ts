import {CLOSE_UNAUTHORIZED} from '../../common/schemas/live';
import {
  announceAlert,
  announceClue,
  announceEnding,
  announceLeave,
} from './announce';
import type {Courier} from './courier';
import type {Hub} from './hub';
import {recheckSessions, recheckSubscriptions} from './recheck';
import type {Signal, SignalOf} from './signals';

function signOut(hub: Hub, {userId, tokenHash}: SignalOf<'signedOut'>) {
  for (const {session, socket} of hub.connectionsOf(userId)) {
    if (!tokenHash || tokenHash === session.tokenHash) {
      socket.close(CLOSE_UNAUTHORIZED);
    }
  }
}

/** Points come from the log and notices from their table. Watchers fetch the rest. */
async function catchUp(hub: Hub, courier: Courier) {
  await recheckSessions(hub);
  for (const connection of hub.everyone()) {
    await courier.deliver('userId', connection.userId);
    await recheckSubscriptions(hub, connection);
  }
  for (const room of hub.rooms.values()) room.wake();
}

/** Gives the function that turns a signal from any node into events on this node's sockets. */
export function createRelay(
  hub: Hub,
  courier: Courier,
): (signal: Signal) => void {
  let turn = Promise.resolve();
  /** In commit order, so that a clue never arrives after the news that it was hidden. */
  const inTurn = (send: () => void | Promise<void>) => {
    turn = turn.then(send).catch(hub.onError);
  };

  return signal => {
    switch (signal.type) {
      case 'track':
        return hub.rooms.get(signal.alertId)?.wake();
      case 'participation':
        return hub.rooms
          .get(signal.alertId)
          ?.noteParticipation(signal.participationId);
      case 'count':
        return hub.rooms.get(signal.alertId)?.noteCount();
      case 'signedOut':
        return signOut(hub, signal);
      case 'left':
        return inTurn(() => announceLeave(hub, signal));
      case 'clue':
        return inTurn(() => announceClue(hub, signal));
      case 'edited':
      case 'reached':
        return inTurn(() => announceAlert(hub, signal));
      case 'ended':
        return inTurn(() => announceEnding(hub, signal));
      case 'notices':
        return inTurn(() => courier.deliver('alertId', signal.alertId));
      case 'stale':
        return inTurn(() => {
          for (const watcher of hub.watchersOf(signal.alertId)) {
            watcher.send({type: 'stale', alertId: signal.alertId});
          }
        });
      case 'viewerStale':
        return inTurn(async () => {
          for (const connection of hub.connectionsOf(signal.userId)) {
            await recheckSubscriptions(hub, connection);
          }
        });
      case 'missed':
        return inTurn(() => catchUp(hub, courier));
    }
  };
}
