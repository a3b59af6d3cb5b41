import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import * as v from 'valibot';
import {coarsen, type LatLon} from '../../../common/geo';
import {Lat, Lon} from '../../../common/schemas/fields';
import {MINUTE_MS} from '../../../common/time';
import {useClient} from '../../contexts/ClientContext';
import {getCurrentPlace} from '../../platform/location';
import {useAccount, useEditAccount} from './account';
import {keptValue} from './kept';

const AREA_KEY = ['area'];
const Place = v.object({lat: Lat, lon: Lon});

/** The exact place stays on the device. The server gets it to about a kilometre. */
function useKeptArea() {
  const kept = keptValue(useClient().userId, 'area', Place);
  const {mutate: editAccount} = useEditAccount();
  return {
    read: kept.read,
    report(place: LatLon) {
      const {lat, lon} = coarsen(place);
      editAccount({lastCoarseLat: lat, lastCoarseLon: lon});
      return kept.keep(place);
    },
  };
}

/** Where the device is, or else where it last was or was set to be. Never prompts. */
export function useAreaQuery(): UseQueryResult<LatLon | null> {
  const area = useKeptArea();
  return useQuery({
    queryKey: AREA_KEY,
    async queryFn({signal}) {
      const place = (await getCurrentPlace()) ?? area.read();
      // The account may have been erased while the position was on its way.
      return place && !signal.aborted ? area.report(place) : null;
    },
    initialData: area.read,
    refetchInterval: 5 * MINUTE_MS,
  });
}

/** Undefined while it is being looked for, and null when it is unknown. */
export function useArea(): LatLon | null | undefined {
  const {lastCoarseLat: lat, lastCoarseLon: lon} = useAccount();
  const {data} = useAreaQuery();
  return data ?? (lat !== null && lon !== null ? {lat, lon} : data);
}

export function useSetArea(): (place: LatLon) => Promise<void> {
  const area = useKeptArea();
  const queryClient = useQueryClient();
  return async place => {
    await queryClient.cancelQueries({queryKey: AREA_KEY});
    queryClient.setQueryData(AREA_KEY, area.report(place));
  };
}
