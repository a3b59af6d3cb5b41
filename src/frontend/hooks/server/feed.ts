import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import {COARSE_ERROR_M, coarsen, type LatLon} from '../../../common/geo';
import {AlertList} from '../../../common/schemas/alert';
import {SECOND_MS} from '../../../common/time';
import {useClient} from '../../contexts/ClientContext';
import {ALERTS_KEY} from './alerts';
import {keptQuery, keptValue} from './kept';

/** For counts and endings, which the socket tells only to those on a search. */
const REFRESH_MS = 30 * SECOND_MS;

/** Fetches only while `isShown`, and again each time that it becomes so. */
export function useNearbyAlerts(
  area: LatLon,
  radiusM: number,
  isShown: boolean,
): UseQueryResult<AlertList> {
  const {api, socket, userId} = useClient();
  const kept = keptValue(userId, 'feed', AlertList);
  const params = {...coarsen(area), radius: radiusM + COARSE_ERROR_M};
  const query = useQuery({
    queryKey: [...ALERTS_KEY, 'nearby', params],
    ...keptQuery(kept, api, '/alerts', params),
    enabled: isShown,
    refetchInterval: REFRESH_MS,
  });

  const {refetch} = query;
  useEffect(() => {
    const refresh = () => void refetch();
    socket.events.on('notify', refresh).on('resolved', refresh);
    return () =>
      void socket.events.off('notify', refresh).off('resolved', refresh);
  }, [socket, refetch]);
  return query;
}
