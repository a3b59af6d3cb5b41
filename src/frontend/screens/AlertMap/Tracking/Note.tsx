import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {colors, size, space} from '../../../theme';

type Props = {text: string; action?: {label: string; onPress(): void}};

/** A sentence under the recording's status, small enough to leave the map in view. */
export function Note({text, action}: Props): ReactNode {
  return (
    <View style={[styles.note, action && styles.withAction]}>
      <Text variant="small" style={styles.text}>
        {text}
      </Text>
      {action && <Button variant="text" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.medium,
    borderRadius: space.small,
    backgroundColor: colors.accentTint,
  },
  withAction: {paddingRight: 0},
  text: {flex: 1, paddingVertical: space.small},
  action: {minWidth: size.touch, maxWidth: '45%'},
});
