import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { omit } from 'es-toolkit/object';
import {
  emptyClubEnv,
  FIRST_RELEASE,
  POSTGRES_URL,
  removeScratchFolders,
  scratchFolder,
} from '../support/environment.js';
import { earnCredits, listPiece } from '../support/market.js';
import {
  runCommand,
  startServer,
  stopAllServers,
} from '../support/server-process.js';
import { newEmail, PASSWORD, Visitor } from '../support/visitor.js';

afterEach(async () => {
  await stopAllServers();
  removeScratchFolders();
});

async function succeeds(...command) {
  expect(await runCommand(...command)).toMatchObject({ exitCode: 0 });
}

const filesIn = (...folder) =>
  readdirSync(path.join(...folder), { recursive: true }).filter((name) =>
    name.includes('.'),
  );

async function isRefused(pattern, ...command) {
  expect(await runCommand(...command)).toEqual({
    exitCode: 1,
    output: expect.stringMatching(pattern),
  });
}

const rowsIn = (folder, file) =>
  readFileSync(path.join(folder, file), 'utf8')
    .split('\n')
    .filter(Boolean)
    .sort()
    .map((line) => JSON.parse(line));

test(`an embedded club is restored whole into ${POSTGRES_URL ? 'PostgreSQL' : 'an empty folder'}`, async () => {
  const [source, target] = [await emptyClubEnv(null), await emptyClubEnv()];
  const before = await startServer(source);
  const founder = await before.found({ displayName: 'Zoë "\\ 李' });
  await listPiece(founder, { description: 'a\u2028b\u2029c' });
  const rental = await earnCredits(founder, await founder.invite());
  await founder.send('/waitlist', { email: newEmail(), name: 'First' });
  const paths = [
    '/me',
    `/listings/${(await founder.readAll('/closet')).at(-1).id}`,
    '/credits',
    '/admin/members',
    '/admin/waitlist',
    `/rentals/${rental.id}`,
    rental.photoUrl,
  ];
  const viewOf = (member) =>
    Promise.all(paths.map((path) => member.read(path)));
  const expected = await viewOf(founder);
  const backup = scratchFolder();
  await succeeds(source, 'backup', backup);
  expect(
    (await runCommand(source, 'reset-link', founder.user.email)).output,
  ).toContain(`${before.url}/app/reset/`);
  await before.stop();
  expect((await runCommand(source, 'backup', backup)).output).toMatch(
    /not empty/,
  );
  expect((await runCommand(source, 'restore', backup)).output).toMatch(
    /already here/,
  );

  const ledger = path.join(backup, 'credit_entries.jsonl');
  const whole = readFileSync(ledger);
  writeFileSync(ledger, whole.subarray(0, 20));
  expect((await runCommand(target, 'restore', backup)).output).toMatch(
    /damaged or cut off/,
  );
  expect(filesIn(target.DATA_DIR, 'media')).toEqual([]);
  writeFileSync(ledger, whole);
  await succeeds(target, 'restore', backup);

  const returning = new Visitor((await startServer(target)).url, founder);
  expect(await viewOf(returning)).toEqual(expected);
  expect(
    await returning.send('/waitlist', { email: newEmail(), name: 'Second' }),
  ).toMatchObject({ position: 2 });
});

test('a backup or a restore that lacks something says what', async () => {
  const env = await emptyClubEnv();
  const broken = scratchFolder();
  cpSync(FIRST_RELEASE, broken, { recursive: true });
  const [photo] = filesIn(broken, 'media');
  writeFileSync(path.join(broken, 'media', photo), '');
  await isRefused(
    new RegExp(`^1 of 16 media files .*${photo}`),
    env,
    'restore',
    broken,
  );
  await succeeds(env, 'restore', broken, '--allow-missing-media');
  const copy = scratchFolder();
  await isRefused(/^1 of 16 media files/, env, 'backup', copy);
  expect(readdirSync(copy)).toEqual([]);
  await isRefused(
    /^16 of 16|no club/,
    { ...env, DATA_DIR: scratchFolder() },
    'backup',
    copy,
  );

  writeFileSync(path.join(broken, 'manifest.json'), '{"format":');
  await isRefused(
    /^\S+manifest.json is missing, damaged or cut off.\n$/,
    env,
    'restore',
    broken,
  );
});

async function restoreAfterAFirstStart() {
  const env = await emptyClubEnv();
  const server = await startServer(env);
  await isRefused(/is running|is using/, env, 'restore', FIRST_RELEASE);
  await server.stop();
  await succeeds(env, 'restore', FIRST_RELEASE);
  return env;
}

/** The same club's data folder, as release 1.0.0 left it. */
async function unpackFolder() {
  const env = await emptyClubEnv(null);
  const input = brotliDecompressSync(
    readFileSync(`${FIRST_RELEASE}-database.tar.br`),
  );
  execFileSync('tar', ['-xf', '-', '-C', env.DATA_DIR], { input });
  cpSync(path.join(FIRST_RELEASE, 'media'), path.join(env.DATA_DIR, 'media'), {
    recursive: true,
  });
  await (await startServer(env)).stop();
  return env;
}

test.each([
  ['backup', restoreAfterAFirstStart],
  ['data folder', unpackFolder],
])("the first release's %s opens whole", async (_, open) => {
  const env = await open();
  const copy = scratchFolder();
  await succeeds(env, 'backup', copy);
  for (const file of readdirSync(FIRST_RELEASE).filter((name) =>
    name.endsWith('.jsonl'),
  )) {
    // A piece's search columns are worked out from the rest.
    const derived =
      file === 'listings.jsonl' ? ['searchText', 'designerKey'] : [];
    expect(rowsIn(copy, file)).toMatchObject(
      rowsIn(FIRST_RELEASE, file).map((row) => omit(row, derived)),
    );
  }

  const { url } = await startServer(env);
  const session = await new Visitor(url).send('/auth/signin', {
    email: 'lender@example.com',
    password: PASSWORD,
  });
  const lender = new Visitor(url, session);
  const [piece] = await lender.readAll('/closet');
  await lender.get(piece.thumbnailUrl).expect(200);
  expect(
    await lender.readAll('/listings', {
      q: 'gowns',
      size: 'Small',
      designer: 'Sample-House A',
    }),
  ).toHaveLength(1);
  expect(await lender.readAll('/conversations')).toHaveLength(1);
});
