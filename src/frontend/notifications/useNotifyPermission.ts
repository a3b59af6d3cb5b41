import {useQuery} from '@tanstack/react-query';
import {notifier} from '../platform/push';
import {appPush} from './appPush';
import type {NotifyPermission} from './notifier';

type PermissionState = {
  /** Undefined until known. It is read again on coming back from Settings. */
  permission: NotifyPermission | undefined;
  /** Asks, or opens Settings once asking is no use. Absent when neither can be done. */
  allow?: () => Promise<void>;
};

export function useNotifyPermission(): PermissionState {
  const {data: permission, refetch} = useQuery({
    queryKey: ['notify-permission'],
    queryFn: notifier.permission,
  });
  async function ask() {
    await appPush.register();
    await refetch();
  }
  return {
    permission,
    allow: permission === 'blocked' ? notifier.openSettings : ask,
  };
}
