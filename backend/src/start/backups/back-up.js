import { createWriteStream, existsSync, readdirSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Connection } from '../../ground/database/connection.js';
import { hasEmbeddedDatabase } from '../../ground/database/data-folder.js';
import { logFault } from '../../ground/faults/log-fault.js';
import { OperatorError } from '../../ground/faults/operator-error.js';
import {
  appliedMigrations,
  BATCH_ROWS,
  FORMAT,
  partsOf,
} from './backup-folder.js';
import { copyMedia, mediaFilesOf } from './backup-media.js';
import { writeChecksums } from './checksums.js';

/** Short-lived, or rebuilt as the other tables are loaded. */
const LEFT_OUT = [
  'daily_tallies',
  'intents',
  'migrations',
  'rate_limits',
  'socket_io_attachments',
  'waitlist_tallies',
];

const noClub = () =>
  new OperatorError(
    'There is no club to back up. Check DATA_DIR and DATABASE_URL.',
  );

async function writeTable(client, name, file) {
  let count = 0;
  async function* lines() {
    for (;;) {
      const { rows } = await client.query(`FETCH ${BATCH_ROWS} FROM remaining`);
      if (rows.length === 0) return;
      count += rows.length;
      yield rows.map(({ line }) => `${line}\n`).join('');
    }
  }
  const table = client.escapeIdentifier(name);
  await client.query(
    `DECLARE remaining CURSOR FOR SELECT row_to_json(t)::text AS line FROM ${table} t`,
  );
  await pipeline(lines, createWriteStream(file, { flush: true }));
  await client.query('CLOSE remaining');
  return count;
}

async function writeTables(client, folder) {
  // One snapshot, so a backup of a running PostgreSQL club is consistent.
  await client.query('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY');
  const migrations = await appliedMigrations(client);
  if (migrations.length === 0) {
    throw noClub();
  }
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const tables = await client.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL($1) ORDER BY 1",
    [LEFT_OUT],
  );
  const rows = {};
  for (const { tablename } of tables.rows) {
    rows[tablename] = await writeTable(
      client,
      tablename,
      partsOf(folder).table(tablename),
    );
  }
  await client.query('COMMIT');
  return { format: FORMAT, migrations, rows };
}

async function recordBackup(client) {
  // A club that release 1.0.0 last opened has nowhere to keep it.
  const { rows } = await client.query(
    "SELECT to_regclass('club_settings') AS found",
  );
  if (!rows[0].found) return;
  await client.query(
    `INSERT INTO club_settings (name, value) VALUES ('lastBackupAt', $1)
     ON CONFLICT (name) DO UPDATE SET value = excluded.value`,
    [new Date().toISOString()],
  );
}

/** Writes a backup of an open database, or leaves nothing. */
export async function writeBackup(connection, { mediaDir }, folder, options) {
  if (existsSync(folder) && readdirSync(folder).length > 0) {
    throw new OperatorError(`${folder} is not empty. Choose a new folder.`);
  }
  const parts = partsOf(folder);
  try {
    const manifest = await connection.withClient((client) =>
      writeTables(client, folder),
    );
    const media = await mediaFilesOf(folder, mediaDir, options);
    await copyMedia(media, mediaDir, parts.media);
    const files = [
      ...Object.keys(manifest.rows).map(parts.table),
      ...media.map((name) => path.join(parts.media, name)),
    ];
    const manifestText = `${JSON.stringify(manifest, null, 2)}\n`;
    await writeChecksums(folder, files, manifestText);
    await writeFile(parts.manifest, manifestText, { flush: true });
    // The backup is good even if the club's own disk has no room for this.
    await connection
      .withClient(recordBackup)
      .catch((error) => logFault(error, 'Recording the backup'));
    return `Backed up to ${folder}. Members: ${manifest.rows.users}.`;
  } catch (error) {
    // The folder itself may be a mount point.
    for (const name of existsSync(folder) ? readdirSync(folder) : [])
      await rm(path.join(folder, name), { recursive: true });
    throw error;
  }
}

export async function backUp(settings, folder, options) {
  if (!settings.databaseUrl && !hasEmbeddedDatabase(settings.dataDir))
    throw noClub();
  const connection = await Connection.open(settings);
  return writeBackup(connection, settings, folder, options).finally(() =>
    connection.close(),
  );
}
