import {Vibration} from 'react-native';
import {SECOND_MS} from '../common/time';
import {appSession} from './appSession';
import type {Client} from './client';
import {defineLocationTask, deviceLocation} from './platform/location';
import {listenTo} from './sync/listenTo';

// All of this is at module level, so that it works with no screen mounted.

const TICK_MS = 5 * SECOND_MS;
const WEAK_GPS_PATTERN = [0, 400, 200, 400];

defineLocationTask(readings => {
  const {client} = appSession.getState();
  return client ? client.recorder.accept(readings) : deviceLocation.stop();
});

function attend({recorder}: Client): () => void {
  const timer = setInterval(() => void recorder.tick(), TICK_MS);
  const stopListening = listenTo(recorder.events, {
    weakGps: () => Vibration.vibrate(WEAK_GPS_PATTERN),
  });
  return () => {
    clearInterval(timer);
    stopListening();
  };
}

let stopAttending: (() => void) | null = null;

function follow({client}: {client: Client | null}) {
  stopAttending?.();
  stopAttending = client && attend(client);
}

follow(appSession.getState());
appSession.subscribe(follow);
