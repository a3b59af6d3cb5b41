import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {defineMessages} from '../messages';
import {Banner} from './Banner';

const messages = defineMessages({
  offline: {
    id: 'staleList.offline',
    defaultMessage: "You're offline. This list may be out of date.",
  },
  retry: {id: 'staleList.retry', defaultMessage: 'Retry'},
});

export function StaleListBanner({onRetry}: {onRetry(): void}): ReactNode {
  const {formatMessage} = useIntl();
  return (
    <Banner
      icon="cloud-off-outline"
      message={formatMessage(messages.offline)}
      action={{label: formatMessage(messages.retry), onPress: onRetry}}
    />
  );
}
