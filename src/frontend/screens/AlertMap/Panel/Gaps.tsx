import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {defineMessages} from '../../../messages';
import {GapRow} from '../GapRow';
import {useAlert, useGaps, useLiveMap} from '../liveMap';
import {Section} from './Section';

const messages = defineMessages({
  title: {id: 'gaps.title', defaultMessage: 'Not walked yet'},
  caution: {
    id: 'gaps.caution',
    defaultMessage: 'These may be water, private land or unsafe.',
  },
});

export function Gaps(): ReactNode {
  const {formatMessage} = useIntl();
  const {events} = useLiveMap();
  const pin = useAlert();
  const gaps = useGaps();
  if (gaps.length === 0) return null;
  return (
    <Section
      title={formatMessage(messages.title)}
      note={formatMessage(messages.caution)}>
      {gaps.map((gap, index) => (
        <GapRow
          key={index}
          gap={gap}
          index={index}
          pin={pin}
          onPress={() => events.emit('look', gap)}
        />
      ))}
    </Section>
  );
}
