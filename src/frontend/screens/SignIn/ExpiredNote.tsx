import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {useStore} from 'zustand';
import {Banner} from '../../components/Banner';
import {defineMessages} from '../../messages';
import type {Recorder} from '../../tracking/recorder';

const messages = defineMessages({
  expired: {
    id: 'signIn.expired',
    defaultMessage: 'You were signed out. Sign in again to go on.',
  },
  recording: {
    id: 'signIn.expiredWhileRecording',
    defaultMessage:
      'You were signed out. Your trail is still being recorded, and is sent once you sign in again.',
  },
  leave: {id: 'signIn.leave', defaultMessage: 'Leave Search'},
});

export function ExpiredNote({recorder}: {recorder: Recorder}): ReactNode {
  const {formatMessage} = useIntl();
  const isRecording = useStore(
    recorder.store,
    ({recording}) => recording !== null,
  );
  return isRecording ? (
    <Banner
      icon="account-alert-outline"
      message={formatMessage(messages.recording)}
      action={{
        label: formatMessage(messages.leave),
        onPress: () => void recorder.leave(),
      }}
    />
  ) : (
    <Banner
      icon="account-alert-outline"
      message={formatMessage(messages.expired)}
    />
  );
}
