import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {SECOND_MS} from '../../../../common/time';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {formatSpan} from '../../../format';
import {useNow} from '../../../hooks/useNow';
import {defineMessages} from '../../../messages';
import {colors, floatingStyle, space} from '../../../theme';
import {useAlert, useWatched} from '../liveMap';

const messages = defineMessages({
  stale: {
    id: 'map.stale',
    defaultMessage: 'Not live. This picture is {span} old.',
  },
});

/** While the link is down. Not for the moment that it takes to connect. */
export function LinkNotice(): ReactNode {
  const isLive = useWatched(state => state.isLive);
  return useAlert().status === 'open' && !isLive ? <PictureAge /> : null;
}

const CONNECTING_MS = 15 * SECOND_MS;

function PictureAge(): ReactNode {
  const intl = useIntl();
  const now = useNow(SECOND_MS);
  const ageMs = now - (useWatched(state => state.updatedAt) ?? now);
  const hasFailed = useWatched(state => state.error !== null);
  if (!hasFailed && ageMs < CONNECTING_MS) return null;
  return (
    <View style={styles.notice}>
      <Icon name="cloud-off-outline" size={20} color="accent" />
      <Text variant="smallLabel" style={styles.words}>
        {intl.formatMessage(messages.stale, {span: formatSpan(intl, ageMs)})}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    ...floatingStyle,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    borderRadius: 18,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    backgroundColor: colors.accentTint,
  },
  words: {flexShrink: 1},
});
