import fc from 'fast-check';
import { UNENDED_STATUSES } from '../../src/rules/statuses.js';
import { DAY, HOUR } from '../support/club.js';
import { listPiece, rentalAt, takeStep } from '../support/market.js';
import { atOnce, bodyOf } from '../support/visitor.js';
import { useMarket } from './support.js';

const { club, deal, latest, balanceOf, chargeFor } = useMarket();
const MARCH_10_TO_16 = { startDate: '2027-03-10' };
const at = (status, terms) =>
  rentalAt(status, { ...deal, ...MARCH_10_TO_16, ...terms });
const rule = ({ id }, step) =>
  club.admin.post(`/admin/rentals/${id}/${step}`, { reason: 'Because' });
const needsAttention = async ({ id }) =>
  (await club.admin.readAll('/admin/rentals', { needsAttention: true })).some(
    (rental) => rental.id === id,
  );

test('a parcel that never came: the lender must wait five days, and a problem leads to a refund', async () => {
  const rental = await at('shipped');
  club.setTime('2027-03-17T12:00:00Z');
  await takeStep(deal.borrower, rental, 'receive').expect(409);
  expect((await takeStep(deal.lender, rental, 'confirm')).body.status).toBe(
    'returned',
  );
  await takeStep(deal.lender, rental, 'confirm').expect(409);
  await takeStep(deal.borrower, rental, 'problem').expect(200);
  club.wait(30 * DAY);

  expect([await balanceOf(deal.lender), await needsAttention(rental)]).toEqual([
    0,
    true,
  ]);
  await rule(rental, 'refund').expect(200);
  expect(await latest(rental)).toMatchObject({
    status: 'refunded',
    ruling: 'Because',
    hasProblem: false,
  });
  expect((await chargeFor(rental)).status).toBe('refunded');
});

test('a dismissed problem starts the five days again', async () => {
  const rental = await at('returned');
  await takeStep(deal.lender, rental, 'problem').expect(200);
  await takeStep(deal.lender, rental, 'confirm').expect(409);
  club.wait(9 * DAY);
  await rule(rental, 'dismiss').expect(200);
  club.wait(5 * DAY - 1);
  expect(await balanceOf(deal.lender)).toBe(0);
  club.wait(1);
  expect(await balanceOf(deal.lender)).toBe(4250);
});

test('a piece is sent from 14 days before its start, and one never sent is refunded', async () => {
  const rental = await at('accepted', { startDate: '2027-03-20' });
  club.setTime('2027-03-05T23:59:59Z');
  expect(
    (await takeStep(deal.lender, rental, 'ship').expect(409)).body.message,
  ).toContain('6 March 2027');
  club.wait(1000);
  expect((await deal.lender.read(`/rentals/${rental.id}`)).actions).toContain(
    'ship',
  );

  club.setTime('2027-03-27T00:00:00Z');
  await takeStep(deal.lender, rental, 'ship').expect(409);
  expect(await latest(rental)).toMatchObject({
    status: 'cancelled',
    endedBy: 'timeout',
    paymentStatus: 'refunded',
  });
});

test('a late parcel leaves her 24 hours, which a problem does not take away', async () => {
  const rental = await at('accepted');
  await takeStep(deal.lender, rental, 'ship', {
    tracking: 'OUT',
    returnAddress: '2 Lender Lane',
  });
  club.setTime('2027-03-16T23:00:00Z');
  expect(
    (await takeStep(deal.borrower, rental, 'receive')).body.returnAddress,
  ).toBe('2 Lender Lane');
  club.wait(2 * HOUR);
  await takeStep(deal.lender, rental, 'confirm').expect(409);
  await takeStep(deal.lender, rental, 'problem').expect(200);
  await takeStep(deal.borrower, rental, 'claim').expect(201);
  await rule(rental, 'refund').expect(200);
  expect((await latest(rental)).claim.status).toBe('approved');
});

