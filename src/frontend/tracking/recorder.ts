import {EventEmitter} from 'eventemitter3';
import {nanoid} from 'nanoid';
import type {LatLon} from '../../common/geo';
import type {Alert} from '../../common/schemas/alert';
import type {Reading} from '../../common/tracking/fix';
import type {TrailPoint} from '../../common/tracking/trace';
import type {Zone} from '../../common/zone';
import {folderOf, type KeyValueStore} from '../sync/storage';
import {isVague, type Ending, type EndReason} from './ending';
import {History} from './history';
import type {LocationSource} from './locationSource';
import {startPrivacy, withoutCirclesAt} from './privacy';
import {createRecorderStore, type RecorderStore} from './recorderStore';
import {startRecording, resumeRecording, type Recording} from './recording';
import {saveReadings} from './saveReadings';
import {followSearch, type NewsSources, type SearchNews} from './searchNews';
import {reminderDue} from './status';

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

type RecorderParts = NewsSources & {
  /** This account's own. */
  storage: KeyValueStore;
  location: LocationSource;
};

/**
 * Runs a recording from Join until Leave or the search's end. Every call starts
 * from what is saved, so that a restart or a second tab carries on from there.
 */
export class Recorder {
  readonly store: RecorderStore;
  readonly events = new EventEmitter<RecorderEvents>();
  private readonly history: History;
  private readonly news: SearchNews;
  private locationChange = Promise.resolve();

  constructor(private readonly parts: RecorderParts) {
    this.store = createRecorderStore(folderOf(parts.storage, 'recorder'));
    this.history = new History(folderOf(parts.storage, 'trails'));
    this.news = followSearch(parts, {
      recording: () => this.saved(),
      onAlert: alert => this.followAlert(alert),
      onEnd: (alertId, reason) => this.end(alertId, reason),
    });
    // Now, because the OS may deliver a reading before any screen calls `resume`.
    this.noteSilence();
  }

  /** Needs no network and no fix. Leaves any other search. Rejects if storage is full. */
  async join({alert, privateAround}: JoinRequest): Promise<void> {
    const {queue, clock} = this.parts;
    if (this.saved()?.alertId === alert.id) return this.resume();
    this.queueLeave();

    const now = clock.now();
    const kept = this.history.privateCircles(alert.id);
    const privacy = startPrivacy(kept, now, privateAround);
    const recording = startRecording(alert, nanoid(), now, privacy);
    const {alertId, participationId, joinedAt} = recording;
    this.history.addLeg(alertId, participationId, privacy.circles);
    queue.addJoin({id: participationId, alertId, at: joinedAt});
    this.store.save({recording, ending: null});
    await this.switchLocation();
  }

  async leave(): Promise<void> {
    this.store.attempt(() => this.queueLeave());
    this.store.save({recording: null});
    await this.switchLocation();
  }

  /** Call on launch and on return to the app: restarts GPS if it should run, else stops it. */
  async resume(): Promise<void> {
    this.store.setState(this.store.load());
    const recording = this.saved();
    if (recording) {
      this.noteSilence();
      this.events.emit('trail', recording.alertId);
      void this.news.check();
    }
    await this.switchLocation();
  }

  /** Saves before its first `await`. Timers stop in the background, so it uploads too. */
  readonly accept = async (readings: readonly Reading[]): Promise<void> => {
    const recording = this.saved();
    if (!recording) return this.resume();
    const isSaved = this.store.attempt(() => this.record(recording, readings));
    this.store.setState({isStorageFull: !isSaved});
    await Promise.all([this.parts.queue.flushIfDue(), this.tick()]);
    // The server's answer may have ended the search.
    await this.locationChange;
  };

  /** Does what falls due with time. Call it on a timer too, for when no readings come. */
  async tick(): Promise<void> {
    const recording = this.saved();
    const held = this.store.getState().recording;
    // If what is saved is not what is held, another tab has joined, left or recorded.
    if (recording?.participationId !== held?.participationId) {
      await this.resume();
    } else if (recording && recording.heardAt !== held?.heardAt) {
      this.store.setState({recording});
      this.events.emit('trail', recording.alertId);
    }
    if (!recording) return;
    const due = reminderDue(recording, this.parts.clock.now());
    if (due && this.store.amend(due.note))
      this.events.emit(due.name, recording);
    await this.news.checkIfDue();
  }

  /** One entry for each time that the search was joined on this phone. */
  ownTrail(alertId: string): {participationId: string; points: TrailPoint[]}[] {
    return this.history.legsOf(alertId).map(({participationId, trail}) => ({
      participationId,
      points: trail.points,
    }));
  }

  /** From now on, the private area that the searcher is in is recorded like any other. */
  giveUpPrivacy(): void {
    const recording = this.saved();
    if (!recording?.here) return;
    const privacy = withoutCirclesAt(recording.privacy, recording.here);
    this.history.keepPrivate(recording.alertId, privacy.circles);
    this.store.amend({privacy});
  }

  dismissGap(): void {
    this.store.amend({gap: null});
  }

  dismissEnding(): void {
    this.store.save({ending: null});
  }

  /** Stops listening to the server. GPS runs on until `leave`. */
  close(): void {
    this.news.close();
  }

  private record(from: Recording, readings: readonly Reading[]): void {
    const parts = {...this.parts, history: this.history};
    const {recording, hasTrailGrown} = saveReadings(parts, from, readings);
    this.store.save({recording});
    if (hasTrailGrown) this.events.emit('trail', recording.alertId);
  }

  private noteSilence(): void {
    const recording = this.saved();
    const now = this.parts.clock.now();
    if (recording) this.store.amend(resumeRecording(recording, now));
  }

  private followAlert({id, title, lat, lon, radiusM}: Alert): void {
    const recording = this.saved();
    if (recording?.alertId !== id) return;
    const {zone} = recording;
    this.store.amend({title});
    if (zone.lat === lat && zone.lon === lon && zone.radiusM === radiusM) {
      return;
    }
    this.store.amend({zone: {lat, lon, radiusM}});
    this.events.emit('zoneChanged', recording);
  }

  private end(alertId: string, reason: EndReason): void {
    const {recording, ending: told} = this.store.load();
    if (reason === 'deleted') {
      this.history.forget(alertId);
      this.events.emit('trail', alertId);
    }
    if (recording?.alertId === alertId) {
      const ending = {alertId, title: recording.title, reason};
      // The search may be going on without them.
      if (reason === 'unavailable') this.store.attempt(() => this.queueLeave());
      this.store.attempt(() => this.store.save({recording: null, ending}));
      void this.switchLocation();
      this.events.emit('ended', ending);
    } else if (
      told?.alertId === alertId &&
      isVague(told.reason) &&
      !isVague(reason)
    ) {
      this.store.attempt(() => this.store.save({ending: {...told, reason}}));
    }
  }

  private queueLeave(): void {
    const recording = this.saved();
    if (!recording) return;
    const {alertId, participationId} = recording;
    const at = this.parts.clock.now();
    this.parts.queue.addLeave({alertId, participationId, at});
  }

  /** One change at a time, so that a slow start cannot outlast the Leave after it. */
  private switchLocation(): Promise<void> {
    const {location} = this.parts;
    this.locationChange = this.locationChange
      .then(() =>
        this.saved() ? location.start(this.accept) : location.stop(),
      )
      .then(
        () => this.store.setState({hasFailedToStart: false}),
        // If it was a stop that failed, the next reading brings another.
        () => this.store.setState({hasFailedToStart: this.saved() !== null}),
      );
    return this.locationChange;
  }

  private saved(): Recording | null {
    return this.store.load().recording;
  }
}
