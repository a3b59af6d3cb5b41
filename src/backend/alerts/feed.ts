import {distanceM, type LatLon} from '../../common/geo';
import {ENDED_GRACE_MS, ZONE_RADIUS_M} from '../../common/limits';
import type {AlertList} from '../../common/schemas/alert';
import {isWithinReach} from '../../common/zone';
import {mayBeWithin} from '../db/cells';
import type {Db} from '../db/tables';
import {isHiddenBy} from './access';
import {presentAlert, selectAlerts, type AlertDetails} from './present';
import {readViewer} from './viewer';

/** Without a place, the Feed holds only the searches that the user has joined. */
export async function readFeed(
  db: Db,
  userId: string,
  place: LatLon | null,
  radiusM: number,
  now: number,
): Promise<AlertList> {
  const listed = selectAlerts(db)
    .where('status', '!=', 'removed')
    .where(eb =>
      eb('resolvedAt', 'is', null).or('resolvedAt', '>', now - ENDED_GRACE_MS),
    )
    .where(eb => eb.not(isHiddenBy(userId)));
  const joined = await listed
    .where('alerts.id', 'in', eb =>
      eb
        .selectFrom('participations')
        .select('alertId')
        .where('userId', '=', userId),
    )
    .execute();
  const joinedIds = new Set(joined.map(({id}) => id));
  const reaching = place
    ? (
        await listed
          .where(mayBeWithin('alerts.cell', place, radiusM + ZONE_RADIUS_M.max))
          .execute()
      ).filter(
        alert =>
          !joinedIds.has(alert.id) && isWithinReach(alert, place, radiusM),
      )
    : [];

  const hasEnded = (alert: AlertDetails) => Number(alert.status !== 'open');
  const away = (alert: AlertDetails) => (place ? distanceM(place, alert) : 0);
  const viewer = await readViewer(db, userId);
  const alerts = [...joined, ...reaching]
    .sort(
      (a, b) =>
        hasEnded(a) - hasEnded(b) ||
        away(a) - away(b) ||
        b.createdAt - a.createdAt,
    )
    .map(alert => ({
      ...presentAlert(alert, viewer),
      joined: joinedIds.has(alert.id),
    }));
  return {alerts};
}
