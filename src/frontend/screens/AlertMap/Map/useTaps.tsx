import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import type {Gap} from '../../../../common/ground/gaps';
import type {MapTap} from '../../../map/renderer/contract';
import type {Clue} from '../../../../common/schemas/clue';
import {useLiveMap} from '../liveMap';
import {Chooser, type Target} from './Chooser';
import {readHits} from './hits';

type Taps = {onTap(tap: MapTap): void; chooser: ReactNode};

/** A tap opens what is under it, offers a list when that is several things, or clears the selection. */
export function useTaps(clues: readonly Clue[], gaps: readonly Gap[]): Taps {
  const navigation = useNavigation();
  const {alertId, scene, choices, events} = useLiveMap();
  const [offered, setOffered] = useState<Target[] | null>(null);

  function open(target: Target) {
    setOffered(null);
    if ('clue' in target)
      navigation.navigate('ClueDetail', {alertId, clueId: target.clue.id});
    else if ('gap' in target) events.emit('look', target.gap);
    else choices.setState({selectedId: target.person.userId});
  }

  function onTap({hits}: MapTap) {
    const {clueIds, gapIndexes, userIds} = readHits(hits);
    const {people} = scene.summary.getState();
    const [first, ...others]: Target[] = [
      ...clues.filter(({id}) => clueIds.includes(id)).map(clue => ({clue})),
      ...gaps.flatMap((gap, index) =>
        gapIndexes.includes(index) ? {gap, index} : [],
      ),
      ...people
        .filter(({userId}) => userIds.includes(userId))
        .map(person => ({person})),
    ];
    if (!first) choices.setState({selectedId: null});
    else if (others.length === 0) open(first);
    else setOffered([first, ...others]);
  }

  return {
    onTap,
    chooser: offered && (
      <Chooser
        targets={offered}
        onChoose={open}
        onClose={() => setOffered(null)}
      />
    ),
  };
}
