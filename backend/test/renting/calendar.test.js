import {
  addToBag,
  checkOut,
  listPiece,
  rentalAt,
  requestRental,
  takeStep,
} from '../support/market.js';
import { atOnce, PASSWORD } from '../support/visitor.js';
import { useMarket } from './support.js';

const { club, deal, latest } = useMarket();

const HOLIDAY = { from: '2027-03-12', to: '2027-03-14' };
const takeOff = (fields) =>
  deal.lender.post('/days-off', { ...HOLIDAY, ...fields });
const handover = (startDate) => ({ startDate, delivery: 'local' });
const add = (startDate, listing = deal.listing) =>
  addToBag(deal.borrower, listing, handover(startDate));

test("a piece's days off close that piece alone, with no buffer, until they are removed", async () => {
  const { body: range } = await takeOff({ listingId: deal.listing.id }).expect(
    201,
  );
  expect(
    (await deal.borrower.read(`/listings/${deal.listing.id}`)).bookedDates,
  ).toEqual([HOLIDAY]);
  for (const day of ['2027-03-06', '2027-03-14']) await add(day).expect(409);
  for (const day of ['2027-03-05', '2027-03-15']) {
    const { body: line } = await add(day).expect(201);
    await deal.borrower.delete(`/bag/${line.id}`);
  }
  await add('2027-03-12', await listPiece(deal.lender)).expect(201);

  await deal.borrower.delete(`/days-off/${range.id}`);
  expect(await deal.borrower.readAll('/days-off')).toEqual([]);
  expect(await deal.lender.readAll('/days-off')).toEqual([range]);
  await deal.lender.delete(`/days-off/${range.id}`).expect(204);
  await add('2027-03-12').expect(201);
});

test("her closet's days off show what falls in them: a rental stands, and a request waits", async () => {
  const { lender, borrower } = deal;
  const accepted = await rentalAt('accepted', { lender, borrower });
  const asked = await rentalAt('requested', { lender, borrower });
  await rentalAt('requested', { lender, borrower, startDate: '2027-03-15' });
  await add('2027-03-12').expect(201);

  const { body: range } = await takeOff();
  expect(range.rentals).toMatchObject([
    { id: accepted.id, status: 'accepted' },
    { id: asked.id, status: 'requested' },
  ]);
  expect((await checkOut(borrower)).status).toBe(409);
  await add('2027-03-12', await listPiece(lender)).expect(409);
  await takeStep(lender, accepted, 'ship').expect(200);
  await takeStep(lender, asked, 'accept').expect(409);
  await lender.delete(`/days-off/${range.id}`);
  await takeStep(lender, asked, 'accept').expect(200);
});

test('an acceptance that races days off is shown in them as accepted, or refused', async () => {
  const { lender, borrower } = deal;
  for (let round = 0; round < 6; round += 1) {
    const asked = await rentalAt('requested', { lender, borrower });
    const [acceptance, { body: range }] = await Promise.all([
      takeStep(lender, asked, 'accept'),
      takeOff({ listingId: round % 2 ? asked.listingId : undefined }),
    ]);
    expect([
      [200, 'accepted'],
      [409, 'requested'],
    ]).toContainEqual([
      acceptance.status,
      range.rentals.find(({ id }) => id === asked.id).status,
    ]);
    await lender.delete(`/days-off/${range.id}`);
  }
});

test('days off are listed once, soonest first, while they and their piece last', async () => {
  const other = await listPiece(deal.lender);
  const firstDays = async (query) =>
    (await deal.lender.readAll('/days-off', { limit: 1, ...query })).map(
      ({ from }) => from.slice(8),
    );
  await atOnce(3, () => takeOff().expect(201));
  await takeOff({ from: '2027-03-05', listingId: other.id });
  await takeOff({
    from: '2027-03-02',
    to: '2027-03-02',
    listingId: deal.listing.id,
  });
  expect(await firstDays()).toEqual(['02', '05', '12']);
  expect(await firstDays({ listingId: other.id })).toEqual(['05', '12']);

  await deal.lender.delete(`/listings/${other.id}`).expect(204);
  club.setTime('2027-03-03T12:00:00Z');
  expect(await firstDays()).toEqual(['12']);
  await deal.lender.send('/me/delete', { currentPassword: PASSWORD });
  expect(
    await club.db.daysOff.count({ where: { lenderId: deal.lender.id } }),
  ).toBe(0);
});

test("days that are backwards, past, too far off or on another's piece are refused", async () => {
  for (const [fields, name] of [
    [{ to: '2027-03-11' }, 'to'],
    [{ from: '2027-02-01', to: '2027-02-28' }, 'to'],
    [{ from: '2030-01-01', to: '2030-01-02' }, 'from'],
  ]) {
    const { body } = await takeOff(fields).expect(422);
    expect(Object.keys(body.fields)).toEqual([name]);
  }
  await takeOff({ listingId: (await listPiece(deal.borrower)).id }).expect(403);
});

test('an overdue piece is neither requested nor accepted, for any dates, until it is back', async () => {
  const rental = await rentalAt('received', deal);
  const other = await club.newMember();
  const page = () => other.read(`/listings/${deal.listing.id}`);
  club.setTime('2027-03-17T20:00:00Z');
  const asked = await requestRental(
    other,
    deal.listing,
    handover('2027-03-23'),
  );

  club.setTime('2027-03-19T12:00:00Z');
  await takeStep(deal.lender, asked, 'accept').expect(409);
  const { body } = await addToBag(
    other,
    deal.listing,
    handover('2027-09-01'),
  ).expect(409);
  expect(body.message).toMatch(/overdue.*until it is back/);
  expect(
    await other.readAll('/listings', {
      lenderId: deal.lender.id,
      from: '2027-09-01',
    }),
  ).toEqual([]);
  expect(await page()).toMatchObject({
    isOverdue: true,
    bookedDates: expect.arrayContaining([
      { from: '2027-02-26', to: '2028-03-31' },
    ]),
  });
  expect((await latest(rental)).isOverdue).toBe(true);
  expect(
    await club.admin.readAll('/admin/rentals', { needsAttention: true }),
  ).toContainEqual(expect.objectContaining({ id: rental.id }));

  await takeStep(deal.lender, rental, 'confirm').expect(200);
  expect((await page()).isOverdue).toBe(false);
  await takeStep(deal.lender, asked, 'accept').expect(200);
});

test('a piece is taken from the day it is sent', async () => {
  const rental = await rentalAt('accepted', {
    ...deal,
    ...handover('2027-03-15'),
  });
  const [early, late] = await atOnce(2, () => club.newMember());
  const asked = await requestRental(
    early,
    deal.listing,
    handover('2027-03-02'),
  );
  await takeStep(deal.lender, rental, 'ship').expect(200);
  await takeStep(deal.lender, asked, 'accept').expect(409);
  await addToBag(late, deal.listing, handover('2027-03-02')).expect(409);
});
