import type {
  BottomSheetFlatList,
  BottomSheetFlatListMethods,
} from '@gorhom/bottom-sheet';
import {useCallback, type ReactNode, type Ref} from 'react';
import type {FlatList} from 'react-native';
import {useNow} from '../../../hooks/useNow';
import type {Person} from '../../../map/scene/people';
import {space} from '../../../theme';
import {useAlert, useChoice, useLiveMap, useSummary} from '../liveMap';
import {SearcherRow} from '../SearcherRow';

type Props = {
  List: typeof FlatList | typeof BottomSheetFlatList;
  ref?: Ref<BottomSheetFlatListMethods>;
  paddingBottom: number;
  /** All that scrolls above the searchers. */
  children: ReactNode;
};

const keyOf = (person: Person) => person.userId;

/** Virtualised: with 300 searchers, only the rows near the screen exist. */
export function SearcherList({
  List,
  ref,
  paddingBottom,
  children,
}: Props): ReactNode {
  const {choices, events} = useLiveMap();
  const people = useSummary(summary => summary.people);
  const selectedId = useChoice(state => state.selectedId);
  const isEnded = useAlert().status !== 'open';
  const now = useNow();

  const select = useCallback(
    ({userId, place}: Person) => {
      choices.setState({selectedId: userId});
      events.emit('look', place);
    },
    [choices, events],
  );
  const renderItem = useCallback(
    ({item}: {item: Person}) => (
      <SearcherRow
        person={item}
        now={now}
        isEnded={isEnded}
        isSelected={item.userId === selectedId}
        onPress={select}
      />
    ),
    [isEnded, now, select, selectedId],
  );

  const Rows = List as typeof BottomSheetFlatList;
  return (
    <Rows
      ref={ref}
      data={people}
      keyExtractor={keyOf}
      renderItem={renderItem}
      windowSize={3}
      ListHeaderComponent={<>{children}</>}
      contentContainerStyle={{paddingBottom: paddingBottom + space.medium}}
    />
  );
}
