import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '../components/Icon';
import {IconButton} from '../components/IconButton';
import {Text} from '../components/Text';
import {defineMessages} from '../messages';
import {colors, columnStyle, pressedStyle, space} from '../theme';
import type {PushMessage} from './notifier';

const messages = defineMessages({
  dismiss: {id: 'push.banner.dismiss', defaultMessage: 'Dismiss notification'},
  more: {id: 'push.banner.more', defaultMessage: '{count} more'},
});

type Props = {
  message: PushMessage;
  /** How many wait behind it. */
  more: number;
  onOpen(): void;
  onDismiss(): void;
};

export function MessageBanner({
  message,
  more,
  onOpen,
  onDismiss,
}: Props): ReactNode {
  const {formatMessage} = useIntl();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View
      role="alert"
      testID="notification"
      style={[
        styles.banner,
        {paddingTop: top, paddingLeft: left, paddingRight: right},
      ]}>
      <View style={styles.row}>
        <Pressable
          role="link"
          onPress={onOpen}
          style={({pressed}) => [styles.message, pressed && pressedStyle]}>
          <Icon name="bell-ring" color="accent" />
          <View style={styles.words}>
            <Text variant="label" numberOfLines={2}>
              {message.title}
            </Text>
            <Text variant="small" numberOfLines={4}>
              {message.body}
            </Text>
            {more > 0 && (
              <Text variant="tiny" color="secondary">
                {formatMessage(messages.more, {count: more})}
              </Text>
            )}
          </View>
        </Pressable>
        <IconButton
          icon="close"
          label={formatMessage(messages.dismiss)}
          onPress={onDismiss}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    backgroundColor: colors.accentTint,
    borderBottomWidth: 2,
    borderBottomColor: colors.accent,
  },
  row: {
    ...columnStyle,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.tiny,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingLeft: space.large,
    paddingVertical: space.medium,
  },
  words: {flex: 1, gap: space.tiny},
});
