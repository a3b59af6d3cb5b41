import * as v from 'valibot';
import {SECOND_MS} from '../time';
import {Alert, OUTCOMES} from './alert';
import {Clue, CLUE_KINDS} from './clue';
import {ErrorReply} from './errors';
import {Count, Id} from './fields';
import {Cursor, PackOrigin, Participation} from './tracking';

export const HEARTBEAT_MS = 20 * SECOND_MS;

/** The close code for a socket whose session has ended. */
export const CLOSE_UNAUTHORIZED = 4401;

function message<const Type extends string, Entries extends v.ObjectEntries>(
  type: Type,
  entries: Entries,
) {
  return v.object({type: v.literal(type), ...entries});
}

/** One for each text frame that a client sends on `GET /live`. */
export const LiveRequest = v.variant('type', [
  message('subscribe', {alertId: Id}),
  message('unsubscribe', {alertId: Id}),
  message('ping', {}),
]);
export type LiveRequest = v.InferOutput<typeof LiveRequest>;

/** Each text frame from the server is a JSON array of these. */
export const LiveEvent = v.variant('type', [
  message('pong', {}),
  message('error', {...ErrorReply.entries, alertId: v.optional(Id)}),

  // To a search's subscribers.
  /** Every change after this cursor follows, as `track` events on channel `ch`. */
  message('subscribed', {
    alertId: Id,
    ch: Count,
    origin: PackOrigin,
    ...Cursor.entries,
  }),
  /** Packed patches, up to `seq`. Sent several times a second, hence the short keys. */
  message('track', {ch: Count, seq: Count, data: v.string()}),
  /** Also sent to its own user's other sockets when it is left. */
  message('participation', {alertId: Id, participation: Participation}),
  message('count', {alertId: Id, searcherCount: Count}),
  /** A new clue, or one that has gained its photo. */
  message('clue', {alertId: Id, clue: Clue}),
  /** Something else has changed, perhaps the epoch: fetch the search and its track again. */
  message('stale', {alertId: Id}),

  // To its subscribers and to its participants, subscribed or not.
  /** The creator edited it. Participants who do not subscribe hear only of a changed zone. */
  message('alert', {alertId: Id, alert: Alert}),
  /** Also sent once on connecting, to a participant who missed it. */
  message('resolved', {
    alertId: Id,
    creatorId: Id,
    title: v.string(),
    status: v.picklist([...OUTCOMES, 'removed', 'deleted']),
    thankNote: v.nullable(v.string()),
  }),

  // To one person; sent once on connecting if missed.
  /** An alert was raised nearby, or (with `clue`) the creator has a sighting to look at. */
  message('notify', {
    alertId: Id,
    title: v.string(),
    category: Alert.entries.category,
    clue: v.optional(
      v.object({id: Id, kind: v.picklist(CLUE_KINDS), note: v.string()}),
    ),
  }),
]);
export type LiveEvent = v.InferOutput<typeof LiveEvent>;
export type LiveEventOf<Type extends LiveEvent['type']> = Extract<
  LiveEvent,
  {type: Type}
>;
