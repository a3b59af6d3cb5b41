import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {HOUR_MS} from '../../../../common/time';
import {Text} from '../../../components/Text';
import {defineMessages} from '../../../messages';
import {colors, space} from '../../../theme';
import {
  useAlert,
  useChoice,
  useIsCounted,
  useSummary,
  useWatched,
} from '../liveMap';

const messages = defineMessages({
  walked: {id: 'panel.walked', defaultMessage: '{percent}% of the zone walked'},
  walkedLately: {
    id: 'panel.walkedLately',
    defaultMessage: '{percent}% walked in the last {hours} h',
  },
  underOne: {id: 'panel.underOne', defaultMessage: 'Under 1'},
  loading: {id: 'panel.loading', defaultMessage: 'Loading trails… {percent}%'},
  counting: {id: 'panel.counting', defaultMessage: 'Measuring walked ground…'},
  live: {id: 'panel.live', defaultMessage: 'Live'},
  notLive: {id: 'panel.notLive', defaultMessage: 'Not live'},
  cap: {
    id: 'panel.cap',
    defaultMessage: 'Newest {drawn} of {total} trails drawn, all ground shaded',
  },
});

/** Rounded down, so that it never claims ground. A first few steps still show. */
function toPercent(fraction: number): number {
  return fraction > 0 && fraction < 0.01 ? 0.5 : Math.floor(fraction * 100);
}

export function Progress(): ReactNode {
  const {formatMessage} = useIntl();
  const walked = useSummary(({walkedFraction}) => toPercent(walkedFraction));
  const [drawn, total] = useSummary(
    summary => [summary.trailsDrawn, summary.trailsTotal] as const,
  );
  const loaded = useWatched(({historyProgress}) =>
    Math.floor(historyProgress * 100),
  );
  const isLive = useWatched(state => state.isLive);
  const window = useChoice(choices => choices.window);
  const isOpen = useAlert().status === 'open';
  const isCounted = useIsCounted();

  const headline = isCounted
    ? formatMessage(window ? messages.walkedLately : messages.walked, {
        percent: Number.isInteger(walked)
          ? walked
          : formatMessage(messages.underOne),
        hours: (window ?? 0) / HOUR_MS,
      })
    : formatMessage(loaded < 100 ? messages.loading : messages.counting, {
        percent: loaded,
      });
  const filled = loaded < 100 ? loaded : walked;
  return (
    <View style={styles.block}>
      <View style={styles.line}>
        <Text variant="label" style={styles.headline}>
          {headline}
        </Text>
        {isOpen && (
          <Text variant="small" color="secondary">
            {formatMessage(isLive ? messages.live : messages.notLive)}
          </Text>
        )}
      </View>
      <View aria-hidden style={styles.track}>
        <View
          style={[
            styles.fill,
            !isCounted && styles.waiting,
            {width: `${filled}%`},
          ]}
        />
      </View>
      {drawn < total && (
        <Text variant="tiny" color="secondary">
          {formatMessage(messages.cap, {drawn, total})}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {gap: space.tiny},
  line: {flexDirection: 'row', alignItems: 'baseline', gap: space.small},
  headline: {flex: 1},
  track: {
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.quiet,
  },
  fill: {height: '100%', borderRadius: 4, backgroundColor: colors.walked},
  waiting: {backgroundColor: colors.outline},
});
