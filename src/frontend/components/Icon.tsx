import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type {ReactNode} from 'react';
import {colors, type ColorName} from '../theme';

export type IconName = MaterialDesignIconsIconName;

type Props = {name: IconName; size?: number; color?: ColorName};

/** Hidden from screen readers: the text or the button around it carries the meaning. */
export function Icon({name, size = 24, color = 'text'}: Props): ReactNode {
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}
