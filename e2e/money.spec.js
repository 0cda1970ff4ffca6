import {
  addToBag,
  ADDRESS,
  earnCredits,
  listPiece,
  rentalAt,
} from '../backend/test/support/market.js';
import { expect, test } from './support/fixtures.js';

const CASH_OUT = { amountCents: 2500, payoutEmail: 'lena@example.com' };

test('a cash-out fails while her bag is open, and she can use it all', async ({
  server,
  visit,
}) => {
  const founder = await server.found();
  const member = await founder.invite({ displayName: 'Lena' });
  await earnCredits(member, founder);
  await earnCredits(founder, member);
  await member.send('/payouts', CASH_OUT);
  await addToBag(member, await listPiece(founder));
  const lena = await visit('bag', member);
  await lena.sees('You have US$17.50.');

  const admin = await visit('admin/payouts', founder);
  await admin.press('Mark sent');
  await admin.sees('US$25 to Lena, at lena@example.com');
  await admin.press('Close');
  await admin.press('Mark failed');
  await admin.press('Return her credits');
  await admin.sees('Reason is required.');
  await admin.fill({ Reason: 'The bank knows no account with that email.' });
  await admin.audit('payout-failing');
  await admin.press('Return her credits');

  await lena.sees('You have US$42.50.');
  await lena.press('Use all');
  await lena.press('Check out');
  await expect(lena.button('Pay US$12.50')).toBeVisible();
  await lena.page.goto('credits');
  await lena.sees('The bank knows no account with that email.');
  await lena.audit('payout-failed');

  await founder.send(`/admin/members/${member.id}/promote`);
  await founder.send('/payouts', CASH_OUT);
  await admin.sees('another admin pays it');
  await admin.doesNotSee('Mark sent');
});

test('the payment sheet offers her last address, and closes when the bag empties', async ({
  server,
  visit,
}) => {
  const lender = await server.found();
  const borrower = await lender.invite();
  await rentalAt('requested', { lender, borrower });
  const listing = await listPiece(lender);
  await addToBag(borrower, listing);

  const bea = await visit('bag', borrower);
  await bea.press('Check out');
  await expect(bea.find('textbox', 'Shipping address')).toHaveValue(ADDRESS);
  await lender.patch(`/listings/${listing.id}`, { status: 'paused' });
  await bea.press('Pay US$55');
  await expect(bea.page.getByRole('dialog')).toHaveCount(0);
  await bea.sees('has left your bag');
});
