import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { range } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';
import { removeScratchFolders, scratchFolder } from '../support/environment.js';
import {
  launch,
  runCommand,
  startServer,
  stopAllServers,
} from '../support/server-process.js';
import { migratedClubEnv } from '../support/templates.js';
import { Visitor } from '../support/visitor.js';

const inProject = (file) =>
  fileURLToPath(new URL(`../../../${file}`, import.meta.url));

function folderWithEnvFile(text) {
  const folder = scratchFolder();
  writeFileSync(path.join(folder, '.env'), text);
  return folder;
}

afterEach(async () => {
  await stopAllServers();
  removeScratchFolders();
});

test('settings come from .env as an editor saves it, and a variable wins', async () => {
  const env = await migratedClubEnv();
  const cwd = folderWithEnvFile(
    [
      '\ufeffCLUB_CURRENCY = GBP # pounds',
      readFileSync(inProject('.env.example'), 'utf8'),
      'PUBLIC_URL=',
      '  ',
      '  # Ours:',
      ...Object.entries(env).map(
        ([name, value]) => `export ${name}="${value}"`,
      ),
      'CLUB_TIME_ZONE=Europe/London',
    ].join('\r\n'),
  );
  const unset = mapValues(env, () => undefined);
  const server = await startServer(
    { ...unset, CLUB_TIME_ZONE: 'Asia/Tokyo' },
    { cwd },
  );

  expect(await (await server.found()).read('/club')).toMatchObject({
    currency: 'GBP',
    timeZone: 'Asia/Tokyo',
  });
  const backup = launch(unset, ['backup', 'copy'], { cwd });
  await backup.ended;
  expect(backup.output).toContain('Members: 1.');
  expect(readdirSync(cwd).sort()).toEqual(['.env', 'copy']);
});

test.each([
  ['export DATABASE_URL="postgres://localhost/club"', undefined, true],
  ['# DATABASE_URL=postgres://localhost/club', undefined, false],
  ['DATABASE_URL=postgres://localhost/club', '', false],
])(
  "V8's flags follow the line %s and the variable %p",
  (line, DATABASE_URL, isPostgres) => {
    const cwd = folderWithEnvFile(line);
    writeFileSync(
      path.join(cwd, 'flags.cjs'),
      'console.log(process.execArgv); process.exit();',
    );
    const flags = execFileSync(inProject('backend/bin/peer-peer'), {
      cwd,
      env: { ...process.env, DATABASE_URL, NODE_OPTIONS: '-r ./flags.cjs' },
    });
    expect(flags.includes('--no-wasm-tier-up')).toBe(isPostgres);
  },
);

test("the tests and the demo do not read a club's .env", async () => {
  const before = process.cwd();
  process.chdir(folderWithEnvFile('PORT=eighty'));
  const running = runCommand({ CLUB_CURRENCY: 'dollars' });
  process.chdir(before);
  expect((await running).output).toMatch(/^CLUB_CURRENCY must be/);
});

test.each([
  ['off', 1],
  ['192.0.2.1', 1],
  ['loopback', 0],
])(
  'with TRUST_PROXY %s, a local proxy is warned of %i times',
  async (TRUST_PROXY, times) => {
    const server = await startServer({
      ...(await migratedClubEnv()),
      TRUST_PROXY,
    });
    await new Visitor(server.url).get('/health').expect(204);
    await new Visitor(server.url).get('/health').expect(204);
    await server.stop();
    expect(server.output.match(/TRUST_PROXY/g) ?? []).toHaveLength(times);
  },
);

test('the nightly backup keeps seven, is recorded, and prunes nothing when it fails', async () => {
  const [env, cwd] = [await migratedClubEnv(), scratchFolder()];
  const earlier = range(1, 9).map((day) => `2020-01-0${day}T033000Z`);
  for (const name of [...earlier, 'by-hand']) {
    mkdirSync(path.join(cwd, 'backups', name), { recursive: true });
    writeFileSync(path.join(cwd, 'backups', name, 'manifest.json'), '{}');
  }
  const kept = () => readdirSync(path.join(cwd, 'backups')).sort();
  const nightly = (settings) =>
    launch(settings, [], { program: inProject('deploy/nightly-backup'), cwd })
      .ended;

  expect(await nightly({ DATA_DIR: scratchFolder(), DATABASE_URL: '' })).toBe(
    1,
  );
  expect(kept()).toEqual([...earlier, 'by-hand']);

  const began = Date.now();
  expect(await nightly(env)).toBe(0);
  expect(kept()).toEqual([...earlier.slice(2), expect.any(String), 'by-hand']);

  const next = scratchFolder();
  await runCommand(env, 'backup', next);
  const [, at] = /"lastBackupAt","value":"(.+?Z)"/.exec(
    readFileSync(path.join(next, 'club_settings.jsonl'), 'utf8'),
  );
  expect(Date.parse(at)).toBeGreaterThanOrEqual(began);
});
