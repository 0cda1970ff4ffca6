// A backup is a folder: one JSON line per row, the media, and a manifest that is
// written last. It does not depend on which database made it.
import { createReadStream } from 'node:fs';
import path from 'node:path';
import { pipeline as chain } from 'node:stream';
import { noop } from 'es-toolkit/function';
import split from 'split2';
import { OperatorError } from '../../ground/faults/operator-error.js';

export const FORMAT = 1;
export const BATCH_ROWS = 2000;

export const partsOf = (folder) => ({
  manifest: path.join(folder, 'manifest.json'),
  media: path.join(folder, 'media'),
  table: (name) => path.join(folder, `${name}.jsonl`),
});

export const damaged = (file) =>
  new OperatorError(`${file} is missing, damaged or cut off.`);

/** Only a newline ends a row. Node's own line reader also splits at U+2028, which text may hold. */
export const linesIn = (file) =>
  chain(createReadStream(file), split('\n'), noop);

export async function appliedMigrations(client) {
  const [{ found }] = (
    await client.query("SELECT to_regclass('migrations') AS found")
  ).rows;
  if (!found) return [];
  const { rows } = await client.query(
    'SELECT name FROM migrations ORDER BY name',
  );
  return rows.map(({ name }) => name);
}
