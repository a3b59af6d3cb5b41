import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import type {LatLon} from '../../../common/geo';
import type {Clue} from '../../../common/schemas/clue';
import {clueKindNames} from '../../components/clueKinds';
import {formatAge} from '../../format';
import {defineMessages} from '../../messages';
import {Row} from './Row';
import {MapIcon} from './symbols';
import {describeFromPin} from './wording';

const messages = defineMessages({
  title: {id: 'map.clue', defaultMessage: '{kind}, from {name}'},
});

type Props = {clue: Clue; pin: LatLon; now: number; onPress(): void};

export function ClueRow({clue, pin, now, onPress}: Props): ReactNode {
  const intl = useIntl();
  const age = formatAge(intl, Date.parse(clue.createdAt), now);
  return (
    <Row
      symbol={<MapIcon name={clue.kind} />}
      title={intl.formatMessage(messages.title, {
        kind: intl.formatMessage(clueKindNames[clue.kind]),
        name: clue.authorName,
      })}
      detail={`${describeFromPin(intl, pin, clue)} · ${age}`}
      onPress={onPress}
    />
  );
}
