import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Button, type ButtonProps} from '../../../components/Button';
import {useClient} from '../../../contexts/ClientContext';
import {defineMessages} from '../../../messages';

const messages = defineMessages({
  leave: {id: 'leave.button', defaultMessage: 'Leave Search'},
});

export function LeaveButton({style}: Pick<ButtonProps, 'style'>): ReactNode {
  const {formatMessage} = useIntl();
  const {recorder} = useClient();
  return (
    <Button
      variant="outlined"
      tone="danger"
      label={formatMessage(messages.leave)}
      onPress={() => void recorder.leave()}
      style={style}
    />
  );
}
