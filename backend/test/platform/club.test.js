import { jest } from '@jest/globals';
import { SettingsSync } from '../../src/club/settings-sync.js';
import { Writes } from '../../src/ground/writes/writes.js';
import { HOUR, useClub } from '../support/club.js';
import { POSTGRES_URL } from '../support/environment.js';
import { beforeCommitOf } from '../support/interleavings.js';
import { listingForm, listPiece, rentalAt } from '../support/market.js';
import { closeSockets, connect } from '../support/sockets.js';
import { atOnce, bodyOf } from '../support/visitor.js';

const club = useClub();
const change = (form) => club.admin.patch('/admin/club', form);
afterEach(closeSockets);

test('a new club is unconfirmed until an admin saves its currency or zone', async () => {
  expect(await club.admin.read('/admin/club')).toMatchObject({
    currency: 'USD',
    timeZone: 'UTC',
    localCurrency: 'EUR',
    confirmedAt: null,
    lastBackupAt: null,
    isCurrencyFixed: false,
    isOpened: false,
    waitlistLink: `${club.url}/waitlist`,
  });
  await club.newApplicant();
  expect(await bodyOf(change({ currency: 'USD' }))).toMatchObject({
    confirmedAt: expect.any(String),
    isOpened: true,
  });
});

describe('the house rules', () => {
  const acceptanceOf = ({ id }) => club.db.user.findUnique({ where: { id } });

  test('begin as an account of the product that anyone can read', async () => {
    const { text } = await club.visitor().read('/rules');
    for (const fact of ['10% fee', '85%', 'within 24 hours', 'no deposit'])
      expect(text).toContain(fact);
  });

  test('are recorded at sign-up, and earlier texts are kept', async () => {
    const first = await club.visitor().read('/rules');
    club.wait(HOUR);
    await atOnce(3, () => change({ rules: ' Be kind.\r\n' }).expect(200));
    await change({ rules: ' ' }).expect(200);
    expect(await club.visitor().read('/rules')).toEqual({
      version: 2,
      text: 'Be kind.',
      updatedAt: new Date(Date.now()).toJSON(),
    });

    expect(await acceptanceOf(await club.newMember())).toMatchObject({
      rulesVersion: 2,
      rulesAcceptedAt: new Date(Date.now()),
    });
    const { rulesVersion: version } = await acceptanceOf(club.admin);
    expect(
      await club.db.houseRules.findUnique({ where: { version } }),
    ).toMatchObject({ text: first.text });
  });
});

describe('the currency', () => {
  beforeEach(async () => {
    await club.db.listing.deleteMany();
    await change({ currency: 'USD' }).expect(200);
  });
  const price = async (fields) =>
    club.admin.post('/listings', await listingForm(club.admin, fields));

  test('reaches an open app', async () => {
    const member = await club.newMember();
    const news = (await connect(member)).next('club:update');
    await change({ currency: ' gbp ' }).expect(200);
    await news;
    expect((await member.read('/club')).currency).toBe('GBP');
  });

  test('is fixed by a price, and a refusal changes nothing else', async () => {
    await listPiece(club.admin);
    const before = await club.admin.read('/admin/club');
    expect(before.isCurrencyFixed).toBe(true);
    await change({ currency: 'GBP', timeZone: 'Tokyo', rules: 'No' }).expect(
      409,
    );
    expect(await club.admin.read('/admin/club')).toEqual(before);
    await change({ currency: 'USD' }).expect(200);
  });

  test('is obeyed by a process and an app that have not heard of it', async () => {
    await change({ currency: 'JPY' }).expect(200);
    jest.replaceProperty(club.settings, 'currency', 'USD');
    expect((await price({ price7Cents: 4950 })).status).toBe(422);
    expect((await price({ currency: 'USD' })).status).toBe(409);
    expect((await price({ currency: 'JPY' })).status).toBe(201);
  });

  (POSTGRES_URL ? describe : describe.skip)('racing the first price', () => {
    const asWrite = (call) => ({
      send: async () => (await call()).status,
      opensWith: [club.service(Writes), 'by'],
    });
    let pricing, changing;
    beforeEach(async () => {
      const form = await listingForm(club.admin, { currency: 'USD' });
      pricing = asWrite(() => club.admin.post('/listings', form));
      changing = asWrite(() => change({ currency: 'GBP' }));
    });

    test('waits for it, and is refused', async () => {
      expect(await beforeCommitOf(pricing, changing)).toEqual({
        first: 201,
        second: 409,
        waited: true,
      });
    });

    test('makes it wait, and has it refused', async () => {
      expect(await beforeCommitOf(changing, pricing)).toEqual({
        first: 200,
        second: 409,
        waited: true,
      });
    });
  });
});

describe('the time zone', () => {
  test.each([
    ['europe/london ', 'Europe/London'],
    ['New York', 'America/New_York'],
    ['São Paulo', 'America/Sao_Paulo'],
    ['Asia/Kolkata', 'Asia/Kolkata'],
    ['utc', 'UTC'],
  ])('%j is read as %s', async (typed, zone) => {
    expect((await bodyOf(change({ timeZone: typed }))).timeZone).toBe(zone);
  });

  test.each(['BST', 'Europe/Atlantis', '+1'])('%j is refused', (timeZone) =>
    change({ timeZone }).expect(422),
  );

  describe('once changed', () => {
    let lender, borrower;
    const rental = (status, startDate) =>
      rentalAt(status, { lender, borrower, startDate, delivery: 'local' });
    const dueAtOf = async ({ id }) =>
      (await borrower.read(`/rentals/${id}`)).dueAt;

    beforeEach(async () => {
      club.setTime(`${day(0)}T16:00:00Z`);
      await change({ timeZone: 'UTC' }).expect(200);
      [lender, borrower] = await atOnce(2, () => club.newMember());
    });
    const start = Date.now();
    const day = (count) =>
      new Date(start + count * 24 * HOUR).toJSON().slice(0, 10);

    test('moves today, and only the deadlines that end with a day', async () => {
      const rentals = [
        await rental('requested', day(1)),
        await rental('requested', day(10)),
        await rental('accepted', day(10)),
        await rental('returned', day(10)),
      ];
      club.wait(HOUR);
      await change({ timeZone: 'Asia/Tokyo' }).expect(200);

      expect((await borrower.read('/club')).today).toBe(day(1));
      expect(await Promise.all(rentals.map(dueAtOf))).toEqual([
        `${day(1)}T15:00:00.000Z`,
        `${day(2)}T16:00:00.000Z`,
        `${day(16)}T15:00:00.000Z`,
        `${day(5)}T16:00:00.000Z`,
      ]);
    });

    test('mends a deadline set by a process that had not heard', async () => {
      await change({ timeZone: 'Asia/Dubai' }).expect(200);
      club.settings.timeZone = 'UTC';
      const accepted = await rental('accepted', day(10));
      await club.service(SettingsSync).catchUp();
      expect(await dueAtOf(accepted)).toBe(`${day(16)}T20:00:00.000Z`);
    });
  });
});
