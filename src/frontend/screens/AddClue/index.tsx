import {useState, type ReactNode} from 'react';
import {PendingState} from '../../components/ScreenState';
import {useSearch} from '../../hooks/useSearch';
import type {ScreenProps} from '../../navigation/routes';
import {ClueForm} from './ClueForm';

export function AddClueScreen({
  route,
  navigation,
}: ScreenProps<'AddClue'>): ReactNode {
  const {alertId} = route.params;
  const {search, error, refresh} = useSearch(alertId);
  // The form outlives its search, so that a deletion does not wipe what was typed.
  const [lastSeen, setLastSeen] = useState(search?.alert);
  if (search && search.alert !== lastSeen) setLastSeen(search.alert);

  if (!lastSeen) return <PendingState error={error} onRetry={refresh} />;
  return (
    <ClueForm
      alert={lastSeen}
      isOpen={search?.alert.status === 'open'}
      onSaved={() => navigation.popTo('AlertMap', {alertId})}
    />
  );
}
