import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { get as httpGet } from 'node:http';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { range } from 'es-toolkit/math';
import {
  emptyClubEnv,
  POSTGRES_URL,
  removeScratchFolders,
  scratchFolder,
} from '../support/environment.js';
import { listPiece, picture, upload } from '../support/market.js';
import {
  runCommand,
  startServer,
  stopAllServers,
} from '../support/server-process.js';
import {
  atOnce,
  newEmail,
  PASSWORD,
  tally,
  Visitor,
} from '../support/visitor.js';

afterEach(async () => {
  await stopAllServers();
  removeScratchFolders();
});

test('the founder invite is printed until someone uses it, and makes her admin', async () => {
  const env = await emptyClubEnv();
  const first = await startServer(env);
  expect(first.output).toContain(
    `/app/invite/${first.founderCode.replace('-', '')}`,
  );
  expect(await first.stop()).toBe(0);

  const second = await startServer(env);
  expect(second.founderCode).toBe(first.founderCode);
  const founder = await second.found();
  expect(founder.user).toMatchObject({ role: 'admin', invitedBy: null });
  const { code } = await founder.send('/invites');
  const { ticket } = await founder.send('/waitlist', {
    email: newEmail(),
    name: 'A',
  });
  await second.stop();
  for (const secret of [PASSWORD, founder.token, code, ticket]) {
    expect(second.output).not.toContain(secret);
  }

  const link = await runCommand(env, 'reset-link', founder.user.email);
  const third = await startServer(env);
  expect(third.founderCode).toBeUndefined();
  const returning = new Visitor(third.url, founder);
  await returning.get('/me').expect(200);
  const resetToken = link.output.trim().split('/').at(-1);
  await returning
    .post('/auth/reset', { resetToken, password: PASSWORD })
    .expect(200);
});

test.each([
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'club.example'],
  ['DATABASE_URL', 'mysql://localhost'],
  ['TRUST_PROXY', 'sometimes'],
  ['CLUB_TIME_ZONE', 'Paris'],
  ['CLUB_CURRENCY', 'dollars'],
])('a bad %s gives one clear line', async (name, value) => {
  expect(await runCommand({ [name]: value })).toEqual({
    exitCode: 1,
    output: expect.stringMatching(new RegExp(`^${name} must be .+\\n$`)),
  });
});

test('a busy port gives one clear line', async () => {
  const PORT = new URL((await startServer(await emptyClubEnv())).url).port;
  expect(await runCommand({ ...(await emptyClubEnv()), PORT })).toEqual({
    exitCode: 1,
    output: `Port ${PORT} is in use. Stop what uses it, or set PORT.\n`,
  });
});

test('the currency and time zone are kept, and the currency is fixed by a price', async () => {
  const env = await emptyClubEnv();
  await (await startServer(env)).stop();
  const first = await startServer({
    ...env,
    CLUB_CURRENCY: 'eur',
    CLUB_TIME_ZONE: 'Asia/Tokyo',
  });
  const founder = await first.found();
  await listPiece(founder);
  await first.stop();

  expect(await runCommand({ ...env, CLUB_CURRENCY: 'USD' })).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^CLUB_CURRENCY is USD, but .* in EUR.*\n$/),
  });
  const returning = new Visitor((await startServer(env)).url, founder);
  expect(await returning.read('/club')).toMatchObject({
    currency: 'EUR',
    timeZone: 'Asia/Tokyo',
  });
});

test('a silent socket does not hold up a stop', async () => {
  const server = await startServer(await emptyClubEnv());
  const upgrading = httpGet(
    `${server.url}/socket.io/?EIO=4&transport=websocket`,
    {
      headers: {
        Connection: 'Upgrade',
        Upgrade: 'websocket',
        'Sec-WebSocket-Version': 13,
        'Sec-WebSocket-Key': `${'A'.repeat(22)}==`,
      },
    },
  );
  const [, socket] = await once(upgrading, 'upgrade');
  // The last resort would exit with 1.
  expect(await server.stop()).toBe(0);
  socket.destroy();
});

test('X-Forwarded-For is ignored without TRUST_PROXY', async () => {
  const { url } = await startServer({
    ...(await emptyClubEnv()),
    TRUST_PROXY: '',
  });
  const replies = await atOnce(302, () =>
    new Visitor(url).post('/invites/check', { code: 'K7MP4XQ9' }),
  );
  expect(tally(replies)).toEqual({ 422: 300, 429: 2 });
});

