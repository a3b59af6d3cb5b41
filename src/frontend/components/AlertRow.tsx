import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import type {Alert} from '../../common/schemas/alert';
import {formatAge, formatDistance} from '../format';
import {useNow} from '../hooks/useNow';
import {defineMessages} from '../messages';
import {CATEGORY_ICONS, categoryNames} from './categories';
import {ListRow} from './ListRow';
import {Text} from './Text';

const messages = defineMessages({
  open: {id: 'alertRow.open', defaultMessage: '{count} searching'},
  found: {id: 'alertRow.found', defaultMessage: 'Found'},
  cancelled: {id: 'alertRow.cancelled', defaultMessage: 'Cancelled'},
  removed: {id: 'alertRow.removed', defaultMessage: 'Hidden after reports'},
  unverified: {id: 'alertRow.unverified', defaultMessage: 'Unverified'},
});

type Props = {alert: Alert; distanceM?: number; trailing?: ReactNode};

export function AlertRow({alert, distanceM, trailing}: Props): ReactNode {
  const intl = useIntl();
  const navigation = useNavigation();
  const now = useNow();
  const facts = [
    intl.formatMessage(categoryNames[alert.category]),
    distanceM !== undefined && formatDistance(intl, distanceM),
    formatAge(intl, Date.parse(alert.createdAt), now),
  ];
  const isOpen = alert.status === 'open';
  return (
    <ListRow
      icon={CATEGORY_ICONS[alert.category]}
      iconColor={isOpen ? 'text' : 'idle'}
      title={alert.title}
      detail={facts.filter(Boolean).join(' · ')}
      trailing={trailing}
      onPress={() => navigation.navigate('AlertMap', {alertId: alert.id})}>
      <Text variant="smallLabel" color={isOpen ? 'text' : 'secondary'}>
        {intl.formatMessage(messages[alert.status], {
          count: alert.searcherCount,
        })}
        {alert.unverified && (
          <Text variant="smallLabel" color="danger">
            {` · ${intl.formatMessage(messages.unverified)}`}
          </Text>
        )}
      </Text>
    </ListRow>
  );
}
