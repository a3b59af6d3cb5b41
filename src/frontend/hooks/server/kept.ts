import type * as v from 'valibot';
import {storage} from '../../platform/storage';
import {createRoomyStore} from '../../sync/roomyStore';
import {folderOf, readStored, writeStored} from '../../sync/storage';

export type Kept<Value> = {
  read(): Value | undefined;
  keep(value: Value): Value;
};

const keptReplies = createRoomyStore(storage);

/** The last value of a query, kept on the device so that its screen opens offline. */
export function keptValue<Schema extends v.GenericSchema>(
  owner: string,
  name: string,
  schema: Schema,
): Kept<v.InferOutput<Schema>> {
  const folder = folderOf(keptReplies, `${owner}/kept`);
  return {
    read: () => readStored(folder, name, schema),
    keep(value) {
      writeStored(folder, name, value);
      return value;
    },
  };
}
