import { inDays, listPiece, rentalAt } from '../backend/test/support/market.js';
import { expect, test } from './support/fixtures.js';

const SHIFTED_CLOCK = new URL(
  '../backend/test/support/shifted-clock.js',
  import.meta.url,
);

test.use({
  settings: {
    NODE_OPTIONS: `--import=${SHIFTED_CLOCK}`,
    CLOCK_STEP_DAYS: '1',
  },
});

async function passDays(server, count) {
  const moves = () => server.output.split('clock moved').length;
  for (let day = 0; day < count; day += 1) {
    const before = moves();
    server.child.kill('SIGUSR2');
    await expect.poll(moves).toBe(before + 1);
  }
}

async function clubOfThree(server) {
  const admin = await server.found();
  return {
    admin,
    lender: await admin.invite({ displayName: 'Lena' }),
    borrower: await admin.invite({ displayName: 'Bea' }),
  };
}

test('an unanswered request reaches an admin, lapses, and is asked again', async ({
  server,
  visit,
}) => {
  const club = await clubOfThree(server);
  const { startDate, endDate } = await rentalAt('requested', club);
  await passDays(server, 1);
  const admin = await visit('admin/rentals', club.admin);
  await admin.sees('Lena has not answered');
  await admin.audit('admin-unanswered');
  expect(await admin.mailFrom('Mail')).toMatchObject({
    to: club.lender.user.email,
    text: expect.stringContaining('Bea has asked to rent “Silk slip dress”'),
  });

  await passDays(server, 1);
  const lender = await visit('', club.lender);
  await lender.find('tab', 'Orders, 1 new').click();
  await lender.press(/New.*You did not answer in time/i);
  await lender.sees('This request lapsed, as you did not answer');
  await expect(lender.button('Ask again')).toHaveCount(0);

  const borrower = await visit('', club.borrower);
  await borrower.find('tab', 'Orders, 1 new').click();
  await borrower.press(/New.*Not answered in time/i);
  await borrower.sees('You pay nothing');
  await borrower.audit('rental-lapsed');
  await borrower.page.goBack();
  await expect(borrower.find('tab', 'Orders')).toBeVisible();
  await borrower.doesNotSee(/^New$/);
  await borrower.press(/Lapsed/i);
  await borrower.press('Ask again');
  await borrower.press('Add to bag');
  await expect(borrower.button('Check out')).toBeVisible();
  expect((await club.borrower.read('/bag')).lines).toMatchObject([
    { startDate, endDate },
  ]);
});

test('orders lead with what is due next', async ({ server, visit }) => {
  const club = await clubOfThree(server);
  for (const [status, title, terms] of [
    ['accepted', 'Velvet cape', { delivery: 'local', startDate: inDays(1) }],
    ['received', 'Tweed jacket'],
    ['requested', 'Lace gown'],
    ['completed', 'Satin skirt'],
  ]) {
    const listing = await listPiece(club.lender, { title });
    await rentalAt(status, { ...club, listing, ...terms });
  }
  const lender = await visit('orders?role=lender', club.lender);
  await expect(lender.button(/To Bea/)).toHaveText([
    /Velvet cape.*Hand it over by \d/,
    /Lace gown.*New.*Answer by \d/,
    /Tweed jacket.*New.*Due back by \d/,
    /Satin skirt.*Completed/,
  ]);
  await lender.audit('orders-next');
});

test('a piece that another member has is not sent, and its next borrower is told when it is overdue', async ({
  server,
  visit,
}) => {
  const club = await clubOfThree(server);
  const deal = {
    ...club,
    listing: await listPiece(club.lender),
    delivery: 'local',
  };
  const first = await rentalAt('accepted', {
    ...deal,
    borrower: club.admin,
    startDate: inDays(1),
  });
  const { id } = await rentalAt('accepted', { ...deal, startDate: inDays(12) });
  const lender = await visit(`orders/${id}`, club.lender);
  await lender.sees('Another member has booked this piece first');
  await expect(lender.button('Mark handed over')).toHaveCount(0);
  await lender.audit('rental-booked-earlier');

  await club.lender.send(`/rentals/${first.id}/ship`);
  await club.admin.send(`/rentals/${first.id}/receive`);
  await lender.sees('Another member has this piece');
  await lender.doesNotSee('not before');
  await expect(lender.button('Mark handed over')).toHaveCount(0);

  await passDays(server, 7);
  const request = await rentalAt('requested', {
    ...deal,
    startDate: inDays(40),
  });
  await passDays(server, 1);
  await lender.page.goto(`orders/${request.id}`);
  await lender.sees('You can accept once it is back');
  await expect(lender.button('Accept')).toBeDisabled();
  const borrower = await visit(`orders/${id}`, club.borrower);
  await borrower.sees('This piece is overdue from another member');
  await borrower.audit('rental-held-up');

  await club.lender.send(`/rentals/${first.id}/confirm`);
  await lender.page.goto(`orders/${id}`);
  await expect(lender.button('Mark handed over')).toBeVisible();
  await lender.doesNotSee('another member');
});

