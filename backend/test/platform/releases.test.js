// What an earlier release stored must open whole in this one.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { omit } from 'es-toolkit/object';
import { removeScratchFolders, scratchFolder } from '../support/environment.js';
import { takeStep } from '../support/market.js';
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
import {
  bodyOf,
  joinWith,
  newEmail,
  PASSWORD,
  Visitor,
} from '../support/visitor.js';

// A migration may drop or rewrite these, as they follow from the rest or were bookkeeping.
const SPARE_TABLES = ['waitlist_imports'];
const SPARE_COLUMNS = {
  invite_codes: ['origin'],
  listings: ['searchText', 'designerKey', 'words'],
  rentals: ['problemBy', 'problemNote'],
  waitlist_entries: ['status', 'codeExpiresAt', 'importId', 'searchText'],
};

// Release 1.1.0 was killed in importing these, after the first and after its replies were saved.
const UNFINISHED_IMPORT = [
  'unfinished1@example.com',
  'unfinished2@example.com',
];

const FORMS = [
  ['backup', restoreBackup],
  ['data folder', unpackDataFolder],
];

const rowsIn = (backup, table) =>
  readFileSync(path.join(backup, `${table}.jsonl`), 'utf8')
    .split('\n')
    .filter(Boolean)
    .sort()
    .map((line) => omit(JSON.parse(line), SPARE_COLUMNS[table] ?? []))
    .filter(({ email }) => !UNFINISHED_IMPORT.includes(email));

function useOpened(release, open) {
  const club = {
    visitor: (options) => new Visitor(club.url, options),
    signIn: async (email) =>
      club.visitor(
        await club
          .visitor()
          .send('/auth/signin', { email, password: PASSWORD }),
      ),
  };
  beforeAll(async () => {
    const env = await open(release);
    club.url = (await startServer(env)).url;
    club.backup = scratchFolder();
    expect(await runCommand(env, 'backup', club.backup)).toMatchObject({
      exitCode: 0,
    });
  });
  afterAll(async () => {
    await stopAllServers();
    removeScratchFolders();
  });
  return club;
}

