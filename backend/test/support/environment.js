import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';

export const POSTGRES_URL = process.env.TEST_POSTGRES_URL;

/** A backup of the sample club, made by release 1.0.0. */
export const FIRST_RELEASE = fileURLToPath(
  new URL('../fixtures/release-1.0', import.meta.url),
);

export async function withClient(connectionString, work) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export const runSql = (connectionString, sql, values) =>
  withClient(connectionString, (client) => client.query(sql, values));

const scratchFolders = [];

export function scratchFolder() {
  scratchFolders.push(mkdtempSync(path.join(tmpdir(), 'peer-peer-test-')));
  return scratchFolders.at(-1);
}

export function removeScratchFolders() {
  for (const folder of scratchFolders.splice(0)) {
    rmSync(folder, { recursive: true, force: true });
  }
}

/** Settings for a club that has never started: on the PostgreSQL server given, or embedded. */
export async function emptyClubEnv(
  server = POSTGRES_URL,
  template = 'template1',
) {
  const env = {
    PORT: '0',
    DATA_DIR: scratchFolder(),
    DATABASE_URL: '',
    TRUST_PROXY: 'loopback',
  };
  if (!server) return env;
  const name = `club_${randomUUID().replaceAll('-', '')}`;
  await runSql(server, `CREATE DATABASE ${name} TEMPLATE ${template}`);
  return { ...env, DATABASE_URL: new URL(name, server).href };
}
