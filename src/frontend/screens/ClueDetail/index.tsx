import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {DockedScreen} from '../../components/DockedScreen';
import {EmptyState, PendingState} from '../../components/ScreenState';
import {useClient} from '../../contexts/ClientContext';
import {useUnsentClues, useVisibleClues} from '../../hooks/server/clues';
import {useSearch} from '../../hooks/useSearch';
import {defineMessages} from '../../messages';
import type {ScreenProps} from '../../navigation/routes';
import {ClueActions} from './ClueActions';
import {ClueFacts} from './ClueFacts';
import {CluePlace} from './CluePlace';

const messages = defineMessages({
  gone: {id: 'clue.gone', defaultMessage: 'This clue is no longer shown'},
  goneHint: {
    id: 'clue.goneHint',
    defaultMessage: 'It was hidden, or its author was blocked.',
  },
  dismiss: {id: 'clue.dismiss', defaultMessage: 'Dismiss'},
});

export function ClueDetailScreen({
  route,
  navigation,
}: ScreenProps<'ClueDetail'>): ReactNode {
  const {formatMessage} = useIntl();
  const {queue, userId} = useClient();
  const {alertId, clueId} = route.params;
  const {search, error, refresh} = useSearch(alertId);
  // A refused clue is readable even when its search is gone.
  const clue = [...useVisibleClues(alertId), ...useUnsentClues()].find(
    ({id}) => id === clueId,
  );
  const leave = () => navigation.isFocused() && navigation.goBack();

  if (!clue) {
    if (error || !search)
      return <PendingState error={error} onRetry={refresh} />;
    return (
      <EmptyState
        icon="eye-off"
        title={formatMessage(messages.gone)}
        message={formatMessage(messages.goneHint)}
      />
    );
  }
  return (
    <DockedScreen
      dock={
        clue.queued?.state === 'refused' && (
          <Button
            variant="outlined"
            label={formatMessage(messages.dismiss)}
            onPress={() => {
              leave();
              queue.dismiss(clue.id);
            }}
          />
        )
      }>
      <ClueFacts clue={clue} isOwn={clue.authorId === userId} />
      <CluePlace clue={clue} zone={search?.alert} />
      {!clue.queued && <ClueActions clue={clue} onGone={leave} />}
    </DockedScreen>
  );
}
