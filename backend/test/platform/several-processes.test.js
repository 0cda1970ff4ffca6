import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { startCluster } from '../../../scripts/postgres-cluster.js';
import {
  emptyClubEnv,
  POSTGRES_URL,
  removeScratchFolders,
  runSql,
} from '../support/environment.js';
import {
  earnCredits,
  listPiece,
  newPhoto,
  rentalAt,
} from '../support/market.js';
import { startServer, stopAllServers } from '../support/server-process.js';
import { closeSockets, connect } from '../support/sockets.js';
import { atOnce, newEmail, tally, Visitor } from '../support/visitor.js';

const NODE_OPTIONS = `--import=${new URL('../support/shifted-clock.js', import.meta.url)}`;

(POSTGRES_URL ? describe : describe.skip)('two processes on PostgreSQL', () => {
  let cluster, env, servers, admin;
  const via = (n, member) => new Visitor(servers[n % 2].url, member);

  beforeAll(async () => {
    // A server of its own, since one test crashes it.
    cluster = await startCluster();
    env = { ...(await emptyClubEnv(cluster.url)), NODE_OPTIONS };
    servers = await atOnce(2, () => startServer(env));
    admin = await servers[0].found();
  });
  afterEach(closeSockets);
  afterAll(async () => {
    await stopAllServers();
    await cluster.remove();
    removeScratchFolders();
  });

  /** Joins the waitlist from 8 loops while `disturb` runs, and checks that no acknowledged join is lost. */
  async function underLoad(disturb) {
    const replies = [];
    let isOver = false;
    const load = atOnce(8, async (n) => {
      for (let sent = 0; !isOver && sent < 3000; sent += 1) {
        const email = newEmail();
        const { status } = await via(n)
          .post('/waitlist', { email, name: 'A' })
          .catch(() => ({ status: 'no answer' }));
        replies.push({ status, email });
        await sleep(10);
      }
    });
    await sleep(500);
    await disturb().finally(() => (isOver = true));
    await load;
    const { rows } = await runSql(
      env.DATABASE_URL,
      'SELECT email FROM waitlist_entries',
    );
    const stored = new Set(rows.map(({ email }) => email));
    expect(
      replies.filter(
        ({ status, email }) => status === 201 && !stored.has(email),
      ),
    ).toEqual([]);
    return Object.keys(tally(replies));
  }

  async function expectMessageToCross() {
    const [lender, borrower] = await atOnce(2, () => admin.invite());
    const { id } = await borrower.send('/conversations', {
      listingId: (await listPiece(lender)).id,
    });
    const [sending, hearing] = await Promise.all([
      connect(via(0, borrower)),
      connect(via(1, lender)),
    ]);
    const arrival = hearing.next('message:new');
    // Too long for NOTIFY, so it also passes through the attachments table.
    const text = '😀'.repeat(2000);
    await sending.say({
      conversationId: id,
      text,
      photoUrl: await newPhoto(borrower),
    });

    expect((await arrival).text).toBe(text);
    await via(1, lender)
      .get((await arrival).photoUrl)
      .expect(200);
    const closed = hearing.next('disconnect');
    await via(0, lender).post('/auth/signout');
    await closed;
  }

  test('they print one founder invite, and one code raced across both admits one person', async () => {
    expect(servers[1].founderCode).toBe(servers[0].founderCode);
    const { code } = await admin.send('/invites');
    expect(tally(await atOnce(30, (n) => via(n).signUp(code)))).toEqual({
      201: 1,
      422: 29,
    });
  });

  test('the three-code quota and the guessing limit hold across both', async () => {
    const member = await admin.invite();
    expect(
      tally(await atOnce(20, (n) => via(n, member).post('/invites'))),
    ).toEqual({ 201: 3, 409: 17 });
    const guesses = await atOnce(330, (n) =>
      via(n, member).post('/invites/check', { code: 'K7MP4XQ9' }),
    );
    expect(tally(guesses)).toEqual({ 422: 300, 429: 30 });
  });

  test(
    'a message, its photo and a sign-out cross between them',
    expectMessageToCross,
  );

  test('each deadline settles once', async () => {
    const [lender, borrower] = await atOnce(2, () => admin.invite());
    await earnCredits(borrower, lender);
    for (let n = 0; n < 8; n += 1)
      await rentalAt('requested', { lender, borrower, creditsCents: 500 });
    for (const { child } of servers) {
      child.kill('SIGUSR2');
      await once(child.stdout, 'data');
    }

    for (const ledger of await atOnce(10, (n) =>
      via(n, borrower).read('/credits'),
    )) {
      expect(ledger).toMatchObject({
        balanceCents: 4250,
        items: { length: 17 },
      });
    }
    expect(servers.map(({ output }) => output).join()).not.toContain('ERROR');
  });

  test('while PostgreSQL restarts under load, requests get 503, and service returns by itself', async () => {
    const statuses = await underLoad(async () => {
      await cluster.crash();
      await sleep(1000);
      await cluster.start();
      // The event relay reconnects within three seconds.
      await sleep(4000);
    });
    expect(statuses).toEqual(['201', '503']);
    await expectMessageToCross();
  });

  test('through a restart in mid-conversation, every acknowledged message shows', async () => {
    const [lender, borrower] = await atOnce(2, () => admin.invite());
    const { id: conversationId } = await borrower.send('/conversations', {
      listingId: (await listPiece(lender)).id,
    });
    const [sending, hearing] = [
      await connect(via(0, borrower)),
      await connect(via(1, lender)),
    ];
    const shown = new Set();
    const show = ({ id }) => shown.add(id);
    hearing.on('message:new', show);
    hearing.on('events:missed', async () =>
      (
        await lender.readAll(`/conversations/${conversationId}/messages`)
      ).forEach(show),
    );

    await cluster.crash();
    await cluster.start();
    const acknowledged = [];
    while (acknowledged.length < 40) {
      const { message } = await sending.say({ conversationId, text: 'Hello' });
      if (message) acknowledged.push(message.id);
      await sleep(25);
    }
    const missing = () => acknowledged.filter((id) => !shown.has(id));
    for (let tries = 0; tries < 100 && missing().length > 0; tries += 1)
      await sleep(200);
    expect(missing()).toEqual([]);
    closeSockets();
  });

  test('a frozen PostgreSQL gives 503, and service returns by itself', async () => {
    const { rows } = await runSql(
      env.DATABASE_URL,
      'SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()',
    );
    const pids = [cluster.pid(), ...rows.map(({ pid }) => pid)];
    pids.forEach((pid) => process.kill(pid, 'SIGSTOP'));
    try {
      expect(
        tally(await atOnce(30, (n) => via(n, admin).post('/invites'))),
      ).toEqual({ 503: 30 });
    } finally {
      pids.forEach((pid) => process.kill(pid, 'SIGCONT'));
    }
    await admin.get('/me').expect(200);
  });

  test('a peer frozen in a transaction does not hold up the other for good', async () => {
    const join = () =>
      via(0).post('/waitlist', { email: newEmail(), name: 'A' });
    const blocker = new pg.Client(env.DATABASE_URL);
    await blocker.connect();
    await blocker.query(
      "BEGIN; SELECT pg_advisory_xact_lock(hashtext('waitlist'))",
    );
    const stuck = via(1)
      .post('/waitlist', { email: newEmail(), name: 'A' })
      .then(({ status }) => status);
    await sleep(500);
    servers[1].child.kill('SIGSTOP');
    await blocker.end();

    await join().expect(503);
    await join().expect(201);
    servers[1].child.kill('SIGCONT');
    expect(await stuck).toBe(503);
  });

  test('killing one under load loses nothing acknowledged', async () => {
    const statuses = await underLoad(async () => {
      await servers[1].stop('SIGKILL');
      await sleep(500);
    });
    expect(statuses).toEqual(['201', 'no answer']);
    await admin.get('/me').expect(200);
  });
});
