import {useEffect} from 'react';
import {BackHandler} from 'react-native';

/** While mounted, Android's back gesture calls `onBack` in place of leaving the screen. */
export function useBackGesture(onBack: () => void): void {
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}
