import {LinearGradient} from 'expo-linear-gradient';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, space} from '../../../theme';
import {BackButton} from '../BackButton';
import {useLiveMap} from '../liveMap';
import {Menu} from '../Menu/Menu';
import {GpsPill} from '../Tracking';
import {CountPill} from './CountPill';

export const HEADER_HEIGHT = 68;

/** White, so that the status bar's dark text stays readable over any base map. */
const FADE = [`${colors.surface}D9`, `${colors.surface}00`] as const;

export function Header(): ReactNode {
  const {alertId} = useLiveMap();
  const {top, right} = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        {
          height: top + HEADER_HEIGHT,
          paddingTop: top,
          paddingRight: right + space.medium,
        },
      ]}>
      <LinearGradient colors={FADE} style={styles.fade} />
      <BackButton />
      <View style={styles.pills}>
        <CountPill />
        <GpsPill alertId={alertId} />
      </View>
      <Menu />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.medium,
    pointerEvents: 'box-none',
  },
  fade: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  pills: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.tiny,
    paddingHorizontal: space.tiny,
    pointerEvents: 'none',
  },
});
