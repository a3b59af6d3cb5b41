import sharp from 'sharp';
import {Refusal} from '../http/refusal';

export const MAX_PHOTO_PIXELS = 64_000_000;
export const STORED_SIDE_PX = 2048;

// No other decoder ever sees an upload: left alone, sharp reads SVG and more.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map(name => `VipsForeignLoad${name}`),
});
sharp.cache(false);

/** Gives an upright JPEG with no metadata, since EXIF can hold a home's position. */
export async function encodePhoto(upload: Buffer): Promise<Buffer> {
  try {
    return await sharp(upload, {
      limitInputPixels: MAX_PHOTO_PIXELS,
      autoOrient: true,
      // Cameras write JPEGs that draw warnings and are fine to look at.
      failOn: 'error',
    })
      .resize(STORED_SIDE_PX, STORED_SIDE_PX, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({background: 'white'})
      .jpeg()
      .toBuffer();
  } catch (error) {
    throw String(error).includes('pixel limit')
      ? new Refusal(
          'too_large',
          `A photo can be ${MAX_PHOTO_PIXELS / 1e6} megapixels at most.`,
        )
      : new Refusal(
          'unsupported_media',
          'That file is not a readable JPEG, PNG or WebP photo.',
        );
  }
}
