import type {ReactNode} from 'react';
import {LoadingState} from '../../components/ScreenState';

export function AlertMapScreen(): ReactNode {
  return <LoadingState />;
}
