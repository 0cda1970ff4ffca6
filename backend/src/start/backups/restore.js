import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { attempt } from 'es-toolkit/util';
import { Connection, MIGRATIONS } from '../../ground/database/connection.js';
import {
  hasEmbeddedDatabase,
  markAsUsingPostgres,
} from '../../ground/database/data-folder.js';
import { DISK_FULL, isDiskFull } from '../../ground/database/disk-space.js';
import { lockFolder } from '../../ground/database/folder-lock.js';
import { OperatorError } from '../../ground/faults/operator-error.js';
import { checkBackup } from './backup-checks.js';
import {
  appliedMigrations,
  BATCH_ROWS,
  blaming,
  damaged,
  FORMAT,
  linesIn,
  partsOf,
} from './backup-folder.js';
import { copyMedia, mediaFilesOf } from './backup-media.js';

const RESUME_NUMBERING = `
  SELECT setval(pg_get_serial_sequence('waitlist_entries', 'arrival'), max(arrival))
  FROM waitlist_entries`;

async function readManifest(folder) {
  const file = partsOf(folder).manifest;
  if (!existsSync(file))
    throw new OperatorError(`${folder} is not a finished backup.`);
  const text = await readFile(file, 'utf8');
  const [, manifest] = attempt(() => JSON.parse(text));
  if (!Array.isArray(manifest?.migrations) || !manifest.rows)
    throw damaged(file);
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

async function refuseIfInUse(client) {
  const people =
    'SELECT FROM users UNION ALL SELECT FROM waitlist_entries LIMIT 1';
  if (
    (await appliedMigrations(client)).length > 0 &&
    (await client.query(people)).rowCount > 0
  ) {
    throw new OperatorError(
      'A club is already here. Restore into a new DATA_DIR or database.',
    );
  }
}

/** Drops what the applied migrations made, and nothing else that the database holds. */
async function dropSchema(client) {
  const scripts = (await appliedMigrations(client)).map((name) =>
    readFileSync(path.join(MIGRATIONS, `${name}.sql`), 'utf8'),
  );
  if (scripts.length === 0) return;
  const made = [
    ...scripts.join('\n').matchAll(/^CREATE (TABLE|FUNCTION) (\w+) ?\(/gm),
  ];
  await client.query(
    `${made.map(([, kind, name]) => `DROP ${kind} IF EXISTS ${name} CASCADE;`).join('')} DROP TABLE migrations`,
  );
}

async function loadTable(client, name, file) {
  const table = client.escapeIdentifier(name);
  const insert = `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`;
  const batch = [];
  let count = 0;
  async function flush() {
    count += (await client.query(insert, [`[${batch.splice(0)}]`])).rowCount;
  }
  for await (const line of linesIn(file)) {
    if (batch.push(line) === BATCH_ROWS) await flush();
  }
  await flush();
  return count;
}

async function loadTables(client, manifest, folder, checkRows) {
  await client.query('BEGIN; SET CONSTRAINTS ALL DEFERRED');
  for (const [name, expected] of Object.entries(manifest.rows)) {
    const file = partsOf(folder).table(name);
    if ((await loadTable(client, name, file).catch(blaming(file))) !== expected)
      throw damaged(file);
  }
  await checkRows(client);
  await client
    .query(`${RESUME_NUMBERING}; ANALYZE; COMMIT`)
    .catch(blaming(folder));
}

/** Loads the rows under the schema they were saved with, then migrates as usual. */
export async function restore(settings, folder, options) {
  const manifest = await readManifest(folder);
  const { media } = partsOf(folder);
  const { isMediaWhole, checkRows } = await checkBackup(folder, manifest);
  const files = await mediaFilesOf(folder, media, { ...options, isMediaWhole });
  // An embedded club that stayed open would take writes that the move leaves behind.
  if (settings.databaseUrl && hasEmbeddedDatabase(settings.dataDir))
    lockFolder(settings.dataDir).release();
  const connection = await Connection.open(settings, { alone: true });
  const copied = [];
  try {
    await connection.withClient(refuseIfInUse);
    await copyMedia(files, media, settings.mediaDir, copied);
    // A first start leaves a later schema, a token secret and a founder invite.
    await connection.withClient(dropSchema);
    await connection.migrate(manifest.migrations.length);
    await connection.withClient((client) =>
      loadTables(client, manifest, folder, checkRows),
    );
    // The rows are in, so their files must stay. A start would migrate them too.
    copied.length = 0;
    if (settings.databaseUrl) markAsUsingPostgres(settings.dataDir);
    await connection.migrate();
    return `Restored from ${folder}. Members: ${manifest.rows.users}.`;
  } catch (error) {
    const cause = isDiskFull(settings.dataDir)
      ? new OperatorError(DISK_FULL)
      : error;
    for (const file of copied) await rm(file, { force: true });
    throw cause;
  } finally {
    await connection.close();
  }
}
