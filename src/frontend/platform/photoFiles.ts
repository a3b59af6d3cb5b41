import {Directory, File, Paths} from 'expo-file-system';

/** Not the cache folder, which the system may empty while a photo waits for signal. */
const folder = () => new Directory(Paths.document, 'photos');

/** Photos that wait to be sent. They go by key, since iOS moves the app's folder at each update. */
export const photoFiles = {
  async keep(key: string, uri: string): Promise<void> {
    folder().create({idempotent: true});
    await new File(uri).copy(new File(folder(), key));
  },

  async uriOf(key: string): Promise<string | null> {
    const file = new File(folder(), key);
    return file.exists ? file.uri : null;
  },

  async remove(key: string): Promise<void> {
    const file = new File(folder(), key);
    if (file.exists) file.delete();
  },

  async keys(): Promise<string[]> {
    const files = folder().exists ? folder().list() : [];
    return files.map(file => file.name);
  },

  /** What `FormData` takes. React Native reads the file as it sends. */
  async toFormPart(uri: string): Promise<object> {
    return {uri, name: 'photo.jpg', type: 'image/jpeg'};
  },
};
