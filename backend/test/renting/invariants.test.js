import { jest } from '@jest/globals';
import { Logger } from '@nestjs/common';
import { intersectionBy } from 'es-toolkit/array';
import fc from 'fast-check';
import { PaymentRefused } from '../../src/payments/payment-provider.js';
import { RULINGS } from '../../src/rentals/transition-table.js';
import { HOUR } from '../support/club.js';
import {
  addToBag,
  BORROWER_STEPS,
  checkOut,
  inDays,
  listPiece,
  takeStep,
} from '../support/market.js';
import { atOnce } from '../support/visitor.js';
import {
  expectDaysOffKept,
  expectOneHolderEach,
  expectSearchCalendarAndBagAgree,
} from './calendar-checks.js';
import { useMarket } from './support.js';

const { club, giveCredits, provider, sweep } = useMarket();

const VIOLATIONS = {
  'overlapping bookings': `
    SELECT a.id FROM rentals a JOIN rentals b ON a."listingId" = b."listingId" AND a.id < b.id
    WHERE ARRAY[a.status, b.status] <@ '{accepted,shipped,received,claimed,returned}'
      AND a."startDate" <= b."endDate" + 3 AND b."startDate" <= a."endDate" + 3`,
  'a balance that is negative or not its ledger': `
    SELECT id FROM users u WHERE "creditCents" < 0 OR "creditCents" <>
      (SELECT coalesce(sum("amountCents"), 0) FROM credit_entries WHERE "userId" = u.id)`,
  'credits that do not match their rental': `
    SELECT id FROM rentals r
    WHERE (SELECT coalesce(sum("amountCents"), 0) FROM credit_entries WHERE "rentalId" = r.id) <> CASE
      WHEN status IN ('declined', 'cancelled', 'refunded') THEN 0
      WHEN status = 'completed' THEN round("priceCents" * 0.85) - "creditsUsedCents"
      ELSE -"creditsUsedCents" END`,
  'money held by the provider that does not match a rental': `
    SELECT c.reference FROM (SELECT * FROM local_charges WHERE status IN ('authorised', 'captured')) c
    FULL JOIN (
      SELECT p."providerRef", r."paidCents",
        CASE r.status WHEN 'requested' THEN 'authorised' ELSE 'captured' END AS expected
      FROM rentals r LEFT JOIN payments p ON p.id = r."paymentId"
      WHERE r."paidCents" > 0 AND r.status NOT IN ('declined', 'cancelled', 'refunded')
    ) r ON r."providerRef" = c.reference
    WHERE (c."amountCents", c.status) IS DISTINCT FROM (r."paidCents", r.expected)`,
  "a payment whose status is not the provider's": `
    SELECT p.id FROM payments p LEFT JOIN local_charges c ON c."authorisationKey" = p.id || ':authorise'
    WHERE p.status IS DISTINCT FROM c.status`,
};

/** Makes the provider fail as `faults` says, one entry a call. */
function sabotage(faults) {
  for (const step of ['authorise', 'capture', 'void', 'refund']) {
    const real = provider()[step].bind(provider());
    jest.spyOn(provider(), step).mockImplementation(async (request) => {
      const fault = faults.shift();
      if (fault === 'unreachable') throw new Error('Timed out');
      if (fault === 'refuses' && step === 'capture')
        throw new PaymentRefused('No');
      const answer = await real(request);
      if (fault === 'answer lost') throw new Error('Timed out');
      return answer;
    });
  }
}

const oneOf = (items, n) => items[n % items.length];

const NEXT_STEPS = {
  requested: ['accept'],
  accepted: ['ship'],
  shipped: ['receive'],
  received: ['return', 'claim'],
  returned: ['confirm'],
};
const UNDER_WAY = Object.keys(NEXT_STEPS);
const ANY_STEP = [
  'decline',
  'cancel',
  'cancel',
  'problem',
  'problem',
  ...Object.values(NEXT_STEPS).flat(),
];

