import { HOUR } from '../support/club.js';
import { rentalAt, takeStep } from '../support/market.js';
import { PASSWORD } from '../support/visitor.js';
import { useMarket } from './support.js';

const { club, deal, latest } = useMarket();
const report = (member, rental, note) =>
  takeStep(member, rental, 'problem', { note });
const rule = ({ id }, ruling) =>
  club.admin.send(`/admin/rentals/${id}/${ruling}`, { reason: 'Settled' });
const reject = ({ claim }, sentBack) =>
  club.admin.post(`/admin/claims/${claim.id}/reject`, {
    reason: 'No parcel',
    sentBack,
  });
const pieceStatus = async () =>
  (await deal.lender.read(`/listings/${deal.listing.id}`)).status;

async function twoInARow(firstStatus) {
  const borrower = await club.newMember();
  const next = await rentalAt('accepted', {
    ...deal,
    borrower,
    startDate: '2027-03-15',
  });
  const first = await rentalAt(firstStatus, {
    ...deal,
    startDate: '2027-03-04',
  });
  return {
    first,
    next,
    asNextSees: () => borrower.read(`/rentals/${next.id}`),
  };
}

test('a piece is not sent to one member while another has it, and the next sees that it is late', async () => {
  const { first, next, asNextSees } = await twoInARow('received');
  const { body } = await takeStep(deal.lender, next, 'ship').expect(409);
  expect(body.message).toMatch(/Another member has/);
  expect((await deal.lender.read(`/rentals/${next.id}`)).actions).not.toContain(
    'ship',
  );
  expect(await asNextSees()).toMatchObject({
    isPieceAway: true,
    isPieceOverdue: false,
  });

  club.setTime('2027-03-11T12:00:00Z');
  expect((await asNextSees()).isPieceOverdue).toBe(true);
  await takeStep(deal.borrower, first, 'return').expect(200);
  await takeStep(deal.lender, next, 'ship').expect(200);
});

test('a piece is not sent early across the days of an earlier booking', async () => {
  const { first, next, asNextSees } = await twoInARow('accepted');
  const { body } = await takeStep(deal.lender, next, 'ship').expect(409);
  expect(body.message).toMatch(/booked this piece first/);
  expect((await asNextSees()).isBookedEarlier).toBe(true);
  expect((await deal.lender.read(`/rentals/${first.id}`)).actions).toContain(
    'ship',
  );

  await takeStep(deal.lender, first, 'cancel').expect(200);
  await takeStep(deal.lender, next, 'ship').expect(200);
});

test('an earlier booking that was never sent holds up nothing after its end date', async () => {
  const { first, next } = await twoInARow('accepted');
  await report(deal.borrower, first, 'I am away').expect(200);
  club.setTime('2027-03-11T12:00:00Z');
  await takeStep(deal.lender, next, 'ship').expect(200);
});

test('nothing is sent to a suspended borrower', async () => {
  const rental = await rentalAt('accepted', deal);
  await club.admin.send(`/admin/members/${deal.borrower.id}/suspend`);
  await takeStep(deal.lender, rental, 'ship').expect(409);
});

test.each([
  ['refund', 'shipped', 'paused'],
  ['complete', 'received', 'paused'],
  ['refund', 'accepted', 'active'],
  ['complete', 'returned', 'active'],
])(
  'an admin’s %s of a rental that is %s leaves the piece %s',
  async (ruling, status, expected) => {
    const { pausedPiece } = await rule(await rentalAt(status, deal), ruling);
    expect([await pieceStatus(), pausedPiece]).toEqual([
      expected,
      expected === 'paused',
    ]);
  },
);

test('both report at once, the admin reads both, and each goes with its writer', async () => {
  const rental = await rentalAt('shipped', deal);
  await Promise.all([
    report(deal.lender, rental, 'Silent').expect(200),
    report(deal.borrower, rental, 'Lost').expect(200),
  ]);
  await report(deal.lender, rental, 'Again').expect(409);
  const notes = async () =>
    (await club.admin.read(`/rentals/${rental.id}`)).problems
      .map(({ by, note }) => `${by}: ${note}`)
      .sort();
  expect(await notes()).toEqual(['borrower: Lost', 'lender: Silent']);

  await rule(rental, 'refund');
  await deal.borrower.send('/me/delete', { currentPassword: PASSWORD });
  expect(await notes()).toEqual(['lender: Silent']);
});

test("the lender's answer stands beside the claim, whose 72 hours still run", async () => {
  const rental = await rentalAt('claimed', deal);
  club.wait(71 * HOUR);
  await report(deal.lender, rental, 'Nothing came').expect(200);
  expect(
    (await club.admin.readAll('/admin/claims')).at(-1).rental.problems,
  ).toMatchObject([{ by: 'lender', note: 'Nothing came' }]);
  club.wait(HOUR);
  expect((await latest(rental)).status).toBe('refunded');
});

test('a claim rejected as unsent leaves her to return the piece, with no second claim', async () => {
  const rental = await rentalAt('claimed', deal);
  await report(deal.lender, rental, 'Nothing came');
  expect((await reject(rental, false).expect(200)).body.status).toBe(
    'rejected',
  );

  expect(await latest(rental)).toMatchObject({
    status: 'received',
    hasProblem: false,
    actions: ['return', 'problem'],
  });
  await takeStep(deal.borrower, rental, 'claim').expect(409);
});

test('a piece that has gone on to another member was sent back', async () => {
  const { first, next } = await twoInARow('claimed');
  await takeStep(deal.lender, next, 'ship').expect(200);
  await reject(first, false).expect(409);
  await reject(first, true).expect(200);
});

test('while another admin is active, she is offered no ruling, claim or report of her own', async () => {
  const { lender, borrower, listing } = deal;
  await club.admin.send(`/admin/members/${lender.id}/promote`);
  const { id } = await rentalAt('claimed', deal);
  await borrower.send(`/listings/${listing.id}/report`, { reason: 'Fake' });
  const offeredTo = async (admin) => [
    (await admin.read(`/rentals/${id}`)).rulings.length > 0,
    !(await admin.readAll('/admin/claims')).at(-1).isForAnotherAdmin,
    !(await admin.readAll('/admin/reports')).at(-1).isForAnotherAdmin,
  ];

  expect(await offeredTo(lender)).toEqual([false, false, false]);
  expect(await offeredTo(club.admin)).toEqual([true, true, true]);
  const [filed] = await lender.readAll('/admin/reports');
  await lender.post(`/admin/reports/${filed.id}/dismiss`).expect(403);
});
