import { jest } from '@jest/globals';
import { Logger } from '@nestjs/common';
import { PaymentRefused } from '../../src/payments/payment-provider.js';
import { StepTakingService } from '../../src/rentals/step-taking.service.js';
import { DAY, HOUR } from '../support/club.js';
import {
  inDays,
  newPhoto,
  rentalAt,
  requestRental,
  takeStep,
} from '../support/market.js';
import { atOnce, tally } from '../support/visitor.js';
import { useMarket } from './support.js';

const {
  club,
  deal,
  balanceOf,
  chargeFor,
  giveCredits,
  latest,
  provider,
  sweep,
} = useMarket();
const decide = ({ claim }, verdict, body) =>
  club.admin.post(`/admin/claims/${claim.id}/${verdict}`, body);
const outcomeOf = async (rental) => [
  (await latest(rental)).status,
  (await chargeFor(rental)).status,
];

async function withCredits(status) {
  await giveCredits(deal.borrower, 1000);
  return rentalAt(status, { ...deal, creditsCents: 1000 });
}

test('acceptance check 7: 48 hours without an answer declines and voids', async () => {
  const rental = await withCredits('requested');
  club.wait(48 * HOUR - 1);
  expect(await outcomeOf(rental)).toEqual(['requested', 'authorised']);
  club.wait(1);
  expect(await balanceOf(deal.borrower)).toBe(1000);
  expect(await outcomeOf(rental)).toEqual(['declined', 'voided']);
  await takeStep(deal.lender, rental, 'accept').expect(409);
});

test('a request also lapses once its start date has passed', async () => {
  const rental = await rentalAt('requested', {
    ...deal,
    delivery: 'local',
    startDate: '2027-03-02',
  });
  club.setTime('2027-03-02T23:59:59.999Z');
  expect((await latest(rental)).status).toBe('requested');
  club.wait(1);
  await sweep();
  expect((await chargeFor(rental)).status).toBe('voided');
});

test('acceptance check 8: a claim opens at 20 hours, and is gone at 25', async () => {
  const [early, onTheDot, late] = [
    await rentalAt('received', deal),
    await rentalAt('received', { ...deal, listing: null }),
    await rentalAt('received', { ...deal, listing: null }),
  ];
  const claim = { reason: 'notAsDescribed', returnMethod: 'shipping' };

  club.wait(20 * HOUR);
  await takeStep(deal.borrower, early, 'claim', claim).expect(422);
  const { body } = await takeStep(deal.borrower, early, 'claim', {
    ...claim,
    proof: await newPhoto(deal.borrower),
  });
  expect(body.status).toBe('open');
  club.wait(4 * HOUR);
  await takeStep(deal.borrower, onTheDot, 'claim').expect(201);
  club.wait(1);
  await takeStep(deal.borrower, late, 'claim').expect(409);
  club.wait(HOUR);
  expect((await latest(late)).actions).toEqual(['return', 'problem']);
});

test('acceptance check 9: approval, however often, refunds once and earns the lender nothing', async () => {
  const rental = await withCredits('claimed');
  expect(await club.admin.readAll('/admin/claims')).toContainEqual(
    expect.objectContaining({ rentalId: rental.id }),
  );

  expect(tally(await atOnce(10, () => decide(rental, 'approve')))).toEqual({
    200: 1,
    409: 9,
  });
  expect(await outcomeOf(rental)).toEqual(['refunded', 'refunded']);
  expect([
    await balanceOf(deal.borrower),
    await balanceOf(deal.lender),
  ]).toEqual([1000, 0]);
});

test('an open claim is approved at 72 hours', async () => {
  const rental = await rentalAt('claimed', deal);
  club.wait(72 * HOUR - 1);
  expect((await latest(rental)).claim.status).toBe('open');
  club.wait(1);
  await decide(rental, 'reject', { reason: 'Too late' }).expect(409);
  expect(await latest(rental)).toMatchObject({
    status: 'refunded',
    claim: { status: 'approved', decidedBy: null },
  });
});

test('a rejection needs a reason and another admin, and completes five days later', async () => {
  const own = await rentalAt('claimed', {
    lender: club.admin,
    borrower: deal.borrower,
  });
  const second = await club.newMember();
  await club.admin.send(`/admin/members/${second.id}/promote`);
  await decide(own, 'approve').expect(403);
  await club.admin.send(`/admin/members/${second.id}/demote`);
  await decide(own, 'approve').expect(200);
  const rental = await rentalAt('claimed', deal);
  await decide(rental, 'reject', {}).expect(422);
  await decide(rental, 'reject', { reason: 'Worn' }).expect(200);

  club.wait(5 * DAY - 1);
  expect(await latest(rental)).toMatchObject({
    status: 'returned',
    claim: { rejectionReason: 'Worn' },
  });
  club.wait(1);
  expect((await deal.lender.read('/credits')).balanceCents).toBe(4250);
});

test('acceptance check 10: confirming the return, however often, earns 4,250 once', async () => {
  const rental = await rentalAt('returned', deal);
  expect(
    tally(await atOnce(10, () => takeStep(deal.lender, rental, 'confirm'))),
  ).toEqual({ 200: 1, 409: 9 });
  expect(await deal.lender.read('/credits')).toMatchObject({
    balanceCents: 4250,
    items: [{ kind: 'earning', amountCents: 4250, rentalId: rental.id }],
  });
});

