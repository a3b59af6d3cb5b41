import type {LatLon} from '../../common/geo';
import type {Reading} from '../../common/tracking/fix';

/** Settles once the readings are saved, and sent if an upload was due. */
export type ReadingsListener = (readings: Reading[]) => Promise<void>;

/** What the recorder needs of a device. Readings carry the device's own time. */
export type LocationSource = {
  /** May be called while running, to restart what the OS stopped. Rejects if it cannot. */
  start(onReadings: ReadingsListener): Promise<void>;
  /** May be called while stopped. */
  stop(): Promise<void>;
};

/** Why a device cannot be tracked. Each has its own way out. */
export type Obstacle =
  'denied' | 'approximate' | 'switchedOff' | 'noGps' | 'insecure';

/** `unasked`: the system's permission prompt can still be shown. */
export type LocationAccess = 'ready' | 'unasked' | Obstacle;

export function isObstacle(access: LocationAccess): access is Obstacle {
  return access !== 'ready' && access !== 'unasked';
}

type Position = {
  coords: {latitude: number; longitude: number; accuracy: number | null};
  timestamp: number;
};

/** Null if the position may be more than `maxErrorM` out. */
export function toPlace(position: Position, maxErrorM: number): LatLon | null {
  const {lat, lon, accuracyM} = toReading(position);
  return (accuracyM ?? Infinity) <= maxErrorM ? {lat, lon} : null;
}

/** Browsers and expo-location give positions the same shape. */
export function toReading(position: Position): Reading {
  return {
    lat: position.coords.latitude,
    lon: position.coords.longitude,
    accuracyM: position.coords.accuracy,
    // iOS reports fractions of a millisecond, which the server would not keep.
    at: Math.round(position.timestamp),
  };
}
