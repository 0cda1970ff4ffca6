import { afterAll, afterEach, beforeAll, jest } from '@jest/globals';
import { Database } from '../../src/ground/database/database.js';
import { InvitesService } from '../../src/invites/invites.service.js';
import { serveClub } from '../../src/start/server.js';
import { Settings } from '../../src/ground/settings.js';
import { removeScratchFolders } from './environment.js';
import { migratedClubEnv } from './templates.js';
import { joinWith, newEmail, Visitor } from './visitor.js';

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

/** A real club for one test file, in this process so that its time can move. */
export function useClub(env) {
  let running;
  const club = {
    visitor: (options) => new Visitor(club.url, options),
    newMember: (fields) => club.admin.invite(fields),
    newCode: async () => (await club.admin.send('/invites')).code,
    service: (type) => running.app.get(type),

    /** Joins the waitlist. Gives her entry as an admin sees it, with her ticket. */
    async newApplicant(fields) {
      const form = { email: newEmail(), name: 'Applicant', ...fields };
      const place = await club.visitor().send('/waitlist', form);
      const { items } = await club.admin.read('/admin/waitlist', {
        q: form.email,
      });
      return { ...items[0], ...place };
    },
    async decide(verdict, ...entries) {
      const ids = entries.map(({ id }) => id);
      return (await club.admin.send(`/admin/waitlist/${verdict}`, { ids }))
        .items;
    },

    /** Stops the process's clock at `instant` until the test ends. */
    setTime: (instant) =>
      jest.spyOn(Date, 'now').mockReturnValue(new Date(instant).getTime()),
    wait: (ms) => club.setTime(Date.now() + ms),
  };

  beforeAll(async () => {
    club.settings = new Settings({ ...(await migratedClubEnv()), ...env });
    running = await serveClub(club.settings);
    club.app = running.app;
    club.url = `http://127.0.0.1:${club.settings.port}`;
    club.db = club.service(Database);
    const { code } = await club.service(InvitesService).founderInvite();
    club.admin = await joinWith(club.url, code, { displayName: 'Founder' });
  });
  afterEach(() => jest.restoreAllMocks());
  afterAll(async () => {
    await running.close();
    removeScratchFolders();
  });
  return club;
}
