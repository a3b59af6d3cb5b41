import type {ReactNode} from 'react';
import {LoadingState} from '../../components/ScreenState';

export function SetAreaScreen(): ReactNode {
  return <LoadingState />;
}
