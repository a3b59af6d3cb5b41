import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {defineMessages} from '../../../messages';
import {colors, space} from '../../../theme';
import {useAlert, useWatched} from '../liveMap';

const messages = defineMessages({
  count: {id: 'map.count', defaultMessage: '{count, number} searching'},
  ended: {id: 'map.ended', defaultMessage: 'Search ended'},
});

/** No live region: with 80 people it would never stop talking. */
export function CountPill(): ReactNode {
  const {formatMessage} = useIntl();
  const count = useWatched(({search}) => search?.searcherCount ?? 0);
  const isLive = useWatched(state => state.isLive);
  const isOpen = useAlert().status === 'open';
  return (
    <View style={styles.pill}>
      {isOpen && (
        <View style={[styles.dot, isLive && count > 0 && styles.active]} />
      )}
      <Text
        variant="smallLabel"
        color="surface"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.label}>
        {formatMessage(isOpen ? messages.count : messages.ended, {count})}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: 36,
    borderRadius: 18,
    paddingHorizontal: space.medium,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    backgroundColor: colors.black,
  },
  dot: {width: 10, height: 10, borderRadius: 5, backgroundColor: colors.idle},
  active: {backgroundColor: colors.active},
  label: {flexShrink: 1},
});
