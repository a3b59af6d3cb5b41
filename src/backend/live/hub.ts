import type {FastifyBaseLogger} from 'fastify';
import {openSearch} from '../alerts/access';
import {epochOf} from '../alerts/epochs';
import type {Store} from '../db/store';
import {Refusal} from '../http/refusal';
import {originOf} from '../tracking/log';
import type {Connection} from './connection';
import {Room} from './room';

export const MAX_SUBSCRIPTIONS = 20;

/** Who is connected to this node, and which searches they watch. */
export class Hub {
  readonly rooms = new Map<string, Room>();
  private readonly byUser = new Map<string, Set<Connection>>();
  private roomCount = 0;

  constructor(
    readonly store: Store,
    private readonly log: FastifyBaseLogger,
  ) {}

  readonly report = (error: Error): void => {
    if (!(error instanceof Refusal)) this.log.error(error.stack);
  };

  connectionsOf(userId: string): Connection[] {
    return [...(this.byUser.get(userId) ?? [])];
  }

  everyone(): Connection[] {
    return [...this.byUser.values()].flatMap(own => [...own]);
  }

  add(connection: Connection): void {
    const own = this.byUser.get(connection.userId) ?? new Set();
    this.byUser.set(connection.userId, own.add(connection));
    connection.socket.once('close', () => {
      own.delete(connection);
      if (own.size === 0) this.byUser.delete(connection.userId);
      for (const id of connection.alertIds) this.unsubscribe(connection, id);
    });
  }

  async subscribe(connection: Connection, alertId: string): Promise<void> {
    const {db, now} = this.store;
    const {userId, alertIds} = connection;
    if (!alertIds.has(alertId) && alertIds.size >= MAX_SUBSCRIPTIONS) {
      throw new Refusal('rate_limited', 'Too many searches are open at once.');
    }
    const user = await db
      .selectFrom('users')
      .select('epoch')
      .where('id', '=', userId)
      .executeTakeFirst();
    const {alert} = await openSearch(db, alertId, userId, now());
    if (!user || !connection.isOpen) return;

    const room =
      this.rooms.get(alertId) ??
      new Room(db, this.report, alertId, this.roomCount++, alert.seq);
    this.rooms.set(alertId, room);
    room.watchers.add(connection);
    alertIds.add(alertId);
    // The log may have grown since it was read, with no room to hear of it.
    if (room.watchers.size === 1) room.wake();
    connection.send({
      type: 'subscribed',
      alertId,
      ch: room.ch,
      origin: originOf(alert),
      epoch: epochOf(alert, user),
      seq: room.seq,
    });
  }

  unsubscribe(connection: Connection, alertId: string): void {
    connection.alertIds.delete(alertId);
    const room = this.rooms.get(alertId);
    room?.watchers.delete(connection);
    if (room?.watchers.size === 0) this.rooms.delete(alertId);
  }
}