function testThatNothingIsLost(club, { backup, replies }) {
  test('keeps every row', () => {
    const { rows } = JSON.parse(
      readFileSync(path.join(backup, 'manifest.json')),
    );
    for (const table of Object.keys(omit(rows, SPARE_TABLES))) {
      expect({ [table]: rowsIn(club.backup, table) }).toMatchObject({
        [table]: rowsIn(backup, table),
      });
    }
  });

  test.each(Object.entries(replies))(
    'shows %s all that she saw before',
    async (email, before) => {
      const her = await club.signIn(email);
      const now = {};
      for (const address of Object.keys(before))
        now[address] = await her.read(address);
      const text = JSON.stringify(now).replaceAll(club.url, '');
      expect(JSON.parse(text)).toMatchObject(before);

      for (const photo of new Set(text.match(/\/media\/[^"]+/g))) {
        await her
          .get(photo)
          .expect(200)
          .expect('Content-Type', /^image/);
      }
    },
  );
}

describe.each(FORMS)("release 1.0.0's %s", (_, open) => {
  const release = releasedClub('1.0');
  const club = useOpened(release, open);
  testThatNothingIsLost(club, release);

  test('has its pieces found by the filters added since', async () => {
    const lender = await club.signIn('lender@example.com');
    expect(
      await lender.readAll('/listings', {
        q: 'gowns',
        size: 'Small',
        designer: 'Sample-House A',
      }),
    ).toHaveLength(1);
    const dresses = await lender.readAll('/listings', {
      q: 'dress in size S',
      designer: 'House A',
    });
    expect(dresses.map(({ title }) => title)).toEqual([
      'Evening dress',
      'Silk ball gown',
    ]);
  });
});

describe.each(FORMS)("release 1.1.0's %s", (_, open) => {
  const release = releasedClub('1.1');
  const club = useOpened(release, open);
  let admin, imported;

  beforeAll(async () => {
    admin = await club.signIn('founder@example.com');
    await bodyOf(
      admin
        .call('post', '/admin/waitlist/import')
        .attach('file', Buffer.from(UNFINISHED_IMPORT.join('\n')), 'list.csv'),
    );
    imported = await admin.readAll('/admin/waitlist', { q: 'unfinished' });
    await admin.send('/admin/waitlist/delete', {
      ids: imported.map(({ id }) => id),
    });
  });

  testThatNothingIsLost(club, release);

  test('has its pieces read again for search', async () => {
    const pieces = await admin.readAll('/listings');
    expect(pieces).not.toEqual([]);
    for (const piece of pieces) {
      const search = { designer: piece.designer, q: `size ${piece.size}` };
      expect(await admin.readAll('/listings', search)).toContainEqual(piece);
    }
  });

  test('has its interrupted import finished by importing again', () => {
    expect(imported.map(({ email }) => email)).toEqual(UNFINISHED_IMPORT);
  });

  test("has its admins' codes shared, and their order kept", async () => {
    const promoted = await club.signIn('promoted@example.com');
    const codesOf = (invites) => invites.map(({ code }) => code).sort();
    const theirs = ['founder@example.com', 'promoted@example.com'].flatMap(
      (email) => release.replies[email]['/invites'].items,
    );

    expect(codesOf(await promoted.readAll('/admin/invites'))).toEqual(
      codesOf(theirs),
    );
    await promoted.post(`/admin/members/${admin.id}/demote`).expect(403);
    expect(
      (await admin.read(`/admin/members/${promoted.id}`)).actions,
    ).toContain('demote');
  });

  test('honours the session, code and private links that people hold', async () => {
    const { token, code, tickets } = release.kept;
    const lender = await club.visitor({ token }).read('/me');
    expect((await joinWith(club.url, code)).user.invitedBy).toBe(lender.id);

    const standings = {};
    for (const [stage, ticket] of Object.entries(tickets)) {
      standings[stage] = await club
        .visitor()
        .send('/waitlist/status', { ticket });
    }
    expect(standings).toMatchObject({
      waiting: { name: 'Zoë 李', status: 'waiting', position: 1 },
      toTell: { status: 'invited', codeStatus: 'active' },
      told: { status: 'invited', codeStatus: 'active' },
      expired: { status: 'invited', codeStatus: 'expired' },
      joined: { status: 'invited', codeStatus: 'used' },
      rejected: { status: 'rejected' },
    });
    await club.visitor().signUp(standings.told.code).expect(201);
    expect(
      await club.visitor().send('/waitlist', { email: newEmail(), name: 'A' }),
    ).toMatchObject({ position: 3 });
    await expect(club.signIn('suspended@example.com')).rejects.toThrow(
      /suspended/,
    );
  });

  test('lets what was under way be finished', async () => {
    const lender = await club.signIn('lender@example.com');
    const rentals = await lender.readAll('/rentals', { role: 'lender' });
    const at = (status) => rentals.find((rental) => rental.status === status);
    const [claim] = await admin.readAll('/admin/claims');
    const [payout] = await admin.readAll('/admin/payouts', {
      status: 'pending',
    });

    await bodyOf(takeStep(lender, at('requested'), 'accept'));
    await bodyOf(takeStep(lender, at('returned'), 'confirm'));
    await admin.send(`/admin/rentals/${at('shipped').id}/refund`, {
      reason: 'Lost',
    });
    await admin.send(`/admin/claims/${claim.id}/approve`);
    await admin.send(`/admin/payouts/${payout.id}/failed`);

    expect(
      await Promise.all(
        ['requested', 'returned', 'shipped', 'claimed'].map((status) =>
          lender.read(`/rentals/${at(status).id}`),
        ),
      ),
    ).toMatchObject([
      { status: 'accepted', paymentStatus: 'captured' },
      { status: 'completed', paymentStatus: 'captured' },
      { status: 'refunded', paymentStatus: 'refunded' },
      { status: 'refunded', paymentStatus: 'refunded' },
    ]);
    expect((await lender.read('/me')).creditCents).toBe(
      lender.user.creditCents + 4250 + 2000,
    );
  });
});
