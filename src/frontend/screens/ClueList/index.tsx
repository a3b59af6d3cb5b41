import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {FlatList} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Banner} from '../../components/Banner';
import {ClueRow} from '../../components/ClueRow';
import {
  EmptyState,
  ErrorState,
  LoadingState,
} from '../../components/ScreenState';
import {useVisibleClues} from '../../hooks/server/clues';
import {useSearch, useSearchWatch} from '../../hooks/useSearch';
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
  const {refresh} = useSearchWatch(alertId);
  const {search, error} = useSearch(alertId);
  const clues = useVisibleClues(alertId);
  if (!search)
    return error ? (
      <ErrorState error={error} onRetry={refresh} />
    ) : (
      <LoadingState />
    );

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
