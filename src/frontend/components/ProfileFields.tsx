import type {ReactNode} from 'react';
import type {Control} from 'react-hook-form';
import {useIntl} from 'react-intl';
import {TEXT_LENGTH} from '../../common/limits';
import type {Profile} from '../../common/schemas/account';
import {defineMessages} from '../messages';
import {ContactField} from './ContactField';
import {TextField} from './TextField';

const messages = defineMessages({
  name: {id: 'profile.name', defaultMessage: 'Display name'},
  nameHint: {
    id: 'profile.nameHint',
    defaultMessage: 'Shown beside your alerts, trail and clues.',
  },
  contactHint: {
    id: 'profile.contactHint',
    defaultMessage:
      'A phone number or handle. The creator of a search sees it on your clues.',
  },
});

export function ProfileFields({
  control,
}: {
  control: Control<Profile>;
}): ReactNode {
  const {formatMessage} = useIntl();
  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label={formatMessage(messages.name)}
        hint={formatMessage(messages.nameHint)}
        limit={TEXT_LENGTH.displayName.max}
        autoCapitalize="words"
        autoComplete="name"
      />
      <ContactField
        control={control}
        name="contact"
        hint={formatMessage(messages.contactHint)}
      />
    </>
  );
}
