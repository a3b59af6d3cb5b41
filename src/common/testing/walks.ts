import {offsetBy} from '../geo';

export const PIN = {lat: 37.7664, lon: -122.4481};
export const START = Date.parse('2027-01-06T09:00:00Z');

/** A fix so many metres from the pin and seconds from the start. */
export function fixAt(
  eastM,
  northM,
  seconds,
  {accuracyM = 5, pin = PIN, start = START} = {},
) {
  return {
    ...offsetBy(pin, eastM, northM),
    accuracyM,
    at: start + seconds * 1000,
  };
}

/** Fixes 10 m and 8 s apart, heading east. */
export function walkEast(metres, {fromM = 0, northM = 0, ...options} = {}) {
  return Array.from({length: metres / 10 + 1}, (_, step) =>
    fixAt(fromM + step * 10, northM, step * 8, options),
  );
}
