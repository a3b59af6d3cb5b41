import type {AxiosInstance} from 'axios';
import {ApiError} from '../apiError';
import type {KeyValueStore} from '../storage';

/** An item that the server turned down, and that has left the queue. */
export type Refusal = {
  kind: 'join' | 'points' | 'leave' | 'clue' | 'photo';
  code: string;
  /** Fit to show to a user. */
  message: string;
  alertId?: string;
  participationId?: string;
};

/**
 * Each item has a key of its own, and storage alone says what is waiting. So a
 * save is one small write, a kill leaves no item half saved, and two browser
 * tabs never write over each other.
 */
export type LaneOptions = {
  storage: KeyValueStore;
  api: AxiosInstance;
  onRefused(refusal: Refusal): void;
};

/** The server's word on a request: its refusal, or null for yes. Rejects when there is no word. */
export async function refusalOf(
  request: Promise<unknown>,
): Promise<Pick<Refusal, 'code' | 'message'> | null> {
  try {
    await request;
    return null;
  } catch (error) {
    if (!(error instanceof ApiError && error.isRefusal)) throw error;
    return {code: error.code, message: error.message};
  }
}

/** An item on which the server keeps failing stays, but does not hold up the others. */
export async function sendEach<Item>(
  items: Iterable<Item>,
  send: (item: Item) => Promise<unknown>,
): Promise<void> {
  let failure: ApiError | undefined;
  for (const item of items) {
    try {
      await send(item);
    } catch (error) {
      failure = ApiError.from(error);
      if (failure.status !== 500) break;
    }
  }
  if (failure) throw failure;
}
