import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {useRecording, useRecordingStatus} from '../../../hooks/useRecording';
import {defineMessages} from '../../../messages';
import {colors, space} from '../../../theme';
import type {Recording} from '../../../tracking/recording';
import {accuracyAt} from '../../../tracking/status';

const messages = defineMessages({
  accuracy: {id: 'gps.accuracy', defaultMessage: '± {metres, number} m'},
  spoken: {
    id: 'gps.spoken',
    defaultMessage: 'GPS accurate to {metres, number} metres',
  },
  none: {id: 'gps.none', defaultMessage: 'No GPS'},
  locating: {id: 'gps.locating', defaultMessage: 'GPS…'},
});

/** Shows nothing unless recording; with `alertId`, unless recording that search. */
export function GpsPill({alertId}: {alertId?: string}): ReactNode {
  const recording = useRecording(alertId);
  return recording && <Pill recording={recording} />;
}

function Pill({recording}: {recording: Recording}): ReactNode {
  const {formatMessage} = useIntl();
  const {status, now} = useRecordingStatus(recording);
  const accuracyM = status === 'blocked' ? null : accuracyAt(recording, now);
  const metres = Math.ceil(accuracyM ?? 0);
  const silence = status === 'locating' ? messages.locating : messages.none;
  const isPoor = status === 'weak' || status === 'blocked';
  return (
    <View
      accessible
      role="img"
      aria-label={formatMessage(metres ? messages.spoken : silence, {metres})}
      style={[styles.pill, isPoor && styles.poor]}>
      <Text variant="small" color="surface" maxFontSizeMultiplier={1.3}>
        {formatMessage(metres ? messages.accuracy : silence, {metres})}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 36,
    borderRadius: 18,
    paddingHorizontal: space.medium,
    justifyContent: 'center',
    backgroundColor: colors.black,
  },
  poor: {backgroundColor: colors.danger},
});
