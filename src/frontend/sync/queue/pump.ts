import type {Clock} from '../../../common/time';
import {ApiError} from '../apiError';
import {backoffMs} from '../backoff';
import {oneAtATime} from '../oneAtATime';
import {createPause, type Pause} from '../pause';

type PumpOptions = {
  /** Sends what waits in a lane, and may ask for a rest. Rejects if any has to be tried again. */
  drain(): Promise<{restMs: number} | void>;
  /** The server's `Retry-After`, which holds for every lane. */
  retryAfter: Pause;
  now: Clock;
};

/** None of these rejects. */
export type Pump = {
  /** Drains now, unless the server has asked us to wait. */
  run(): Promise<void>;
  /** There is something to send, once the rest or the backoff is over. */
  request(): void;
  /** Does what the timer would have done by now. */
  runIfDue(): Promise<void>;
  stop(): void;
};

/** Decides when one lane of the queue is sent. */
export function createPump({drain, retryAfter, now}: PumpOptions): Pump {
  const pause = createPause(now);
  let failures = 0;
  let hasWork = false;
  let isStopped = false;
  let running: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const attempt = oneAtATime(async () => {
    if (isStopped) return;
    hasWork = retryAfter.leftMs() > 0;
    if (hasWork) return;
    try {
      const rest = await drain();
      failures = 0;
      pause.start(rest?.restMs ?? 0);
    } catch (error) {
      const {retryAfterMs = 0} = ApiError.from(error);
      if (retryAfterMs) retryAfter.start(retryAfterMs);
      pause.start(retryAfterMs + backoffMs(++failures));
      hasWork = true;
    }
  });

  const waitMs = () => Math.max(pause.leftMs(), retryAfter.leftMs());

  function setTimer() {
    if (hasWork && !running && !isStopped) timer ??= setTimeout(run, waitMs());
  }

  function clearTimer() {
    clearTimeout(timer);
    timer = undefined;
  }

  function run(): Promise<void> {
    clearTimer();
    const thisRun = attempt().then(() => {
      if (running !== thisRun) return;
      running = null;
      setTimer();
    });
    running = thisRun;
    return thisRun;
  }

  return {
    run,
    request() {
      hasWork = true;
      setTimer();
    },
    async runIfDue() {
      await running;
      if (hasWork && !running && waitMs() === 0) await run();
    },
    stop() {
      isStopped = true;
      clearTimer();
    },
  };
}
