import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {FlatList} from 'react-native';
import {Banner} from '../../components/Banner';
import {ClueRow} from '../../components/ClueRow';
import {
  EmptyState,
  ErrorState,
  LoadingState,
} from '../../components/ScreenState';
import {SectionHeading} from '../../components/SectionHeading';
import {useOwnAlerts} from '../../hooks/server/alerts';
import {useUnsentClues} from '../../hooks/server/clues';
import {defineMessages} from '../../messages';
import {columnStyle} from '../../theme';
import {OwnAlertRow} from './OwnAlertRow';

const messages = defineMessages({
  empty: {id: 'myAlerts.empty', defaultMessage: 'You have raised no alerts'},
  emptyHint: {
    id: 'myAlerts.emptyHint',
    defaultMessage:
      'If someone or something is lost, raise an SOS from the Feed.',
  },
  offline: {
    id: 'myAlerts.offline',
    defaultMessage: "You're offline. This list may be out of date.",
  },
  retry: {id: 'myAlerts.retry', defaultMessage: 'Retry'},
  unsent: {id: 'myAlerts.unsent', defaultMessage: 'Your unsent clues'},
});

export function MyAlertsScreen(): ReactNode {
  const {formatMessage} = useIntl();
  const {data, error, refetch} = useOwnAlerts(useIsFocused());
  const whenEmpty = data ? (
    <EmptyState
      icon="bullhorn-outline"
      title={formatMessage(messages.empty)}
      message={formatMessage(messages.emptyHint)}
    />
  ) : error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <LoadingState />
  );
  return (
    <>
      {data && error && (
        <Banner
          icon="cloud-off-outline"
          message={formatMessage(messages.offline)}
          action={{label: formatMessage(messages.retry), onPress: refetch}}
        />
      )}
      <FlatList
        data={data?.alerts}
        renderItem={({item}) => <OwnAlertRow alert={item} />}
        ListEmptyComponent={whenEmpty}
        ListHeaderComponent={UnsentClues}
        contentContainerStyle={[columnStyle, {flexGrow: 1}]}
      />
    </>
  );
}

/** Listed here too, since a refused clue's search may no longer open. */
function UnsentClues(): ReactNode {
  const {formatMessage} = useIntl();
  const clues = useUnsentClues();
  if (clues.length === 0) return null;
  return (
    <>
      <SectionHeading>{formatMessage(messages.unsent)}</SectionHeading>
      {clues.map(clue => (
        <ClueRow key={clue.id} clue={clue} />
      ))}
    </>
  );
}
