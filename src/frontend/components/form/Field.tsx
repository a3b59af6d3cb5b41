import {
  use,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {Keyboard, StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {Text} from '../Text';
import {RevealContext} from './FormScreen';

export type FieldOf<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

type Props = {
  /** From `useController`. The form focuses its first invalid field. */
  ref?: Ref<{focus(): void}>;
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
};

/** The label, hint and error of an input that takes no typing. */
export function Field({ref, label, hint, error, children}: Props): ReactNode {
  const view = useRef<View>(null);
  const reveal = use(RevealContext);
  useImperativeHandle(ref, () => ({
    focus() {
      Keyboard.dismiss();
      if (view.current) reveal?.(view.current);
    },
  }));
  const note = error ?? hint;
  return (
    <View ref={view} collapsable={false} style={styles.field}>
      <Text variant="label">{label}</Text>
      {note && (
        <Text
          variant="small"
          role={error ? 'alert' : undefined}
          color={error ? 'danger' : 'secondary'}>
          {note}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: space.small}});
