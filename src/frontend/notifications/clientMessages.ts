import type {Client} from '../client';
import {listenTo} from '../sync/listenTo';
import type {Refusal} from '../sync/queue/lane';
import type {PushMessage} from './notifier';
import {newsMessage, notifyMessage, refusalMessage} from './wording';

const END_CODES = ['search_ended', 'search_removed', 'not_found'];

/** The last steps of a walk meet the search's end, whose own message gives the reason. */
function isPartOfEnding({kind, code}: Refusal): boolean {
  return (kind === 'points' || kind === 'leave') && END_CODES.includes(code);
}

/** Everything that a client has to tell its user. */
export function onClientMessage(
  {socket, queue, recorder, userId}: Client,
  tell: (message: PushMessage) => void,
): () => void {
  const stops = [
    listenTo(socket.events, {
      notify: event => tell(notifyMessage(event)),
      resolved(event) {
        const isOwnAct =
          event.creatorId === userId && event.status !== 'removed';
        if (!isOwnAct) tell(newsMessage(event.status, event));
      },
    }),
    listenTo(recorder.events, {
      zoneChanged: search => tell(newsMessage('zoneChanged', search)),
      stillSearching: search => tell(newsMessage('stillSearching', search)),
      ended({reason, ...search}) {
        // A live socket tells of the search's end in full. In a pocket it may be down.
        const isToldAlready =
          reason === 'refused' ||
          (reason !== 'elsewhere' && socket.store.getState().isLive);
        if (!isToldAlready) tell(newsMessage(reason, search));
      },
    }),
    listenTo(queue.events, {
      refused: refusal =>
        isPartOfEnding(refusal) || tell(refusalMessage(refusal)),
    }),
  ];
  return () => stops.forEach(stop => stop());
}
