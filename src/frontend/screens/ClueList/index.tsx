import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {FlatList} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Banner} from '../../components/Banner';
import {ClueRow} from '../../components/ClueRow';
import {EmptyState, PendingState} from '../../components/ScreenState';
import {useVisibleClues} from '../../hooks/server/clues';
import {useSearch} from '../../hooks/useSearch';
import {defineMessages} from '../../messages';
import type {ScreenProps} from '../../navigation/routes';
import {columnStyle} from '../../theme';

const messages = defineMessages({
  empty: {id: 'clueList.empty', defaultMessage: 'No clues yet'},
  emptyHint: {
    id: 'clueList.emptyHint',
    defaultMessage: 'They will appear here as searchers add them.',
  },
  offline: {
    id: 'clueList.offline',
    defaultMessage: "You're offline. There may be newer clues.",
  },
});

export function ClueListScreen({route}: ScreenProps<'ClueList'>): ReactNode {
  const {formatMessage} = useIntl();
  const {bottom} = useSafeAreaInsets();
  const {alertId} = route.params;
  const {search, error, refresh} = useSearch(alertId);
  const clues = useVisibleClues(alertId);
  if (!search) return <PendingState error={error} onRetry={refresh} />;

  return (
    <>
      {error && (
        <Banner
          icon="cloud-off-outline"
          message={formatMessage(messages.offline)}
        />
      )}
      <FlatList
        data={clues}
        renderItem={({item}) => <ClueRow clue={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={formatMessage(messages.empty)}
            message={formatMessage(messages.emptyHint)}
          />
        }
        contentContainerStyle={[
          columnStyle,
          {flexGrow: 1, paddingBottom: bottom},
        ]}
      />
    </>
  );
}