test('after kill -9 in a burst of sign-ups, accounts and spent codes agree', async () => {
  const env = await emptyClubEnv();
  const doomed = await startServer(env);
  const founder = await doomed.found();
  const invites = await atOnce(80, () => founder.send('/invites'));
  const acknowledged = [];
  await Promise.allSettled(
    invites.map(async ({ code }) => {
      const { body } = await new Visitor(doomed.url).signUp(code).expect(201);
      if (acknowledged.push(body.user.id) === 15) await doomed.stop('SIGKILL');
    }),
  );

  const admin = new Visitor((await startServer(env)).url, founder);
  const members = (await admin.readAll('/admin/members')).map(({ id }) => id);
  const spenders = (await admin.readAll('/invites'))
    .map(({ usedBy }) => usedBy)
    .filter(Boolean);
  expect(acknowledged.length).toBeLessThan(80);
  expect(members).toEqual(expect.arrayContaining(acknowledged));
  expect([founder.id, ...spenders].sort()).toEqual(members.sort());
});

(POSTGRES_URL ? describe.skip : describe)('the embedded database', () => {
  test('syncs each commit to disk', async () => {
    const NODE_OPTIONS = `--import=${new URL('../support/count-syncs.js', import.meta.url)}`;
    const server = await startServer({
      ...(await emptyClubEnv()),
      NODE_OPTIONS,
    });
    const founder = await server.found();
    await sleep(200);
    server.output = '';
    await atOnce(10, () => founder.send('/invites'));
    await server.stop('SIGKILL');

    expect(server.output.match(/fsync/g).length).toBeGreaterThanOrEqual(10);
  });

  test('refuses a second process, also while the first is frozen', async () => {
    const env = await emptyClubEnv();
    const first = await startServer(env);
    const refused = {
      exitCode: 1,
      output: expect.stringMatching(/^Another process is using .+\n$/),
    };
    expect(await runCommand(env)).toEqual(refused);
    first.child.kill('SIGSTOP');
    expect(await runCommand(env, 'backup', scratchFolder())).toEqual(refused);
    await sleep(6000);
    expect(await runCommand(env)).toEqual(refused);
    first.child.kill('SIGCONT');
    await first.found();
  });

  // Only root can mount a small disk to fill.
  (process.getuid() === 0 && process.platform === 'linux' ? test : test.skip)(
    'answers 503 on a full disk, recovers when it is freed, and loses nothing',
    async () => {
      const env = await emptyClubEnv();
      execFileSync('mount', [
        '-t',
        'tmpfs',
        '-o',
        'size=160m',
        'tmpfs',
        env.DATA_DIR,
      ]);
      try {
        const server = await startServer(env);
        const founder = await server.found();
        const filler = path.join(env.DATA_DIR, 'filler');
        expect(() => writeFileSync(filler, Buffer.alloc(2 ** 27))).toThrow(
          /ENOSPC/,
        );

        await founder.get('/health').expect(503);
        await upload(founder, await picture().jpeg().toBuffer()).expect(503);
        const replies = [];
        for (let n = 0; n < 30; n += 1)
          replies.push(await founder.post('/admin/invites', { count: 100 }));

        const { 201: made = 0, ...refusals } = tally(replies);
        expect(Object.keys(refusals)).toEqual(['503']);
        expect(server.output).toContain('The disk is full');

        rmSync(filler);
        for (let n = 0; n < 100 && !(await founder.get('/health')).ok; n += 1)
          await sleep(300);
        await founder.send('/invites');
        expect(await founder.readAll('/invites', { limit: 100 })).toHaveLength(
          100 * made + 1,
        );
        expect(await server.stop()).toBe(0);
      } finally {
        await stopAllServers();
        execFileSync('umount', [env.DATA_DIR]);
      }
    },
  );
});

test('after kill -9 in an import, importing again finishes it', async () => {
  const env = await emptyClubEnv();
  const doomed = await startServer(env);
  const founder = await doomed.found();
  const list = range(20_000)
    .map((n) => `row${n}@example.com`)
    .join('\n');
  const waiting = async (admin) =>
    (await admin.read('/admin/waitlist')).counts.waiting;
  const importAs = (admin) =>
    admin
      .call('post', '/admin/waitlist/import')
      .attach('file', Buffer.from(list), 'list.csv');
  const importing = importAs(founder).catch(() => 'no answer');
  while ((await waiting(founder)) === 0) await sleep(20);
  await doomed.stop('SIGKILL');

  expect(await importing).toBe('no answer');
  const back = new Visitor((await startServer(env)).url, founder);
  const kept = await waiting(back);
  expect((await importAs(back)).body).toMatchObject({
    added: 20_000 - kept,
    duplicates: kept,
  });
  expect(await waiting(back)).toBe(20_000);
});
