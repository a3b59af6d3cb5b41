import type {AxiosInstance} from 'axios';
import {EventEmitter} from 'eventemitter3';
import {nanoid} from 'nanoid';
import * as v from 'valibot';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {LatLon} from '../../common/geo';
import type {Alert} from '../../common/schemas/alert';
import type {Fix, Reading} from '../../common/tracking/fix';
import type {TrailPoint} from '../../common/tracking/trace';
import type {Zone} from '../../common/zone';
import {
  folderOf,
  readStored,
  writeStored,
  type KeyValueStore,
} from '../sync/storage';
import {History} from './history';
import type {LocationSource} from './locationSource';
import {withCircleAround} from './privacy';
import {
  applyReading,
  Recording,
  startRecording,
  withGapUntil,
} from './recording';
import {isStillSearchingDue, isWeakGpsWarningDue} from './status';

/** Why tracking stopped without the searcher's asking, kept until they have seen it. */
const Ending = v.object({
  alertId: v.string(),
  title: v.string(),
  reason: v.picklist([
    'found',
    'cancelled',
    'ended',
    'removed',
    'deleted',
    'elsewhere',
    'refused',
  ]),
});
export type Ending = v.InferOutput<typeof Ending>;

export type RecorderState = {
  recording: Recording | null;
  ending: Ending | null;
  /** What keeps a recording from being fed or saved. */
  fault: 'location' | 'storage' | null;
};

type RecorderEvents = {
  /** `ownTrail` of this search has changed. */
  trail: [alertId: string];
  weakGps: [Recording];
  stillSearching: [Recording];
  zoneChanged: [Recording];
  ended: [Ending];
};

export type JoinRequest = {
  alert: Zone & Pick<Alert, 'id' | 'title'>;
  /** `here` keeps the start private when it is not yet known where that is. */
  privateAround?: LatLon | 'here';
};

export type RecorderParts = {
  api: AxiosInstance;
  queue: {
    addJoin(join: {id: string; alertId: string; at: number}): void;
    addFix(participationId: string, fix: Fix): void;
    addLeave(leave: {
      alertId: string;
      participationId: string;
      at: number;
    }): void;
    flush(): Promise<unknown>;
    flushIfDue(): Promise<unknown>;
  };
  clock: {now(): number; correct(deviceMs: number): number};
  socket: unknown;
  /** This account's own. */
  storage: KeyValueStore;
  location: LocationSource;
};

/**
 * Turns a device's readings into queued fixes, from Join until Leave. Every call
 * starts from what is saved, so that a restart or a second tab carries on from there.
 */
export class Recorder {
  readonly store: StoreApi<RecorderState>;
  readonly events = new EventEmitter<RecorderEvents>();
  private readonly storage: KeyValueStore;
  private readonly history: History;

  constructor(private readonly parts: RecorderParts) {
    this.storage = folderOf(parts.storage, 'recorder');
    this.history = new History(folderOf(parts.storage, 'trails'));
    this.store = createStore<RecorderState>(() => ({
      recording: this.saved(),
      ending: readStored(this.storage, 'ending', Ending) ?? null,
      fault: null,
    }));
  }

  /** Needs no network and no fix. Joining another search leaves the first. */
  async join({alert, privateAround}: JoinRequest): Promise<void> {
    const {queue, clock} = this.parts;
    const current = this.saved();
    if (current?.alertId === alert.id) return this.resume();
    if (current) this.queueLeave(current);

    const kept = this.history.privateCircles(alert.id);
    const isKnown = privateAround && privateAround !== 'here';
    const recording = startRecording(alert, nanoid(), clock.now(), {
      circles: isKnown ? withCircleAround(kept, privateAround) : kept,
      locating: privateAround ? {firstFixAt: null} : null,
    });
    const {alertId, participationId, joinedAt} = recording;
    this.history.addLeg(alertId, participationId);
    this.history.keepPrivate(alertId, recording.privacy.circles);
    queue.addJoin({id: participationId, alertId, at: joinedAt});
    this.save(recording);
    this.dismissEnding();
    void queue.flush();
    await this.startLocation();
  }

