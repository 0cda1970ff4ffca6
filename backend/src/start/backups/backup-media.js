import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { OperatorError } from '../../ground/faults/operator-error.js';
import { bytesIn, filesOf } from '../../media/media-files.js';
import { blaming, linesIn, partsOf } from './backup-folder.js';

/** The files in `source` that a backup's rows name. Any that is missing, empty or not whole is refused. */
export async function mediaFilesOf(
  backup,
  source,
  { allowMissingMedia, isMediaWhole = () => true },
) {
  const table = partsOf(backup).table('media');
  const [present, missing] = [[], []];
  async function sortFiles() {
    for await (const line of linesIn(table)) {
      const upload = JSON.parse(line);
      for (const name of filesOf(upload)) {
        const file = path.join(source, name);
        const isGood =
          (await bytesIn(file)) > 0 && (await isMediaWhole(file, upload));
        (isGood ? present : missing).push(name);
      }
    }
  }
  await sortFiles().catch(blaming(table));
  if (missing.length > 0 && !allowMissingMedia) {
    throw new OperatorError(
      `${missing.length} of ${missing.length + present.length} media files are missing or damaged, such as ` +
        `${path.join(source, missing[0])}. If they are lost for good, add --allow-missing-media.`,
    );
  }
  return present;
}

/**
 * Copies the files that `target` lacks or holds only the start of. Media never changes, so
 * any other stays. Each new one is added to `copied` before it begins.
 */
export async function copyMedia(files, source, target, copied = []) {
  for (const file of files) {
    const [from, to] = [source, target].map((folder) =>
      path.join(folder, file),
    );
    const held = await bytesIn(to);
    if (held >= (await bytesIn(from))) continue;
    if (held === 0) copied.push(to);
    await mkdir(path.dirname(to), { recursive: true });
    await pipeline(
      createReadStream(from),
      createWriteStream(to, { flush: true }),
    );
  }
}
