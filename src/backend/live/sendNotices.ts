import {markReceived, readNotices} from '../notifications/delivery';
import type {Hub} from './hub';

/** Sends one user's or one search's waiting notices to those connected here. */
export async function sendNotices(
  hub: Hub,
  column: 'userId' | 'alertId',
  id: string,
): Promise<void> {
  for (const notice of await readNotices(hub.store.db, column, id)) {
    for (const connection of hub.connectionsOf(notice.userId)) {
      connection.sendOnce(notice.id, notice.event);
      // A write to a dead link succeeds too, so the notice waits for proof.
      connection.whenRead(() =>
        hub.store
          .write(tx => markReceived(tx, notice.userId, [notice.id]))
          .catch(hub.report),
      );
    }
  }
}
