import {createContext, useCallback, useRef, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import {space} from '../../theme';
import {DockedScreen} from '../DockedScreen';

/** Scrolls a part of the form to the top of the screen. */
export const RevealContext = createContext<((part: View) => void) | null>(null);

type Props = {children: ReactNode; dock: ReactNode};

/** A form long enough for a field's error to be out of sight. */
export function FormScreen({children, dock}: Props): ReactNode {
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const fields = useRef<View>(null);
  const reveal = useCallback((part: View) => {
    if (!fields.current) return;
    part.measureLayout(fields.current, (_x, y) =>
      scroll.current?.scrollTo({y}),
    );
  }, []);
  return (
    <DockedScreen scrollRef={scroll} dock={dock}>
      <View ref={fields} collapsable={false} style={styles.fields}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </DockedScreen>
  );
}

const styles = StyleSheet.create({fields: {gap: space.large}});
