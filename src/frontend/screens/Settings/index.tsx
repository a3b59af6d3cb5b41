import type {ReactNode} from 'react';
import {LoadingState} from '../../components/ScreenState';

export function SettingsScreen(): ReactNode {
  return <LoadingState />;
}
