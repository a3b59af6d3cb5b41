import type {AxiosInstance} from 'axios';
import type {Session} from '../../src/common/schemas/session';
import {createApi} from '../../src/frontend/sync/api';

export type Guest = Session & {api: AxiosInstance};

export async function signInGuest(
  serverUrl: string,
  displayName: string,
): Promise<Guest> {
  const {data} = await createApi({serverUrl}).post<Session>('/auth/session', {
    provider: 'guest',
  });
  const api = createApi({serverUrl, getToken: async () => data.token});
  await api.patch('/account', {displayName});
  return {...data, api};
}
