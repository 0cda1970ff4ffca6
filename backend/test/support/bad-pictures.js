import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { picture } from './market.js';

/** A small file whose header claims 20,000 pixels a side. */
export async function absurdPng() {
  const png = await picture().png().toBuffer();
  png.writeUInt32BE(20_000, 16);
  png.writeUInt32BE(20_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

export async function cutOffJpeg() {
  const create = {
    width: 400,
    height: 400,
    channels: 3,
    noise: { type: 'gaussian' },
  };
  const jpeg = await sharp({ create }).jpeg().toBuffer();
  return jpeg.subarray(0, jpeg.length / 2);
}
