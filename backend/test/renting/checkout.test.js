import { jest } from '@jest/globals';
import fc from 'fast-check';
import { RentalWriter } from '../../src/rentals/rental-writer.js';
import { clashesWith } from '../../src/listings/availability.js';
import { lastDayOf } from '../../src/rules/dates.js';
import { addDays } from '../../src/ground/time/days.js';
import { DAY } from '../support/club.js';
import {
  ADDRESS,
  addToBag,
  checkOut,
  listPiece,
  pay,
  rentalAt,
  requestRental,
  takeStep,
} from '../support/market.js';
import { atOnce, tally } from '../support/visitor.js';
import { useMarket } from './support.js';

const { club, deal, balanceOf, chargeFor, giveCredits, provider, sweep } =
  useMarket({ CLUB_TIME_ZONE: 'Pacific/Auckland' });
const add = (terms, member = deal.borrower) =>
  addToBag(member, deal.listing, terms);
const chargesOf = async (amountCents) =>
  tally(await club.db.localCharge.findMany({ where: { amountCents } }));

test('acceptance check 5: 14 days from the 10th blocks 7 days from the 20th', async () => {
  const { body } = await add({ periodDays: 14, startDate: '2027-03-10' });
  expect(body).toMatchObject({ endDate: '2027-03-23', priceCents: 8000 });
  await add({ startDate: '2027-03-20' }).expect(409);

  await checkOut(deal.borrower);
  await add({ startDate: '2027-03-20' }).expect(409);
  await add({ startDate: '2027-03-20' }, club.admin).expect(201);
});

test('a booking closes three clear days on each side, in the bag, the calendar and search', async () => {
  await rentalAt('accepted', {
    ...deal,
    periodDays: 14,
    startDate: '2027-04-10',
  });
  const other = await club.newMember();
  const isFree = async (from) =>
    (await other.readAll('/listings', { lenderId: deal.lender.id, from }))
      .length === 1;

  expect(
    (await other.read(`/listings/${deal.listing.id}`)).bookedDates,
  ).toEqual([{ from: '2027-04-07', to: '2027-04-26' }]);
  for (const [startDate, status] of [
    ['2027-04-26', 409],
    ['2027-04-01', 409],
    ['2027-04-27', 201],
    ['2027-03-31', 201],
  ]) {
    expect(await isFree(startDate)).toBe(status === 201);
    await add({ startDate }, other).expect(status);
  }
});

test("notice and horizon count from the club's today, which is already 2 March", async () => {
  await add({ startDate: '2027-03-04' }).expect(422);
  await add({ startDate: '2027-03-05' }).expect(201);
  const other = await club.newMember();
  await add({ startDate: '2027-03-02', delivery: 'local' }, other).expect(422);
  await add({ startDate: '2027-03-03', delivery: 'local' }, other).expect(201);
  await add({ startDate: '2028-03-02' }).expect(422);
  await add({ startDate: '2028-03-01' }).expect(201);
  await add({ startDate: '2027-06-01', periodDays: 10 }).expect(422);
  await add({ startDate: '2027-06-01' }, deal.lender).expect(422);
});

test('acceptance check 6: 5,000 with 1,000 credits is 4,500 paid, with a fee of 500', async () => {
  await giveCredits(deal.borrower, 1000);
  await add();
  const totals = {
    priceCents: 5000,
    feeCents: 500,
    creditsUsedCents: 1000,
    paidCents: 4500,
  };
  expect(
    await deal.borrower.read('/bag', { creditsCents: 1000 }),
  ).toMatchObject(totals);

  const { rentals } = (await checkOut(deal.borrower, 1000)).body;
  expect(rentals).toMatchObject([{ ...totals, status: 'requested' }]);
  expect(await chargeFor(rentals[0])).toMatchObject({
    status: 'authorised',
    amountCents: 4500,
  });
  expect(await balanceOf(deal.borrower)).toBe(0);
  expect((await deal.borrower.read('/bag')).lines).toEqual([]);
});

test('a total of zero skips the provider', async () => {
  const authorise = jest.spyOn(provider(), 'authorise');
  await giveCredits(deal.borrower, 9000);
  const rental = await rentalAt('accepted', { ...deal, creditsCents: 9000 });

  expect([rental.paidCents, await balanceOf(deal.borrower)]).toEqual([0, 3500]);
  expect(authorise).not.toHaveBeenCalled();
});

test('a changed total, a missing address or a missing key charges nothing', async () => {
  const authorise = jest.spyOn(provider(), 'authorise');
  await add();
  await pay(deal.borrower, { paidCents: 5500, address: ' ' }).expect(422);
  await deal.borrower
    .post('/checkout', { paidCents: 5500, address: ADDRESS })
    .expect(422);
  await deal.lender.patch(`/listings/${deal.listing.id}`, {
    price7Cents: 6000,
  });
  await pay(deal.borrower, { paidCents: 5500 }).expect(409);
  expect(authorise).not.toHaveBeenCalled();
});

test('a decline keeps the bag, and voids the other lines', async () => {
  await addToBag(
    deal.borrower,
    await listPiece(deal.lender, { price7Cents: 1110 }),
  );
  await addToBag(
    deal.borrower,
    await listPiece(deal.lender, { price7Cents: 6060 }),
  );
  const { status, body } = await checkOut(deal.borrower);

  expect([status, body.message]).toEqual([402, 'Your payment was declined.']);
  expect((await deal.borrower.read('/bag')).lines).toHaveLength(2);
  expect(await deal.borrower.readAll('/rentals')).toEqual([]);
  expect(await chargesOf(1221)).toEqual({ voided: 1 });
});

