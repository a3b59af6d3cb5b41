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

/** `isBrief` is for the phone's sheet, where each line is taken from the map. */
export function Summary({isBrief = false}: {isBrief?: boolean}): ReactNode {
  const {alertId} = useLiveMap();
  const isOpen = useAlert().status === 'open';
  const isRecording = useIsRecording(alertId);
  return (
    <>
      <View style={styles.summary}>
        {!(isBrief && isRecording) && <Title />}
        {!isOpen && <Outcome />}
        <RecordingStatus alertId={alertId} />
        <Progress />
      </View>
      {isOpen && (isBrief || isRecording) && <NextGap />}
      <UnsentCluesBanner alertId={alertId} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {gap: space.small, paddingHorizontal: space.large},
});
