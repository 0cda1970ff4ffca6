import { setTimeout as sleep } from 'node:timers/promises';
import { SchedulerRegistry } from '@nestjs/schedule';
import { Settings } from '../../src/ground/settings.js';
import { InvitesService } from '../../src/invites/invites.service.js';
import { serveClub } from '../../src/start/server.js';
import { POSTGRES_URL, removeScratchFolders } from '../support/environment.js';
import { runCommand } from '../support/server-process.js';
import { closeSockets, connect } from '../support/sockets.js';
import { migratedClubEnv } from '../support/templates.js';
import { joinWith, Visitor } from '../support/visitor.js';

afterEach(removeScratchFolders);

async function whileServing(env, work) {
  const settings = new Settings(env);
  const { app, close } = await serveClub(settings);
  try {
    return await work({
      app,
      settings,
      url: `http://127.0.0.1:${settings.port}`,
    });
  } finally {
    closeSockets();
    await close();
  }
}

const found = async ({ app, url }) =>
  joinWith(url, (await app.get(InvitesService).founderInvite()).code);

test('an https: address is kept for later starts and commands, and an http: one is not', async () => {
  const env = await migratedClubEnv();
  const founder = await whileServing(
    { ...env, PUBLIC_URL: 'https://club.example/' },
    found,
  );
  const originWith = (PUBLIC_URL) =>
    whileServing({ ...env, PUBLIC_URL }, async ({ url }) => {
      const { link } = await new Visitor(url, founder).send('/invites');
      return new URL(link).origin;
    });

  expect(await originWith('http://trial.example')).toBe('http://trial.example');
  expect(await originWith(undefined)).toBe('https://club.example');
  expect(await originWith('https://new.example')).toBe('https://new.example');
  expect(
    (await runCommand(env, 'reset-link', founder.user.email)).output,
  ).toMatch(/^https:\/\/new\.example\/app\/reset\//);
});

(POSTGRES_URL ? test : test.skip)(
  'a change reaches another server and its sockets',
  async () => {
    const env = await migratedClubEnv();
    await whileServing(env, (there) =>
      whileServing(env, async (here) => {
        // Only the event may bring the news.
        const timers = there.app.get(SchedulerRegistry);
        for (const name of timers.getIntervals()) timers.deleteInterval(name);
        const founder = await found(here);
        const socket = await connect(new Visitor(there.url, founder));
        const news = socket.next('club:update');
        const chosen = { currency: 'JPY', timeZone: 'Asia/Tokyo' };

        await founder.patch('/admin/club', chosen).expect(200);
        await news;
        while (there.settings.currency === 'USD') await sleep(10);
        expect(there.settings).toMatchObject(chosen);
      }),
    );
  },
);
