import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Image, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import appIcon from '../../../../assets/icon.png';
import {appSession} from '../../appSession';
import {DockedScreen} from '../../components/DockedScreen';
import {EmergencyNote} from '../../components/EmergencyNote';
import {Text} from '../../components/Text';
import {defineMessages} from '../../messages';
import {space} from '../../theme';
import {ExpiredNote} from './ExpiredNote';
import {SignInButtons} from './SignInButtons';

const messages = defineMessages({
  name: {id: 'signIn.name', defaultMessage: 'Community Search'},
  purpose: {
    id: 'signIn.purpose',
    defaultMessage:
      'Lost a person, a pet or a thing? Raise an SOS, and search with your neighbours on one live map.',
  },
});

export function SignInScreen(): ReactNode {
  const {formatMessage} = useIntl();
  const expiredClient = useStore(appSession, session => session.client);
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <DockedScreen dock={<SignInButtons />}>
        {expiredClient && <ExpiredNote recorder={expiredClient.recorder} />}
        <View style={styles.intro}>
          <Image source={appIcon} style={styles.icon} aria-hidden />
          <Text variant="display" role="heading" centered>
            {formatMessage(messages.name)}
          </Text>
          <Text variant="lead" centered>
            {formatMessage(messages.purpose)}
          </Text>
        </View>
        <EmergencyNote />
      </DockedScreen>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  intro: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.large,
  },
  icon: {width: 96, height: 96, borderRadius: 24},
});
