import { randomBytes } from 'node:crypto';
import { statfsSync, statSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const MB = 2 ** 20;

/** The embedded database's log grows 16 MB at a time, and it cannot even recover without that. */
const RESERVE_MB = 24;

/** Twice the reserve, so that giving the reserve up never lets writes in again. */
const LEAST_FREE_MB = 2 * RESERVE_MB;

export const DISK_FULL = 'The disk is full.';

export function freeMegabytesIn(folder) {
  const { bavail, bsize } = statfsSync(folder);
  return (bavail * bsize) / MB;
}

export const isDiskFull = (folder) => freeMegabytesIn(folder) < LEAST_FREE_MB;

/** Fails as a full disk would, while the database still has room to run. */
export function requireDiskSpace(folder) {
  if (isDiskFull(folder))
    throw Object.assign(new Error(DISK_FULL), { code: 'ENOSPC' });
}

/** Other programs can fill the disk too, so a file holds the database's room until it is needed. */
export async function adjustReserve(dataDir) {
  const file = path.join(dataDir, 'reserve');
  const free = freeMegabytesIn(dataDir);
  if (free < RESERVE_MB) return rm(file, { force: true });
  const held = statSync(file, { throwIfNoEntry: false })?.size;
  if (held === RESERVE_MB * MB || free < LEAST_FREE_MB + RESERVE_MB) return;
  // Random, as zeros take no room on a disk that compresses.
  await writeFile(file, Array(RESERVE_MB).fill(randomBytes(MB)));
}
