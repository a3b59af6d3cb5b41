import type {AxiosInstance} from 'axios';
import * as v from 'valibot';
import type {Alert} from '../../common/schemas/alert';
import {Search} from '../../common/schemas/search';
import type {Participation} from '../../common/schemas/tracking';
import {MINUTE_MS} from '../../common/time';
import {ApiError} from '../sync/api';
import type {ServerClock} from '../sync/clock';
import {listenTo} from '../sync/listenTo';
import type {Refusal} from '../sync/queue/lane';
import type {UploadQueue} from '../sync/queue/queue';
import type {LiveSocket} from '../sync/socket';
import {endReasonOf, type EndReason} from './ending';
import type {Recording} from './recording';

/** A pocketed phone may have no socket and, in a private circle, no uploads to be refused. */
const CHECK_EVERY_MS = 2 * MINUTE_MS;

export type NewsSources = {
  api: AxiosInstance;
  queue: UploadQueue;
  socket: LiveSocket;
  clock: ServerClock;
};

type Listener = {
  recording(): Recording | null;
  onAlert(alert: Alert): void;
  onEnd(alertId: string, reason: EndReason): void;
};

export type SearchNews = {
  check(): Promise<void>;
  checkIfDue(): Promise<void>;
  close(): void;
};

/** Learns that the recorded search has changed or ended, by whichever way tells first. */
export function followSearch(
  {api, queue, socket, clock}: NewsSources,
  {recording, onAlert, onEnd}: Listener,
): SearchNews {
  let checkedAt = clock.now();
  let isChecking = false;
  let isClosed = false;

  function hearAlert({alert}: {alert: Alert}) {
    if (alert.status === 'open') onAlert(alert);
    else onEnd(alert.id, alert.status);
  }

  function hearParticipation({participation}: {participation: Participation}) {
    const {id, alertId, leftAt} = participation;
    if (leftAt === null || id !== recording()?.participationId) return;
    onEnd(alertId, 'elsewhere');
  }

  function hearRefusal(refusal: Refusal) {
    const current = recording();
    if (!current || refusal.participationId !== current.participationId) return;
    const reason =
      endReasonOf(refusal.code) ?? (refusal.kind === 'join' && 'refused');
    if (reason) onEnd(current.alertId, reason);
  }

  async function check() {
    const alertId = recording()?.alertId;
    if (!alertId || isChecking) return;
    isChecking = true;
    checkedAt = clock.now();
    try {
      const {data} = await api.get(`/alerts/${alertId}`);
      if (isClosed) return;
      const search = v.parse(Search, data);
      hearAlert(search);
      for (const participation of search.participations) {
        hearParticipation({participation});
      }
    } catch (error) {
      const {code, isRefusal} = ApiError.from(error);
      const reason = isRefusal && !isClosed && endReasonOf(code);
      if (reason) onEnd(alertId, reason);
    } finally {
      isChecking = false;
    }
  }

  const stops = [
    listenTo(socket.events, {
      alert: hearAlert,
      participation: hearParticipation,
      resolved: ({alertId, status}) => onEnd(alertId, status),
      stale: ({alertId}) => alertId === recording()?.alertId && check(),
    }),
    listenTo(queue.events, {refused: hearRefusal}),
    socket.store.subscribe(({isLive}, before) => {
      if (isLive && !before.isLive) void check();
    }),
  ];

  return {
    check,
    async checkIfDue() {
      if (Math.abs(clock.now() - checkedAt) >= CHECK_EVERY_MS) await check();
    },
    close() {
      isClosed = true;
      for (const stop of stops) stop();
    },
  };
}
