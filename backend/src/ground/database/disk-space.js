import { statfsSync } from 'node:fs';

const LEAST_FREE_BYTES = 2 ** 20;

export function isDiskFull(folder) {
  const { bavail, bsize } = statfsSync(folder);
  return bavail * bsize < LEAST_FREE_BYTES;
}

export const DISK_FULL = 'The disk is full.';
