import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Pressable, StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {defineMessages} from '../../../messages';
import {colors, pressedStyle, size, space} from '../../../theme';

const messages = defineMessages({
  open: {id: 'panel.open', defaultMessage: 'Show details'},
  close: {id: 'panel.close', defaultMessage: 'Show the map'},
});

export const HANDLE_HEIGHT = 28;

/** Says in words that there is more, since the photo and description are below the fold. */
export function SheetHandle({
  isOpen,
  onPress,
}: {
  isOpen: boolean;
  onPress(): void;
}): ReactNode {
  const {formatMessage} = useIntl();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({pressed}) => [styles.target, pressed && pressedStyle]}>
      <View style={styles.side} />
      <View style={styles.grip} />
      <View style={styles.side}>
        <Text
          variant="tiny"
          color="action"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}>
          {formatMessage(isOpen ? messages.close : messages.open)}
        </Text>
        <Icon
          name={isOpen ? 'chevron-down' : 'chevron-up'}
          size={18}
          color="action"
        />
      </View>
    </Pressable>
  );
}

const OVERLAP = size.touch - HANDLE_HEIGHT;

const styles = StyleSheet.create({
  // It reaches over the top of the summary, to be large enough for a thumb.
  target: {
    height: size.touch,
    paddingBottom: OVERLAP,
    marginBottom: -OVERLAP,
    paddingHorizontal: space.large - space.tiny,
    flexDirection: 'row',
    alignItems: 'center',
  },
  grip: {
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  side: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
