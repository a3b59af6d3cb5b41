import {memo} from 'react';
import {useIntl} from 'react-intl';
import type {Person} from '../../map/scene/people';
import {Row} from './Row';
import {Marker, Stroke} from './symbols';
import {describePerson, nameOf} from './wording';

type Props = {
  person: Person;
  now: number;
  isEnded: boolean;
  isSelected?: boolean;
  onPress(person: Person): void;
};

export const SearcherRow = memo(function SearcherRow({
  person,
  now,
  isEnded,
  isSelected,
  onPress,
}: Props) {
  const intl = useIntl();
  return (
    <Row
      symbol={<Marker state={isEnded ? 'left' : person.state} />}
      title={nameOf(intl, person)}
      detail={describePerson(intl, person, now, isEnded)}
      trailing={<Stroke colour={person.colour} />}
      isSelected={isSelected}
      onPress={() => onPress(person)}
    />
  );
});
