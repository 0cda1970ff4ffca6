import path from 'node:path';
import { noop } from 'es-toolkit/function';
import sharp from 'sharp';
import { OperatorError } from '../../ground/faults/operator-error.js';
import { bytesIn, JPEG } from '../../media/media-files.js';
import { damaged, partsOf } from './backup-folder.js';
import { readChecksums } from './checksums.js';

const UNBALANCED = `
  SELECT FROM users LEFT JOIN credit_entries ON "userId" = users.id
  GROUP BY users.id HAVING "creditCents" <> coalesce(sum("amountCents"), 0)`;

async function looksWhole(file, { contentType, bytes }) {
  if (contentType !== JPEG) return (await bytesIn(file)) >= (bytes ?? 0);
  return sharp(file)
    .raw()
    .toBuffer()
    .then(Boolean, () => false);
}

/** Format 1 has no checksums, so it can only be held against itself. */
const checksByContent = ({ table }) => ({
  isMediaWhole: looksWhole,
  async checkRows(client) {
    if ((await client.query(UNBALANCED)).rowCount === 0) return;
    throw new OperatorError(
      `${table('credit_entries')} does not add up to the balances in ${table('users')}. One of them is damaged.`,
    );
  },
});

/** Refuses a backup whose tables have changed, and gives the checks that remain for its media and rows. */
export async function checkBackup(folder, manifest) {
  const parts = partsOf(folder);
  if (manifest.format === 1) return checksByContent(parts);
  const isAsWritten = await readChecksums(folder);
  const tables = Object.keys(manifest.rows).map(parts.table);
  for (const file of [parts.manifest, ...tables]) {
    if (await isAsWritten(file)) continue;
    throw new OperatorError(
      `${damaged(file).message} It does not match ${path.basename(parts.checksums)}.`,
    );
  }
  return { isMediaWhole: isAsWritten, checkRows: noop };
}
