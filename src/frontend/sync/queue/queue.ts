import type {AxiosInstance} from 'axios';
import {EventEmitter} from 'eventemitter3';
import {nanoid} from 'nanoid';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Clue, NewClue} from '../../../common/schemas/clue';
import {type Clock, toIso} from '../../../common/time';
import type {Fix} from '../../../common/tracking/fix';
import {ApiError} from '../apiError';
import {folderOf, type KeyValueStore} from '../storage';
import {createClueLane, type PhotoUploader, type QueuedClue} from './clueLane';
import type {LaneOptions, Refusal} from './lane';
import {createPause} from '../pause';
import {createPointLane} from './pointLane';
import {createPump, type Pump} from './pump';
import {createStepLane} from './stepLane';

export type QueueState = {
  waitingPoints: number;
  clues: QueuedClue[];
  /** Whether the last attempt to upload got no word from the server. */
  isOffline: boolean;
};

type QueueEvents = {refused: [Refusal]; clueSent: [Clue]};

/** Every `at` is in the server's time. An `add` saves its item at once, or throws if storage is full. */
export type UploadQueue = {
  store: StoreApi<QueueState>;
  events: EventEmitter<QueueEvents>;
  addJoin(join: {id: string; alertId: string; at: number}): void;
  addFix(participationId: string, fix: Fix): void;
  addLeave(leave: {alertId: string; participationId: string; at: number}): void;
  /** Returns the clue's id. */
  addClue(clue: Omit<NewClue, 'photoRef'>, photoKey?: string | null): string;
  /** Forgets a refused clue. */
  dismiss(clueId: string): void;
  /** Tries everything now, unless the server has asked us to wait. Never rejects. */
  flush(): Promise<void>;
  /** Sends what is due, for callers that run while timers do not. Never rejects. */
  flushIfDue(): Promise<void>;
  close(): void;
};

type QueueOptions = {
  storage: KeyValueStore;
  api: AxiosInstance;
  now: Clock;
  photos?: PhotoUploader;
};

/** Steps, points, clues and photos each have a lane, so that none waits behind another's backlog. */
export function createUploadQueue(options: QueueOptions): UploadQueue {
  const {storage, api, now, photos} = options;
  const events = new EventEmitter<QueueEvents>();
  const store = createStore<QueueState>(() => ({
    waitingPoints: 0,
    clues: [],
    isOffline: false,
  }));

  api.interceptors.response.use(
    reply => {
      store.setState({isOffline: false});
      return reply;
    },
    error => {
      store.setState({isOffline: !ApiError.from(error).isRefusal});
      throw error;
    },
  );

  const lane = (folder: string): LaneOptions => ({
    storage: folderOf(storage, folder),
    api,
    onRefused: refusal => events.emit('refused', refusal),
  });
  const steps = createStepLane({
    ...lane('steps'),
    onJoined: () => void pointPump.run(),
  });
  const points = createPointLane({
    ...lane('points'),
    isJoining: id => steps.waitingJoins().some(j => j.participationId === id),
    onCount: waitingPoints => store.setState({waitingPoints}),
  });
  const clues = createClueLane({
    ...lane('clues'),
    photos,
    isJoining: id => steps.waitingJoins().some(join => join.alertId === id),
    onSent: clue => events.emit('clueSent', clue),
    onChange: queued => store.setState({clues: queued}),
  });

  const timing = {now, retryAfter: createPause(now)};
  const photoPump = createPump({...timing, drain: clues.drainPhotos});
  const pointPump = createPump({...timing, drain: points.drain});
  const cluePump = createPump({
    ...timing,
    drain: () => clues.drainClues().finally(photoPump.request),
  });
  const stepPump = createPump({
    ...timing,
    async drain() {
      await steps.drain();
      // They may have been waiting for a Join, this tab's or another's.
      pointPump.request();
      cluePump.request();
    },
  });

  async function inOrder(run: (pump: Pump) => Promise<void>) {
    await run(stepPump);
    await Promise.all([
      run(pointPump),
      run(cluePump).then(() => run(photoPump)),
    ]);
  }
  const flush = () => inOrder(pump => pump.run());

  // What an earlier run of the app left behind.
  const pumps = [stepPump, pointPump, cluePump];
  for (const pump of pumps) pump.request();

  return {
    store,
    events,
    addJoin({id, alertId, at}) {
      steps.add({kind: 'join', alertId, participationId: id, at});
      void flush();
    },
    addFix(participationId, fix) {
      points.add(participationId, fix);
      pointPump.request();
    },
    addLeave(leave) {
      steps.add({kind: 'leave', ...leave});
      void flush();
    },
    addClue({id = nanoid(), createdAt = toIso(now()), ...clue}, photoKey) {
      clues.add({
        ...clue,
        id,
        createdAt,
        photoKey: photoKey ?? null,
        state: 'waiting',
        reason: null,
      });
      void flush();
      return id;
    },
    dismiss: clues.dismiss,
    flush,
    flushIfDue: () => inOrder(pump => pump.runIfDue()),
    close() {
      for (const pump of [...pumps, photoPump]) pump.stop();
    },
  };
}
