import type {ReactNode} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {colors, floatingStyle, pressedStyle, type ColorName} from '../theme';
import {Icon, type IconName} from './Icon';

type Props = {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  /** A white disc with a shadow, for use over the map. */
  floating?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color,
  floating,
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.target,
        floating && styles.floating,
        pressed && pressedStyle,
      ]}>
      <Icon name={icon} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: 48,
    height: 48,
    borderRadius: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: {backgroundColor: colors.surface, ...floatingStyle},
});
