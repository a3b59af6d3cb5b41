import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {defineMessages} from '../../../messages';
import {useAlert, useSummary} from '../liveMap';
import {standingOf} from '../wording';
import {Section} from './Section';

const messages = defineMessages({
  title: {id: 'searchers.title', defaultMessage: 'Searchers'},
  none: {
    id: 'searchers.none',
    defaultMessage: 'Nobody has joined yet. Share the link to bring people in.',
  },
  tookPart: {
    id: 'searchers.tookPart',
    defaultMessage:
      '{count, plural, =0 {Nobody} one {# person} other {# people}} took part',
  },
  walking: {id: 'searchers.walking', defaultMessage: '{count} walking'},
  onTheWay: {id: 'searchers.onTheWay', defaultMessage: '{count} on the way'},
  idle: {id: 'searchers.idle', defaultMessage: '{count} idle'},
  left: {id: 'searchers.left', defaultMessage: '{count} left'},
});

export function SearchersHeading(): ReactNode {
  const {formatMessage} = useIntl();
  const isOpen = useAlert().status === 'open';
  const standings = useSummary(({people}) => people.map(standingOf));
  const tally = (['walking', 'onTheWay', 'idle', 'left'] as const).flatMap(
    standing => {
      const count = standings.filter(each => each === standing).length;
      return count > 0 ? formatMessage(messages[standing], {count}) : [];
    },
  );
  return (
    <Section
      title={formatMessage(messages.title)}
      note={
        isOpen
          ? tally.join(' · ') || formatMessage(messages.none)
          : formatMessage(messages.tookPart, {count: standings.length})
      }
    />
  );
}
