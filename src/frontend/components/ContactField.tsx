import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useIntl} from 'react-intl';
import {TEXT_LENGTH} from '../../common/limits';
import {defineMessages} from '../messages';
import type {FieldOf} from './form/Field';
import {TextField} from './TextField';

const messages = defineMessages({
  label: {id: 'contactField.label', defaultMessage: 'Contact (optional)'},
});

export function ContactField<Values extends FieldValues, Output>(
  props: FieldOf<Values, Output> & {hint: string},
): ReactNode {
  const {formatMessage} = useIntl();
  return (
    <TextField
      {...props}
      label={formatMessage(messages.label)}
      limit={TEXT_LENGTH.contact.max}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
