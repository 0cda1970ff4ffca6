import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  emptyClubEnv,
  FIRST_RELEASE,
  POSTGRES_URL,
  removeScratchFolders,
  scratchFolder,
} from '../support/environment.js';
import { earnCredits } from '../support/market.js';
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
  const rental = await earnCredits(founder, await founder.invite());
  await founder.send('/waitlist', { email: newEmail(), name: 'First' });
  const paths = [
    '/me',
    '/credits',
    '/admin/members',
    '/admin/waitlist',
    `/rentals/${rental.id}`,
    rental.photoUrl,
  ];
  const viewOf = (member) =>
    Promise.all(paths.map((path) => member.read(path)));
  const expected = await viewOf(founder);
  await before.stop();

  const backup = scratchFolder();
  await succeeds(source, 'backup', backup);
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
  writeFileSync(ledger, whole);
  await succeeds(target, 'restore', backup);

  const returning = new Visitor((await startServer(target)).url, founder);
  expect(await viewOf(returning)).toEqual(expected);
  expect(
    await returning.send('/waitlist', { email: newEmail(), name: 'Second' }),
  ).toMatchObject({ position: 2 });
});

test("the first release's stored data opens whole", async () => {
  const env = await emptyClubEnv();
  const copy = scratchFolder();
  await succeeds(env, 'restore', FIRST_RELEASE);
  await succeeds(env, 'backup', copy);
  for (const file of readdirSync(FIRST_RELEASE).filter((name) =>
    name.endsWith('.jsonl'),
  )) {
    expect(rowsIn(copy, file)).toMatchObject(rowsIn(FIRST_RELEASE, file));
  }

  const { url } = await startServer(env);
  const session = await new Visitor(url).send('/auth/signin', {
    email: 'lender@example.com',
    password: PASSWORD,
  });
  const lender = new Visitor(url, session);
  const [piece] = await lender.readAll('/closet');
  await lender.get(piece.thumbnailUrl).expect(200);
  expect(await lender.readAll('/conversations')).toHaveLength(1);
  if (!POSTGRES_URL) {
    // A data folder opens only under the PostgreSQL major version that made it.
    expect(
      readFileSync(path.join(env.DATA_DIR, 'database/PG_VERSION'), 'utf8'),
    ).toBe('19\n');
  }
});
