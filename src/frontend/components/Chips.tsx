import type {ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {colors, pillStyle, pressedStyle, size, space} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly {value: Value; label: string; icon?: IconName}[];
  value: Value | undefined;
  onChange(value: Value): void;
};

/** One choice among a few. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isChosen = option.value === value;
        const ink = isChosen ? 'surface' : 'text';
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={({pressed}) => [
              styles.chip,
              isChosen && styles.chosen,
              pressed && pressedStyle,
            ]}>
            {option.icon && <Icon name={option.icon} size={20} color={ink} />}
            <Text variant="smallLabel" color={ink}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: space.small},
  chip: {
    ...pillStyle,
    minHeight: size.touch,
    minWidth: size.button,
    borderWidth: 1.5,
    borderColor: colors.outline,
    gap: space.tiny,
  },
  chosen: {backgroundColor: colors.action, borderColor: colors.action},
});
