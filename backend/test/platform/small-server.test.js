import { execFileSync } from 'node:child_process';
import { appendFileSync, existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { range } from 'es-toolkit/math';
import sharp from 'sharp';
import { Connection } from '../../src/ground/database/connection.js';
import { freeMegabytesIn } from '../../src/ground/database/disk-space.js';
import {
  emptyClubEnv,
  POSTGRES_URL,
  removeScratchFolders,
} from '../support/environment.js';
import { listsOf } from '../support/lists.js';
import { newPhoto, picture, upload } from '../support/market.js';
import { takePeakMemory } from '../support/peak-memory.js';
import { startServer, stopAllServers } from '../support/server-process.js';
import { atOnce, bodyOf, PASSWORD, Visitor } from '../support/visitor.js';

const applies = process.platform === 'linux' && !POSTGRES_URL;

afterEach(stopAllServers);
afterAll(removeScratchFolders);

(applies ? test : test.skip)(
  'a first start and two 48-megapixel HEICs fit in 1 GB',
  async () => {
    const server = await startServer(await emptyClubEnv());
    const founder = await server.found();
    const heic = readFileSync(
      new URL('../fixtures/48-megapixels.heic', import.meta.url),
    );
    const [url] = await atOnce(2, () => newPhoto(founder, heic));

    expect(takePeakMemory(server)).toBeLessThan(950);
    const photo = sharp((await founder.get(url)).body);
    expect(await photo.metadata()).toMatchObject({ width: 1600, height: 1200 });
    const teal = [0, 128, 128].map((level) => expect.closeTo(level, -1));
    expect([...(await photo.raw().toBuffer()).subarray(-3)]).toEqual(teal);
  },
);

// Only root can mount a small disk to fill.
(applies && process.getuid() === 0 ? describe : describe.skip)(
  'on a small disk',
  () => {
    const LIST = range(20_000)
      .map((n) => `row${n}@example.com`)
      .join('\n');
    const FULL = /the disk is full/;
    let env, filler;

    const importAs = (admin) => listsOf({ admin }).importing(LIST);
    const waiting = async (admin) =>
      (await admin.read('/admin/waitlist')).counts.waiting;
    const leaveFree = (megabytes) =>
      appendFileSync(
        filler,
        Buffer.alloc((freeMegabytesIn(env.DATA_DIR) - megabytes) * 2 ** 20),
      );

    beforeEach(async () => {
      env = await emptyClubEnv();
      filler = path.join(env.DATA_DIR, 'filler');
      execFileSync('mount', [
        '-t',
        'tmpfs',
        '-osize=400m',
        'none',
        env.DATA_DIR,
      ]);
    });
    afterEach(async () => {
      await stopAllServers();
      execFileSync('umount', [env.DATA_DIR]);
    });

    test('writes stop while there is room to read, restart and sign in', async () => {
      const first = await startServer(env);
      const founder = await first.found();
      leaveFree(50);
      await importAs(founder).expect(503, FULL);
      const kept = await waiting(founder);
      expect(kept).toBeGreaterThan(0);
      leaveFree(10);
      await importAs(founder).expect(503, FULL);
      expect(await waiting(founder)).toBe(kept);
      await first.stop('SIGKILL');

      const { url } = await startServer(env);
      const form = { email: founder.user.email, password: PASSWORD };
      const back = new Visitor(
        url,
        await new Visitor(url).send('/auth/signin', form),
      );
      expect(await waiting(back)).toBe(kept);
      await back.get('/health').expect(503, FULL);
      await back.post('/invites').expect(503, FULL);
      await upload(back, await picture().jpeg().toBuffer()).expect(503, FULL);

      rmSync(filler);
      await back.get('/health').expect(204);
      expect((await bodyOf(importAs(back))).added).toBe(20_000 - kept);
    });

    test('a checkpoint gives back the room that a long log took', async () => {
      const connection = await Connection.open({ dataDir: env.DATA_DIR });
      try {
        for (const n of range(12))
          await connection.pool.query(
            `CREATE TABLE notes${n} (); SELECT pg_switch_wal()`,
          );
        const before = freeMegabytesIn(env.DATA_DIR);
        await connection.pool.query('CHECKPOINT');
        expect(freeMegabytesIn(env.DATA_DIR) - before).toBeGreaterThan(100);
      } finally {
        await connection.close();
      }
    });

    test('a database that runs out of room recovers in its reserve', async () => {
      const connection = await Connection.open({ dataDir: env.DATA_DIR });
      const query = (text) => connection.pool.query(text);
      try {
        await query("CREATE TABLE notes AS SELECT 'kept' AS note");
        leaveFree(0);
        // The next write needs a new log file.
        await query('SELECT pg_switch_wal()');
        await expect(query("UPDATE notes SET note = 'lost'")).rejects.toThrow();

        let found;
        for (let n = 0; n < 150 && !found; n += 1)
          found = await query('SELECT note FROM notes').catch(() => sleep(200));
        expect(found.rows).toEqual([{ note: 'kept' }]);
        expect(existsSync(path.join(env.DATA_DIR, 'reserve'))).toBe(false);
      } finally {
        await connection.close();
      }
    });
  },
);
