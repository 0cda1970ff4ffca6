import {
  cpSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import {
  emptyClubEnv,
  POSTGRES_URL,
  removeScratchFolders,
  scratchFolder,
} from '../support/environment.js';
import {
  releasedClub,
  restoreBackup,
  unpackDataFolder,
} from '../support/releases.js';
import {
  runCommand,
  startServer,
  stopAllServers,
} from '../support/server-process.js';

const LEDGER = 'credit_entries.jsonl';
const backups = {
  '1.0.0': releasedClub('1.0').backup,
  '1.1.0': releasedClub('1.1').backup,
};

const photosIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith('.jpg'))
    .sort();
const photoBytesIn = (folder) =>
  photosIn(folder).map((name) => readFileSync(path.join(folder, name), 'hex'));

const cutShort = (text) => text.slice(0, -10);
const changeAmount = (text) => text.replace(/("amountCents":\d+)0/, '$11');

function copyWith(backup, name, change) {
  const copy = scratchFolder();
  cpSync(backup, copy, { recursive: true });
  const file = path.join(copy, name);
  writeFileSync(file, change(readFileSync(file, 'latin1')), 'latin1');
  return copy;
}

const succeeds = async (...command) =>
  expect(await runCommand(...command)).toMatchObject({ exitCode: 0 });

const isRefused = async (words, ...command) =>
  expect(await runCommand(...command)).toEqual({
    exitCode: 1,
    output: expect.stringContaining(words),
  });

beforeAll(async () => {
  backups['this release'] = scratchFolder();
  await succeeds(
    await restoreBackup(releasedClub('1.1')),
    'backup',
    backups['this release'],
  );
});
afterEach(stopAllServers);
afterAll(removeScratchFolders);

test.each(['1.0.0', '1.1.0', 'this release'])(
  'a backup of %s with a short photo or a changed ledger is refused, naming the file',
  async (release) => {
    const [backup, env] = [backups[release], await emptyClubEnv()];
    const [photo, ...others] = photosIn(backup);
    const short = copyWith(backup, photo, cutShort);

    await isRefused(photo, env, 'restore', short);
    await isRefused(
      LEDGER,
      env,
      'restore',
      copyWith(backup, LEDGER, changeAmount),
    );
    expect(photosIn(env.DATA_DIR)).toEqual([]);

    await succeeds(env, 'restore', short, '--allow-missing-media');
    expect(photosIn(env.DATA_DIR)).toEqual(others);
  },
);

test('checksums catch what still reads well, and cannot go missing', async () => {
  const [backup, env] = [backups['this release'], await emptyClubEnv()];
  for (const [name, from, to] of [
    ['users.jsonl', 'lender@', 'lander@'],
    ['manifest.json', /"saved_items": \d+,/, ''],
  ]) {
    const changed = copyWith(backup, name, (text) => text.replace(from, to));
    await isRefused(name, env, 'restore', changed);
    rmSync(path.join(changed, 'SHA256SUMS'));
    await isRefused('SHA256SUMS is missing', env, 'restore', changed);
  }
});

test('a restore mends a photo that an interrupted one left short', async () => {
  const backup = backups['this release'];
  const DATA_DIR = copyWith(backup, photosIn(backup)[0], cutShort);
  await succeeds({ ...(await emptyClubEnv()), DATA_DIR }, 'restore', backup);
  expect(photoBytesIn(DATA_DIR)).toEqual(photoBytesIn(backup));
});

(POSTGRES_URL ? describe : describe.skip)('moving to PostgreSQL', () => {
  test('spares the live photos, and closes the embedded club', async () => {
    const release = releasedClub('1.0');
    const embedded = await unpackDataFolder(release);
    const { DATABASE_URL } = await emptyClubEnv();
    const moved = { ...embedded, DATABASE_URL };
    const backup = scratchFolder();
    expect((await runCommand(embedded, 'backup', backup)).output).toMatch(
      /^Backed up .*\n$/,
    );

    for (const whole of [backup, release.backup]) {
      const [photo] = photosIn(whole);
      await isRefused(
        photo,
        moved,
        'restore',
        copyWith(whole, photo, cutShort),
      );
      await isRefused(
        LEDGER,
        moved,
        'restore',
        copyWith(whole, LEDGER, changeAmount),
      );
    }
    // Neither those nor a start on the empty database has moved it.
    await (await startServer(moved)).stop();
    const old = await startServer(embedded);
    await isRefused('Another process is using', moved, 'restore', backup);
    await old.stop();

    await succeeds(moved, 'restore', backup);
    expect(photoBytesIn(embedded.DATA_DIR)).toEqual(
      photoBytesIn(release.backup),
    );
    await isRefused('To go back', embedded);
    await isRefused('set DATABASE_URL', embedded, 'backup', scratchFolder());

    // An earlier release's move left no mark.
    rmSync(path.join(embedded.DATA_DIR, 'uses-postgresql'));
    await (await startServer(moved)).stop();
    await isRefused('set DATABASE_URL', embedded);
  }, 180_000);

  test('is not needed for a club that began there to be guarded', async () => {
    const env = await emptyClubEnv();
    await (await startServer(env)).stop();
    await isRefused('set DATABASE_URL', { ...env, DATABASE_URL: '' });
  });
});
