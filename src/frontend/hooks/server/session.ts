import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useIntl} from 'react-intl';
import type {Provider, Session} from '../../../common/schemas/session';
import {appSession} from '../../appSession';
import {useClient} from '../../contexts/ClientContext';
import {defineMessages} from '../../messages';
import {forgetOpenedLink} from '../../platform/links';
import {askProvider} from '../../platform/signIn';
import {useAccount} from './account';
import {publicApi} from './serverInfo';

const messages = defineMessages({
  unsent: {
    id: 'signOut.unsent',
    defaultMessage:
      'Some of your points or clues have not been sent yet. Get back online first, or they would be lost.',
  },
});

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
  const {formatMessage} = useIntl();
  const {isGuest} = useAccount();
  return useMutation({
    async mutationFn() {
      await recorder.leave();
      await queue.flush();
      const {waitingPoints, clues} = queue.store.getState();
      const isUnsent =
        waitingPoints > 0 || clues.some(({state}) => state !== 'refused');
      // A guest cannot come back for what is still waiting.
      if (isGuest && isUnsent) throw new Error(formatMessage(messages.unsent));
      // Offline, the token is still erased from this device.
      await api.delete('/auth/session').catch(() => null);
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
