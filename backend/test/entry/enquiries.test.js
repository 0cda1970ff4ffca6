import { useClub } from '../support/club.js';
import { atOnce, newEmail, PASSWORD, tally } from '../support/visitor.js';

const club = useClub();
const write = (email, visitor = club.visitor()) =>
  visitor.post('/enquiries', { email, message: 'Help' });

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

test('10 enquiries an hour', async () => {
  const visitor = club.visitor();
  expect(tally(await atOnce(12, () => write(newEmail(), visitor)))).toEqual({
    204: 10,
    429: 2,
  });
});
