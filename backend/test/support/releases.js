// Clubs that earlier releases made. docs/developing.md says what each fixture is.
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliDecompressSync } from 'node:zlib';
import { emptyClubEnv } from './environment.js';
import { runCommand } from './server-process.js';

export function releasedClub(version) {
  const backup = fileURLToPath(
    new URL(`../fixtures/release-${version}`, import.meta.url),
  );
  const { at, kept, replies } = JSON.parse(
    readFileSync(`${backup}-replies.json`),
  );
  // Codes expire and deadlines pass, so the club opens on the day it was saved.
  const clock = {
    CLOCK_FROM: at,
    NODE_OPTIONS: `--import=${new URL('clock-from.js', import.meta.url)}`,
  };
  return { backup, clock, kept, replies };
}

export async function restoreBackup({ backup, clock }) {
  const env = { ...(await emptyClubEnv()), ...clock };
  const { exitCode, output } = await runCommand(env, 'restore', backup);
  if (exitCode !== 0) throw new Error(output);
  return env;
}

export async function unpackDataFolder({ backup, clock }) {
  const env = { ...(await emptyClubEnv(null)), ...clock };
  const input = brotliDecompressSync(readFileSync(`${backup}-database.tar.br`));
  execFileSync('tar', ['-xf', '-', '-C', env.DATA_DIR], { input });
  cpSync(path.join(backup, 'media'), path.join(env.DATA_DIR, 'media'), {
    recursive: true,
  });
  return env;
}
