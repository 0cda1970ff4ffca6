import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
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
import { migratedClubEnv } from '../support/templates.js';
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

test(`an embedded club is restored whole into ${POSTGRES_URL ? 'PostgreSQL' : 'an empty folder'}`, async () => {
  const [source, target] = [await migratedClubEnv(null), await emptyClubEnv()];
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
  expect(filesIn(target.DATA_DIR)).toEqual([]);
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

test('a restore follows a first start, once that has stopped', async () => {
  const env = await emptyClubEnv();
  const server = await startServer(env);
  await isRefused(/is running|is using/, env, 'restore', FIRST_RELEASE);
  await server.stop();
  await succeeds(env, 'restore', FIRST_RELEASE);

  const { url, founderCode } = await startServer(env);
  expect(founderCode).toBeUndefined();
  await new Visitor(url).signUp(server.founderCode).expect(422);
  await new Visitor(url)
    .post('/auth/signin', { email: 'lender@example.com', password: PASSWORD })
    .expect(200);
});
