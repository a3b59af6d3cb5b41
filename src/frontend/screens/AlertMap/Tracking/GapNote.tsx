import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {useClient} from '../../../contexts/ClientContext';
import {formatSpan} from '../../../format';
import {defineMessages} from '../../../messages';
import {MAY_BE_HOME_AFTER_MS} from '../../../tracking/recording';
import {Note} from './Note';

const messages = defineMessages({
  gap: {
    id: 'recording.gap',
    defaultMessage:
      'Nothing was recorded for {span}, so that stretch is not shown as walked.',
  },
  longGap: {
    id: 'recording.longGap',
    defaultMessage:
      'Nothing was recorded for {span}. In case you are at home, this place is kept private.',
  },
  ok: {id: 'recording.ok', defaultMessage: 'OK'},
});

type Props = {ms: number; isPrivate: boolean};

export function GapNote({ms, isPrivate}: Props): ReactNode {
  const intl = useIntl();
  const {recorder} = useClient();
  const isLong = isPrivate && ms >= MAY_BE_HOME_AFTER_MS;
  return (
    <Note
      text={intl.formatMessage(isLong ? messages.longGap : messages.gap, {
        span: formatSpan(intl, ms),
      })}
      action={{
        label: intl.formatMessage(messages.ok),
        onPress: () => recorder.dismissGap(),
      }}
    />
  );
}
