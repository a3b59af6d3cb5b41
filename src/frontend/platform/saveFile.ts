import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';

/** Opens the share sheet, from which the file can be mailed, sent or kept. */
export async function saveFile(
  name: string,
  mimeType: string,
  text: string,
): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({overwrite: true});
  file.write(text);
  await shareAsync(file.uri, {mimeType});
}
