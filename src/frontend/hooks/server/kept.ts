import type {AxiosInstance} from 'axios';
import type * as v from 'valibot';
import {storage} from '../../platform/storage';
import {createRoomyStore} from '../../sync/roomyStore';
import {folderOf, readStored, writeStored} from '../../sync/storage';

export type Kept<Value> = {
  read(): Value | undefined;
  /** Throws when the storage is full. */
  write(value: Value): void;
  /** Writes it if there is room: a full device must still show what is new. */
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
  const write = (value: unknown) => writeStored(folder, name, value);
  return {
    read: () => readStored(folder, name, schema),
    write,
    keep(value) {
      try {
        write(value);
      } catch {
        // Only the next offline start is the poorer for it.
      }
      return value;
    },
  };
}

type KeptQuery<Value> = {
  queryFn(context: {signal: AbortSignal}): Promise<Value>;
  initialData(): Value | undefined;
  initialDataUpdatedAt: number;
};

/** Query options for a GET that starts from its last reply. A cancelled one keeps nothing. */
export function keptQuery<Value>(
  kept: Kept<Value>,
  api: AxiosInstance,
  path: string,
  params?: object,
): KeptQuery<Value> {
  return {
    queryFn: async ({signal}) =>
      kept.keep((await api.get<Value>(path, {params, signal})).data),
    initialData: kept.read,
    initialDataUpdatedAt: 0,
  };
}
