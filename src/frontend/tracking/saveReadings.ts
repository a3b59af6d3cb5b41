import type {Reading} from '../../common/tracking/fix';
import {trailLengthM} from '../../common/trails/trail';
import type {ServerClock} from '../sync/clock';
import type {UploadQueue} from '../sync/queue/queue';
import type {History} from './history';
import {applyReading, withNothingAfter, type Recording} from './recording';

type Parts = {clock: ServerClock; queue: UploadQueue; history: History};

/** Puts what is kept of these readings in the queue and on the own trail. Throws when storage is full. */
export function saveReadings(
  {clock, queue, history}: Parts,
  from: Recording,
  readings: readonly Reading[],
): {recording: Recording; hasTrailGrown: boolean} {
  const {alertId, participationId} = from;
  const leg = history.leg(participationId);
  const pointCount = leg.trail.points.length;
  const now = clock.now();
  const inOrder = readings
    .map(reading => ({...reading, at: clock.correct(reading.at)}))
    .sort((a, b) => a.at - b.at);

  let recording = withNothingAfter(from, now);
  for (const reading of inOrder) {
    const step = applyReading(recording, reading, leg.trace, now);
    const {circles} = step.recording.privacy;
    if (circles !== recording.privacy.circles) {
      history.keepPrivate(alertId, circles);
    }
    recording = step.recording;
    if (step.upload) queue.addFix(participationId, step.upload);
    if (step.upload && step.isOnTrail) leg.add(step.upload);
  }
  const distanceM = trailLengthM(leg.trail);
  const lastMoveAt = leg.trace?.lastMoveAt ?? recording.joinedAt;
  return {
    recording: {...recording, distanceM, lastMoveAt},
    hasTrailGrown: leg.trail.points.length > pointCount,
  };
}
