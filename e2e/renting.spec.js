import {
  ADDRESS,
  inDays,
  listPiece,
  rentalAt,
} from '../backend/test/support/market.js';
import { PASSWORD } from '../backend/test/support/visitor.js';
import { photoFile } from './support/files.js';
import { expect, test } from './support/fixtures.js';

async function clubOfThree(server) {
  const admin = await server.found();
  const lender = await admin.invite({ displayName: 'Lena' });
  return {
    admin,
    lender,
    borrower: await admin.invite({ displayName: 'Bea' }),
  };
}

async function addTracking(person, step, number) {
  await person.press(step);
  await person.fill({ 'Tracking number': number });
  await person.press('Save tracking');
}

test('one rental from bag to cash-out', async ({ server, visit }) => {
  const club = await clubOfThree(server);
  const declining = await listPiece(club.lender, {
    title: 'Declining coat',
    price7Cents: 6060,
  });
  const listing = await listPiece(club.lender);
  const lender = await visit('', club.lender);
  const borrower = await visit(`pieces/${declining.id}`, club.borrower);

  await borrower.press('Add to bag');
  await borrower.press('Check out');
  await borrower.fill({ 'Shipping address': ADDRESS });
  await borrower.press('Pay US$66.66');
  await borrower.sees('Your payment was declined.');
  await borrower.press('Close');
  await club.lender.patch(`/listings/${declining.id}`, { status: 'paused' });
  await borrower.page.reload();
  await borrower.sees('“Declining coat” has left your bag');

  await borrower.page.goto(`pieces/${listing.id}`);
  await borrower.press('Next month');
  await borrower.press(/^10 /);
  await borrower.sees(/^10 \w+ – 16 \w+/);
  await borrower.press('Add to bag');
  await borrower.sees('US$50 + US$5 service fee');
  await borrower.audit('bag');
  await borrower.press('Check out');
  await borrower.sees('No money moves');
  await borrower.fill({ 'Shipping address': ADDRESS });
  await borrower.audit('payment');
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await borrower.page.route('**/checkout', loseReply, { times: 1 });
  await borrower.press('Pay US$55');
  await borrower.press('Try again');
  await borrower.sees('Your request is with the lender');
  await borrower.audit('confirmation');
  await borrower.press(/Silk slip dress/);

  await lender.find('tab', 'Orders, 1 new').click();
  await lender.sees('To Bea');
  await lender.audit('orders');
  await lender.press(/Silk slip dress/);
  await lender.sees('Without an answer');
  await lender.doesNotSee('Example Street');
  await lender.audit('rental');
  await lender.press('Accept');
  await lender.sees('Example Street');
  await addTracking(lender, 'Mark shipped', 'OUT-1');
  await borrower.press('Mark received');
  await borrower.press('Yes, I have it');
  await addTracking(borrower, 'Mark returned', 'BACK-1');
  await lender.press('Confirm return');
  await lender.press('Yes, it is back');
  await borrower.sees('Completed');

  await lender.page.goto('credits');
  await lender.sees('+US$42.50');
  await lender.press('Cash out');
  await lender.fill({ Amount: '15' });
  await lender.press('Request payout');
  await lender.sees('Amount must be at least US$20');
  await lender.fill({ Amount: '25' });
  await lender.audit('cash-out');
  await lender.press('Request payout');
  await lender.sees('US$17.50');
  await lender.sees(/^pending$/);
  await lender.audit('credits');

  const admin = await visit('admin/payouts', club.admin);
  await admin.sees('Lena');
  await admin.audit('payouts');
  await admin.press('Mark sent');
  await admin.fill({ 'Transfer reference': 'BANK-1' });
  await admin.press('Save reference');
  await admin.sees('No payouts waiting');

  await borrower.page.goto('settings');
  await borrower.press('Delete account');
  await borrower.fill({ 'Your password': PASSWORD });
  await borrower.press('Delete for good');
  await borrower.sees('A community of women');
});

test('one rental, paid partly in credits, through a fit claim', async ({
  server,
  visit,
}) => {
  const club = await clubOfThree(server);
  await rentalAt('completed', { lender: club.borrower, borrower: club.lender });
  const listing = await listPiece(club.lender, { delivery: ['local'] });
  await rentalAt('accepted', {
    lender: club.lender,
    borrower: club.admin,
    listing,
    delivery: 'local',
    startDate: inDays(1),
  });

  const borrower = await visit(`pieces/${listing.id}`, club.borrower);
  // The calendar opens at the first free day.
  if (inDays(11).endsWith('-01')) await borrower.press('Previous month');
  await expect(borrower.button(/, booked$/).first()).toBeDisabled();
  await borrower.press('Add to bag');
  await borrower.fill({ 'Credits to apply': '10' });
  await borrower.press('Check out');
  await borrower.press('Pay US$45');
  await borrower.press(/Silk slip dress.*requested/);
  const [rental] = await club.borrower.readAll('/rentals');
  expect(rental.startDate).toBe(inDays(11));
  await club.lender.send(`/rentals/${rental.id}/accept`);
  await club.lender.send(`/rentals/${rental.id}/ship`);

  await borrower.press('Mark received');
  await borrower.press('Yes, I have it');
  await borrower.press('Claim fit guarantee');
  await borrower.choose("Doesn't fit");
  await borrower.choose('Courier');
  await borrower.press('Submit claim');
  await borrower.sees('Proof of return is required.');
  await borrower.upload('Choose a photo', await photoFile());
  await borrower.pictureWidth(/proof of return 1/);
  await borrower.audit('fit-claim');
  await borrower.press('Submit claim');
  await borrower.sees('Unless an admin rejects it');

  const admin = await visit('admin', club.admin);
  await admin.press(/^Open claims.*1/);
  await admin.pictureWidth('Proof of return');
  await admin.audit('claims');
  await admin.press('Approve');
  await admin.press('Approve and refund');
  await borrower.sees('Refunded');
  await borrower.audit('rental-refunded');
  expect((await club.borrower.read('/me')).creditCents).toBe(4250);
});