test('20 simultaneous accepts of overlapping requests make one booking', async () => {
  const requests = await atOnce(20, async (n) =>
    requestRental(await club.newMember(), deal.listing, {
      startDate: inDays(10 + (n % 5)),
    }),
  );
  const replies = await atOnce(20, (n) =>
    takeStep(deal.lender, requests[n], 'accept'),
  );

  expect(tally(replies)).toEqual({ 200: 1, 409: 19 });
  expect(
    tally(await deal.lender.readAll('/rentals', { role: 'lender' })),
  ).toEqual({ accepted: 1, declined: 19 });
  expect(tally(await Promise.all(requests.map(chargeFor)))).toEqual({
    captured: 1,
    voided: 19,
  });
});

test('a cancellation racing the time-out returns credits once', async () => {
  const rental = await withCredits('requested');
  const timeOut = () =>
    club.service(StepTakingService).settleDeadline(rental.id);
  club.wait(48 * HOUR - 1);
  const cancelling = atOnce(5, () => takeStep(deal.borrower, rental, 'cancel'));
  await deal.borrower.get('/health');
  club.wait(1);
  await Promise.all([cancelling, atOnce(5, timeOut), sweep()]);

  expect(await deal.borrower.read('/credits')).toMatchObject({
    balanceCents: 1000,
    items: { length: 3 },
  });
  expect((await chargeFor(rental)).status).toBe('voided');
});

test('cancelling an accepted rental refunds everything, the fee included', async () => {
  const rental = await withCredits('accepted');
  await takeStep(deal.borrower, rental, 'cancel').expect(200);
  expect(await chargeFor(rental)).toMatchObject({
    status: 'refunded',
    amountCents: 4500,
  });
  expect(await balanceOf(deal.borrower)).toBe(1000);
});

describe('when the provider fails', () => {
  beforeEach(() =>
    jest.spyOn(Logger.prototype, 'error').mockImplementation(() => {}),
  );

  test('a refused capture declines the request, and spares its rival', async () => {
    const rental = await rentalAt('requested', deal);
    const rival = await requestRental(await club.newMember(), deal.listing);
    jest
      .spyOn(provider(), 'capture')
      .mockRejectedValueOnce(new PaymentRefused('Card expired'));

    await takeStep(deal.lender, rental, 'accept').expect(409);
    expect(await outcomeOf(rental)).toEqual(['declined', 'voided']);
    await takeStep(deal.lender, rival, 'accept').expect(200);
  });

  test('a failed void is retried by the sweep', async () => {
    jest
      .spyOn(provider(), 'void')
      .mockRejectedValueOnce(new Error('Timed out'));
    const rental = await rentalAt('cancelled', deal);
    expect((await chargeFor(rental)).status).toBe('authorised');
    await sweep();
    expect((await chargeFor(rental)).status).toBe('voided');
  });

  test('an acceptance cut short is finished by the sweep, and cannot ship before', async () => {
    const rental = await rentalAt('requested', deal);
    jest
      .spyOn(club.service(StepTakingService), 'finishAccepting')
      .mockRejectedValueOnce(new Error('Connection terminated'));
    await takeStep(deal.lender, rental, 'accept').expect(503);
    await takeStep(deal.lender, rental, 'ship').expect(409);

    await sweep();
    expect(await outcomeOf(rental)).toEqual(['accepted', 'captured']);
    await takeStep(deal.lender, rental, 'ship').expect(200);
  });

  test('the local provider refuses impossible steps, and repeats possible ones', async () => {
    const reference = await provider().authorise({
      amountCents: 100,
      idempotencyKey: 'a',
    });
    const step = (name, idempotencyKey = name) =>
      provider()[name]({ reference, idempotencyKey });

    await expect(step('refund')).rejects.toThrow(PaymentRefused);
    await step('void');
    await step('void');
    await expect(step('void', 'another key')).rejects.toThrow(PaymentRefused);
    await expect(step('capture')).rejects.toThrow('voided cannot be captured');
  });
});

test("a provider that hangs holds up no one, and another's deadline frees her dates at once", async () => {
  const requested = await withCredits('requested');
  const claimed = await rentalAt('claimed', { ...deal, listing: null });
  const bystander = await club.newMember();
  let answer;
  const hanging = new Promise((resolve) => (answer = resolve));
  for (const step of ['void', 'refund']) {
    const real = provider()[step].bind(provider());
    jest
      .spyOn(provider(), step)
      .mockImplementation((call) => hanging.then(() => real(call)));
  }
  club.wait(72 * HOUR);

  await club.visitor().get('/health').expect(204);
  expect(
    (await bystander.read(`/listings/${claimed.listingId}`)).bookedDates,
  ).toEqual([]);
  expect(await balanceOf(deal.borrower)).toBe(1000);
  expect(await outcomeOf(requested)).toEqual(['declined', 'authorised']);
  answer();
  await sweep();
  expect(await outcomeOf(requested)).toEqual(['declined', 'voided']);
});
