// The list is in the form that `sha256sum --check` reads, so a copy can be checked anywhere.
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { blaming, partsOf } from './backup-folder.js';

async function digestOf(chunks) {
  const hash = createHash('sha256');
  for await (const chunk of chunks) hash.update(chunk);
  return hash.digest('hex');
}

/** The manifest is given as text, since it is written last. */
export async function writeChecksums(folder, files, manifestText) {
  const { checksums, manifest } = partsOf(folder);
  const lineFor = async (file, chunks) =>
    `${await digestOf(chunks)}  ${path.relative(folder, file)}\n`;
  const lines = [await lineFor(manifest, [manifestText])];
  for (const file of files)
    lines.push(await lineFor(file, createReadStream(file)));
  await writeFile(checksums, lines.join(''), { flush: true });
}

/** Gives a test of whether one of the backup's files is as it was written. */
export async function readChecksums(folder) {
  const { checksums } = partsOf(folder);
  const text = await readFile(checksums, 'utf8').catch(blaming(checksums));
  const lines = new Set(text.split('\n'));
  return async (file) => {
    const digest = await digestOf(createReadStream(file)).catch(blaming(file));
    return lines.has(`${digest}  ${path.relative(folder, file)}`);
  };
}
