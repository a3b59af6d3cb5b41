import type {ReactNode} from 'react';
import {LoadingState} from '../../components/ScreenState';

export function ClueListScreen(): ReactNode {
  return <LoadingState />;
}
