import {useEffect, useEffectEvent, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {ErrorText} from '../../components/ErrorText';
import {EmptyState} from '../../components/ScreenState';
import {useSendFirstPhoto} from '../../hooks/server/alerts';
import {defineMessages} from '../../messages';

const messages = defineMessages({
  title: {id: 'sosPhoto.title', defaultMessage: 'Your alert is published'},
  sending: {id: 'sosPhoto.sending', defaultMessage: 'Sending the photo'},
  failed: {
    id: 'sosPhoto.failed',
    defaultMessage:
      'Its photo was not sent. You can also add one later, from My Alerts.',
  },
  retry: {id: 'sosPhoto.retry', defaultMessage: 'Send the photo again'},
  openMap: {id: 'sosPhoto.openMap', defaultMessage: 'Open the map'},
});

type Props = {alertId: string; uri: string; onDone(): void};

/** The alert goes ahead of its photo, so that a weak signal never holds up the search. */
export function SendPhoto({alertId, uri, onDone}: Props): ReactNode {
  const {formatMessage} = useIntl();
  const {mutate, error} = useSendFirstPhoto(alertId);
  const send = () => mutate({photoUri: uri}, {onSuccess: onDone});
  const sendAtFirst = useEffectEvent(send);
  useEffect(() => sendAtFirst(), []);

  return (
    <EmptyState
      icon="bullhorn"
      title={formatMessage(messages.title)}
      message={error ? formatMessage(messages.failed) : undefined}>
      <ErrorText error={error} />
      <Button
        label={formatMessage(error ? messages.retry : messages.sending)}
        busy={!error}
        onPress={send}
      />
      <Button
        variant="outlined"
        label={formatMessage(messages.openMap)}
        onPress={onDone}
      />
    </EmptyState>
  );
}
