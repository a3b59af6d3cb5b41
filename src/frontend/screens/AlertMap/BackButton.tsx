import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {IconButton} from '../../components/IconButton';
import {defineMessages} from '../../messages';

const messages = defineMessages({
  back: {id: 'map.back', defaultMessage: 'Back'},
});

export function BackButton(): ReactNode {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  return (
    <IconButton
      floating
      icon="arrow-left"
      label={formatMessage(messages.back)}
      onPress={navigation.goBack}
    />
  );
}
