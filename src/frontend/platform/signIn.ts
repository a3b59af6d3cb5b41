import {AuthRequest, makeRedirectUri} from 'expo-auth-session';
import {maybeCompleteAuthSession} from 'expo-web-browser';
import {SIGNED_IN_PATH, type Provider} from '../../common/schemas/session';
import {serverUrl} from './links';

// On the web the flow ends in a pop-up, which loads this app and hands the result back.
maybeCompleteAuthSession();

type Proof = {token: string; codeVerifier?: string};

/**
 * The provider answers to our server, which returns a one-time token that only
 * the holder of the code verifier can use. Null if the user backs out.
 */
export async function askProvider(provider: Provider): Promise<Proof | null> {
  const request = new AuthRequest({
    clientId: 'app',
    redirectUri: makeRedirectUri({path: SIGNED_IN_PATH}),
  });
  const result = await request.promptAsync({
    authorizationEndpoint: `${serverUrl}/auth/${provider}/start`,
  });
  if (result.type === 'error') {
    throw new Error(result.params.error_description ?? result.error?.message);
  }
  const token = result.type === 'success' && result.params.code;
  return token ? {token, codeVerifier: request.codeVerifier} : null;
}
