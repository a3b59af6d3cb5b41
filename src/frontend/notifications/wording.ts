import {createIntl} from 'react-intl';
import type {LiveEventOf} from '../../common/schemas/live';
import {categoryNames} from '../components/categories';
import {defineMessages} from '../messages';
import type {Refusal} from '../sync/queue/lane';
import type {PushMessage} from './notifier';

const messages = defineMessages({
  channel: {id: 'push.channel', defaultMessage: 'Searches'},
  nearby: {id: 'push.nearby', defaultMessage: '{category} near you'},
  sighting: {id: 'push.sighting', defaultMessage: 'New sighting: {title}'},
  possibleFind: {
    id: 'push.possibleFind',
    defaultMessage: 'Possible find, please check: {title}',
  },
});

const titles = defineMessages({
  found: {id: 'push.found', defaultMessage: 'Found: {title}'},
  cancelled: {id: 'push.cancelled', defaultMessage: 'Called off: {title}'},
  ended: {id: 'push.ended', defaultMessage: 'Search ended: {title}'},
  removed: {id: 'push.removed', defaultMessage: 'Alert hidden: {title}'},
  deleted: {id: 'push.deleted', defaultMessage: 'Alert deleted: {title}'},
  unavailable: {
    id: 'push.unavailable',
    defaultMessage: 'Search unavailable: {title}',
  },
  elsewhere: {
    id: 'push.elsewhere',
    defaultMessage: 'Recording stopped: {title}',
  },
  zoneChanged: {
    id: 'push.zoneChanged',
    defaultMessage: 'Zone changed: {title}',
  },
  stillSearching: {
    id: 'push.stillSearching',
    defaultMessage: 'Still searching? {title}',
  },
});
export type SearchNews = keyof typeof titles;

const bodies = defineMessages<SearchNews>({
  found: {
    id: 'push.found.body',
    defaultMessage: 'The search is over. Thank you for helping.',
  },
  cancelled: {
    id: 'push.cancelled.body',
    defaultMessage: 'Its creator has cancelled the search.',
  },
  ended: {
    id: 'push.ended.body',
    defaultMessage: 'Tracking has stopped. Open the map to see why.',
  },
  removed: {
    id: 'push.removed.body',
    defaultMessage:
      'Several people reported it, so tracking has stopped. This does not mean that the search has succeeded.',
  },
  deleted: {
    id: 'push.deleted.body',
    defaultMessage:
      'Its creator deleted it without giving an outcome. Tracking has stopped.',
  },
  unavailable: {
    id: 'push.unavailable.body',
    defaultMessage:
      'It was deleted, or you reported it or blocked its creator. Tracking has stopped.',
  },
  elsewhere: {
    id: 'push.elsewhere.body',
    defaultMessage:
      'You joined or left on another device, so this one has stopped recording.',
  },
  zoneChanged: {
    id: 'push.zoneChanged.body',
    defaultMessage:
      'Its creator moved or resized the zone. Your trail shows wherever you walk in the new one.',
  },
  stillSearching: {
    id: 'push.stillSearching.body',
    defaultMessage:
      'You have been idle for a while. If you have finished, leave the search to stop sharing your position.',
  },
});

const refusals = defineMessages<Refusal['kind']>({
  join: {id: 'push.refused.join', defaultMessage: 'You could not join'},
  points: {
    id: 'push.refused.points',
    defaultMessage: 'Part of your trail was not saved',
  },
  leave: {
    id: 'push.refused.leave',
    defaultMessage: 'Your leaving was not recorded',
  },
  clue: {id: 'push.refused.clue', defaultMessage: 'Your clue was not accepted'},
  photo: {
    id: 'push.refused.photo',
    defaultMessage: 'Your clue was sent without its photo',
  },
});

// Messages are worded with no screen mounted, so not through the provider.
const {formatMessage} = createIntl({locale: 'en'});

export const CHANNEL_NAME = formatMessage(messages.channel);

/** The latest news of a search replaces what came before, such as the call to join it. */
const searchMessageId = (alertId: string) => `search/${alertId}`;

export function notifyMessage(event: LiveEventOf<'notify'>): PushMessage {
  const {alertId, title, clue} = event;
  if (clue) {
    const heading =
      clue.kind === 'found' ? messages.possibleFind : messages.sighting;
    return {
      id: `clue/${clue.id}`,
      alertId,
      title: formatMessage(heading, {title}),
      body: clue.note,
    };
  }
  const category = formatMessage(categoryNames[event.category]);
  return {
    id: searchMessageId(alertId),
    alertId,
    title: formatMessage(messages.nearby, {category}),
    body: title,
  };
}

export function newsMessage(
  news: SearchNews,
  search: {alertId: string; title: string; thankNote?: string | null},
): PushMessage {
  const {alertId, title, thankNote} = search;
  const isResolved = news === 'found' || news === 'cancelled';
  return {
    id: searchMessageId(alertId),
    alertId,
    title: formatMessage(titles[news], {title}),
    body: (isResolved && thankNote) || formatMessage(bodies[news]),
  };
}

export function refusalMessage({kind, message, alertId}: Refusal): PushMessage {
  return {
    id: `refused/${kind}/${alertId}`,
    alertId,
    title: formatMessage(refusals[kind]),
    body: message,
  };
}
