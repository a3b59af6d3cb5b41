import type {ReactNode} from 'react';
import {LoadingState} from '../../components/ScreenState';

export function ClueDetailScreen(): ReactNode {
  return <LoadingState />;
}
