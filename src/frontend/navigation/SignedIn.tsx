import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {NavigationContainer} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {RestartWhenAllowed} from '../components/RestartWhenAllowed';
import {PendingState} from '../components/ScreenState';
import {TrackingNotices} from '../components/TrackingNotices';
import {useAccountQuery} from '../hooks/server/account';
import {useAreaQuery} from '../hooks/server/area';
import {useIsRecording} from '../hooks/useRecording';
import {useStayConnected} from '../hooks/useStayConnected';
import {Notifications} from '../notifications/Notifications';
import {WelcomeScreen} from '../screens/Welcome';
import {linking} from './linking';
import {navigationRef} from './navigationRef';
import {navigationTheme} from './navigationTheme';
import {Screens} from './Screens';

/** The navigator mounts last, so a link that was opened before Sign-in is still followed. */
export function SignedIn(): ReactNode {
  const account = useAccountQuery();
  const isRecording = useIsRecording();
  useStayConnected();
  // Whichever screen is open, the server must know whom to notify.
  useAreaQuery();

  if (!account.data) {
    return <PendingState error={account.error} onRetry={account.refetch} />;
  }
  if (!account.data.displayName) return <WelcomeScreen />;
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={navigationTheme}>
      <BottomSheetModalProvider>
        <Notifications>
          <Screens />
        </Notifications>
        <TrackingNotices />
        {isRecording && <RestartWhenAllowed />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
