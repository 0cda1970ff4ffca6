import fc from 'fast-check';
import { Stage } from '../../src/waitlist/dto/waitlist.dto.js';
import { DAY, useClub } from '../support/club.js';
import { tablesHolding } from '../support/stored-rows.js';
import { atOnce, joinWith } from '../support/visitor.js';

const club = useClub();
const { decide, newApplicant: apply } = club;
const stageOf = async ({ email }) =>
  (await club.admin.read('/admin/waitlist', { stage: 'all', q: email }))
    .items[0]?.stage;

test('every entry is in the stage that its history gives it, and the counts agree', async () => {
  const NEXT = {
    approve: { waiting: 'toTell', expired: 'toTell', rejected: 'toTell' },
    reject: {
      waiting: 'rejected',
      toTell: 'rejected',
      told: 'rejected',
      expired: 'rejected',
    },
    told: { toTell: 'told' },
    untold: { told: 'toTell' },
    look: { toTell: 'told' },
    month: { toTell: 'expired', told: 'expired' },
    join: Object.fromEntries(Stage.values.map((stage) => [stage, 'joined'])),
  };
  const events = fc.array(fc.constantFrom(...Object.keys(NEXT)), {
    minLength: 4,
    maxLength: 8,
  });
  await fc.assert(
    fc.asyncProperty(events, async (history) => {
      const applicant = await apply();
      let expected = 'waiting';
      for (const event of history) {
        if (event === 'month') club.wait(30 * DAY);
        else if (event === 'look')
          await club.visitor().send('/waitlist/status', applicant);
        else if (event !== 'join') await decide(event, applicant);
        else if (expected !== 'joined')
          await club.newMember({ email: applicant.email });
        expected = NEXT[event][expected] ?? expected;
        expect(await stageOf(applicant)).toBe(expected);
      }
    }),
    { numRuns: 25 },
  );

  const { counts } = await club.admin.read('/admin/waitlist');
  for (const stage of Stage.values) {
    expect(await club.admin.readAll('/admin/waitlist', { stage })).toHaveLength(
      counts[stage],
    );
  }
  const { members, joined } = await club.admin.read('/admin/waitlist/glance');
  expect([members, joined]).toEqual([
    await club.db.user.count(),
    counts.joined,
  ]);
});

test("approving a member's email makes no code", async () => {
  const member = await club.newMember();
  const [entry] = await decide(
    'approve',
    await apply({ email: member.user.email }),
  );
  expect([entry.stage, entry.code]).toEqual(['joined', undefined]);
});

test('a joined entry shows who really used its code, and cannot be rejected', async () => {
  const applicant = await apply();
  const [{ code }] = await decide('approve', applicant);
  const { user } = await joinWith(club.url, code);
  expect(await decide('reject', applicant)).toMatchObject([
    { stage: 'joined', member: { email: user.email } },
  ]);
});

test('deleting erases her and ends her code', async () => {
  const applicant = await apply();
  const [{ code }] = await decide('approve', applicant);
  await decide('delete', applicant);

  await club.visitor().signUp(code).expect(422);
  expect(await tablesHolding(club.db, applicant.email)).toEqual([]);
  const { body } = await club.admin
    .post('/admin/waitlist/approve', { ids: [applicant.id] })
    .expect(404);
  expect(Object.keys(body.fields)).toEqual([applicant.id]);
});

test('the next few are approved in order, and the told sort by expiry', async () => {
  await club.admin.send('/admin/waitlist/approve-next', { count: 1000 });
  const [first, second, third] = [await apply(), await apply(), await apply()];
  await decide('approve', third);
  club.wait(DAY);
  const { items } = await club.admin.send('/admin/waitlist/approve-next', {
    count: 1,
  });
  expect([items[0].id, await stageOf(second)]).toEqual([first.id, 'waiting']);

  await decide('told', first, third);
  const told = await club.admin.readAll('/admin/waitlist', {
    stage: 'told',
    sort: 'expiry',
    limit: 1,
  });
  expect(
    told.map(({ id }) => id).filter((id) => [first.id, third.id].includes(id)),
  ).toEqual([third.id, first.id]);
});

test('the chart counts by the week', async () => {
  club.setTime('2026-01-01T12:00:00Z');
  await apply();
  club.wait(7 * DAY);
  await atOnce(2, () => apply());
  await club.newMember();
  expect(
    (await club.admin.read('/admin/waitlist/glance')).weeks.slice(-3),
  ).toEqual([
    { from: '2025-12-19', applications: 0, joins: 0 },
    { from: '2025-12-26', applications: 1, joins: 0 },
    { from: '2026-01-02', applications: 2, joins: 1 },
  ]);
});

test('an admin sees whom a member invited, and writes to her as support', async () => {
  const host = await club.newMember();
  const guest = await host.invite();
  expect(
    await club.admin.readAll('/admin/members', { invitedBy: host.id }),
  ).toMatchObject([{ id: guest.id }]);
  const { id } = await club.admin.send(
    `/admin/members/${host.id}/conversation`,
  );
  expect((await host.send('/conversations/support')).id).toBe(id);
});
