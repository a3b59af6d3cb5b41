import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {useClient} from '../../../contexts/ClientContext';
import {formatSpan} from '../../../format';
import {defineMessages} from '../../../messages';
import type {Recording} from '../../../tracking/recording';
import {Note} from './Note';

const messages = defineMessages({
  gap: {
    id: 'recording.gap',
    defaultMessage:
      'Nothing was recorded for {span}, so that stretch is not shown as walked.',
  },
  zoneChange: {
    id: 'recording.zoneChange',
    defaultMessage: 'The search zone has changed. Check the circle on the map.',
  },
  ok: {id: 'recording.ok', defaultMessage: 'OK'},
});

/** What happened while the phone was in a pocket. Each stays until dismissed. */
export function RecordingNews({recording}: {recording: Recording}): ReactNode {
  const intl = useIntl();
  const {recorder} = useClient();
  const {gap, hasZoneChanged} = recording;
  const label = intl.formatMessage(messages.ok);
  return (
    <>
      {gap && (
        <Note
          text={intl.formatMessage(messages.gap, {
            span: formatSpan(intl, gap.to - gap.from),
          })}
          action={{label, onPress: () => recorder.dismiss('gap')}}
        />
      )}
      {hasZoneChanged && (
        <Note
          text={intl.formatMessage(messages.zoneChange)}
          action={{label, onPress: () => recorder.dismiss('zoneChange')}}
        />
      )}
    </>
  );
}
