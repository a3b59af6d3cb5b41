import * as v from 'valibot';
import {distanceM, wrapLon, type LatLon} from '../../common/geo';
import {MINUTE_MS, SECOND_MS} from '../../common/time';
import {isUsable, type Fix, type Reading} from '../../common/tracking/fix';
import {
  advanceTrace,
  Link,
  MAX_STEP,
  type Trace,
} from '../../common/tracking/trace';
import {TRACKED_RADIUS_FACTOR, type Zone} from '../../common/zone';

export const PRIVATE_RADIUS_M = 150;

/** The first fix may be a spike, so those that follow it this soon are protected too. */
const SETTLING_MS = 30 * SECOND_MS;
/** This long after the start was roughly placed, a fix elsewhere means that they have set off. */
const SET_OFF_MS = 2 * MINUTE_MS;

/** Indoors, a Wi-Fi position this rough may be all that is ever known of the start. */
export const ROUGHEST_START_M = 100;

export const Circle = v.object({
  lat: v.number(),
  lon: v.number(),
  radiusM: v.number(),
});

export const Privacy = v.object({
  circles: v.array(Circle),
  /** While the start is still being located: when it was first placed at all, and by a usable fix. */
  locating: v.nullable(
    v.object({
      placedAt: v.nullable(v.number()),
      firstFixAt: v.nullable(v.number()),
    }),
  ),
});
export type Privacy = v.InferOutput<typeof Privacy>;

export function isPrivate(circles: readonly Zone[], place: LatLon): boolean {
  return circles.some(circle => distanceM(circle, place) <= circle.radiusM);
}

/** Whether keeping `start` private would hide any of the search, and so is a choice to offer. */
export function isPrivacyAChoice(zone: Zone, start: LatLon | null): boolean {
  const reachM = zone.radiusM * TRACKED_RADIUS_FACTOR + PRIVATE_RADIUS_M;
  return !start || distanceM(zone, start) <= reachM;
}

/** Adds a circle that holds the 150 m around `place`, wherever within `errorM` it truly is. */
function withCircleAround(
  circles: Zone[],
  {lat, lon}: LatLon,
  errorM = 0,
): Zone[] {
  const added = {lat, lon, radiusM: PRIVATE_RADIUS_M + errorM};
  const isCovered = circles.some(
    circle => distanceM(circle, added) + added.radiusM <= circle.radiusM,
  );
  return isCovered ? circles : [...circles, added];
}

/** `kept` are the circles of earlier Joins: a home stays private on a rejoin anywhere. */
export function startPrivacy(
  kept: Zone[],
  now: number,
  around?: LatLon | 'here',
): Privacy {
  if (!around) return {circles: kept, locating: null};
  const isPlaced = around !== 'here';
  return {
    circles: isPlaced ? withCircleAround(kept, around) : kept,
    locating: {placedAt: isPlaced ? now : null, firstFixAt: null},
  };
}

/** Gives up the circles that hold `place`, and keeps the others. */
export function withoutCirclesAt({circles}: Privacy, place: LatLon): Privacy {
  return {
    circles: circles.filter(circle => !isPrivate([circle], place)),
    locating: null,
  };
}

/** Joining never waits for a fix, so the first readings say where the start is. */
export function locateStart(
  privacy: Privacy,
  reading: Reading,
  joinedAt: number,
  now: number,
): Privacy {
  const {circles, locating} = privacy;
  const errorM = reading.accuracyM ?? 0;
  const isRough = errorM > 0 && errorM <= ROUGHEST_START_M;
  if (
    !locating ||
    !isRough ||
    !isUsable({...reading, accuracyM: 1}, joinedAt, now)
  ) {
    return privacy;
  }
  // A cached position must not use up the time that the true one needs to arrive.
  const since = Math.max(reading.at, now);
  const {at} = reading;
  const {firstFixAt} = locating;
  const placedAt = locating.placedAt ?? since;
  const isElsewhere = !isPrivate(circles, reading);
  const isSettled = isElsewhere
    ? at - placedAt > SET_OFF_MS
    : at - (firstFixAt ?? at) > SETTLING_MS;
  if (isSettled) return {circles, locating: null};

  const isFirstFix = firstFixAt === null && isUsable(reading, joinedAt, now);
  return {
    circles:
      isFirstFix || isElsewhere
        ? withCircleAround(circles, reading, errorM)
        : circles,
    locating: {placedAt, firstFixAt: isFirstFix ? since : firstFixAt},
  };
}

/**
 * Whether the server would draw a line from what it has been sent to `fix`, now or
 * through a later fix. Across a withheld stretch, that line was not walked.
 */
export function wouldBeJoined(trace: Trace | null, fix: Fix): boolean {
  return (
    trace !== null &&
    fix.at - trace.latest.at <= MAX_STEP.ms &&
    advanceTrace(trace, fix).link !== Link.start
  );
}

/**
 * Tells the server "outside the zone" without saying where: the far side of the
 * Earth from the pin, which no edit of the zone will bring onto the map.
 */
export function somewhereOutside(zone: Zone, fix: Fix): Fix {
  return {...fix, lat: -zone.lat, lon: wrapLon(zone.lon + 180)};
}
