import {valibotResolver} from '@hookform/resolvers/valibot';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useIntl} from 'react-intl';
import {shallow} from 'zustand/shallow';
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
  const {control, handleSubmit, getValues, reset, formState} = useForm({
    resolver: valibotResolver(Profile),
    values: {displayName, contact: contact ?? ''} as Profile,
    resetOptions: {keepDirtyValues: true},
  });
  const submit = handleSubmit(profile => {
    const typed = getValues();
    save.mutate(profile, {
      onSuccess() {
        // On a poor signal, more may have been typed meanwhile.
        const keepValues = !shallow(typed, getValues());
        reset(profile, {keepValues, keepDirtyValues: false});
      },
    });
  });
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
