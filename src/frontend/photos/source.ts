import * as v from 'valibot';
import {Id} from '../../common/schemas/fields';

/** A form's photo: one just chosen, or the one that the server holds. */
export const FormPhoto = v.nullable(
  v.union([v.object({uri: v.string()}), v.object({photoRef: Id})]),
);
export type FormPhoto = v.InferOutput<typeof FormPhoto>;

/** `photoKey` names one that waits in the upload queue. */
export type PhotoSource = NonNullable<FormPhoto> | {photoKey: string};
