import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Platform, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {RecordingHeadline} from '../../../components/RecordingHeadline';
import {Text} from '../../../components/Text';
import {useClient} from '../../../contexts/ClientContext';
import {useRecording, useRecordingStatus} from '../../../hooks/useRecording';
import {defineMessages} from '../../../messages';
import {space} from '../../../theme';
import type {Recording} from '../../../tracking/recording';
import {GapNote} from './GapNote';
import {StatusAdvice} from './StatusAdvice';

const messages = defineMessages({
  uploads: {
    id: 'recording.uploads',
    defaultMessage:
      '{count, plural, =0 {All points sent} one {# point to send} other {# points to send}}',
  },
  offline: {
    id: 'recording.offlineUploads',
    defaultMessage:
      'Offline, {count, plural, =0 {no points} one {# point} other {# points}} waiting',
  },
  keepOpen: {id: 'recording.keepOpen', defaultMessage: 'Keep this page open'},
});

/** Shows nothing unless this search is being recorded. */
export function RecordingStatus({alertId}: {alertId: string}): ReactNode {
  const recording = useRecording(alertId);
  return recording && <Status recording={recording} />;
}

function Status({recording}: {recording: Recording}): ReactNode {
  const {formatMessage} = useIntl();
  const state = useRecordingStatus(recording);
  const {waitingPoints: count, isOffline} = useStore(useClient().queue.store);
  return (
    <View style={styles.status}>
      <View style={styles.summary}>
        <RecordingHeadline recording={recording} {...state} />
        <View style={styles.details}>
          <Text variant="small" color="secondary">
            {formatMessage(messages[isOffline ? 'offline' : 'uploads'], {
              count,
            })}
          </Text>
          {Platform.OS === 'web' && (
            <Text variant="small" color="secondary">
              {formatMessage(messages.keepOpen)}
            </Text>
          )}
        </View>
      </View>
      <StatusAdvice recording={recording} {...state} />
      {recording.gap && (
        <GapNote
          ms={recording.gap.to - recording.gap.from}
          isPrivate={state.status === 'private'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {gap: space.small},
  summary: {gap: 2},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.medium,
  },
});
