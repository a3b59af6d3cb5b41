import {del, get, keys, set} from 'idb-keyval';

const uris = new Map<string, string>();

const read = async (uri: string) => (await fetch(uri)).blob();

export const photoFiles = {
  // As bytes: Safari's private windows cannot store a Blob.
  async keep(key: string, uri: string): Promise<void> {
    await set(key, await (await read(uri)).arrayBuffer());
  },

  async uriOf(key: string): Promise<string | null> {
    const bytes = await get<ArrayBuffer>(key);
    if (!bytes) return null;
    const uri =
      uris.get(key) ??
      URL.createObjectURL(new Blob([bytes], {type: 'image/jpeg'}));
    uris.set(key, uri);
    return uri;
  },

  async remove(key: string): Promise<void> {
    await del(key);
    URL.revokeObjectURL(uris.get(key) ?? '');
    uris.delete(key);
  },

  keys: (): Promise<string[]> => keys<string>(),

  toFormPart: read,
};
