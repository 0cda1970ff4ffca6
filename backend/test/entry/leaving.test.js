import { useClub } from '../support/club.js';
import { tablesHolding } from '../support/stored-rows.js';
import { newEmail, PASSWORD } from '../support/visitor.js';

const club = useClub();
const writeAs = (email) =>
  club.visitor().send('/enquiries', { email, message: 'Any news?' });
const takeEmail = (member, email) =>
  member.post('/auth/email', { email, currentPassword: PASSWORD });

describe.each([
  [
    'leaves',
    ({ ticket }) => club.visitor().send('/waitlist/leave', { ticket }),
  ],
  ['is deleted', (entry) => club.decide('delete', entry)],
])('when an applicant %s', (_, remove) => {
  test('her enquiries go, with a code that was made in answer', async () => {
    const email = newEmail();
    await writeAs(email);
    const [{ id }] = await club.admin.readAll('/admin/enquiries', { q: email });
    const { code } = await club.admin.send(`/admin/enquiries/${id}/invite`);
    await remove(await club.newApplicant({ email }));

    expect(await tablesHolding(club.db, email)).toEqual([]);
    await club.visitor().signUp(code).expect(422);
  });

  test('the enquiry of a member with that email stays', async () => {
    const { email } = (await club.newMember()).user;
    await writeAs(email);
    await remove(await club.newApplicant({ email }));

    expect(
      await club.admin.readAll('/admin/enquiries', { q: email }),
    ).toHaveLength(1);
  });
});

test("a member who takes an applicant's email ends her entry and her code", async () => {
  const member = await club.newMember();
  const applicant = await club.newApplicant();
  const [{ code }] = await club.decide('approve', applicant);
  await takeEmail(member, applicant.email).expect(200);

  await club.visitor().signUp(code).expect(422);
  expect(
    await club.admin.readAll('/admin/waitlist', {
      stage: 'all',
      q: applicant.email,
    }),
  ).toMatchObject([{ stage: 'joined', member: { id: member.id } }]);
});
