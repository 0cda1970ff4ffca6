// Decodes and shrinks one HEIC photo. It is slow WebAssembly, and its memory goes with the thread.
import { parentPort, workerData } from 'node:worker_threads';
import libheif from 'libheif-js/wasm-bundle.js';
import sharp from 'sharp';
import { profileOf } from './colour-profiles.js';

const { buffer, mostPixels, size } = workerData;

/** One colour, or the transparency, at 8 bits. Its rows come padded to `stride` bytes. */
function shrink({ data, width, height, stride, bits_per_pixel: bits }) {
  const Samples = bits > 8 ? Uint16Array : Uint8Array;
  const padded = stride / Samples.BYTES_PER_ELEMENT;
  const samples = new Samples(data.buffer, data.byteOffset, padded * height);
  return sharp(samples, { raw: { width: padded, height, channels: 1 } })
    .extract({ left: 0, top: 0, width, height })
    .resize(size)
    .linear(2 ** (8 * Samples.BYTES_PER_ELEMENT - bits))
    .toColourspace('b-w')
    .png({ compressionLevel: 0 })
    .toBuffer();
}

const [image] = new libheif.HeifDecoder().decode(buffer);
if (image.get_width() * image.get_height() > mostPixels)
  throw new Error('Over the pixel limit');

// Separate planes, read where they lie, take under half the memory of the library's `display`.
const { channels } = await libheif.heif_js_decode_image2(
  image.handle,
  libheif.heif_colorspace.heif_colorspace_RGB,
  libheif.heif_chroma.heif_chroma_444,
);
parentPort.postMessage({
  planes: await Promise.all(channels.map(shrink)),
  profile: await profileOf(libheif, image),
});