test('one key, even at once, makes one order and one authorisation a line', async () => {
  await giveCredits(deal.borrower, 100);
  for (const price7Cents of [2100, 2100])
    await addToBag(
      deal.borrower,
      await listPiece(deal.lender, { price7Cents }),
    );
  const repeat = () =>
    pay(deal.borrower, { creditsCents: 100, paidCents: 4520 }, 'one key');
  const replies = [...(await atOnce(10, repeat)), await repeat()];

  expect(tally(replies)).toEqual({ 201: 11 });
  expect(
    new Set(replies.flatMap(({ body }) => body.rentals.map(({ id }) => id)))
      .size,
  ).toBe(2);
  expect([await chargesOf(2210), await chargesOf(2310)]).toEqual([
    { authorised: 1 },
    { authorised: 1 },
  ]);
  expect((await deal.borrower.read('/credits')).items).toHaveLength(2);
});

test('different keys at once still make one order', async () => {
  await addToBag(
    deal.borrower,
    await listPiece(deal.lender, { price7Cents: 2300 }),
  );
  const replies = await atOnce(8, () =>
    pay(deal.borrower, { paidCents: 2530 }),
  );

  expect(tally(replies)).toEqual({ 201: 1, 409: 7 });
  expect((await chargesOf(2530)).authorised).toBe(1);
});

describe('a crash between the authorisation and our commit', () => {
  async function crashWhilePaying(price7Cents, paidCents) {
    await addToBag(
      deal.borrower,
      await listPiece(deal.lender, { price7Cents }),
    );
    jest
      .spyOn(club.service(RentalWriter), 'request')
      .mockRejectedValueOnce(new Error('Connection terminated'));
    await pay(deal.borrower, { paidCents }, 'key').expect(503);
  }

  test('a retry takes up the same authorisation', async () => {
    await crashWhilePaying(2400, 2640);
    await pay(deal.borrower, { paidCents: 2640 }, 'key').expect(201);
    club.wait(10 * 60_000);
    await sweep();
    expect(await chargesOf(2640)).toEqual({ authorised: 1 });
  });

  test('with no retry, the sweep voids it', async () => {
    await crashWhilePaying(2500, 2750);
    club.wait(5 * 60_000);
    await sweep();
    expect(await chargesOf(2750)).toEqual({ voided: 1 });
    await pay(deal.borrower, { paidCents: 2750 }, 'key').expect(409);
  });
});

test('a piece that is no longer available leaves the bag with a notice', async () => {
  const [paused, late] = await atOnce(2, () => listPiece(deal.lender));
  await add();
  await addToBag(deal.borrower, paused);
  await addToBag(deal.borrower, late, { startDate: '2027-03-05' });
  await rentalAt('accepted', { ...deal, borrower: await club.newMember() });
  await deal.lender.patch(`/listings/${paused.id}`, { status: 'paused' });
  club.wait(DAY);

  await pay(deal.borrower, { paidCents: 16_500 }).expect(409);
  const { lines, notices } = await deal.borrower.read('/bag');
  expect(lines).toEqual([]);
  expect(notices.map(({ notice }) => notice)).toEqual([
    expect.stringContaining('dates are taken'),
    expect.stringContaining('no longer available'),
    expect.stringContaining('earliest start is 6 March 2027'),
  ]);
});

test('the lender sees the address only once she accepts, and the rental keeps its terms', async () => {
  const rental = await requestRental(deal.borrower, deal.listing);
  const path = `/listings/${deal.listing.id}`;
  expect((await deal.lender.read(`/rentals/${rental.id}`)).address).toBeNull();
  expect(
    JSON.stringify(await deal.lender.read('/rentals', { role: 'lender' })),
  ).not.toContain('Example Street');

  await deal.lender.delete(path).expect(409);
  await deal.lender
    .patch(path, { title: 'Renamed', price7Cents: 7000, status: 'paused' })
    .expect(200);
  expect((await takeStep(deal.lender, rental, 'accept')).body).toMatchObject({
    address: ADDRESS,
    title: 'Silk slip dress',
    priceCents: 5000,
  });
  await takeStep(deal.lender, rental, 'cancel').expect(200);
  await deal.lender.delete(path).expect(204);
});

test("her bag offers the address that she last gave, and no one else's", async () => {
  const offered = async (member) => (await member.read('/bag')).lastAddress;
  await add();
  expect(await offered(deal.borrower)).toBeNull();
  await checkOut(deal.borrower);
  await add({ startDate: '2027-05-01' });
  expect(await offered(deal.borrower)).toBe(ADDRESS);
  await pay(deal.borrower, { paidCents: 5500, address: '2 New Road' }).expect(
    201,
  );
  await requestRental(deal.borrower, deal.listing, {
    startDate: '2027-06-01',
    delivery: 'local',
  });
  await add({ startDate: '2027-07-01' });
  expect(await offered(deal.borrower)).toBe('2 New Road');

  await addToBag(deal.lender, await listPiece(deal.borrower));
  expect(await offered(deal.lender)).toBeNull();
});

test('two rentals clash unless three clear days lie between them', async () => {
  const rental = fc.tuple(fc.nat(60), fc.constantFrom(7, 14));
  const spanAt = ([offset, days]) => {
    const from = addDays('2028-02-01', offset);
    return { from, to: lastDayOf(from, days) };
  };
  await fc.assert(
    fc.asyncProperty(rental, rental, async (a, b) => {
      const { from, to } = spanAt(a);
      const [{ clashes }] = await club.db.$queryRaw`
        SELECT ${clashesWith(spanAt(b))} AS clashes
        FROM (SELECT ${from}::date AS "startDate", ${to}::date AS "endDate") stored`;
      const clearDays = Math.max(b[0] - a[0] - a[1], a[0] - b[0] - b[1]);
      expect(clashes).toBe(clearDays < 3);
    }),
    { numRuns: 1000 },
  );
});
