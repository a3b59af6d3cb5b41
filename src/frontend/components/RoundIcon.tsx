import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, type ColorName} from '../theme';
import {Icon, type IconName} from './Icon';

type Props = {name: IconName; size?: number; color?: ColorName};

export function RoundIcon({name, size = 48, color}: Props): ReactNode {
  return (
    <View style={[styles.disc, {width: size, height: size}]}>
      <Icon name={name} size={size * 0.55} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: 999,
    backgroundColor: colors.quiet,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
