import {valibotResolver} from '@hookform/resolvers/valibot';
import {useForm, type DefaultValues, type UseFormReturn} from 'react-hook-form';
import * as v from 'valibot';
import {NewAlert} from '../../../common/schemas/alert';
import {FormPhoto} from '../../photos/source';

const SosForm = v.object({
  ...v.omit(NewAlert, ['id', 'lat', 'lon', 'photoRef']).entries,
  place: v.pick(NewAlert, ['lat', 'lon']),
  photo: FormPhoto,
});
type Typed = v.InferInput<typeof SosForm>;
export type Sos = v.InferOutput<typeof SosForm>;
export type SosFormHandle = UseFormReturn<Typed, unknown, Sos>;

export function useSosForm(defaultValues: DefaultValues<Typed>): SosFormHandle {
  return useForm<Typed, unknown, Sos>({
    resolver: valibotResolver(SosForm),
    defaultValues,
  });
}
