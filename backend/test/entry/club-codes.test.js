import { HOUR, useClub } from '../support/club.js';
import { closeSockets, connect } from '../support/sockets.js';
import { joinWith, PASSWORD, tally } from '../support/visitor.js';

const club = useClub();
afterEach(closeSockets);

const check = ({ code }) => club.visitor().post('/invites/check', { code });
const act = (action, { id }) =>
  club.admin.send(`/admin/members/${id}/${action}`);
const make = async (count, label, admin = club.admin) =>
  (await admin.send('/admin/invites', { count, label })).items;
const batches = (q) => club.admin.readAll('/admin/invites/batches', { q });

async function newAdmin() {
  const admin = await club.newMember();
  await act('promote', admin);
  return admin;
}

test('codes come by the hundred, under their label', async () => {
  await club.admin.post('/admin/invites', { count: 101 }).expect(422);
  const codes = await make(100, 'Launch');
  await joinWith(club.url, codes[99].code);

  for (const path of ['/invites', '/admin/invites']) {
    expect(tally(await club.admin.readAll(path, { label: 'Launch' }))).toEqual({
      active: 99,
      used: 1,
    });
  }
});

test("every admin sees another's codes and who joined, hears of it, and can revoke them", async () => {
  const maker = await newAdmin();
  const [used] = await make(1, 'Salon', maker);
  const single = await maker.send('/invites', { label: 'Salon' });
  const heard = (await connect(club.admin)).next('admin:update');
  await joinWith(club.url, used.code, { displayName: 'Bea' });
  await heard;
  await club.admin.send(`/invites/${single.code}/revoke`);

  expect(
    await club.admin.readAll('/admin/invites', { label: 'Salon' }),
  ).toMatchObject([
    { code: single.code, revoked: true, creator: { id: maker.id } },
    { code: used.code, guest: { displayName: 'Bea' } },
  ]);
});

test("a member's own codes stay private, also once she is promoted", async () => {
  const member = await club.newMember();
  const own = await member.send('/invites', { label: 'My sister' });
  const [clubs] = await make(1);
  await member.post(`/invites/${clubs.code}/revoke`).expect(404);
  await act('promote', member);
  await member.send('/invites');

  expect(await batches('sister')).toEqual([]);
  await club.admin.post(`/invites/${own.code}/revoke`).expect(404);
  expect(
    await club.admin.send('/admin/invites/revoke', { codes: [own.code] }),
  ).toEqual({ revoked: 0 });
  expect(await member.readAll('/invites', { personal: true })).toMatchObject([
    { code: own.code },
  ]);
});

test("they outlast their maker's demotion, but not her suspension", async () => {
  const maker = await newAdmin();
  const [invite] = await make(5, 'Trunk show', maker);
  await act('demote', maker);

  await check(invite).expect(200);
  expect(await batches('trunk')).toMatchObject([{ active: 5 }]);
  expect(await maker.read('/invites')).toMatchObject({
    items: [],
    remaining: 3,
  });
  await maker.post(`/invites/${invite.code}/revoke`).expect(404);

  await act('suspend', maker);
  await check(invite).expect(422);
  expect(await batches('trunk')).toMatchObject([{ total: 5, active: 0 }]);
});

test('a deleted account leaves no label that is her email', async () => {
  const member = await club.newMember();
  await make(1, member.user.email);
  await member.post('/me/delete', { currentPassword: PASSWORD }).expect(204);
  expect(await batches(member.user.email)).toEqual([]);
});

test('revoking many counts only those that it ended', async () => {
  const codes = (await make(3, 'Lost stack')).map(({ code }) =>
    code.toLowerCase(),
  );
  await joinWith(club.url, codes[0]);
  const revoke = () => club.admin.send('/admin/invites/revoke', { codes });

  expect([await revoke(), await revoke()]).toEqual([
    { revoked: 2 },
    { revoked: 0 },
  ]);
});

test('batches come a page at a time, each once, with the unlabelled codes as one', async () => {
  await make(2);
  for (const label of ['One', 'Two', 'One']) await make(1, label);
  const labels = [];
  let cursor;
  do {
    const page = await club.admin.read('/admin/invites/batches', {
      limit: 2,
      cursor,
    });
    labels.push(...page.items.map(({ label }) => label));
    cursor = page.nextCursor;
  } while (cursor);

  expect(labels.slice(0, 3)).toEqual(['One', 'Two', null]);
  expect(labels).toEqual((await batches()).map(({ label }) => label));
  const unlabelled = await club.admin.readAll('/admin/invites', {
    unlabelled: true,
  });
  expect(new Set(unlabelled.map(({ label }) => label))).toEqual(
    new Set([null]),
  );
});

test('a top-up joins its batch, which is found by label or code and outlives its codes', async () => {
  const [first] = await make(3, '100% Silk night');
  await joinWith(club.url, first.code);
  club.wait(700 * HOUR);
  await make(2, ' 100% silk  NIGHT');
  const batch = { label: '100% Silk night', total: 5, used: 1 };

  for (const q of [
    'SILK',
    '%',
    first.code.toLowerCase().replace(/..../, '$&-'),
  ])
    expect(await batches(q)).toMatchObject([{ ...batch, active: 4 }]);
  club.wait(720 * HOUR);
  expect(await batches('silk')).toMatchObject([{ ...batch, active: 0 }]);
});
