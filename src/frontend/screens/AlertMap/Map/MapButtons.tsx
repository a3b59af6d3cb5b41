import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {Sheet} from '../../../components/Sheet';
import {defineMessages} from '../../../messages';
import {askForCurrentPlace} from '../../../platform/askForCurrentPlace';
import {useChoice, useLiveMap} from '../liveMap';
import {useIsRecording} from '../Tracking';
import {Legend} from './Legend';

const messages = defineMessages({
  zone: {id: 'map.showZone', defaultMessage: 'Show the whole zone'},
  legend: {id: 'map.legend', defaultMessage: 'Legend'},
  follow: {id: 'map.follow', defaultMessage: 'Follow me'},
  stopFollowing: {id: 'map.stopFollowing', defaultMessage: 'Stop following me'},
  locate: {id: 'map.locate', defaultMessage: 'Show where I am'},
  unknown: {
    id: 'map.unknownPlace',
    defaultMessage: 'Your position is not known',
  },
  unknownAdvice: {
    id: 'map.unknownPlaceAdvice',
    defaultMessage:
      'Allow location and try again in the open. The map works without it.',
  },
  ok: {id: 'map.ok', defaultMessage: 'OK'},
});

export function MapButtons(): ReactNode {
  const {formatMessage} = useIntl();
  const {alertId, choices} = useLiveMap();
  const camera = useChoice(state => state.camera);
  const isRecording = useIsRecording(alertId);
  const [sheet, setSheet] = useState<'legend' | 'unknown' | null>(null);
  const [isLocating, setIsLocating] = useState(false);
  const close = () => setSheet(null);
  const isFollowing = isRecording && camera === 'me';

  async function locate() {
    if (isRecording)
      return choices.setState({camera: isFollowing ? 'free' : 'me'});
    setIsLocating(true);
    const located = await askForCurrentPlace();
    setIsLocating(false);
    if (located) choices.setState({located, camera: 'me'});
    else setSheet('unknown');
  }

  const follow = isFollowing ? messages.stopFollowing : messages.follow;
  return (
    <>
      {camera !== 'zone' && (
        <IconButton
          floating
          icon="fit-to-screen-outline"
          label={formatMessage(messages.zone)}
          onPress={() => choices.setState({camera: 'zone'})}
        />
      )}
      <IconButton
        floating
        icon="information-outline"
        label={formatMessage(messages.legend)}
        onPress={() => setSheet('legend')}
      />
      <IconButton
        floating
        icon={
          isLocating
            ? 'crosshairs-question'
            : isFollowing
              ? 'crosshairs-gps'
              : 'crosshairs'
        }
        color={isFollowing || isLocating ? 'action' : 'text'}
        label={formatMessage(isRecording ? follow : messages.locate)}
        onPress={locate}
      />
      {sheet === 'legend' && <Legend onClose={close} />}
      <Sheet
        open={sheet === 'unknown'}
        onClose={close}
        icon="crosshairs-off"
        title={formatMessage(messages.unknown)}
        message={formatMessage(messages.unknownAdvice)}>
        <Button label={formatMessage(messages.ok)} onPress={close} />
      </Sheet>
    </>
  );
}
