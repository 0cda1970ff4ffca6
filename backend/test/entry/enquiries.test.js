import { DAY, useClub } from '../support/club.js';
import { tablesHolding } from '../support/stored-rows.js';
import {
  atOnce,
  joinWith,
  newEmail,
  PASSWORD,
  tally,
} from '../support/visitor.js';

const club = useClub();
const write = (email, visitor = club.visitor()) =>
  visitor.post('/enquiries', { email, message: 'Help' });
const listed = (query) => club.admin.readAll('/admin/enquiries', query);
const invite = ({ id }) => club.admin.post(`/admin/enquiries/${id}/invite`);

/** Writes, and gives the enquiry as an admin sees it. */
async function enquiryFrom(email, message = 'Help') {
  await club.visitor().send('/enquiries', { email, message });
  const hers = await listed({ q: email });
  return hers.sort((one, other) => one.id.localeCompare(other.id)).at(-1);
}

beforeEach(() => club.db.enquiry.deleteMany());

test('every email gets one answer, and an admin sees who has it on file', async () => {
  const member = await club.newMember();
  const applicant = await club.newApplicant();
  for (const email of [
    member.user.email.toUpperCase(),
    applicant.email,
    'nobody@example.com',
  ]) {
    await write(email).expect(204, '');
  }

  const enquiries = await club.admin.readAll('/admin/enquiries');
  expect(enquiries).toMatchObject([
    { member: { id: member.id }, applicant: null },
    { member: null, applicant: { id: applicant.id } },
    { member: null, applicant: null },
  ]);
  expect((await club.admin.read('/badges')).admin.enquiries).toBe(3);

  await club.admin.delete(`/admin/enquiries/${enquiries[2].id}`).expect(204);
  await member.send('/me/delete', { currentPassword: PASSWORD });
  expect(await club.db.enquiry.findMany()).toMatchObject([
    { email: applicant.email },
  ]);
});

test('60 enquiries an hour', async () => {
  const visitor = club.visitor();
  expect(tally(await atOnce(62, () => write(newEmail(), visitor)))).toEqual({
    204: 60,
    429: 2,
  });
});

test('members come first, then applicants, then strangers, each oldest first and across pages', async () => {
  const [early, late] = [newEmail(), newEmail()];
  const applicant = await club.newApplicant();
  const { user } = await club.newMember();
  for (const email of [early, applicant.email, late, user.email])
    await write(email);

  const emails = [];
  let cursor;
  do {
    const page = await club.admin.read('/admin/enquiries', {
      limit: 1,
      cursor,
    });
    emails.push(page.items[0].email);
    cursor = page.nextCursor;
  } while (cursor);
  expect(emails).toEqual([user.email, applicant.email, early, late]);
});

test.each([
  ['ZOE@example.com', ['zoe@example.com']],
  ['oublie passe', ['zoe@example.com']],
  ['100%', ['offers@junk.example']],
  ['junk.example', ['offers@junk.example']],
  ['_', []],
])('a search for %s', async (q, emails) => {
  await enquiryFrom('zoe@example.com', 'Mot de passe\noublié');
  await enquiryFrom('offers@junk.example', '100% more visitors');
  expect((await listed({ q })).map(({ email }) => email)).toEqual(emails);
});

test('closing many erases those alone, and counts those that were open', async () => {
  const [one, other, kept] = await atOnce(3, () => enquiryFrom(newEmail()));
  const close = (...closing) =>
    club.admin.send('/admin/enquiries/close', {
      ids: closing.map(({ id }) => id),
    });
  await club.admin.send(`/admin/enquiries/${one.id}/sent`, { kind: 'reply' });

  expect(await close(one)).toEqual({ closed: 1 });
  expect(await close(one, other)).toEqual({ closed: 1 });
  expect(await listed()).toMatchObject([{ id: kept.id }]);
  expect(await tablesHolding(club.db, one.id)).toEqual([]);
});

test('a stranger has one working code, however often she writes or is invited', async () => {
  const email = newEmail();
  const first = await enquiryFrom(email);
  const replies = await atOnce(5, () => invite(first).expect(200));
  const { code } = replies[0].body;
  expect(replies.map(({ body }) => body.code)).toEqual(Array(5).fill(code));

  await club.admin.delete(`/admin/enquiries/${first.id}`).expect(204);
  const second = await enquiryFrom(email);
  expect(second.invitation).toEqual(replies[0].body);
  expect((await invite(second)).body.code).toBe(code);

  club.wait(30 * DAY);
  expect(await listed()).toMatchObject([{ invitation: null }]);
  expect((await invite(second).expect(200)).body.code).not.toBe(code);
});

test("an applicant's invitation is her approval's, and she gets no other", async () => {
  const applicant = await club.newApplicant();
  await invite(await enquiryFrom(applicant.email)).expect(409);

  const [{ code }] = await club.decide('approve', applicant);
  expect(await listed()).toMatchObject([{ invitation: { code } }]);
  await club.decide('reject', applicant);
  expect(await listed()).toMatchObject([{ invitation: null }]);
});

describe('one who joined under another email', () => {
  test('from the waitlist is a member, whose deletion erases what she wrote', async () => {
    const [{ email, code }] = await club.decide(
      'approve',
      await club.newApplicant(),
    );
    const member = await joinWith(club.url, code);
    await write((await club.newApplicant()).email);
    const enquiry = await enquiryFrom(email);

    expect((await listed())[0]).toMatchObject({
      email,
      member: {
        email: member.user.email,
        actions: expect.arrayContaining(['reset-link']),
      },
      invitation: null,
    });
    await invite(enquiry).expect(409);
    await member.send('/me/delete', { currentPassword: PASSWORD });
    expect(await listed({ q: email })).toEqual([]);
  });

  test("with an enquiry's code is a member too", async () => {
    const enquiry = await enquiryFrom(newEmail());
    const { id } = await joinWith(club.url, (await invite(enquiry)).body.code);

    expect(await listed()).toMatchObject([
      { member: { id }, invitation: null },
    ]);
    await invite(enquiry).expect(409);
  });
});

test('what was sent is remembered on all that she had written, without the link', async () => {
  const { id, user } = await club.newMember();
  const resetPath = `/admin/members/${id}/reset-link`;
  await write(user.email);
  const enquiry = await enquiryFrom(user.email);
  expect(await club.admin.read(resetPath)).toEqual({ expiresAt: null });

  const { link, expiresAt } = await club.admin.send(resetPath);
  await atOnce(2, () =>
    club.admin.send(`/admin/enquiries/${enquiry.id}/sent`, {
      kind: 'resetLink',
    }),
  );
  await write(user.email);

  const answers = [{ kind: 'resetLink', admin: { displayName: 'Founder' } }];
  expect(await listed()).toMatchObject([
    { answers },
    { answers },
    { answers: [], resetLinkExpiresAt: expiresAt },
  ]);
  expect(await club.admin.read(resetPath)).toEqual({ expiresAt });
  expect(await tablesHolding(club.db, link.split('/').at(-1))).toEqual([]);

  club.wait(DAY);
  expect(await club.admin.read(resetPath)).toEqual({ expiresAt: null });
});
