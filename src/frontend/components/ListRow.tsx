import type {ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {colors, size, space, type ColorName} from '../theme';
import type {IconName} from './Icon';
import {RoundIcon} from './RoundIcon';
import {Text} from './Text';

type Props = {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  detail?: string;
  onPress?(): void;
  /** More lines under the detail. */
  children?: ReactNode;
  /** Buttons of its own, at the row's end. */
  trailing?: ReactNode;
};

export function ListRow({
  icon,
  iconColor,
  title,
  detail,
  onPress,
  children,
  trailing,
}: Props): ReactNode {
  const content = (
    <>
      <RoundIcon name={icon} color={iconColor} />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        {detail ? (
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          style={({pressed}) => [styles.content, pressed && styles.pressed]}>
          {content}
        </Pressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.quiet},
  content: {
    flex: 1,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingHorizontal: space.large,
    paddingVertical: space.medium,
  },
  pressed: {backgroundColor: colors.quiet},
  words: {flex: 1, gap: 2},
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: space.medium,
  },
});
