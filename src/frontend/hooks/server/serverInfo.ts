import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {ServerInfo} from '../../../common/schemas/serverInfo';
import {HOUR_MS} from '../../../common/time';
import {serverUrl} from '../../platform/links';
import {createApi} from '../../sync/api';
import {keptQuery, keptValue} from './kept';

/** For the calls that come before signing in. */
export const publicApi = createApi({serverUrl});

const kept = keptValue('device', 'serverInfo', ServerInfo);

export function useServerInfo(): UseQueryResult<ServerInfo> {
  return useQuery({
    queryKey: ['serverInfo'],
    ...keptQuery(kept, publicApi, '/config'),
    staleTime: HOUR_MS,
  });
}
