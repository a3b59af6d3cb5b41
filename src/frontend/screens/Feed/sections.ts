import {distanceM, type LatLon} from '../../../common/geo';
import type {User} from '../../../common/schemas/account';
import type {AlertList} from '../../../common/schemas/alert';
import {isWithinReach} from '../../../common/zone';

export type FeedRow = {alert: AlertList['alerts'][number]; distanceM: number};
export type FeedSection = {key: 'near' | 'farther' | 'ended'; data: FeedRow[]};

type Viewer = Pick<User, 'id' | 'notifyRadiusM'>;

/** The server answers for a rounded position and a wider radius; the exact cut is made here. */
export function feedSections(
  {alerts}: AlertList,
  area: LatLon,
  viewer: Viewer,
): FeedSection[] {
  const rows = alerts
    .filter(
      alert =>
        alert.joined ||
        alert.creatorId === viewer.id ||
        isWithinReach(alert, area, viewer.notifyRadiusM),
    )
    .map(alert => ({alert, distanceM: distanceM(area, alert)}))
    .sort((a, b) => a.distanceM - b.distanceM);
  const sectionOf = (row: FeedRow): FeedSection['key'] => {
    if (row.alert.status !== 'open') return 'ended';
    return row.distanceM <= viewer.notifyRadiusM ? 'near' : 'farther';
  };
  return (['near', 'farther', 'ended'] as const)
    .map(key => ({key, data: rows.filter(row => sectionOf(row) === key)}))
    .filter(section => section.data.length > 0);
}
