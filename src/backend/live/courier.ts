import {readAlertEvent} from '../alerts/present';
import {
  markReceived,
  readNotices,
  type WaitingNotice,
} from '../notifications/delivery';
import type {Hub} from './hub';

/** Hands waiting notices to this node's sockets, and strikes off those that arrive. */
export class Courier {
  private readonly receipts = new Map<string, string[]>();
  private saving = Promise.resolve();

  constructor(private readonly hub: Hub) {}

  /** Sends what waits for one user, or about one search. */
  async deliver(column: 'userId' | 'alertId', id: string): Promise<void> {
    const {db} = this.hub.store;
    // Or someone who reconnects at once would be told twice.
    if (column === 'userId') await this.saving;
    const alertEvents = new Map<string, ReturnType<typeof readAlertEvent>>();
    const complete = async ({event, userId}: WaitingNotice) => {
      if (event.type !== 'alert') return event;
      const read =
        alertEvents.get(event.alertId) ?? readAlertEvent(db, event.alertId);
      alertEvents.set(event.alertId, read);
      return (await read)(userId);
    };

    for (const notice of await readNotices(db, column, id)) {
      for (const connection of this.hub.connectionsOf(notice.userId)) {
        connection.sendOnce(notice.id, await complete(notice));
        // A write to a dead link succeeds too, so the notice waits for proof.
        connection.whenRead(() => this.noteReceipt(notice));
      }
    }
  }

  /** A whole neighbourhood answers at once, so receipts share a transaction. */
  private noteReceipt(notice: WaitingNotice) {
    const gathering = this.receipts.get(notice.id);
    if (gathering) return void gathering.push(notice.userId);
    const userIds = [notice.userId];
    this.receipts.set(notice.id, userIds);
    this.saving = this.saving
      .then(() => {
        this.receipts.delete(notice.id);
        return this.hub.store.write(tx => markReceived(tx, notice, userIds));
      })
      .catch(this.hub.onError);
  }
}
