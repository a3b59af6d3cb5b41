import {type ReactNode, useEffect} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {navigationRef} from '../navigation/navigationRef';
import {appPush, dismissMessage, unreadMessages} from './appPush';
import {MessageBanner} from './MessageBanner';
import type {PushMessage} from './notifier';
import {useNotifyPermission} from './useNotifyPermission';

function openMap(alertId: string) {
  for (const message of unreadMessages.getState()) {
    if (message.alertId === alertId) dismissMessage(message.id);
  }
  navigationRef.navigate('AlertMap', {alertId});
}

function open({id, alertId}: PushMessage) {
  dismissMessage(id);
  if (alertId) openMap(alertId);
}

/**
 * Wraps the navigator, which has therefore mounted by the time taps are taken.
 * The banner pushes the screens down, so that it covers none of their controls.
 */
export function Notifications({children}: {children: ReactNode}): ReactNode {
  const [latest, ...earlier] = useStore(unreadMessages);
  const {permission} = useNotifyPermission();
  useEffect(() => appPush.onOpen(openMap), []);

  const isShownBySystem = Platform.OS !== 'web' && permission === 'granted';
  return (
    <View style={styles.fill}>
      {latest && !isShownBySystem && (
        <MessageBanner
          message={latest}
          more={earlier.length}
          onOpen={() => open(latest)}
          onDismiss={() => dismissMessage(latest.id)}
        />
      )}
      {/* Measures the insets again, since the banner takes the top one. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
