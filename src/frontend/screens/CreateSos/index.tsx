import type {ReactNode} from 'react';
import {LoadingState} from '../../components/ScreenState';

export function CreateSosScreen(): ReactNode {
  return <LoadingState />;
}

export const EditSosScreen = CreateSosScreen;
