import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useStore, type StoreApi} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {Text} from '../components/Text';
import {formatDistance} from '../format';
import {colors, space} from '../theme';
import {scaleFor, type Camera, type Insets} from './camera';
import {ORNAMENTS} from './renderer/contract';

const MAX_WIDTH = 110;

type Props = {camera: StoreApi<Camera>; insets: Insets};

export function ScaleBar({camera, insets}: Props): ReactNode {
  const intl = useIntl();
  const {metres, width} = useStore(
    camera,
    useShallow(now => scaleFor(now, MAX_WIDTH)),
  );
  return (
    <View
      testID="scale-bar"
      aria-hidden
      style={[
        styles.bar,
        {width, bottom: insets.bottom + ORNAMENTS.scaleBottom},
      ]}>
      <Text variant="tiny" numberOfLines={1} allowFontScaling={false}>
        {formatDistance(intl, metres)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: ORNAMENTS.left,
    paddingStart: space.tiny,
    paddingVertical: 1,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.text,
    backgroundColor: `${colors.surface}CC`,
    pointerEvents: 'none',
  },
});
