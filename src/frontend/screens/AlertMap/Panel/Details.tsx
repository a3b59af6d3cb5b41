import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../theme';
import {useLiveMap} from '../liveMap';
import {useIsRecording} from '../Tracking';
import {About} from './About';
import {Gaps} from './Gaps';
import {LatestClues} from './LatestClues';
import {SearchersHeading} from './SearchersHeading';
import {TimeWindows} from './TimeWindows';
import {Title} from './Title';

/** All between the summary and the searchers. A searcher's brief summary leaves the title to this. */
export function Details({
  isUnderBrief = false,
}: {
  isUnderBrief?: boolean;
}): ReactNode {
  const isRecording = useIsRecording(useLiveMap().alertId);
  return (
    <>
      <View style={styles.top}>
        {isUnderBrief && isRecording && <Title />}
        <About />
        <TimeWindows />
      </View>
      <Gaps />
      <LatestClues />
      <SearchersHeading />
    </>
  );
}

const styles = StyleSheet.create({
  top: {
    gap: space.medium,
    paddingHorizontal: space.large,
    paddingTop: space.medium,
  },
});