const MOVES = {
  async rent(member, n, { pieces }) {
    await addToBag(member, oneOf(pieces, n), {
      startDate: inDays(3 + (n % 23)),
      periodDays: oneOf([7, 14], n >> 3),
    });
    return checkOut(member, oneOf([0, 700, 99_999], n >> 5));
  },
  async step(_, n, { members }) {
    const where = {
      lenderId: { in: members.map(({ id }) => id) },
      status: { in: UNDER_WAY },
    };
    const rental = oneOf(
      await club.db.rental.findMany({ where, orderBy: { id: 'asc' } }),
      n,
    );
    if (!rental) return null;
    // Mostly the next step, so that rentals reach the later statuses.
    const step =
      n % 7
        ? oneOf(NEXT_STEPS[rental.status], n >> 3)
        : oneOf(ANY_STEP, n >> 3);
    const actorId = BORROWER_STEPS.includes(step)
      ? rental.borrowerId
      : rental.lenderId;
    return takeStep(
      members.find(({ id }) => id === actorId),
      rental,
      step,
    );
  },
  async judge(_, n) {
    const claim = oneOf(await club.admin.readAll('/admin/claims'), n);
    return (
      claim &&
      club.admin.post(
        `/admin/claims/${claim.id}/${oneOf(['approve', 'reject'], n >> 2)}`,
        { reason: 'No' },
      )
    );
  },
  async rule(_, n) {
    const rental = oneOf(
      (await club.admin.read('/admin/rentals', { needsAttention: n % 2 === 0 }))
        .items,
      n >> 3,
    );
    return (
      rental &&
      club.admin.post(`/admin/rentals/${rental.id}/${oneOf(RULINGS, n >> 1)}`, {
        reason: 'So',
      })
    );
  },
  async cashOut(member, n) {
    const reply = await member.post('/payouts', {
      amountCents: 2000 + n,
      payoutEmail: 'a@example.com',
    });
    return reply.ok && n % 2
      ? club.admin.post(`/admin/payouts/${reply.body.id}/failed`)
      : reply;
  },
  async takeDaysOff(_, n, { members, pieces, daysOff }) {
    const { id, lenderId } = oneOf(pieces, n >> 2);
    const range = await members
      .find((member) => member.id === lenderId)
      .send('/days-off', {
        from: inDays(n % 31),
        to: inDays((n % 31) + (n % 3)),
        listingId: n % 4 ? id : undefined,
      });
    daysOff.push({ ...range, lenderId });
  },
  async removeDaysOff(member, n) {
    const range = oneOf(await member.readAll('/days-off'), n);
    return range && member.delete(`/days-off/${range.id}`);
  },
  wait: (_, n) => club.wait(oneOf([1, 5, 25, 49, 121], n) * HOUR),
  sweep,
};

/** Seventy rounds, each of up to three simultaneous moves. */
function scriptsOf(kinds) {
  const move = fc.tuple(fc.constantFrom(...kinds), fc.nat(2), fc.nat(999));
  const round = fc.array(move, { minLength: 1, maxLength: 3 });
  return fc.noBias(fc.array(round, { minLength: 70, maxLength: 70 }));
}

async function play(round, scene) {
  const replies = await Promise.all(
    round.map(([kind, who, n]) => MOVES[kind](scene.members[who], n, scene)),
  );
  expect(replies.map((reply) => reply?.status)).not.toContain(500);
}

test('random actions, clock jumps and provider failures never break the books', async () => {
  jest.spyOn(Logger.prototype, 'error').mockImplementation(() => {});
  const faults = [];
  sabotage(faults);
  const kinds = [
    ...Array(5).fill('rent'),
    ...Array(14).fill('step'),
    'judge',
    'rule',
    'rule',
    'cashOut',
    'wait',
    'sweep',
  ];
  const failures = fc.array(
    fc.constantFrom(
      ...Array(7).fill(null),
      'unreachable',
      'answer lost',
      'refuses',
    ),
    { minLength: 60 },
  );

  await fc.assert(
    fc.asyncProperty(
      scriptsOf(kinds),
      fc.noBias(failures),
      async (script, planned) => {
        const members = await atOnce(3, () => club.newMember());
        const pieces = await atOnce(6, (n) =>
          listPiece(members[n % 3], { price7Cents: [1010, 5000, 333][n >> 1] }),
        );
        await giveCredits(members[0], 6000);
        faults.push(...planned);
        for (const round of script) await play(round, { members, pieces });

        faults.length = 0;
        club.wait(HOUR);
        await sweep();
        for (const [violation, sql] of Object.entries(VIOLATIONS)) {
          expect([violation, await club.db.$queryRawUnsafe(sql)]).toEqual([
            violation,
            [],
          ]);
        }
      },
    ),
    { numRuns: 8, endOnFailure: true },
  );
  // The scripts must have gone deep enough to prove something.
  const endings = await club.db.rental.groupBy({ by: 'status' });
  expect(endings.map(({ status }) => status)).toEqual(
    expect.arrayContaining(['declined', 'cancelled', 'completed', 'refunded']),
  );
});

test('no piece is with two members or booked on its days off, and search, the calendar and the bag agree', async () => {
  const kinds = [
    ...Array(6).fill('rent'),
    ...Array(8).fill('step'),
    ...Array(2).fill('wait'),
    'takeDaysOff',
    'removeDaysOff',
    'judge',
  ];
  const answers = new Set();
  let rentalsInDaysOff = 0;

  await fc.assert(
    fc.asyncProperty(scriptsOf(kinds), async (script) => {
      const members = await atOnce(3, () => club.newMember());
      const pieces = await atOnce(3, (n) => listPiece(members[n % 2]));
      const daysOff = [];
      for (const [index, round] of script.entries()) {
        await play(round, { members, pieces, daysOff });
        await expectOneHolderEach(club.db);
        const kept = await club.db.daysOff.findMany({ select: { id: true } });
        await expectDaysOffKept(
          club.db,
          intersectionBy(daysOff, kept, ({ id }) => id),
        );
        if (index % 23 !== 22) continue;
        const agreed = await expectSearchCalendarAndBagAgree(
          members[2],
          oneOf(pieces, index),
        );
        for (const isFree of agreed) answers.add(isFree);
      }
      rentalsInDaysOff += daysOff.flatMap(({ rentals }) => rentals).length;
    }),
    { numRuns: 4, endOnFailure: true },
  );
  // Days must have been both free and taken, and days off must have met rentals.
  expect(answers.size).toBe(2);
  expect(rentalsInDaysOff).toBeGreaterThan(0);
});
