import type {ComponentProps, ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {Chips} from '../Chips';
import {Field, type FieldOf} from './Field';

type Props = Pick<ComponentProps<typeof Chips>, 'label' | 'options'> & {
  hint?: string;
  /** The error while nothing is chosen. */
  whenMissing?: string;
};

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  whenMissing,
  options,
}: FieldOf<Values, Output> & Props): ReactNode {
  const {
    field: {ref, value, onChange},
    fieldState: {error},
  } = useController({control, name});
  return (
    <Field ref={ref} label={label} hint={hint} error={error && whenMissing}>
      <Chips
        label={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
