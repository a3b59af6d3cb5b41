import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../theme';
import {useLiveMap} from '../liveMap';
import {useIsRecording} from '../Tracking';
import {Description, PhotoAndContact} from './About';
import {Gaps} from './Gaps';
import {LatestClues} from './LatestClues';
import {SearchersHeading} from './SearchersHeading';
import {TimeWindows} from './TimeWindows';
import {Title} from './Title';

/**
 * All between the summary and the searchers. A phone's sheet is opened to see who
 * is lost; a base station's panel is watched for where to send people.
 */
export function Details({isOnPhone = false}: {isOnPhone?: boolean}): ReactNode {
  const isRecording = useIsRecording(useLiveMap().alertId);
  return (
    <>
      <View style={styles.block}>
        {isOnPhone && isRecording && <Title />}
        <Description />
        {isOnPhone && <PhotoAndContact />}
        <TimeWindows />
      </View>
      <Gaps />
      {!isOnPhone && (
        <View style={styles.block}>
          <PhotoAndContact />
        </View>
      )}
      <LatestClues />
      <SearchersHeading />
    </>
  );
}

const styles = StyleSheet.create({
  block: {
    gap: space.medium,
    paddingHorizontal: space.large,
    paddingTop: space.medium,
  },
});
