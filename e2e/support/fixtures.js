import { expect, test as base } from '@playwright/test';
import { removeScratchFolders } from '../../backend/test/support/environment.js';
import {
  startServer,
  stopAllServers,
} from '../../backend/test/support/server-process.js';
import { migratedClubEnv } from '../../backend/test/support/templates.js';
import { Browsing, PHONE } from './browsing.js';
import { signedInStorage } from './chromium.js';

export const test = base.extend({
  settings: [{}, { option: true }],

  /** The built server on an empty club. */
  async server({ settings }, use) {
    const env = { ...(await migratedClubEnv()), ...settings };
    await use(Object.assign(await startServer(env), { env }));
    await stopAllServers();
    removeScratchFolders();
  },

  /** Opens `path` on a device of its own, signed in if `member` is given. */
  async visit({ browser, server }, use) {
    const crashes = [];
    const contexts = [];
    await use(async (path, member) => {
      const context = await browser.newContext({
        baseURL: `${server.url}/app/`,
        viewport: PHONE,
        locale: 'en-GB',
        timezoneId: 'America/Los_Angeles',
        permissions: ['clipboard-read', 'clipboard-write'],
        storageState: member && signedInStorage(server.url, member),
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error.stack));
      // Following the system lets a test switch theme without leaving a screen.
      await page.addInitScript(() => {
        const preferences = { state: { appearance: 'system' }, version: 0 };
        window.localStorage.preferences ??= JSON.stringify(preferences);
      });
      await page.goto(path);
      return new Browsing(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});

export { expect };
