import { useClub } from '../support/club.js';
import { listPiece } from '../support/market.js';
import { bodyOf, newEmail, PASSWORD } from '../support/visitor.js';

const club = useClub();
const attentionOf = async (admin) => (await admin.read('/badges')).attention;
const total = async (admin = club.admin) => (await attentionOf(admin)).total;
const see = (list) => club.admin.post('/admin/seen', { list }).expect(204);
const write = (email) =>
  club.visitor().send('/enquiries', { email, message: 'Help' });

test('an applicant counts until this admin has seen the waitlist, on any device', async () => {
  const colleague = await club.newMember();
  expect(await attentionOf(colleague)).toBeNull();
  await club.admin.send(`/admin/members/${colleague.id}/promote`);
  const herPhone = club.visitor(
    await club.visitor().send('/auth/signin', {
      email: club.admin.user.email,
      password: PASSWORD,
    }),
  );
  await bodyOf(
    club.admin
      .call('post', '/admin/waitlist/import')
      .attach('file', Buffer.from(newEmail()), 'list.csv'),
  );
  await club.newApplicant();
  expect(await club.admin.read('/badges')).toMatchObject({
    admin: { waiting: 2 },
    attention: { total: 1, unseen: { waitlist: 1 } },
  });

  await see('waitlist');
  expect(await total(herPhone)).toBe(0);
  expect(await total(colleague)).toBe(1);

  const next = await club.newApplicant();
  expect(await total(herPhone)).toBe(1);
  await colleague.send('/admin/waitlist/reject', { ids: [next.id] });
  expect(await total(herPhone)).toBe(0);
});

test("a stranger's enquiry counts until it is seen, and a member's until it is answered", async () => {
  await write(newEmail());
  await write((await club.newMember()).user.email);
  expect(await total()).toBe(2);

  await see('enquiries');
  expect(await attentionOf(club.admin)).toMatchObject({
    total: 1,
    urgentEnquiries: 1,
  });

  const [{ id }] = await club.admin.readAll('/admin/enquiries');
  await club.admin.send(`/admin/enquiries/${id}/sent`, { kind: 'reply' });
  expect(await total()).toBe(0);
});

test('a report counts until it is decided', async () => {
  const member = await club.newMember();
  const piece = await listPiece(await club.newMember());
  await member.send(`/listings/${piece.id}/report`, { reason: 'Fake' });
  expect(await total()).toBe(1);

  const [{ id }] = await club.admin.readAll('/admin/reports');
  await club.admin.send(`/admin/reports/${id}/dismiss`);
  expect(await total()).toBe(0);
});
