import type {Clock} from '../../src/common/time';
import type {Reading} from '../../src/common/tracking/fix';
import {createClient} from '../../src/frontend/client';
import {createMemoryStore} from '../../src/frontend/sync/storage';
import type {ReadingsListener} from '../../src/frontend/tracking/locationSource';
import type {JoinRequest} from '../../src/frontend/tracking/recorder';
import {signInGuest} from './guest';
import type {Step} from './script';

export type Phone = {
  /** Saves them at once. The app uploads when it sees fit. */
  perform(steps: readonly Step[]): void;
  /** Uploads everything now. */
  flush(): Promise<void>;
  close(): void;
};

type PhoneOptions = {
  serverUrl: string;
  name: string;
  alert: JoinRequest['alert'];
  now: Clock;
};

/** The app's own client, with its GPS and its buttons worked by a script. */
export async function createPhone({
  serverUrl,
  name,
  alert,
  now,
}: PhoneOptions): Promise<Phone> {
  const {user, token} = await signInGuest(serverUrl, name);
  let listener: ReadingsListener | null = null;
  const {recorder, queue, close} = createClient({
    serverUrl,
    userId: user.id,
    getToken: async () => token,
    storage: createMemoryStore(),
    deviceNow: now,
    location: {
      start: async onReadings => void (listener = onReadings),
      stop: async () => void (listener = null),
    },
  });
  queue.events.on('refused', ({message}) =>
    console.error(`${name}: ${message}`),
  );

  return {
    perform(steps) {
      // Readings come in bunches, as they do to a phone in a pocket.
      const readings: Reading[] = [];
      const deliver = () =>
        readings.length > 0 && void listener?.(readings.splice(0));
      for (const step of steps) {
        if (step.type === 'reading') {
          readings.push(step.reading);
          continue;
        }
        deliver();
        if (step.type === 'join') void recorder.join({alert});
        if (step.type === 'leave') void recorder.leave();
        if (step.type === 'clue')
          queue.addClue({alertId: alert.id, ...step.clue});
      }
      deliver();
    },
    async flush() {
      await queue.flush();
      if (queue.store.getState().isOffline) {
        throw new Error(`The server did not take the uploads of ${name}.`);
      }
    },
    close,
  };
}
