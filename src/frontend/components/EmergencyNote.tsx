import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {defineMessages} from '../messages';
import {Banner} from './Banner';

const messages = defineMessages({
  disclaimer: {
    id: 'emergency.disclaimer',
    defaultMessage:
      'If anyone is in danger, call emergency services first. This app is not tied to any official rescue body.',
  },
});

export function EmergencyNote(): ReactNode {
  const {formatMessage} = useIntl();
  return (
    <Banner icon="phone-alert" message={formatMessage(messages.disclaimer)} />
  );
}
