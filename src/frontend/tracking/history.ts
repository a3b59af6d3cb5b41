import * as v from 'valibot';
import type {Zone} from '../../common/zone';
import {
  folderOf,
  readStored,
  removeAll,
  writeStored,
  type KeyValueStore,
} from '../sync/storage';
import {OwnLeg} from './ownLeg';
import {Circle} from './privacy';

/** Older trails are still on the server, and are drawn from there. */
const SEARCHES_KEPT = 5;

const Searches = v.array(
  v.object({
    alertId: v.string(),
    participationIds: v.array(v.string()),
    privateCircles: v.array(Circle),
  }),
);
type Joined = v.InferOutput<typeof Searches>[number];

/** What outlasts a Leave: the searcher's own trails, and the places they keep private. */
export class History {
  private readonly legs = new Map<string, OwnLeg>();

  constructor(private readonly storage: KeyValueStore) {}

  leg(participationId: string): OwnLeg {
    const leg =
      this.legs.get(participationId) ??
      new OwnLeg(participationId, folderOf(this.storage, participationId));
    this.legs.set(participationId, leg);
    leg.catchUp();
    return leg;
  }

  legsOf(alertId: string): OwnLeg[] {
    return this.find(alertId).participationIds.map(id => this.leg(id));
  }

  privateCircles(alertId: string): Zone[] {
    return this.find(alertId).privateCircles;
  }

  addLeg(alertId: string, id: string, privateCircles: Zone[]): void {
    const participationIds = [...this.find(alertId).participationIds, id];
    this.put({alertId, participationIds, privateCircles});
    for (const old of this.all().slice(SEARCHES_KEPT)) this.forget(old.alertId);
  }

  keepPrivate(alertId: string, privateCircles: Zone[]): void {
    this.put({...this.find(alertId), privateCircles});
  }

  forget(alertId: string): void {
    for (const id of this.find(alertId).participationIds) {
      removeAll(folderOf(this.storage, id));
      this.legs.delete(id);
    }
    writeStored(this.storage, 'searches', this.allBut(alertId));
  }

  /** The latest first. */
  private all(): Joined[] {
    return readStored(this.storage, 'searches', Searches) ?? [];
  }

  private allBut(alertId: string): Joined[] {
    return this.all().filter(joined => joined.alertId !== alertId);
  }

  private find(alertId: string): Joined {
    const found = this.all().find(joined => joined.alertId === alertId);
    return found ?? {alertId, participationIds: [], privateCircles: []};
  }

  private put(joined: Joined): void {
    const searches = [joined, ...this.allBut(joined.alertId)];
    writeStored(this.storage, 'searches', searches);
  }
}
