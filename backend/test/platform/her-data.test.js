import { difference } from 'es-toolkit/array';
import { HER_ROWS } from '../../src/accounts/her-data.js';
import { useClub } from '../support/club.js';
import { ADDRESS, rentalAt, takeStep } from '../support/market.js';
import { closeSockets, connect } from '../support/sockets.js';
import { joinWith } from '../support/visitor.js';

const club = useClub();
afterEach(closeSockets);

test("her download holds her records, and no secret or other member's details", async () => {
  const applicant = await club.newApplicant({ about: 'Coats' });
  const [{ code }] = await club.decide('approve', applicant);
  const lender = await joinWith(club.url, code, { email: applicant.email });
  const borrower = await lender.invite();
  const rental = await rentalAt('accepted', { lender, borrower });
  await takeStep(lender, rental, 'ship', {
    tracking: 'OUT',
    returnAddress: '2 Return Road',
  });
  const { id: conversationId } = await borrower.send(
    `/rentals/${rental.id}/conversation`,
  );
  await (await connect(borrower)).say({ conversationId, text: 'Thank you' });

  const { body, text } = await lender
    .get('/me/export')
    .expect('Content-Type', /json/);
  expect(body).toMatchObject({
    account: { email: applicant.email },
    waitlistEntries: [{ about: 'Coats' }],
    inviteCodes: [{ usedBy: borrower.id }],
    listings: [{ id: rental.listingId }],
    rentals: [{ priceCents: 5000, returnAddress: '2 Return Road' }],
    messages: [{ text: 'Thank you' }],
  });
  for (const withheld of [
    borrower.user.email,
    'Example Street',
    'Hash',
    '$2b$',
  ])
    expect(text).not.toContain(withheld);

  const hers = await borrower.read('/me/export');
  expect(hers).toMatchObject({ listings: [], rentals: [{ address: ADDRESS }] });
  expect(await club.admin.read('/me/export')).toMatchObject({
    rentals: [],
    messages: [],
    waitlistEntries: [],
  });
});

test('every table that names a member is in the download', async () => {
  const ABOUT_OTHERS = ['enquiry_answers'];
  const tables = await club.db.rows`
    SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = 'users'::regclass`;
  expect(
    difference(
      tables.map(({ name }) => name),
      Object.keys(HER_ROWS),
    ),
  ).toEqual(ABOUT_OTHERS);
});
