import type {ReactNode} from 'react';
import {LoadingState} from '../../components/ScreenState';

export function AddClueScreen(): ReactNode {
  return <LoadingState />;
}
