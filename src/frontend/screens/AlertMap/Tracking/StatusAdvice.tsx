import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {useStore} from 'zustand';
import {distanceM} from '../../../../common/geo';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {useClient} from '../../../contexts/ClientContext';
import {formatDistance, formatSpan} from '../../../format';
import {
  requestLocationAccess,
  useLocationAccess,
} from '../../../hooks/useLocationAccess';
import type {ShownStatus} from '../../../hooks/useRecording';
import {defineMessages} from '../../../messages';
import {isObstacle} from '../../../tracking/locationSource';
import type {Recording} from '../../../tracking/recording';
import {Note} from './Note';
import {ObstacleSheet} from './ObstacleSheet';

const messages = defineMessages({
  weak: {
    id: 'advice.weak',
    defaultMessage:
      'Your ground is not being marked as walked. Try for a clearer view of the sky.',
  },
  outside: {
    id: 'advice.outside',
    defaultMessage: 'The zone is {distance} away. Nobody sees where you are.',
  },
  still: {
    id: 'advice.still',
    defaultMessage: 'Still for {span}. Walk on to be counted as searching.',
  },
  private: {
    id: 'advice.private',
    defaultMessage: 'Nobody sees where you are, or the ground you walk here.',
  },
  share: {id: 'advice.share', defaultMessage: 'Share'},
  shareTitle: {id: 'advice.shareTitle', defaultMessage: 'Share this area too?'},
  shareMessage: {
    id: 'advice.shareMessage',
    defaultMessage:
      'From now on your trail is drawn here too. If you are at home, that shows where you live.',
  },
  shareConfirm: {id: 'advice.shareConfirm', defaultMessage: 'Share this area'},
  blocked: {
    id: 'advice.blocked',
    defaultMessage: 'The app cannot read your location.',
  },
  storageFull: {
    id: 'advice.storageFull',
    defaultMessage:
      'This device’s storage is full. Free some space, and recording goes on.',
  },
  fix: {id: 'advice.fix', defaultMessage: 'Fix this'},
});

type Props = {recording: Recording; status: ShownStatus; now: number};

/** What a status means for the search, and the way out of it. */
export function StatusAdvice({recording, status, now}: Props): ReactNode {
  const intl = useIntl();
  const {zone, here, lastMoveAt} = recording;
  if (status === 'blocked') return <BlockedAdvice />;
  if (status === 'private') return <PrivateAdvice />;
  if (status === 'recording' || status === 'locating') return null;
  const metresAway = here ? distanceM(zone, here) - zone.radiusM : 0;
  return (
    <Note
      text={intl.formatMessage(messages[status], {
        distance: formatDistance(intl, metresAway),
        span: formatSpan(intl, now - lastMoveAt),
      })}
    />
  );
}

function BlockedAdvice(): ReactNode {
  const {formatMessage} = useIntl();
  const {recorder} = useClient();
  const access = useLocationAccess();
  const [isOpen, setIsOpen] = useState(false);
  const isStorageFull = useStore(recorder.store, state => state.isStorageFull);
  if (isStorageFull) return <Note text={formatMessage(messages.storageFull)} />;

  async function fix() {
    if ((await requestLocationAccess()) === 'ready') await recorder.resume();
    else setIsOpen(true);
  }
  return (
    <>
      <Note
        text={formatMessage(messages.blocked)}
        action={{label: formatMessage(messages.fix), onPress: fix}}
      />
      {isOpen && isObstacle(access) && (
        <ObstacleSheet obstacle={access} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

function PrivateAdvice(): ReactNode {
  const {formatMessage} = useIntl();
  const {recorder} = useClient();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Note
        text={formatMessage(messages.private)}
        action={{
          label: formatMessage(messages.share),
          onPress: () => setIsAsking(true),
        }}
      />
      <ConfirmSheet
        open={isAsking}
        onClose={() => setIsAsking(false)}
        icon="shield-home-outline"
        title={formatMessage(messages.shareTitle)}
        message={formatMessage(messages.shareMessage)}
        confirmLabel={formatMessage(messages.shareConfirm)}
        onConfirm={() => recorder.giveUpPrivacy()}
      />
    </>
  );
}
