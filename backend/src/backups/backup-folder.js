// A backup is a folder: one JSON line per row, the media, and a manifest that is
// written last. It does not depend on which database made it.
import path from 'node:path';

export const FORMAT = 1;
export const BATCH_ROWS = 2000;

export const partsOf = (folder) => ({
  manifest: path.join(folder, 'manifest.json'),
  media: path.join(folder, 'media'),
  table: (name) => path.join(folder, `${name}.jsonl`),
});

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
