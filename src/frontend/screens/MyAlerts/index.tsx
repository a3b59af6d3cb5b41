import type {ReactNode} from 'react';
import {LoadingState} from '../../components/ScreenState';

export function MyAlertsScreen(): ReactNode {
  return <LoadingState />;
}
