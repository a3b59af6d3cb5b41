import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {useQueuedClues} from '../hooks/server/clues';
import {defineMessages} from '../messages';
import {Banner} from './Banner';
import {QUEUED_STATE_ICONS} from './clueKinds';

const messages = defineMessages({
  refused: {
    id: 'unsentClues.refused',
    defaultMessage:
      '{count, plural, one {# clue was} other {# clues were}} not sent.',
  },
  waiting: {
    id: 'unsentClues.waiting',
    defaultMessage:
      '{count, plural, one {# clue is} other {# clues are}} waiting to send.',
  },
  sendingPhoto: {
    id: 'unsentClues.sendingPhoto',
    defaultMessage:
      '{count, plural, one {# photo is} other {# photos are}} waiting to send.',
  },
  view: {id: 'unsentClues.view', defaultMessage: 'View'},
});

const GRAVEST_FIRST = ['refused', 'waiting', 'sendingPhoto'] as const;

/** Says that nobody else can see a clue yet, though its pin is on this map. */
export function UnsentCluesBanner({alertId}: {alertId: string}): ReactNode {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const queued = useQueuedClues().filter(clue => clue.alertId === alertId);
  const [first] = GRAVEST_FIRST.flatMap(state =>
    queued.filter(clue => clue.state === state),
  );
  if (!first) return null;

  const count = queued.filter(clue => clue.state === first.state).length;
  return (
    <Banner
      icon={QUEUED_STATE_ICONS[first.state]}
      message={formatMessage(messages[first.state], {count})}
      action={{
        label: formatMessage(messages.view),
        onPress: () =>
          navigation.navigate('ClueDetail', {alertId, clueId: first.id}),
      }}
    />
  );
}