test('both report a lost parcel, and its refund pauses the piece', async ({
  server,
  visit,
}) => {
  const club = await clubOfThree(server);
  const { id } = await rentalAt('shipped', club);
  const borrower = await visit(`orders/${id}`, club.borrower);
  const lender = await visit(`orders/${id}`, club.lender);
  const notes = new Map([
    [borrower, 'It never came.'],
    [lender, 'The carrier cannot find it.'],
  ]);
  for (const [member, note] of notes) {
    await member.sees('If the parcel has not come by');
    await member.press('Report a problem');
    await member.fill({ 'What went wrong': note });
  }
  await borrower.press('Send to the club');
  await lender.sees('A problem is with the club');
  await lender.press('Send to the club');

  const admin = await visit(`orders/${id}`, club.admin);
  for (const note of notes.values()) await admin.sees(note);
  await admin.audit('rental-two-problems');
  await admin.press('Refund');
  await admin.sees('its listing will be paused');
  await admin.fill({ Reason: 'Lost on the way.' });
  await admin.press('Refund the borrower');
  await lender.sees('your listing was paused');
  await lender.audit('rental-paused-piece');
  await lender.press('Open your piece');
  await expect(lender.button('Resume')).toBeVisible();
});

test('a lender answers a claim, and what was never sent back is still owed', async ({
  server,
  visit,
}) => {
  const club = await clubOfThree(server);
  const { id } = await rentalAt('accepted', club);
  await club.lender.send(`/rentals/${id}/ship`, {
    tracking: 'OUT-1',
    returnAddress: '2 Lender Lane',
  });
  await club.borrower.send(`/rentals/${id}/receive`);
  const borrower = await visit(`orders/${id}/claim`, club.borrower);
  await borrower.sees('2 Lender Lane');
  await borrower.audit('fit-claim-shipped');
  await borrower.choose("Doesn't fit");
  await borrower.choose('Shipping');
  await borrower.fill({ 'Tracking number': 'x' });
  await borrower.press('Submit claim');

  const lender = await visit(`orders/${id}`, club.lender);
  await lender.press('Answer the claim');
  await lender.fill({ 'Your answer': 'Nothing has come back.' });
  await lender.press('Send to the club');
  await lender.sees('Lena answered the claim');
  await lender.sees('Unless an admin rejects it');

  const admin = await visit('admin/claims', club.admin);
  await admin.sees('Nothing has come back.');
  await admin.audit('claims-answered');
  await admin.press('Reject');
  await admin.fill({ Reason: 'That is no tracking number.' });
  await admin.press('Reject claim');
  await admin.sees('An answer is required.');
  await admin.audit('claim-rejection');
  await admin.choose('No, she must still return it');
  await admin.press('Reject claim');
  await borrower.sees('you must still return it');
  await expect(borrower.button('Mark returned')).toBeVisible();
  await expect(borrower.button('Claim fit guarantee')).toHaveCount(0);
});

test('an admin is offered no decision in her own case', async ({
  server,
  visit,
}) => {
  const club = await clubOfThree(server);
  await club.admin.send(`/admin/members/${club.lender.id}/promote`);
  club.lender.user = await club.lender.read('/me');
  const { listingId } = await rentalAt('claimed', club);
  await club.borrower.send(`/listings/${listingId}/report`, {
    reason: 'It is a copy.',
  });

  const lender = await visit('admin/claims', club.lender);
  await lender.sees('another admin decides');
  await expect(lender.button(/^(Approve|Reject)$/)).toHaveCount(0);
  await lender.press('See rental');
  await lender.sees('Timeline');
  await lender.doesNotSee('As an admin');
  await lender.page.goto('admin/reports');
  await lender.sees('another admin decides');
  await expect(lender.button(/^(Dismiss|Take down)$/)).toHaveCount(0);
  await lender.audit('reports-own');
});
