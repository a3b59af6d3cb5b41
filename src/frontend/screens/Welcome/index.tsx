import {valibotResolver} from '@hookform/resolvers/valibot';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useIntl} from 'react-intl';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Profile} from '../../../common/schemas/account';
import {Button} from '../../components/Button';
import {DockedScreen} from '../../components/DockedScreen';
import {ErrorText} from '../../components/ErrorText';
import {ProfileFields} from '../../components/ProfileFields';
import {Text} from '../../components/Text';
import {useEditAccount} from '../../hooks/server/account';
import {defineMessages} from '../../messages';

const messages = defineMessages({
  title: {
    id: 'welcome.title',
    defaultMessage: 'What should neighbours call you?',
  },
  submit: {id: 'welcome.submit', defaultMessage: 'Continue'},
});

export function WelcomeScreen(): ReactNode {
  const {formatMessage} = useIntl();
  const save = useEditAccount();
  const {control, handleSubmit} = useForm({
    resolver: valibotResolver(Profile),
    defaultValues: {displayName: '', contact: ''},
  });
  return (
    <SafeAreaView edges={['top']} style={{flex: 1}}>
      <DockedScreen
        dock={
          <>
            <ErrorText error={save.error} />
            <Button
              label={formatMessage(messages.submit)}
              busy={save.isPending}
              onPress={handleSubmit(profile => save.mutate(profile))}
            />
          </>
        }>
        <Text variant="title" role="heading">
          {formatMessage(messages.title)}
        </Text>
        <ProfileFields control={control} />
      </DockedScreen>
    </SafeAreaView>
  );
}
