import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import type {Alert} from '../../../../common/schemas/alert';
import {useClient} from '../../../contexts/ClientContext';
import {useServerInfo} from '../../../hooks/server/serverInfo';
import {defineMessages} from '../../../messages';
import {shareLink} from '../../../platform/shareLink';
import {MenuRow} from './MenuRow';

const messages = defineMessages({
  share: {id: 'menu.share', defaultMessage: 'Share link'},
  copied: {id: 'menu.copied', defaultMessage: 'Link copied'},
});

export function ShareRow({alert}: {alert: Alert}): ReactNode {
  const {formatMessage} = useIntl();
  const {serverUrl} = useClient();
  const url = `${useServerInfo().data?.publicUrl ?? serverUrl}/search/${alert.id}`;
  const {mutate, data} = useMutation({
    mutationFn: () => shareLink(alert.title, url),
  });
  const detail = {
    shared: undefined,
    copied: formatMessage(messages.copied),
    failed: url,
  };
  return (
    <MenuRow
      icon="share-variant-outline"
      title={formatMessage(messages.share)}
      detail={data && detail[data]}
      onPress={mutate}
    />
  );
}
