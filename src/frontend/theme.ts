import type {TextStyle} from 'react-native';

export const colors = {
  surface: '#FFFFFF',
  quiet: '#EDEDED',
  outline: '#CCCCD6',
  text: '#333333',
  secondary: '#666666',
  black: '#000000',
  action: '#0066FF',
  danger: '#D92222',
  accent: '#E86826',
  accentTint: '#FDF0E9',
  active: '#1FA83D',
  idle: '#858585',
  walked: '#7B4FE0',
} as const;
export type ColorName = keyof typeof colors;

export const space = {tiny: 4, small: 8, medium: 12, large: 20} as const;

export const size = {
  touch: 44,
  button: 52,
  row: 80,
  /** Lists and forms stop growing here on a tablet. */
  column: 640,
} as const;

export const HEADING_FONT = 'Rubik_500Medium';

const heading = (fontSize: number) => ({fontFamily: HEADING_FONT, fontSize});

export const textStyles = {
  display: heading(32),
  title: heading(24),
  heading: heading(20),
  subheading: heading(18),
  label: heading(16),
  smallLabel: heading(14),
  lead: {fontSize: 20},
  body: {fontSize: 16},
  small: {fontSize: 14},
  tiny: {fontSize: 12},
} as const satisfies Record<string, TextStyle>;

export const pressedStyle = {opacity: 0.6} as const;
export const pillStyle = {
  minHeight: size.button,
  borderRadius: 30,
  paddingHorizontal: space.medium,
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
} as const;
export const floatingStyle = {
  boxShadow: '0 2px 6px rgba(0, 0, 0, 0.25)',
} as const;
export const columnStyle = {
  width: '100%',
  maxWidth: size.column,
  alignSelf: 'center',
} as const;
