import * as v from 'valibot';
import {type Clock, SECOND_MS} from '../../common/time';
import {MAX_FUTURE_MS} from '../../common/tracking/fix';
import {type KeyValueStore, readStored, writeStored} from './storage';

/** A device clock that is out by no more than this is left alone. */
const TOLERANCE_MS = 30 * SECOND_MS;
/** The clock is read at least this often while recording. */
const READ_INTERVAL_MS = 15 * SECOND_MS;

const KEY = 'clock';
const Saved = v.object({offsetMs: v.number(), readAt: v.number()});

export type ServerClock = {
  /** The server's time, as best known. */
  now: Clock;
  /** Turns a stamp by the device's clock into the server's time. */
  correct(deviceMs: number): number;
  /** Call as a request leaves; give the result the server's time from its reply. */
  timeRequest(): (serverMs: number) => void;
};

/**
 * A badly wrong clock that leaps by just its known error has been put right.
 * The larger the error, the less likely it is that a sleep matched it by chance.
 */
function wasPutRight(offsetMs: number, leapMs: number): boolean {
  const errorMs = Math.abs(offsetMs);
  const marginMs = Math.max(READ_INTERVAL_MS, errorMs / 100);
  return errorMs > MAX_FUTURE_MS && Math.abs(leapMs - offsetMs) <= marginMs;
}

/** The offset after the device's clock has moved by `leapMs` between two reads. */
function offsetAfterLeap(offsetMs: number, leapMs: number): number {
  if (wasPutRight(offsetMs, leapMs)) return 0;
  // Time does not run backwards. A leap forwards cannot be told from sleep.
  return leapMs < -TOLERANCE_MS ? offsetMs - leapMs : offsetMs;
}

/** Remembers what it has learnt, so that a restart with no signal stamps as before. */
export function createServerClock(
  storage: KeyValueStore,
  deviceNow: Clock,
): ServerClock {
  let saved = readStored(storage, KEY, Saved) ?? {offsetMs: 0, readAt: 0};
  let {offsetMs, readAt} = saved;

  function remember() {
    if (offsetMs === saved.offsetMs && readAt - saved.readAt < SECOND_MS)
      return;
    saved = {offsetMs, readAt};
    try {
      writeStored(storage, KEY, saved);
    } catch {
      // Full storage must not stop the uploads that would empty it.
    }
  }

  function readDevice(): number {
    const deviceMs = deviceNow();
    offsetMs = offsetAfterLeap(offsetMs, deviceMs - readAt);
    readAt = deviceMs;
    remember();
    return deviceMs;
  }

  return {
    now: () => readDevice() + offsetMs,
    correct(deviceMs) {
      readDevice();
      return deviceMs + offsetMs;
    },
    timeRequest() {
      const sentAt = readDevice();
      return serverMs => {
        const roundTripMs = readDevice() - sentAt;
        // The app slept, or its clock was set, while it waited.
        if (roundTripMs < 0 || roundTripMs > TOLERANCE_MS) return;
        const measuredMs = Math.round(serverMs - sentAt - roundTripMs / 2);
        if (Math.abs(measuredMs - offsetMs) <= TOLERANCE_MS) return;
        offsetMs = Math.abs(measuredMs) > TOLERANCE_MS ? measuredMs : 0;
        remember();
      };
    },
  };
}
