import {createApi, type ApiOptions} from './api';

/**
 * Gives a token only once the server has said that it is this user's. Another
 * tab, or a new sign-in, can put someone else's where `getToken` looks.
 */
export function ownTokenOnly(
  userId: string,
  options: Required<ApiOptions>,
): () => Promise<string | null> {
  let ownToken: string | null = null;
  return async () => {
    const token = await options.getToken();
    if (token === null || token === ownToken) return token;
    const api = createApi({...options, getToken: async () => token});
    const {data} = await api.get<{id: string}>('/account');
    if (data.id !== userId) return null;
    ownToken = token;
    return options.getToken().then(now => (now === token ? token : null));
  };
}
