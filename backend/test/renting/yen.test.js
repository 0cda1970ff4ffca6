import { useClub } from '../support/club.js';
import { listingForm, listPiece, rentalAt } from '../support/market.js';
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
