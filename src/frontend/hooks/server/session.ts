import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {Provider, Session} from '../../../common/schemas/session';
import {appSession} from '../../appSession';
import {useClient} from '../../contexts/ClientContext';
import {forgetOpenedLink} from '../../platform/links';
import {askProvider} from '../../platform/signIn';
import {useAccount} from './account';
import {publicApi} from './serverInfo';

export function useSignIn(): UseMutationResult<
  void,
  Error,
  Provider | 'guest'
> {
  return useMutation({
    async mutationFn(provider) {
      const proof = provider === 'guest' ? {} : await askProvider(provider);
      if (!proof) return;
      const {data} = await publicApi.post<Session>('/auth/session', {
        provider,
        ...proof,
      });
      await appSession.getState().signIn(data);
    },
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const {api, queue, recorder} = useClient();
  const {isGuest} = useAccount();
  return useMutation({
    async mutationFn() {
      await recorder.leave();
      await queue.flush();
      // A guest cannot come back for what is still waiting, so needs the server to answer.
      await api.delete('/auth/session').catch(error => {
        if (isGuest) throw error;
      });
      const {signOut, forgetAccount} = appSession.getState();
      await (isGuest ? forgetAccount() : signOut());
      forgetOpenedLink();
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const {api} = useClient();
  return useMutation({
    async mutationFn() {
      await api.delete('/account');
      await appSession.getState().forgetAccount();
      forgetOpenedLink();
    },
  });
}
