import { jest } from '@jest/globals';
import { Logger } from '@nestjs/common';
import {
  addToBag,
  checkOut,
  listPiece,
  pay,
  rentalAt,
  takeStep,
} from '../support/market.js';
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

const timedOut = () => Promise.reject(new Error('Timed out'));

const hangs = [];
afterEach(() => hangs.splice(0).forEach((end) => end()));

/** Each is given the real call, to make or not. */
const FAULTS = {
  fails() {
    throw new Error('No route to the provider');
  },
  'works, but its answer is lost': (call) => call().then(timedOut),
  hangs: () => new Promise((end) => hangs.push(end)).then(timedOut),
};

function spoilNext(step, fault) {
  const real = provider()[step].bind(provider());
  jest
    .spyOn(provider(), step)
    .mockImplementationOnce((request) => fault(() => real(request)));
}

/** Leaves the next call unanswered until the test makes it `fail`. */
function holdNext(step) {
  let fail;
  const released = new Promise((resolve) => (fail = resolve));
  const reached = new Promise((resolve) =>
    spoilNext(step, () => {
      resolve();
      return released.then(timedOut);
    }),
  );
  return { reached, fail };
}

const outcomeOf = async (rental) => [
  (await latest(rental)).status,
  (await chargeFor(rental)).status,
];

let logged;
let earlierCharges;
beforeEach(async () => {
  logged = jest.spyOn(Logger.prototype, 'error').mockImplementation(() => {});
  earlierCharges = await club.db.localCharge.findMany();
});

async function newCharges() {
  const notIn = earlierCharges.map(({ reference }) => reference);
  const charges = await club.db.localCharge.findMany({
    where: { reference: { notIn } },
  });
  return charges.map(({ status }) => status).sort();
}

test('an acceptance that the sweep finishes while its capture hangs is not called declined', async () => {
  const rental = await rentalAt('requested', deal);
  const capture = holdNext('capture');
  const [{ status }] = await Promise.all([
    takeStep(deal.lender, rental, 'accept'),
    capture.reached.then(sweep).then(capture.fail),
  ]);

  expect(status).toBe(200);
  expect(await outcomeOf(rental)).toEqual(['accepted', 'captured']);
});

test("she hears of a decline while another line's void still hangs", async () => {
  await addToBag(deal.borrower, deal.listing);
  await addToBag(
    deal.borrower,
    await listPiece(deal.lender, { price7Cents: 6060 }),
  );
  const voiding = holdNext('void');

  expect((await checkOut(deal.borrower)).status).toBe(402);
  // Had she waited, the call would have timed out.
  expect(logged).not.toHaveBeenCalled();
  await voiding.reached.then(voiding.fail);
  await sweep();
  expect(await newCharges()).toEqual(['declined', 'voided']);
});

describe.each(Object.entries(FAULTS))('a call that %s', (name, fault) => {
  beforeEach(() => giveCredits(deal.borrower, 1000));
  const partlyInCredits = (status) =>
    rentalAt(status, { ...deal, creditsCents: 1000 });

  test('authorise: she keeps her bag and credits, and no hold stays', async () => {
    await addToBag(deal.borrower, deal.listing);
    const form = { creditsCents: 1000, paidCents: 4500 };
    spoilNext('authorise', fault);
    await pay(deal.borrower, form).expect(503);
    expect(await balanceOf(deal.borrower)).toBe(1000);

    club.wait(5 * 60_000);
    await sweep();
    expect(await newCharges()).toEqual(['voided']);
    await pay(deal.borrower, form).expect(201);
  });

  test('capture: the request is declined, and she pays nothing', async () => {
    const rental = await partlyInCredits('requested');
    spoilNext('capture', fault);
    await takeStep(deal.lender, rental, 'accept').expect(409);

    await sweep();
    expect(await outcomeOf(rental)).toEqual([
      'declined',
      name.startsWith('works') ? 'refunded' : 'voided',
    ]);
    expect(await balanceOf(deal.borrower)).toBe(1000);
  });

  test.each([
    ['void', 'requested', 'voided'],
    ['refund', 'accepted', 'refunded'],
  ])(
    '%s: she cancels, and the sweep returns her money',
    async (step, from, status) => {
      const rental = await partlyInCredits(from);
      spoilNext(step, fault);
      await takeStep(deal.borrower, rental, 'cancel').expect(200);
      expect(await balanceOf(deal.borrower)).toBe(1000);

      // The first may be the one that meets the fault.
      await sweep();
      await sweep();
      expect(await outcomeOf(rental)).toEqual(['cancelled', status]);
      expect(
        await club.db.payment.findFirst({
          where: { rental: { id: rental.id } },
        }),
      ).toMatchObject({ status, releaseAt: null });
    },
  );
});
