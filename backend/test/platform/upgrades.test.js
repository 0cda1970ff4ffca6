// What the first release stored, in the states that later migrations must mend.
import { randomUUID } from 'node:crypto';
import { appendFileSync, cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { hashPassword } from '../../src/auth/password-hash.js';
import {
  emptyClubEnv,
  FIRST_RELEASE,
  removeScratchFolders,
  scratchFolder,
} from '../support/environment.js';
import {
  runCommand,
  startServer,
  stopAllServers,
} from '../support/server-process.js';
import { PASSWORD, Visitor } from '../support/visitor.js';

afterEach(async () => {
  await stopAllServers();
  removeScratchFolders();
});

/** Opens the first release's backup with more rows, each a change to its table's first. */
async function upgradeWith(changesByTable) {
  const backup = scratchFolder();
  cpSync(FIRST_RELEASE, backup, { recursive: true });
  const manifestFile = path.join(backup, 'manifest.json');
  const manifest = JSON.parse(readFileSync(manifestFile));
  for (const [table, changes] of Object.entries(changesByTable)) {
    const file = path.join(backup, `${table}.jsonl`);
    const first = JSON.parse(readFileSync(file, 'utf8').split('\n')[0]);
    for (const change of changes) {
      appendFileSync(
        file,
        `${JSON.stringify({ ...first, id: randomUUID(), ...change })}\n`,
      );
    }
    manifest.rows[table] += changes.length;
  }
  writeFileSync(manifestFile, JSON.stringify(manifest));
  const env = await emptyClubEnv();
  expect(await runCommand(env, 'restore', backup)).toMatchObject({
    exitCode: 0,
  });
  const { url } = await startServer(env);
  return async (email, password = PASSWORD) =>
    new Visitor(
      url,
      await new Visitor(url).send('/auth/signin', { email, password }),
    );
}

test('stored emails lose invisible characters, and no account is lost to a collision', async () => {
  const account = async (email, password) => ({
    email,
    displayName: password,
    passwordHash: await hashPassword(password),
  });
  const signIn = await upgradeWith({
    users: [
      await account('\u200ekim@example.com', 'Kim'),
      await account('a\u00adna@example.com', 'First Ana'),
      await account('ana@example.com', 'Second Ana'),
      await account('\u200eana@example.com', 'Third Ana'),
    ],
  });

  expect((await signIn('kim@example.com', 'Kim')).user.email).toBe(
    'kim@example.com',
  );
  for (const name of ['First Ana', 'Second Ana', 'Third Ana']) {
    expect((await signIn('ana@example.com', name)).user.displayName).toBe(name);
  }
});
