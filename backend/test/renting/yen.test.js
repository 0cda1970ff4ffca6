import { MOST_PRICE_CENTS } from '../../src/ground/contract/fields.js';
import { useClub } from '../support/club.js';
import {
  addToBag,
  checkOut,
  listingForm,
  listPiece,
  rentalAt,
} from '../support/market.js';
import { atOnce } from '../support/visitor.js';

const club = useClub({ CLUB_CURRENCY: 'JPY' });

test('prices, fees, earnings and cash-outs are whole yen', async () => {
  const [lender, borrower] = await atOnce(2, () => club.newMember());
  await lender
    .post('/listings', await listingForm(lender, { price7Cents: 498_550 }))
    .expect(422);
  const listing = await listPiece(lender, { price7Cents: 498_500 });

  expect(
    (await rentalAt('completed', { lender, borrower, listing })).feeCents,
  ).toBe(49_900);
  expect((await lender.read('/me')).creditCents).toBe(423_700);
  await lender
    .post('/payouts', { amountCents: 2050, payoutEmail: 'a@example.com' })
    .expect(422);
});

test('¥150,000 is an ordinary price, and limits are given in yen', async () => {
  const lender = await club.newMember();
  const list = async (price7Cents) =>
    (await lender.post('/listings', await listingForm(lender, { price7Cents })))
      .body;

  expect((await list(15_000_000)).price7Cents).toBe(15_000_000);
  expect((await list(0)).fields.price7Cents).toBe(
    '7-day price must be at least ¥1.',
  );
  expect((await list(MOST_PRICE_CENTS + 100)).fields.price7Cents).toBe(
    '7-day price can be at most ¥10,000,000,000.',
  );
});

test('the highest prices are found, paid, earned and cashed out exactly', async () => {
  const [lender, borrower] = await atOnce(2, () => club.newMember());
  const prices = Array.from(
    { length: 20 },
    (_, n) => MOST_PRICE_CENTS - n * 1000,
  );
  for (const price7Cents of prices) {
    const piece = await listPiece(lender, {
      price7Cents,
      retailCents: 100 * MOST_PRICE_CENTS,
    });
    await addToBag(borrower, piece).expect(201);
  }
  const search = { sort: 'priceDesc', minCents: 2 ** 32, limit: 15 };
  const first = await borrower.read('/listings', search);
  const second = await borrower.read('/listings', {
    ...search,
    cursor: first.nextCursor,
  });
  expect(
    [...first.items, ...second.items].map(({ price7Cents }) => price7Cents),
  ).toEqual(prices);

  const { rentals } = (await checkOut(borrower)).body;
  expect(new Set(rentals.map(({ paidCents }) => paidCents))).toEqual(
    new Set(prices.map((price) => price + price / 10)),
  );

  const listing = await listPiece(lender, { price7Cents: MOST_PRICE_CENTS });
  await rentalAt('completed', { lender, borrower, listing });
  const amountCents = 850_000_000_000;
  const payout = await lender.send('/payouts', {
    amountCents,
    payoutEmail: 'a@example.com',
  });
  expect((await club.admin.read('/admin/payouts')).pendingCents).toBe(
    amountCents,
  );
  await club.admin.send(`/admin/payouts/${payout.id}/failed`);
  expect(await lender.read('/credits')).toMatchObject({
    balanceCents: amountCents,
    items: [{ amountCents }, { amountCents: -amountCents }, { amountCents }],
  });
});
