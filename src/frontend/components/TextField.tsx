import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import type {ReactNode} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import {colors, size, space, textStyles} from '../theme';
import {Text} from './Text';

type Props<Values extends FieldValues, Output> = Omit<
  TextInputProps,
  'maxLength'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** For the counter. Longer text is kept and refused by the form's schema, never cut. */
  limit?: number;
};

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  limit,
  ...inputProps
}: Props<Values, Output>): ReactNode {
  const {
    field: {ref, value, onChange, onBlur},
    fieldState: {error},
  } = useController({control, name});
  // A sheet rises above the keyboard only for its own kind of input.
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input =
    isInSheet && Platform.OS !== 'web' ? BottomSheetTextInput : TextInput;
  const text: string = value ?? '';
  const length = [...text.trim()].length;

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <Input
        {...inputProps}
        ref={ref}
        aria-label={label}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        placeholderTextColor={colors.secondary}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          error && styles.invalid,
        ]}
      />
      <View style={styles.notes}>
        <Text
          variant="small"
          role={error && 'alert'}
          color={error ? 'danger' : 'secondary'}
          style={styles.message}>
          {error?.message ?? hint}
        </Text>
        {limit !== undefined && (
          <Text variant="small" color={length > limit ? 'danger' : 'secondary'}>
            {length}/{limit}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: space.small},
  input: {
    ...textStyles.body,
    color: colors.text,
    minHeight: size.button,
    padding: space.medium,
    borderWidth: 2,
    borderRadius: 6,
    borderColor: colors.outline,
  },
  multiline: {minHeight: 2 * size.button, textAlignVertical: 'top'},
  invalid: {borderColor: colors.danger},
  notes: {flexDirection: 'row', gap: space.medium},
  message: {flex: 1},
});
