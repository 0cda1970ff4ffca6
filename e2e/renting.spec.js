import { json } from 'node:stream/consumers';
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

async function addTracking(person, step, number, more) {
  await person.press(step);
  await person.fill({ 'Tracking number': number, ...more });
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
  const borrower = await visit(
    `pieces/${declining.id}?from=${inDays(5)}`,
    club.borrower,
  );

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
  await expect(borrower.button('Add to bag')).toBeDisabled();
  await borrower.page.goto(`pieces/${listing.id}?from=${inDays(10)}`);
  await expect(borrower.button(/, chosen$/).first()).toHaveText(
    String(Number(inDays(8).slice(8))),
  );
  await borrower.press('Add to bag');
  await borrower.sees('US$50 + US$5 service fee');
  await borrower.audit('bag');
  await borrower.press('Check out');
  await borrower.sees('No money moves');
  await borrower.fill({ 'Shipping address': ADDRESS });
  await borrower.audit('payment');
  await borrower.loseNextReply('/checkout');
  await borrower.press('Pay US$55');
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
  await addTracking(lender, 'Mark shipped', 'OUT-1', {
    'Return address': '2 Lender Lane',
  });
  await borrower.press('Mark received');
  await borrower.press('Yes, I have it');
  await borrower.sees('2 Lender Lane');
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
  await admin.sees('no money was collected');
  await admin.sees('US$17.50');
  await admin.audit('payouts');
  await admin.press('Mark sent');
  await admin.fill({ 'Transfer reference': 'BANK-1' });
  await admin.press('Save reference');
  await admin.sees('No payouts waiting');
  await lender.sees(/^sent$/);
  await admin.choose('Sent');
  await admin.sees('BANK-1');

  await borrower.page.goto('settings');
  const download = borrower.page.waitForEvent('download');
  await borrower.press('Download my data');
  const data = await json(await (await download).createReadStream());
  expect(data.rentals).toMatchObject([{ status: 'completed' }]);
  await borrower.audit('settings-data');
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
  const earlier = await rentalAt('accepted', {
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
  await borrower.page.goto(`pieces/${listing.id}?from=${inDays(11)}`);
  await borrower.press('Add to bag');
  await borrower.fill({ 'Credits to apply': '10' });
  await borrower.press('Check out');
  await borrower.press('Pay US$45');
  await borrower.press(/Silk slip dress.*requested/i);
  const [rental] = await club.borrower.readAll('/rentals');
  expect(rental.startDate).toBe(inDays(11));
  await club.lender.send(`/rentals/${rental.id}/accept`);
  await club.admin.send(`/rentals/${earlier.id}/cancel`);
  await club.lender.send(`/rentals/${rental.id}/ship`);

  await borrower.press('Mark received');
  await borrower.press('Yes, I have it');
  await borrower.press('Claim fit guarantee');
  await borrower.choose("Doesn't fit");
  await borrower.choose('Hand or courier');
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

test('a double tap takes one step', async ({ server, visit }) => {
  const club = await clubOfThree(server);
  const handover = { ...club, delivery: 'local' };
  const statusOf = async ({ id }) =>
    (await club.lender.read(`/rentals/${id}`)).status;
  const borrower = await visit('', club.borrower);
  for (const gapMs of [200, 350]) {
    const rental = await rentalAt('shipped', handover);
    await borrower.page.goto(`orders/${rental.id}`);
    await borrower.press('Mark received');
    await borrower.doubleTap('Yes, I have it', gapMs);
    await borrower.sees('Your fit guarantee runs');
    await expect(borrower.page.getByRole('dialog')).toHaveCount(0);
    expect(await statusOf(rental)).toBe('received');
  }
  await borrower.press('Mark returned');
  await borrower.sees('This ends your fit guarantee');

  const request = await rentalAt('requested', handover);
  const lender = await visit(`orders/${request.id}`, club.lender);
  await lender.page.route('**/decline', (route) =>
    setTimeout(() => route.continue(), 1500),
  );
  await lender.press('Decline');
  await lender.doubleTap('Decline request', 250);
  await lender.sees('The lender said no');
  expect(await statusOf(request)).toBe('declined');
});

test('a problem goes to an admin, whose reason both members see', async ({
  server,
  visit,
}) => {
  const club = await clubOfThree(server);
  const { id } = await rentalAt('shipped', club);
  const borrower = await visit(`orders/${id}`, club.borrower);
  await borrower.press('Report a problem');
  await borrower.fill({ 'What went wrong': 'It never came.' });
  await borrower.press('Send to the club');
  await borrower.sees('A problem is with the club');

  const admin = await visit('admin', club.admin);
  await admin.press(/^Rentals.*1/);
  await admin.sees('Lena to Bea');
  await admin.audit('admin-rentals');
  await admin.press(/Silk slip dress/);
  await admin.sees('Bea reported a problem');
  await admin.audit('rental-problem');
  await admin.press('Refund');
  await admin.fill({ Reason: 'The courier lost it.' });
  await admin.press('Refund the borrower');
  await borrower.sees('The courier lost it.');
});
