import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

/** Enough to recognise a face or a collar, and small enough for a weak signal. */
const LONGEST_SIDE = 1600;
const QUALITY = 0.7;

/** Any picture that the device can read, as a small JPEG. Redrawing it drops its EXIF, GPS included. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  const {width, height} = image;
  if (Math.max(width, height) > LONGEST_SIDE) {
    image.release();
    const scale = LONGEST_SIDE / Math.max(width, height);
    image = await context
      .resize({
        width: Math.max(1, Math.round(width * scale)),
        height: Math.max(1, Math.round(height * scale)),
      })
      .renderAsync();
  }
  const saved = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: QUALITY,
  });
  image.release();
  context.release();
  return saved.uri;
}