async function takeDown() {
  await deal.borrower.send(`/listings/${deal.listing.id}/report`, {
    reason: 'Fake',
  });
  const [{ id }] = await club.admin.readAll('/admin/reports');
  await club.admin.send(`/admin/reports/${id}/take-down`, {
    reason: 'Not genuine',
  });
}

test.each([
  [
    'suspending the borrower',
    () => club.admin.send(`/admin/members/${deal.borrower.id}/suspend`),
  ],
  [
    'suspending the lender',
    () => club.admin.send(`/admin/members/${deal.lender.id}/suspend`),
  ],
  ['a take-down', takeDown],
])(
  '%s declines a request, and marks a running rental',
  async (_, interrupt) => {
    const [running, asked] = [
      await at('shipped'),
      await at('requested', { startDate: '2027-04-10' }),
    ];
    await interrupt();

    expect(await club.admin.read(`/rentals/${asked.id}`)).toMatchObject({
      status: 'declined',
      endedBy: 'club',
      paymentStatus: 'voided',
    });
    expect(await needsAttention(running)).toBe(true);
  },
);

test('the lender is told of rivals, they are told why, and an admin finds them by name or piece', async () => {
  const listing = await listPiece(deal.lender, { title: 'Zebra cape' });
  const [rental, rival] = [
    await at('requested', { listing }),
    await at('requested', { listing, borrower: club.admin }),
  ];
  expect((await deal.lender.read(`/rentals/${rental.id}`)).rivalCount).toBe(1);
  await takeStep(deal.lender, rental, 'accept');

  expect((await club.admin.read(`/rentals/${rival.id}`)).endedBy).toBe(
    'booking',
  );
  expect(
    await club.admin.readAll('/admin/rentals', { q: 'zebra' }),
  ).toHaveLength(2);
  expect(
    await club.admin.readAll('/admin/rentals', { q: deal.borrower.user.email }),
  ).toMatchObject([{ id: rental.id }]);
});

test('from any state, with members silent or suspended, a rental ends or needs attention', async () => {
  const move = fc.record({ kind: fc.nat(9), choice: fc.nat(99) });
  const silence = fc.constantFrom('lender', 'borrower', null);
  const reached = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.array(move, { maxLength: 9 })),
      silence,
      async (moves, suspended) => {
        club.setTime('2027-03-01T12:00:00Z');
        const [lender, borrower] = await atOnce(2, () => club.newMember());
        const sides = { lender, borrower };
        const rental = await rentalAt('requested', {
          ...sides,
          ...MARCH_10_TO_16,
        });
        const path = `/rentals/${rental.id}`;
        for (const { kind, choice } of moves) {
          const offered = [];
          for (const member of [lender, borrower]) {
            offered.push(
              ...(await member.read(path)).actions.map((step) => [
                member,
                step,
              ]),
            );
          }
          // Mostly onwards, so that the later states are reached.
          const onwards = offered.filter(
            ([, step]) =>
              kind < 3 || !['decline', 'cancel', 'problem'].includes(step),
          );
          const [member, step] = onwards[choice % onwards.length] ?? [];
          if (kind === 0) club.wait([1, 4, 17][choice % 3] * DAY);
          else if (kind === 1) await rule(rental, 'dismiss');
          else if (step) await bodyOf(takeStep(member, rental, step));
        }
        reached.add((await club.admin.read(path)).status);
        if (suspended)
          await club.admin.send(
            `/admin/members/${sides[suspended].id}/suspend`,
          );
        club.wait(30 * DAY);

        const { status, rulings } = await club.admin.read(path);
        if (!UNENDED_STATUSES.includes(status)) return;
        expect([status, await needsAttention(rental), rulings[0]]).toEqual([
          status,
          true,
          'refund',
        ]);
      },
    ),
    { numRuns: 60 },
  );
  expect([...reached]).toEqual(expect.arrayContaining(UNENDED_STATUSES));
});
