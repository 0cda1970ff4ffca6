import sharp from 'sharp';
import { invalid } from '../faults/refusals.js';

const PHOTO_EDGE = 1600;
const THUMBNAIL_EDGE = 480;
/** Enough for a phone's 50-megapixel mode. */
const MOST_PIXELS = 64_000_000;

export const PHOTO_TYPES = [
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/gif',
  'image/avif',
];

// Each upload is seen once, so a cache would only hold memory.
sharp.cache(false);

const fitted = (image, edge) =>
  image
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 82 })
    .toBuffer();

/** An upright JPEG and its thumbnail. sharp writes no metadata unless asked to. */
export async function preparePhoto(upload) {
  try {
    const source = sharp(upload, {
      failOn: 'error',
      limitInputPixels: MOST_PIXELS,
    });
    const photo = await fitted(
      source.autoOrient().flatten({ background: 'white' }),
      PHOTO_EDGE,
    );
    return { photo, thumbnail: await fitted(sharp(photo), THUMBNAIL_EDGE) };
  } catch (error) {
    throw invalid(
      'file',
      /pixel limit/.test(error.message)
        ? 'That picture is too large. It can have at most 64 megapixels.'
        : 'That photo is damaged or cut off. Choose another.',
    );
  }
}
