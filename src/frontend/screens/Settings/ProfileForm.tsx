import {valibotResolver} from '@hookform/resolvers/valibot';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useIntl} from 'react-intl';
import {Profile} from '../../../common/schemas/account';
import {Button} from '../../components/Button';
import {ErrorText} from '../../components/ErrorText';
import {ProfileFields} from '../../components/ProfileFields';
import {useAccount, useEditAccount} from '../../hooks/server/account';
import {defineMessages} from '../../messages';

const messages = defineMessages({
  save: {id: 'settings.profile.save', defaultMessage: 'Save'},
  saved: {id: 'settings.profile.saved', defaultMessage: 'Saved'},
});

export function ProfileForm(): ReactNode {
  const {formatMessage} = useIntl();
  const {displayName, contact} = useAccount();
  const save = useEditAccount();
  const {control, handleSubmit, reset, formState} = useForm({
    resolver: valibotResolver(Profile),
    values: {displayName, contact: contact ?? ''} as Profile,
  });
  const submit = handleSubmit(profile =>
    save.mutate(profile, {onSuccess: () => reset(profile)}),
  );
  const isSaved = save.isSuccess && !formState.isDirty;
  return (
    <>
      <ProfileFields control={control} />
      <ErrorText error={save.error} />
      <Button
        variant={formState.isDirty ? 'filled' : 'outlined'}
        icon={isSaved ? 'check' : undefined}
        label={formatMessage(isSaved ? messages.saved : messages.save)}
        busy={save.isPending}
        disabled={!formState.isDirty}
        onPress={submit}
      />
    </>
  );
}
