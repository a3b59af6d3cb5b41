import {useState, type ReactNode} from 'react';
import {Animated, Easing, Pressable, StyleSheet} from 'react-native';
import {Text} from '../../components/Text';
import {colors, pillStyle, space} from '../../theme';

const HOLD_MS = 1500;

type Props = {label: string; onHeld(): void};

/** Fills while it is held, and acts once it is full. A tap does nothing. */
export function HoldButton({label, onHeld}: Props): ReactNode {
  const [filled] = useState(() => new Animated.Value(0));
  const fill = Animated.timing(filled, {
    toValue: 1,
    duration: HOLD_MS,
    easing: Easing.linear,
    useNativeDriver: false,
  });
  const width = filled.interpolate({
    inputRange: [0, 1],
    outputRange: ['0%', '100%'],
  });
  return (
    <Pressable
      role="button"
      delayLongPress={HOLD_MS}
      onPressIn={() => fill.start()}
      onPressOut={() => filled.setValue(0)}
      onLongPress={() => {
        filled.setValue(0);
        onHeld();
      }}
      style={styles.pill}>
      <Animated.View style={[styles.fill, {width}]} />
      <Text
        variant="label"
        color="surface"
        centered
        selectable={false}
        style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...pillStyle,
    paddingVertical: space.medium,
    overflow: 'hidden',
    backgroundColor: colors.danger,
  },
  label: {flexShrink: 1},
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    opacity: 0.4,
    backgroundColor: colors.black,
  },
});
