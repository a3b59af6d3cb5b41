import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../../components/Banner';
import {useSendFirstPhoto, useUnsentPhoto} from '../../../hooks/server/alerts';
import {defineMessages} from '../../../messages';
import {useAlert} from '../liveMap';

const messages = defineMessages({
  failed: {
    id: 'panel.unsentPhoto',
    defaultMessage: 'The alert’s photo was not sent.',
  },
  retry: {id: 'panel.resendPhoto', defaultMessage: 'Send again'},
});

/** The creator may open the map without waiting for the photo. */
export function UnsentPhotoBanner(): ReactNode {
  const {formatMessage} = useIntl();
  const {id: alertId, photoRef} = useAlert();
  const photoUri = useUnsentPhoto(alertId);
  const {mutate} = useSendFirstPhoto(alertId);
  if (!photoUri || photoRef) return null;
  return (
    <Banner
      icon="image-off-outline"
      message={formatMessage(messages.failed)}
      action={{
        label: formatMessage(messages.retry),
        onPress: () => mutate({photoUri}),
      }}
    />
  );
}
