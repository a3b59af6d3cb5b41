import {plainViewer, type Viewer} from '../alerts/viewer';
import type {Db} from '../db/tables';
import {readChanges, type Channel, type Pending} from './changes';
import type {Connection} from './connection';
import {toFrame} from './frame';

/** How long a change waits for others to share its frame. */
export const FLUSH_MS = 340;

const nothingPending = (): Pending => ({
  participationIds: new Set(),
  isCountStale: false,
});

/** This node's watchers of one search. It follows the log, and sends what is new in batches. */
export class Room {
  readonly watchers = new Set<Connection>();
  private pending = nothingPending();
  private isAwake = false;
  private flushing = Promise.resolve();

  constructor(
    private readonly db: Db,
    readonly channel: Channel,
    private readonly onError: (error: Error) => void,
  ) {}

  noteParticipation(id: string): void {
    this.pending.participationIds.add(id);
    this.wake();
  }

  noteCount(): void {
    this.pending.isCountStale = true;
    this.wake();
  }

  /** Looks at the log shortly. */
  wake(): void {
    if (this.isAwake) return;
    this.isAwake = true;
    setTimeout(() => {
      this.flushing = this.flushing
        .then(() => this.flush())
        .catch(this.onError);
    }, FLUSH_MS);
  }

  private async flush() {
    const {pending} = this;
    this.pending = nothingPending();
    this.isAwake = false;
    if (this.watchers.size === 0) return;

    const changes = await readChanges(this.db, this.channel, pending);
    const frameFor = (viewer: Viewer) => {
      const events = changes.eventsFor(viewer);
      return events.length > 0 ? toFrame(events) : null;
    };
    const shared = frameFor(plainViewer(''));
    this.channel.seq = changes.seq;
    if (!shared) return;
    for (const watcher of this.watchers) {
      const viewer = changes.blockedViewers.get(watcher.userId);
      const frame = viewer ? frameFor(viewer) : shared;
      if (frame) watcher.write(frame);
    }
  }
}
