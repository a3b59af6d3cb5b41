import type {AxiosInstance} from 'axios';
import * as v from 'valibot';
import type {LiveEventOf} from '../../../common/schemas/live';
import {type Cursor, TrackPage} from '../../../common/schemas/tracking';
import {type Origin, unpackPatches} from '../../../common/wire/patches';
import type {HeldTrails} from './heldTrails';

type Subscription = LiveEventOf<'subscribed'>;

export type TrailFeed = {
  /** Loads the log from the cursor on, a page at a time. */
  catchUp(
    onProgress: (fraction: number, origin: Origin) => void,
  ): Promise<void>;
  /** Null when the socket has dropped. */
  follow(subscription: Subscription | null): void;
  /** Whether the socket's frames carry on from what is held. */
  isInStep(): boolean;
  receive(frame: LiveEventOf<'track'>): void;
};

type FeedOptions = {
  api: AxiosInstance;
  alertId: string;
  trails: HeldTrails;
  signal: AbortSignal;
  /** What was held has proved wrong and is gone: load again. */
  onVoid(): void;
};

/** Joins a search's stored history to its live frames, with no gap and no repeat. */
export function createTrailFeed(options: FeedOptions): TrailFeed {
  const {api, alertId, trails, signal, onVoid} = options;
  let subscription: Subscription | null = null;
  let frames: LiveEventOf<'track'>[] = [];
  let isLoading = false;

  function isInStep(): boolean {
    const cursor = trails.cursor();
    return (
      cursor !== null &&
      cursor.epoch === subscription?.epoch &&
      cursor.seq >= subscription.seq
    );
  }

  function apply(data: string, origin: Origin, upTo: Cursor): boolean {
    const fits = trails.apply(unpackPatches(data, origin), upTo);
    if (!fits) trails.reset();
    return fits;
  }

  function applyFrames() {
    if (isLoading || !subscription || !isInStep()) return;
    const {epoch, origin} = subscription;
    for (const {seq, data} of frames.splice(0)) {
      if (seq <= trails.cursor()!.seq) continue;
      if (!apply(data, origin, {epoch, seq})) return onVoid();
    }
  }

  /** Resolves to null if what was held did not lead up to the page. */
  async function loadPage(): Promise<TrackPage | null> {
    const from = trails.cursor();
    const reply = await api.get(`/alerts/${alertId}/track`, {
      params: from,
      signal,
    });
    const page = v.parse(TrackPage, reply.data);
    if (from && from.epoch !== page.epoch) trails.reset();
    // A server restored from a backup has a shorter log than we have read.
    if (from?.epoch === page.epoch && page.head < from.seq) {
      trails.reset();
      return null;
    }
    if (apply(page.data, page.origin, page)) return page;
    if (from) return null;
    throw new Error('The log does not start at its beginning');
  }

  return {
    async catchUp(onProgress) {
      isLoading = true;
      try {
        let page;
        do {
          page = await loadPage();
          if (page)
            onProgress(
              page.seq < page.head ? page.seq / page.head : 1,
              page.origin,
            );
        } while (!page || page.seq < page.head);
      } finally {
        isLoading = false;
      }
      applyFrames();
    },
    follow(next) {
      subscription = next;
      frames = [];
    },
    isInStep,
    receive(frame) {
      if (frame.ch !== subscription?.ch) return;
      frames.push(frame);
      applyFrames();
    },
  };
}
