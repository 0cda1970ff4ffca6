import { crc32, deflateSync } from 'node:zlib';
import sharp from 'sharp';

/** Display P3 among the colour primaries of ITU-T H.273. */
const P3_PRIMARIES = 12;
/** A PNG's signature and its IHDR chunk. */
const PNG_HEADER_BYTES = 33;

async function p3Profile() {
  const create = { width: 1, height: 1, channels: 3, background: 'white' };
  const dot = await sharp({ create }).withIccProfile('p3').png().toBuffer();
  return (await sharp(dot).metadata()).icc;
}

/**
 * The ICC profile of a HEIC's `image`, or null for sRGB. Only the library's C
 * functions give it, and each writes its error to its first argument.
 */
export async function profileOf(libheif, image) {
  const handle = image.handle.$$.ptr;
  const wordAt = (address) => libheif.HEAPU32[address / 4];
  const size = libheif._heif_image_handle_get_raw_color_profile_size(handle);
  const error = libheif._malloc(12);
  const result = libheif._malloc(size || 4);
  if (size > 0) {
    libheif._heif_image_handle_get_raw_color_profile(error, handle, result);
    return libheif.HEAPU8.slice(result, result + size);
  }
  // With no profile, a file may name its primaries by number.
  libheif._heif_image_handle_get_nclx_color_profile(error, handle, result);
  const isP3 = !wordAt(error) && wordAt(wordAt(result) + 4) === P3_PRIMARIES;
  return isP3 ? p3Profile() : null;
}

function bigEndian(number) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(number);
  return bytes;
}

/** Says which `profile` a PNG's pixels are in. sharp attaches one only by converting them. */
export function withProfile(png, profile) {
  const data = Buffer.concat([Buffer.from('icc\0\0'), deflateSync(profile)]);
  const chunk = Buffer.concat([Buffer.from('iCCP'), data]);
  return Buffer.concat([
    png.subarray(0, PNG_HEADER_BYTES),
    bigEndian(data.length),
    chunk,
    bigEndian(crc32(chunk)),
    png.subarray(PNG_HEADER_BYTES),
  ]);
}
