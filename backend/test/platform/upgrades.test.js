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

test('stored emails lose invisible and full-width characters, and no account is lost to a collision', async () => {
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
      await account('ａｎａ@example.com', 'Fourth Ana'),
      await account('ｙｕｉ@example.com', 'Yui'),
    ],
  });

  expect((await signIn('kim@example.com', 'Kim')).user.email).toBe(
    'kim@example.com',
  );
  expect(
    (await signIn('ｙｕｉ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'Yui')).user.email,
  ).toBe('yui@example.com');
  for (const name of ['First Ana', 'Second Ana', 'Third Ana', 'Fourth Ana']) {
    expect((await signIn('ana@example.com', name)).user.displayName).toBe(name);
  }
});

test("a former admin's batch, and her codes past a third, become the club's", async () => {
  const passwordHash = await hashPassword(PASSWORD);
  const id = randomUUID();
  const madeOn = (day, code) => ({
    code,
    origin: 'personal',
    createdBy: id,
    usedBy: null,
    createdAt: `2027-01-0${day}T12:00:00Z`,
  });
  const signIn = await upgradeWith({
    users: [
      { id, email: 'demoted@example.com', role: 'member', passwordHash },
      { email: 'other@example.com', role: 'admin', passwordHash },
    ],
    invite_codes: [
      madeOn(1, 'HERS2222'),
      madeOn(2, 'BATCH222'),
      madeOn(2, 'BATCH333'),
      madeOn(3, 'EXTRA222'),
    ],
  });
  const codesSeenBy = async (email, path) =>
    (await (await signIn(email)).readAll(path))
      .filter(({ createdBy }) => createdBy === id)
      .map(({ code }) => code)
      .sort();

  expect(await codesSeenBy('demoted@example.com', '/invites')).toEqual([
    'HERS2222',
  ]);
  expect(await codesSeenBy('other@example.com', '/admin/invites')).toEqual([
    'BATCH222',
    'BATCH333',
    'EXTRA222',
  ]);
});
