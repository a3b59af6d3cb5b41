import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {requestLocationAccess} from '../../../hooks/useLocationAccess';
import {defineMessages} from '../../../messages';
import {openLocationSettings} from '../../../platform/location';
import type {Obstacle} from '../../../tracking/locationSource';

const titles = defineMessages({
  denied: {id: 'obstacle.denied', defaultMessage: 'Location needed'},
  approximate: {
    id: 'obstacle.approximate',
    defaultMessage: 'Precise location needed',
  },
  switchedOff: {
    id: 'obstacle.switchedOff',
    defaultMessage: 'Location is switched off',
  },
  noGps: {id: 'obstacle.noGps', defaultMessage: 'No GPS on this device'},
  insecure: {id: 'obstacle.insecure', defaultMessage: 'Secure address needed'},
});

const advice = defineMessages({
  denied: {
    id: 'obstacle.denied.advice',
    defaultMessage:
      '{hasSettings, select, true {Allow location while using the app, in Settings} other {Allow location for this site, from the icon beside the address bar}}, so that your trail can be drawn. You can still watch the map and add clues.',
  },
  approximate: {
    id: 'obstacle.approximate.advice',
    defaultMessage:
      'An approximate position cannot show which street you walked. Turn on Precise Location for this app, in Settings.',
  },
  switchedOff: {
    id: 'obstacle.switchedOff.advice',
    defaultMessage:
      'Switch on location in this phone’s Settings, so that your trail can be drawn.',
  },
  noGps: {
    id: 'obstacle.noGps.advice',
    defaultMessage:
      'It cannot find where it is. If it has GPS, switch that on. If not, watch the map and add clues here, and join from a phone.',
  },
  insecure: {
    id: 'obstacle.insecure.advice',
    defaultMessage:
      'Browsers give location only to https addresses. Watch the map and add clues here, and join from the phone app or an https link.',
  },
});

const messages = defineMessages({
  settings: {id: 'obstacle.settings', defaultMessage: 'Open Settings'},
  retry: {id: 'obstacle.retry', defaultMessage: 'Try again'},
  close: {id: 'obstacle.close', defaultMessage: 'Back to the map'},
});

type Props = {obstacle: Obstacle; onClose(): void};

export function ObstacleSheet({obstacle, onClose}: Props): ReactNode {
  const {formatMessage} = useIntl();
  const hasSettings = openLocationSettings !== null;
  return (
    <Sheet
      open
      onClose={onClose}
      icon="map-marker-off-outline"
      iconColor="accent"
      title={formatMessage(titles[obstacle])}
      message={formatMessage(advice[obstacle], {hasSettings})}>
      {obstacle !== 'insecure' && (
        <Button
          label={formatMessage(messages[hasSettings ? 'settings' : 'retry'])}
          onPress={() =>
            void (openLocationSettings?.(obstacle) ?? requestLocationAccess())
          }
        />
      )}
      <Button
        variant="outlined"
        label={formatMessage(messages.close)}
        onPress={onClose}
      />
    </Sheet>
  );
}
