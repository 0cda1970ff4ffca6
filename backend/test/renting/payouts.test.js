import { ADDRESS, newPhoto, rentalAt, takeStep } from '../support/market.js';
import { atOnce, PASSWORD, tally } from '../support/visitor.js';
import { useMarket } from './support.js';

const { club, deal, balanceOf, giveCredits, latest } = useMarket();
const cashOut = (amountCents) =>
  deal.lender.post('/payouts', { amountCents, payoutEmail: 'Pay@Example.com' });
const settle = ({ id }, outcome, body) =>
  club.admin.post(`/admin/payouts/${id}/${outcome}`, body);
const deleteAccount = (member, currentPassword = PASSWORD) =>
  member.post('/me/delete', { currentPassword });

test('acceptance check 11: a balance of 1,500 cannot be cashed out', async () => {
  await giveCredits(deal.lender, 1500);
  expect((await cashOut(1500).expect(422)).body.message).toBe(
    'Amount must be at least $20.',
  );
  await cashOut(2000).expect(422);
  expect(await balanceOf(deal.lender)).toBe(1500);
});

test('a repeated cash-out reserves once, and rival ones never overdraw', async () => {
  await giveCredits(deal.lender, 7000);
  expect(tally(await atOnce(10, () => cashOut(2000)))).toEqual({
    201: 1,
    409: 9,
  });
  expect(tally(await atOnce(10, (n) => cashOut(3000 + n)))).toEqual({
    201: 1,
    422: 9,
  });
  expect(tally(await deal.lender.readAll('/payouts'))).toEqual({ pending: 2 });
});

test('a failed payout restores the credits once, and a sent one needs a reference', async () => {
  await giveCredits(deal.lender, 2000);
  const failing = (await cashOut(2000)).body;
  expect(await balanceOf(deal.lender)).toBe(0);
  expect(tally(await atOnce(5, () => settle(failing, 'failed')))).toEqual({
    200: 1,
    409: 4,
  });
  expect(await balanceOf(deal.lender)).toBe(2000);

  const paid = (await cashOut(2000)).body;
  await settle(paid, 'sent', {}).expect(422);
  await settle(paid, 'sent', { providerRef: 'BANK-7' }).expect(200);
  await settle(paid, 'failed').expect(409);
  expect(await balanceOf(deal.lender)).toBe(0);
});

test('deletion waits for rentals and payouts, then erases her details and keeps the ledger', async () => {
  const { lender, borrower } = deal;
  const avatarUrl = await newPhoto(lender);
  await lender.patch('/me', { avatarUrl });
  await lender.send('/waitlist', { email: lender.user.email, name: 'A' });
  const rental = await rentalAt('returned', deal);
  await deleteAccount(lender, 'wrong').expect(422);
  await deleteAccount(lender).expect(409);
  await deleteAccount(borrower).expect(409);
  await takeStep(lender, rental, 'confirm');
  const payout = (await cashOut(4250)).body;
  await deleteAccount(lender).expect(409);
  await borrower.get(`/listings/${deal.listing.id}`).expect(200);
  await settle(payout, 'sent', { providerRef: 'BANK-8' });

  await deleteAccount(lender).expect(204);
  await lender.get('/me').expect(401);
  await borrower.get(avatarUrl).expect(404);
  await borrower.get(rental.photoUrl).expect(200);
  expect((await latest(rental)).lender.displayName).toBe('Former member');
  expect(
    await club.db.creditEntry.count({ where: { userId: lender.id } }),
  ).toBe(2);

  await deleteAccount(borrower).expect(204);
  const stored = JSON.stringify([
    await club.db.user.findMany({
      where: { id: { in: [lender.id, borrower.id] } },
    }),
    await club.db.payout.findMany({ where: { userId: lender.id } }),
    await club.db.rental.findUnique({ where: { id: rental.id } }),
    await club.db.waitlistEntry.findMany(),
  ]);
  for (const detail of ['@example.com', 'Guest', ADDRESS.split('\n')[0]])
    expect(stored).not.toContain(detail);
  await club.newMember({ email: lender.user.email });
  await deleteAccount(club.admin).expect(409);
});

test('an admin sees what is pending and owed, and that no money was collected', async () => {
  const totals = () => club.admin.read('/admin/payouts', { status: 'sent' });
  const before = await totals();
  await giveCredits(deal.lender, 7000);
  await cashOut(2000).expect(201);
  await giveCredits(deal.borrower, 900);
  await deleteAccount(deal.borrower).expect(204);

  expect(await totals()).toMatchObject({
    pendingCents: before.pendingCents + 2000,
    owedCents: before.owedCents + 5000,
    isPaymentSimulated: true,
  });
});

test('she reads why a payout failed, until she deletes her account', async () => {
  await giveCredits(deal.lender, 2000);
  const { id } = (await cashOut(2000)).body;
  const reason = 'pay@example.com has no account.';
  await settle({ id }, 'failed', { reason }).expect(200);
  expect(await deal.lender.readAll('/payouts')).toMatchObject([
    { status: 'failed', failureReason: reason },
  ]);

  await deleteAccount(deal.lender).expect(204);
  expect(await club.db.payout.findUnique({ where: { id } })).toMatchObject({
    failureReason: null,
  });
});

test('an admin is offered her own payout only while no other is active', async () => {
  await giveCredits(club.admin, 2000);
  const own = await club.admin.send('/payouts', {
    amountCents: 2000,
    payoutEmail: 'a@example.com',
  });
  const isOfferedTo = async (admin) =>
    (await admin.readAll('/admin/payouts')).find(({ id }) => id === own.id)
      .maySettle;
  expect(await isOfferedTo(club.admin)).toBe(true);

  await club.admin.send(`/admin/members/${deal.lender.id}/promote`);
  expect(await isOfferedTo(club.admin)).toBe(false);
  expect(await isOfferedTo(deal.lender)).toBe(true);
  await settle(own, 'failed').expect(403);

  await club.admin.send(`/admin/members/${deal.lender.id}/suspend`);
  expect(await isOfferedTo(club.admin)).toBe(true);
  await settle(own, 'failed').expect(200);
});
