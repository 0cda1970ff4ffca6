// Making and migrating a database takes seconds, so it is done once and copied.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import {
  Connection,
  MIGRATIONS,
} from '../../src/ground/database/connection.js';
import { emptyClubEnv, POSTGRES_URL, withClient } from './environment.js';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const CACHE = path.join(ROOT, 'node_modules/.cache/database-templates');

const filesIn = (folder) =>
  readdirSync(folder)
    .sort()
    .map((name) => path.join(folder, name));

const remove = (folder) => rm(folder, { recursive: true, force: true });

/** A template is named after what made it, so a stale one is never found. */
function templateName() {
  const hash = createHash('sha256');
  const lockFile = path.join(ROOT, 'package-lock.json');
  for (const file of [lockFile, ...filesIn(MIGRATIONS)]) {
    hash.update(path.basename(file)).update(readFileSync(file));
  }
  return `template_${hash.digest('hex').slice(0, 24)}`;
}

async function migrate(settings) {
  const connection = await Connection.open(settings);
  try {
    await connection.migrate();
  } finally {
    await connection.close();
  }
}

/** Built aside and renamed, so no run sees half of one. Of two at once, the first stays. */
export async function templateFolder() {
  const folder = path.join(CACHE, templateName());
  if (existsSync(folder)) return folder;
  await mkdir(CACHE, { recursive: true });
  for (const other of filesIn(CACHE)) {
    if (!other.startsWith(folder)) await remove(other);
  }
  const dataDir = await mkdtemp(`${folder}-`);
  try {
    await migrate({ dataDir });
    await rename(path.join(dataDir, 'database'), folder);
  } catch (error) {
    if (!existsSync(folder)) throw error;
  } finally {
    await remove(dataDir);
  }
  return folder;
}

function templateDatabase(server) {
  const name = templateName();
  const unfinished = `${name}_new`;
  return withClient(server, async (client) => {
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [name]);
    const found = await client.query(
      'SELECT FROM pg_database WHERE datname = $1',
      [name],
    );
    if (found.rowCount > 0) return name;
    await client.query(`DROP DATABASE IF EXISTS ${unfinished}`);
    await client.query(`CREATE DATABASE ${unfinished}`);
    const databaseUrl = new URL(unfinished, server).href;
    await migrate({ dataDir: CACHE, databaseUrl });
    await client.query(`ALTER DATABASE ${unfinished} RENAME TO ${name}`);
    return name;
  });
}

/** As `emptyClubEnv`, with the tables already made. */
export async function migratedClubEnv(server = POSTGRES_URL) {
  if (server) return emptyClubEnv(server, await templateDatabase(server));
  const env = await emptyClubEnv(null);
  await cp(await templateFolder(), path.join(env.DATA_DIR, 'database'), {
    recursive: true,
  });
  return env;
}
