import { existsSync, readdirSync } from 'node:fs';
import { cp, open, readFile } from 'node:fs/promises';
import { Connection, MIGRATIONS } from '../database/connection.js';
import { OperatorError } from '../faults/operator-error.js';
import {
  appliedMigrations,
  BATCH_ROWS,
  FORMAT,
  partsOf,
} from './backup-folder.js';

const RESUME_NUMBERING = `
  SELECT setval(pg_get_serial_sequence('waitlist_entries', 'arrival'), max(arrival))
  FROM waitlist_entries`;

async function readManifest(folder) {
  const file = partsOf(folder).manifest;
  if (!existsSync(file))
    throw new OperatorError(`${folder} is not a finished backup.`);
  const manifest = JSON.parse(await readFile(file, 'utf8'));
  const known = readdirSync(MIGRATIONS);
  if (
    manifest.format > FORMAT ||
    !manifest.migrations.every((name) => known.includes(`${name}.sql`))
  ) {
    throw new OperatorError(
      'That backup is from a later release. Upgrade first.',
    );
  }
  return manifest;
}

/** How many migrations bring an unused database to the backup's schema. */
async function migrationsBehind(client, manifest) {
  const applied = (await appliedMigrations(client)).length;
  const people =
    'SELECT FROM users UNION ALL SELECT FROM waitlist_entries LIMIT 1';
  const isInUse = applied > 0 && (await client.query(people)).rowCount > 0;
  if (isInUse || applied > manifest.migrations.length) {
    throw new OperatorError(
      'A club is already here. Restore into a new DATA_DIR or database.',
    );
  }
  return manifest.migrations.length - applied;
}

async function loadTable(client, table, file) {
  const insert = `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`;
  const batch = [];
  let count = 0;
  async function flush() {
    count += (await client.query(insert, [`[${batch.splice(0)}]`])).rowCount;
  }
  for await (const line of (await open(file)).readLines()) {
    if (batch.push(line) === BATCH_ROWS) await flush();
  }
  await flush();
  return count;
}

async function loadTables(client, manifest, folder) {
  const names = Object.keys(manifest.rows);
  await client.query('BEGIN; SET CONSTRAINTS ALL DEFERRED');
  // A first start leaves a token secret and a founder invite.
  await client.query(`TRUNCATE ${names.map(client.escapeIdentifier)}`);
  for (const name of names) {
    const file = partsOf(folder).table(name);
    const count = await loadTable(
      client,
      client.escapeIdentifier(name),
      file,
    ).catch(() => null);
    if (count !== manifest.rows[name]) {
      await client.query('ROLLBACK');
      throw new OperatorError(
        `${file} is missing, damaged or cut off. Nothing was restored.`,
      );
    }
  }
  await client.query(`${RESUME_NUMBERING}; COMMIT; ANALYZE`);
}

/** Loads the rows under the schema they were saved with, then migrates as usual. */
export async function restore(settings, folder) {
  const manifest = await readManifest(folder);
  const { media } = partsOf(folder);
  const connection = await Connection.open(settings);
  try {
    const behind = await connection.withClient((client) =>
      migrationsBehind(client, manifest),
    );
    if (behind > 0) await connection.migrate(behind);
    if (existsSync(media))
      await cp(media, settings.mediaDir, { recursive: true });
    await connection.withClient((client) =>
      loadTables(client, manifest, folder),
    );
    await connection.migrate();
    console.log(`Restored from ${folder}. Members: ${manifest.rows.users}.`);
  } finally {
    await connection.close();
  }
}
