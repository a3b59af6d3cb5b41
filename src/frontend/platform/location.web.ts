import type {LatLon} from '../../common/geo';
import {MINUTE_MS, SECOND_MS} from '../../common/time';
import {
  toPlace,
  toReading,
  type LocationAccess,
  type LocationSource,
  type ReadingsListener,
} from '../tracking/locationSource';
import {holdInOneTab} from './tabLock';

// expo-location's web watcher reports no errors and ignores accuracy options,
// so this file speaks to the browser itself.

const SILENCE_MS = 10 * SECOND_MS;
const FRESH = {enableHighAccuracy: true, maximumAge: 0};

/** Safari says `prompt` even after a yes, so a yes is remembered. */
let wasAllowed = false;
/** Whether the browser has said that it has no way to find a position. */
let isUnavailable = false;

function position(
  options: PositionOptions,
): Promise<GeolocationPosition | GeolocationPositionError> {
  return new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(resolve, resolve, {
      timeout: SILENCE_MS,
      ...options,
    }),
  );
}

function watch(onReadings: ReadingsListener): () => void {
  let isWatching = true;
  let silence: ReturnType<typeof setTimeout> | undefined;
  const report = (found: GeolocationPosition) => {
    if (!isWatching) return;
    awaitNext();
    void onReadings([toReading(found)]);
  };
  // A browser may send nothing while the phone lies still.
  const awaitNext = () => {
    clearTimeout(silence);
    silence = setTimeout(async () => {
      awaitNext();
      const found = await position(FRESH);
      if ('coords' in found) report(found);
    }, SILENCE_MS);
  };
  const watchId = navigator.geolocation.watchPosition(report, null, FRESH);
  awaitNext();
  // Refused on a hidden page or a low battery; the page says to keep it open anyway.
  const wakeLock = navigator.wakeLock?.request('screen').catch(() => null);

  return () => {
    isWatching = false;
    clearTimeout(silence);
    navigator.geolocation.clearWatch(watchId);
    void wakeLock?.then(lock => lock?.release());
  };
}

/** A page gets no positions unless it is open. */
export function defineLocationTask(): void {}

let release: (() => void) | null = null;

/** Starting again renews the wake lock, which is lost whenever the page is hidden. */
export const deviceLocation: LocationSource = {
  async start(onReadings) {
    release?.();
    release = holdInOneTab('recording', () => watch(onReadings));
  },
  async stop() {
    release?.();
    release = null;
  },
};

async function checkPermission(): Promise<LocationAccess> {
  if (!window.isSecureContext) return 'insecure';
  if (!navigator.geolocation) return 'noGps';
  const permission = await navigator.permissions
    ?.query({name: 'geolocation'})
    .catch(() => null);
  if (permission?.state === 'denied') return 'denied';
  return permission?.state === 'granted' || wasAllowed ? 'ready' : 'unasked';
}

/** Never prompts. */
export async function checkLocationAccess(): Promise<LocationAccess> {
  const access = await checkPermission();
  if (access !== 'ready' || !isUnavailable || release) return access;
  // For the next check: location may have been switched on since.
  void getCurrentPlace();
  return 'noGps';
}

/** Waits for the answer to the prompt, but only a moment for a fix. */
export async function askForLocationAccess(): Promise<LocationAccess> {
  if ((await checkPermission()) === 'unasked') {
    // A timeout counts as a yes, so it must not overtake a refusal on its way.
    const found = await position({timeout: SECOND_MS, maximumAge: Infinity});
    wasAllowed = !('code' in found) || found.code !== found.PERMISSION_DENIED;
    if (!wasAllowed) return 'denied';
  }
  return checkLocationAccess();
}

/** A page cannot open the browser's settings. */
export const openLocationSettings = null;

/** Never prompts. Null without permission, or if no position that accurate comes in time. */
export async function getCurrentPlace(
  maxErrorM = Infinity,
): Promise<LatLon | null> {
  if ((await checkPermission()) !== 'ready') return null;
  const found = await position({...FRESH, maximumAge: MINUTE_MS});
  isUnavailable = 'code' in found && found.code === found.POSITION_UNAVAILABLE;
  return 'coords' in found ? toPlace(found, maxErrorM) : null;
}
