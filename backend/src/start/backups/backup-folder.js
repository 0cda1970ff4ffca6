// A backup is a folder: one JSON line per row, the media, their checksums, and a
// manifest that is written last. It does not depend on which database made it.
import { createReadStream } from 'node:fs';
import path from 'node:path';
import { pipeline as chain } from 'node:stream';
import { noop } from 'es-toolkit/function';
import split from 'split2';
import { isBadData } from '../../ground/database/database-errors.js';
import { OperatorError } from '../../ground/faults/operator-error.js';

export const FORMAT = 2;
export const BATCH_ROWS = 2000;

export const partsOf = (folder) => ({
  manifest: path.join(folder, 'manifest.json'),
  checksums: path.join(folder, 'SHA256SUMS'),
  media: path.join(folder, 'media'),
  table: (name) => path.join(folder, `${name}.jsonl`),
});

export const damaged = (file) =>
  new OperatorError(`${file} is missing, damaged or cut off.`);

export const blaming = (file) => (error) => {
  const isItsFault =
    isBadData(error) || error instanceof SyntaxError || error.code === 'ENOENT';
  throw isItsFault ? damaged(file) : error;
};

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