  async leave(): Promise<void> {
    const recording = this.saved();
    try {
      if (recording) this.queueLeave(recording);
      void this.parts.queue.flush();
    } finally {
      await this.stop();
    }
  }

  /** Call on launch and on return to the app: restarts GPS if it should run, else stops it. */
  async resume(): Promise<void> {
    const recording = this.saved();
    if (!recording) return this.stop();
    this.update(withGapUntil(recording, this.parts.clock.now()));
    this.events.emit('trail', recording.alertId);
    await this.startLocation();
  }

  /** Saves before its first `await`. Timers stop in the background, so it uploads too. */
  readonly accept = async (readings: readonly Reading[]): Promise<void> => {
    const recording = this.saved();
    if (!recording) return this.stop();
    try {
      this.record(recording, readings);
      this.store.setState({fault: null});
    } catch {
      this.store.setState({fault: 'storage'});
    }
    this.remind();
    await this.parts.queue.flushIfDue();
  };

  /** Raises the reminders that are due. Call it on a timer, for when no readings come. */
  remind(): void {
    const now = this.parts.clock.now();
    let recording = this.saved();
    if (recording && isWeakGpsWarningDue(recording, now)) {
      recording = {...recording, warnedOfWeakGpsAt: now};
      if (this.update(recording)) this.events.emit('weakGps', recording);
    }
    if (recording && isStillSearchingDue(recording, now)) {
      recording = {...recording, askedIfSearchingAt: now};
      if (this.update(recording)) this.events.emit('stillSearching', recording);
    }
  }

  /** One entry for each time that the search was joined on this phone. */
  ownTrail(alertId: string): {participationId: string; points: TrailPoint[]}[] {
    return this.history
      .legsOf(alertId)
      .map(({participationId, points}) => ({participationId, points}));
  }

  dismissEnding(): void {
    this.storage.remove('ending');
    this.store.setState({ending: null});
  }

  private record(from: Recording, readings: readonly Reading[]): void {
    const {clock, queue} = this.parts;
    const {alertId, participationId} = from;
    const leg = this.history.leg(participationId);
    const pointCount = leg.points.length;
    const now = clock.now();
    const inOrder = readings
      .map(reading => ({...reading, at: clock.correct(reading.at)}))
      .sort((a, b) => a.at - b.at);

    // A Join stamped by a clock that has since proved fast must not bar every fix.
    let recording = {...from, joinedAt: Math.min(from.joinedAt, now)};
    for (const reading of inOrder) {
      const step = applyReading(recording, reading, leg.trace, now);
      const {circles} = step.recording.privacy;
      if (circles !== recording.privacy.circles) {
        this.history.keepPrivate(alertId, circles);
      }
      recording = step.recording;
      if (step.upload) queue.addFix(participationId, step.upload);
      if (step.upload && step.isOnTrail) leg.add(step.upload);
    }
    this.save({
      ...recording,
      distanceM: leg.distanceM,
      lastMoveAt: leg.trace?.lastMoveAt ?? recording.joinedAt,
    });
    if (leg.points.length > pointCount) this.events.emit('trail', alertId);
  }

  private queueLeave({alertId, participationId}: Recording): void {
    const {queue, clock} = this.parts;
    queue.addLeave({alertId, participationId, at: clock.now()});
  }

  private async startLocation(): Promise<void> {
    try {
      await this.parts.location.start(this.accept);
      this.store.setState({fault: null});
    } catch {
      this.store.setState({fault: 'location'});
    }
  }

  private async stop(): Promise<void> {
    this.storage.remove('recording');
    this.store.setState({recording: null, fault: null});
    await this.parts.location.stop();
  }

  private saved(): Recording | null {
    return readStored(this.storage, 'recording', Recording) ?? null;
  }

  private save(recording: Recording): void {
    writeStored(this.storage, 'recording', recording);
    this.store.setState({recording});
  }

  /** Like `save`, for changes that no caller is waiting on. */
  private update(recording: Recording): boolean {
    try {
      this.save(recording);
      return true;
    } catch {
      this.store.setState({fault: 'storage'});
      return false;
    }
  }
}

export function createRecorder(parts: RecorderParts): Recorder {
  return new Recorder(parts);
}
