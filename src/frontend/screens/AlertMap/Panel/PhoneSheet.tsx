import BottomSheet, {
  BottomSheetFlatList,
  type BottomSheetFlatListMethods,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {listenTo} from '../../../sync/listenTo';
import {floatingStyle, space} from '../../../theme';
import {useLiveMap} from '../liveMap';
import {HEADER_HEIGHT} from '../Map/Header';
import {Actions} from './Actions';
import {Details} from './Details';
import {SearcherList} from './SearcherList';
import {HANDLE_HEIGHT, SheetHandle} from './SheetHandle';
import {Summary} from './Summary';

/** With very large text the summary outgrows this share of the screen, and is dragged up to be read. */
const MOST_AT_REST = 0.6;

/** At rest it shows the summary and the actions. Dragged up, it shows the rest. */
export function PhoneSheet({
  onRestingHeight,
}: {
  onRestingHeight(height: number): void;
}): ReactNode {
  const {events} = useLiveMap();
  const safeArea = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const sheet = useRef<BottomSheet>(null);
  const list = useRef<BottomSheetFlatListMethods>(null);
  const [summaryHeight, setSummaryHeight] = useState(0);
  const [isOpen, setIsOpen] = useState(false);
  const resting = Math.min(
    HANDLE_HEIGHT + Math.max(summaryHeight, 1),
    height * MOST_AT_REST,
  );
  const snapPoints = useMemo(() => [resting, '100%'], [resting]);

  useEffect(() => {
    if (summaryHeight > 0) onRestingHeight(resting);
  }, [onRestingHeight, resting, summaryHeight]);
  useEffect(
    () => listenTo(events, {look: () => sheet.current?.collapse()}),
    [events],
  );

  const Handle = useCallback(
    () => (
      <SheetHandle
        isOpen={isOpen}
        onPress={() => sheet.current?.snapToIndex(isOpen ? 0 : 1)}
      />
    ),
    [isOpen],
  );

  return (
    <BottomSheet
      ref={sheet}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      topInset={safeArea.top + HEADER_HEIGHT}
      accessible={false}
      accessibilityRole="none"
      handleComponent={Handle}
      backgroundStyle={styles.background}
      onChange={index => {
        setIsOpen(index > 0);
        if (index === 0)
          list.current?.scrollToOffset({offset: 0, animated: false});
      }}>
      <SearcherList
        List={BottomSheetFlatList}
        ref={list}
        paddingBottom={safeArea.bottom}>
        <View
          onLayout={({nativeEvent: {layout}}) =>
            layout.height > 0 && setSummaryHeight(layout.height)
          }
          style={{paddingBottom: safeArea.bottom + space.medium}}>
          <Summary isOnPhone />
          <Actions style={styles.actions} />
        </View>
        <Details isOnPhone />
      </SearcherList>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: {paddingTop: space.tiny},
  background: {...floatingStyle, borderRadius: 20},
});
