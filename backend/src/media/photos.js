import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { invalid, Refusal } from '../ground/faults/refusals.js';
import { withProfile } from './colour-profiles.js';

const PHOTO_EDGE = 1600;
const THUMBNAIL_EDGE = 480;
/** Enough for a phone's 50-megapixel mode. */
const MOST_PIXELS = 64_000_000;

const HEIC_TYPES = [
  'image/heic',
  'image/heif',
  'image/heic-sequence',
  'image/heif-sequence',
];

export const PHOTO_TYPES = [
  ...HEIC_TYPES,
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/gif',
  'image/avif',
];

// Each upload is seen once, so a cache would only hold memory.
sharp.cache(false);

const sizeWithin = (edge) => ({
  width: edge,
  height: edge,
  fit: 'inside',
  withoutEnlargement: true,
});

const fitted = (image, edge) =>
  image.resize(sizeWithin(edge)).jpeg({ quality: 82 }).toBuffer();

const MOST_DECODED_BYTES = 400_000_000;
const SMALL_DECODED_BYTES = 30_000_000;
const small = pLimit(3);
const large = pLimit(1);

/** At worst. Progressive JPEGs and interlaced PNGs are held whole, the former at 16 bits. */
const decodedBytesOf = ({
  width,
  height,
  channels,
  depth,
  format,
  isProgressive,
}) =>
  width *
  height *
  channels *
  (depth !== 'uchar' || (format === 'jpeg' && isProgressive) ? 2 : 1);

async function render(source) {
  const photo = await fitted(
    source.autoOrient().flatten({ background: 'white' }),
    PHOTO_EDGE,
  );
  return { photo, thumbnail: await fitted(sharp(photo), THUMBNAIL_EDGE) };
}

async function renderHeic(buffer) {
  const worker = new Worker(new URL('heic-worker.js', import.meta.url), {
    workerData: {
      buffer,
      mostPixels: MOST_PIXELS,
      size: sizeWithin(PHOTO_EDGE),
    },
    // The library prints each file that it cannot read.
    stdout: true,
  });
  const [{ planes, profile }] = await once(worker, 'message', {
    signal: AbortSignal.timeout(60_000),
  }).finally(() => worker.terminate());
  // sharp would flatten before joining, so the planes are joined in a pass of their own.
  const joined = await sharp(planes[0])
    .joinChannel(planes.slice(1))
    .png({ compressionLevel: 0 })
    .toBuffer();
  const png = profile ? withProfile(joined, profile) : joined;
  return render(sharp(png, { failOn: 'error' }));
}

/** An upright JPEG and its thumbnail. sharp writes no metadata unless asked to. */
export async function preparePhoto(upload, type) {
  try {
    if (HEIC_TYPES.includes(type)) return await large(() => renderHeic(upload));
    const source = sharp(upload, {
      failOn: 'error',
      limitInputPixels: MOST_PIXELS,
    });
    const header = await source.metadata();
    const bytes = decodedBytesOf(header);
    if (header.isProgressive && bytes > MOST_DECODED_BYTES) {
      throw invalid(
        'file',
        'That picture is too large to open. Save it smaller, or as a plain JPEG.',
      );
    }
    return await (bytes > SMALL_DECODED_BYTES ? large : small)(() =>
      render(source),
    );
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw invalid(
      'file',
      /pixel limit/.test(error.message)
        ? 'That picture is too large. It can have at most 64 megapixels.'
        : 'That photo is damaged or cut off. Choose another.',
    );
  }
}
