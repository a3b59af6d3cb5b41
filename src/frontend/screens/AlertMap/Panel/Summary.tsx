import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {UnsentCluesBanner} from '../../../components/UnsentCluesBanner';
import {space} from '../../../theme';
import {useAlert, useLiveMap} from '../liveMap';
import {RecordingStatus, useIsRecording} from '../Tracking';
import {NextGap} from './NextGap';
import {Outcome} from './Outcome';
import {Progress} from './Progress';
import {Title} from './Title';
import {UnsentPhotoBanner} from './UnsentPhotoBanner';

/** On a phone each line is taken from the map, so a searcher's status replaces the title. */
export function Summary({isOnPhone = false}: {isOnPhone?: boolean}): ReactNode {
  const {alertId} = useLiveMap();
  const isOpen = useAlert().status === 'open';
  const isRecording = useIsRecording(alertId);
  return (
    <>
      <View style={styles.summary}>
        {!(isOnPhone && isRecording) && <Title />}
        {!isOpen && <Outcome />}
        <RecordingStatus alertId={alertId} />
        <Progress />
      </View>
      {isOpen && (isOnPhone || isRecording) && <NextGap />}
      <UnsentCluesBanner alertId={alertId} />
      <UnsentPhotoBanner />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {gap: space.small, paddingHorizontal: space.large},
});
