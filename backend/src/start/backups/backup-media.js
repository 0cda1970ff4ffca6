import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { OperatorError } from '../../ground/faults/operator-error.js';
import { bytesIn, filesOf } from '../../media/media-files.js';
import { damaged, linesIn, partsOf } from './backup-folder.js';

/** The files in `source` that a backup's rows name. Any that is missing or empty is refused. */
export async function mediaFilesOf(backup, source, { allowMissingMedia }) {
  const table = partsOf(backup).table('media');
  const [present, missing] = [[], []];
  try {
    for await (const line of linesIn(table)) {
      for (const file of filesOf(JSON.parse(line))) {
        ((await bytesIn(path.join(source, file))) > 0 ? present : missing).push(
          file,
        );
      }
    }
  } catch (error) {
    throw error instanceof SyntaxError || error.code === 'ENOENT'
      ? damaged(table)
      : error;
  }
  if (missing.length > 0 && !allowMissingMedia) {
    throw new OperatorError(
      `${missing.length} of ${missing.length + present.length} media files are missing or empty, such as ` +
        `${path.join(source, missing[0])}. If they are lost for good, add --allow-missing-media.`,
    );
  }
  return present;
}

/** Copies the files that `target` lacks, and adds each to `copied` before it begins. */
export async function copyMedia(files, source, target, copied = []) {
  for (const file of files) {
    const [from, to] = [source, target].map((folder) =>
      path.join(folder, file),
    );
    if ((await bytesIn(to)) === (await bytesIn(from))) continue;
    copied.push(to);
    await mkdir(path.dirname(to), { recursive: true });
    await pipeline(
      createReadStream(from),
      createWriteStream(to, { flush: true }),
    );
  }
}
