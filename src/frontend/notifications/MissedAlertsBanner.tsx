import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../components/Banner';
import {defineMessages} from '../messages';
import {useNotifyPermission} from './useNotifyPermission';

const messages = defineMessages({
  missed: {
    id: 'push.permission.missed',
    defaultMessage: 'Notifications are off, so alerts near you will be missed.',
  },
  missedInBrowser: {
    id: 'push.permission.missedInBrowser',
    defaultMessage:
      'This browser blocks notifications, so alerts will be missed unless this page is in view.',
  },
  unasked: {id: 'push.permission.ask', defaultMessage: 'Turn on'},
  blocked: {id: 'push.permission.settings', defaultMessage: 'Open Settings'},
});

export function MissedAlertsBanner(): ReactNode {
  const {formatMessage} = useIntl();
  const {permission, allow} = useNotifyPermission();
  if (!permission || permission === 'granted') return null;
  return (
    <Banner
      icon="bell-off-outline"
      message={formatMessage(
        allow ? messages.missed : messages.missedInBrowser,
      )}
      action={
        allow && {label: formatMessage(messages[permission]), onPress: allow}
      }
    />
  );
}
