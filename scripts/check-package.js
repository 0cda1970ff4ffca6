// Installs the packed product in an empty folder and runs it there.
// With --git it installs from this repository's git address instead.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import {
  removeScratchFolders,
  scratchFolder,
} from '../backend/test/support/environment.js';
import { listPiece } from '../backend/test/support/market.js';
import {
  startServer,
  stopAllServers,
} from '../backend/test/support/server-process.js';

const root = path.join(import.meta.dirname, '..');
const npm = (cwd, ...args) =>
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, stdio: 'inherit' });

function packTarball() {
  const folder = scratchFolder();
  npm(root, 'pack', '--pack-destination', folder);
  return path.join(folder, readdirSync(folder)[0]);
}

try {
  const home = scratchFolder();
  writeFileSync(path.join(home, 'package.json'), '{}');
  npm(
    home,
    'install',
    process.argv.includes('--git')
      ? `git+${pathToFileURL(root)}`
      : packTarball(),
  );

  const program = path.join(home, 'node_modules/.bin/peer-peer');
  const server = await startServer(
    { PORT: '0', DATA_DIR: '', DATABASE_URL: '' },
    { program, cwd: home },
  );
  const page = await (
    await fetch(`${server.url}/app/invite/${server.founderCode}`)
  ).text();
  const script = await fetch(
    server.url + /<script src="([^"]+\/index-.+?)"/.exec(page)[1],
  );
  assert.equal(script.status, 200);
  assert.match(script.headers.get('content-encoding'), /br|gzip/);
  assert.match(script.headers.get('cache-control'), /immutable/);
  assert.equal((await listPiece(await server.found())).status, 'active');
  console.log('The installed package serves the app and admits its founder.');
} finally {
  await stopAllServers();
  removeScratchFolders();
}
