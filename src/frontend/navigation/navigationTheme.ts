import {DefaultTheme, type Theme} from '@react-navigation/native';
import {colors, HEADING_FONT} from '../theme';

const heading = {fontFamily: HEADING_FONT, fontWeight: 'normal'} as const;

export const navigationTheme: Theme = {
  dark: false,
  colors: {
    primary: colors.action,
    background: colors.surface,
    card: colors.surface,
    text: colors.text,
    border: colors.quiet,
    notification: colors.danger,
  },
  fonts: {
    ...DefaultTheme.fonts,
    medium: heading,
    bold: heading,
    heavy: heading,
  },
};
