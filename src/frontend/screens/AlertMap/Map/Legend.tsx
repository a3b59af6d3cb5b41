import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {SWATH_M} from '../../../../common/ground/swath';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {
  GROUND_COLOUR,
  OWN_TRAIL_COLOUR,
  trailColour,
} from '../../../map/scene/colours';
import {defineMessages} from '../../../messages';
import {useAlert} from '../liveMap';
import {Row} from '../Row';
import {SheetRows} from '../SheetRows';
import {MapIcon, Marker, Stroke} from '../symbols';

const messages = defineMessages({
  title: {id: 'legend.title', defaultMessage: 'Legend'},
  close: {id: 'legend.close', defaultMessage: 'Close'},
  ground: {
    id: 'legend.ground',
    defaultMessage:
      'Walked: a strip {swathM} m wide. Things can still be missed there.',
  },
  gap: {
    id: 'legend.gap',
    defaultMessage: 'Not walked yet. It may be water, private land or unsafe.',
  },
  active: {id: 'legend.active', defaultMessage: 'A searcher, walking'},
  idle: {
    id: 'legend.idle',
    defaultMessage: 'Idle: standing still, or outside the zone',
  },
  trail: {
    id: 'legend.trail',
    defaultMessage: 'A trail, bright for its last minutes',
  },
  own: {id: 'legend.own', defaultMessage: 'Your trail'},
  pin: {id: 'legend.pin', defaultMessage: 'Last known location'},
  clue: {id: 'legend.clue', defaultMessage: 'A sighting, clue or comment'},
});

const ENTRIES = [
  [messages.ground, <Stroke colour={GROUND_COLOUR} weight={16} />],
  [messages.gap, <MapIcon name="gap1" />],
  [messages.active, <Marker state="active" />],
  [messages.idle, <Marker state="idle" />],
  [messages.trail, <Stroke colour={trailColour(0)} weight={3} />],
  [messages.own, <Stroke colour={OWN_TRAIL_COLOUR} weight={5} />],
  [messages.pin, <MapIcon name="pin" />],
  [messages.clue, <MapIcon name="sighting" />],
] as const;

export function Legend({onClose}: {onClose(): void}): ReactNode {
  const {formatMessage} = useIntl();
  const swathM = SWATH_M[useAlert().category];
  return (
    <Sheet open onClose={onClose} title={formatMessage(messages.title)}>
      <SheetRows>
        {ENTRIES.map(([message, symbol]) => (
          <Row
            key={message.id}
            symbol={symbol}
            title={formatMessage(message, {swathM})}
          />
        ))}
      </SheetRows>
      <Button
        variant="outlined"
        label={formatMessage(messages.close)}
        onPress={onClose}
      />
    </Sheet>
  );
}
