import {MINUTE_MS} from '../../common/time';

/** Downloads the file. */
export async function saveFile(
  name: string,
  mimeType: string,
  text: string,
): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], {type: mimeType}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}
