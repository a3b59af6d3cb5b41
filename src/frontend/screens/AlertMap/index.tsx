import type {ReactNode} from 'react';
import {useStore} from 'zustand';
import {useSearchWatch} from '../../hooks/useSearch';
import type {ScreenProps} from '../../navigation/routes';
import {OpenSearch} from './OpenSearch';
import {Unavailable} from './Unavailable';

export function AlertMapScreen({route}: ScreenProps<'AlertMap'>): ReactNode {
  const {alertId} = route.params;
  const watch = useSearchWatch(alertId);
  const hasSearch = useStore(watch.store, ({search}) => search !== null);
  return hasSearch ? (
    <OpenSearch key={alertId} watch={watch} />
  ) : (
    <Unavailable watch={watch} />
  );
}
