import type {LiveEvent} from '../../common/schemas/live';
import {plainViewer, type Viewer} from '../alerts/viewer';
import type {Db} from '../db/tables';
import {readChanges} from './changes';
import {toFrame, type Connection} from './connection';

/** How long a change waits for others to share its frame. */
export const FLUSH_MS = 300;

/** This node's watchers of one search. It follows the log, and sends what is new in batches. */
export class Room {
  readonly watchers = new Set<Connection>();
  private readonly changedIds = new Set<string>();
  private searcherCount?: number;
  private timer?: ReturnType<typeof setTimeout>;
  private flushing = Promise.resolve();

  constructor(
    private readonly db: Db,
    private readonly onError: (error: Error) => void,
    readonly alertId: string,
    readonly ch: number,
    /** Everything up to here has been sent. */
    public seq: number,
  ) {}

  /** Notes that the log has grown, or that a participation has changed. */
  wake(participationId?: string): void {
    if (participationId) this.changedIds.add(participationId);
    if (this.watchers.size === 0) return;
    this.timer ??= setTimeout(() => this.flush(), FLUSH_MS);
  }

  flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return (this.flushing = this.flushing.then(async () => {
      const ids = [...this.changedIds];
      this.changedIds.clear();
      try {
        if (this.watchers.size > 0) await this.sendChanges(ids);
      } catch (error) {
        this.onError(error as Error);
        for (const id of ids) this.changedIds.add(id);
        this.wake();
      }
    }));
  }

  private async sendChanges(participationIds: string[]) {
    const changes = await readChanges(this.db, this, participationIds);
    const {alertId} = this;
    const {searcherCount} = changes;
    const count: LiveEvent[] = [];
    if (participationIds.length > 0 && searcherCount !== this.searcherCount) {
      count.push({type: 'count', alertId, searcherCount});
      this.searcherCount = searcherCount;
    }
    const frameFor = (viewer: Viewer) => {
      const events = [...changes.eventsFor(viewer), ...count];
      return events.length > 0 ? toFrame(events) : null;
    };
    const shared = frameFor(plainViewer(''));
    this.seq = changes.seq;
    if (!shared) return;
    for (const watcher of this.watchers) {
      const viewer = changes.blockedViewers.get(watcher.userId);
      const frame = viewer ? frameFor(viewer) : shared;
      if (frame) watcher.write(frame);
    }
  }
}
