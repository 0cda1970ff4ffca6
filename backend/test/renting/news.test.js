import { DAY, HOUR } from '../support/club.js';
import { rentalAt } from '../support/market.js';
import { useMarket } from './support.js';

const { club, deal, latest } = useMarket();
const see = (member, { id, version }) =>
  member.send(`/rentals/${id}/seen`, { version });
const badges = async () => [
  (await deal.borrower.read('/badges')).borrowing,
  (await deal.lender.read('/badges')).lending,
];

test('a request that lapsed while both were away waits for each to see it', async () => {
  const rental = await rentalAt('requested', deal);
  expect(await badges()).toEqual([0, 1]);
  club.wait(7 * DAY);

  expect(await badges()).toEqual([1, 1]);
  expect(await deal.borrower.readAll('/rentals')).toMatchObject([
    { isUnseen: true, endedBy: 'timeout', next: null },
  ]);
  await see(deal.borrower, rental);
  expect(await badges()).toEqual([1, 1]);
  await see(deal.borrower, await latest(rental));
  expect(await badges()).toEqual([0, 1]);
  await club.admin
    .post(`/rentals/${rental.id}/seen`, { version: 9 })
    .expect(404);
});

test('open rentals come first by their next day, then ended ones from the latest', async () => {
  const at = (status, startDate) =>
    rentalAt(status, { ...deal, listing: null, delivery: 'local', startDate });
  await at('accepted', '2027-03-02');
  await at('completed', '2027-03-02');
  await at('received', '2027-03-02');
  club.wait(HOUR);
  await at('cancelled', '2027-03-20');
  await at('requested', '2027-03-20');

  const listed = await deal.lender.readAll('/rentals', {
    role: 'lender',
    limit: 2,
  });
  expect(listed.map(({ status, next }) => next ?? status)).toEqual([
    { step: 'ship', by: 'lender', day: '2027-03-02' },
    { step: 'accept', by: 'lender', day: '2027-03-03' },
    { step: 'return', by: 'borrower', day: '2027-03-08' },
    'cancelled',
    'completed',
  ]);
});

test("a request unanswered for 24 hours needs attention, with its lender's email", async () => {
  const { id } = await rentalAt('requested', deal);
  const flagged = async () =>
    (await club.admin.readAll('/admin/rentals', { needsAttention: true })).find(
      (rental) => rental.id === id,
    );
  club.wait(DAY - 1);
  expect(await flagged()).toBeUndefined();
  club.wait(1);
  expect(await flagged()).toMatchObject({
    isUnanswered: true,
    lenderEmail: deal.lender.user.email,
  });
  expect((await deal.borrower.get('/rentals')).text).not.toContain(
    deal.lender.user.email,
  );
});

test('an admin finds a rental by the title on its card', async () => {
  const retitle = (title) =>
    deal.lender.patch(`/listings/${deal.listing.id}`, { title }).expect(200);
  await retitle('Opera cape');
  const { id } = await rentalAt('requested', deal);
  await retitle('Evening wrap');
  expect(
    await club.admin.readAll('/admin/rentals', { q: 'opera CAPE' }),
  ).toMatchObject([{ id }]);
});
