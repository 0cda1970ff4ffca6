import { jest } from '@jest/globals';
import bcrypt from 'bcrypt';
import { DAY, useClub } from '../support/club.js';
import { atOnce, newEmail, PASSWORD, tally } from '../support/visitor.js';

const club = useClub();
const signIn = ({ email }, password = PASSWORD) =>
  club.visitor().post('/auth/signin', { email, password });
const act = (action, { id }, admin = club.admin) =>
  admin.post(`/admin/members/${id}/${action}`);
const resetTokenFor = async (member) =>
  (await act('reset-link', member)).body.link.split('/').at(-1);
const reset = (resetToken) =>
  club.visitor().post('/auth/reset', { resetToken, password: 'a new secret' });

test('every character of a password counts', async () => {
  const password = `${'é'.repeat(126)}a `;
  const { user } = await club.newMember({ password });

  await signIn(user, password).expect(200);
  await signIn(user, password.normalize('NFD')).expect(200);
  await signIn(user, password.trim()).expect(401);
  await signIn(user, password.replace('a', 'b')).expect(401);
  await club
    .visitor()
    .signUp(await club.newCode(), { password: `${password}x` })
    .expect(422);
});

test('an unknown email and a wrong password get the same answer for the same work', async () => {
  const compare = jest.spyOn(bcrypt, 'compare');
  const wrong = await signIn(club.admin.user, 'not this one').expect(401);
  const unknown = await signIn({ email: 'nobody@example.com' }).expect(401);

  expect(unknown.body).toEqual(wrong.body);
  expect(
    compare.mock.calls.map(([, hash]) => [bcrypt.getRounds(hash), hash.length]),
  ).toEqual([
    [10, 60],
    [10, 60],
  ]);
});

test('replies never carry the password hash', async () => {
  const { body } = await signIn(club.admin.user);
  const members = await club.admin.read('/admin/members');
  expect(
    JSON.stringify([body, members, await club.admin.read('/me')]),
  ).not.toMatch(/\$2b\$|passwordHash/);
});

test('signing out ends that token only', async () => {
  const phone = await club.newMember();
  const laptop = club.visitor((await signIn(phone.user)).body);

  await phone.post('/auth/signout').expect(204);
  await phone.get('/me').expect(401);
  await laptop.get('/me').expect(200);
});

test('a password change needs the current one, and ends every earlier token', async () => {
  const member = await club.newMember();
  const change = (currentPassword) =>
    member.post('/auth/password', {
      currentPassword,
      password: 'a new secret',
    });

  await change('a wrong guess').expect(422);
  const { body } = await change(PASSWORD).expect(200);
  await member.get('/me').expect(401);
  await club.visitor(body).get('/me').expect(200);
  await signIn(member.user).expect(401);
});

test('a reset link works once, and ends her tokens', async () => {
  const member = await club.newMember();
  const token = await resetTokenFor(member);

  expect(tally(await atOnce(5, () => reset(token)))).toEqual({
    200: 1,
    422: 4,
  });
  await member.get('/me').expect(401);
  await signIn(member.user, 'a new secret').expect(200);
});

test('a reset link lasts 24 hours', async () => {
  club.wait(0);
  const [early, late] = await atOnce(2, async () =>
    resetTokenFor(await club.newMember()),
  );

  club.wait(DAY - 1);
  await reset(early).expect(200);
  club.wait(1);
  await reset(late).expect(422);
});

test('checking a reset link names the account, and using it lifts her lockout', async () => {
  const member = await club.newMember();
  const { email } = member.user;
  const signInHere = (password) =>
    member.post('/auth/signin', { email, password });
  await atOnce(10, () => signInHere('wrong'));
  await signInHere(PASSWORD).expect(429);
  const resetToken = await resetTokenFor(member);
  const check = () => club.visitor().post('/auth/reset/check', { resetToken });

  expect((await check()).body.email).toBe(email);
  await reset(resetToken).expect(200);
  await check().expect(422);
  await signInHere('a new secret').expect(200);
});

test('she changes her email with her password, which ends a reset link', async () => {
  const member = await club.newMember();
  const resetToken = await resetTokenFor(member);
  const change = (email, currentPassword = PASSWORD) =>
    member.post('/auth/email', { email, currentPassword });

  await change('mended@example.com', 'wrong').expect(422);
  await change(club.admin.user.email).expect(409);
  expect((await change(' Mended@example.com')).body.email).toBe(
    'mended@example.com',
  );
  await signIn(member.user).expect(401);
  await signIn({ email: 'mended@example.com' }).expect(200);
  await reset(resetToken).expect(422);
  expect(
    await club.admin.readAll('/admin/members', { q: 'mended@' }),
  ).toHaveLength(1);
});

test.each(['\u200e', '\u00ad', '\u200d', '\u2066', '\ufe0f', '\u3164'])(
  'an email loses the invisible %j',
  async (unseen) => {
    const email = newEmail();
    await club.newMember({
      email: `${unseen}${email.replace('@', `${unseen}@`)}`,
    });
    await signIn({ email }).expect(200);
  },
);

test('a sign-in ends after 90 idle days, and each ending says why', async () => {
  club.wait(0);
  const [idle, busy, changed, suspended] = await atOnce(4, () =>
    club.newMember(),
  );
  const why = async (member) =>
    (await member.get('/me').expect(401)).body.message;
  await changed.send('/auth/password', {
    currentPassword: PASSWORD,
    password: 'a new secret',
  });
  await act('suspend', suspended);
  expect(await why(changed)).toMatch(/password was changed/);
  expect(await why(suspended)).toMatch(/suspended/);

  club.wait(90 * DAY - 1);
  await busy.get('/me').expect(200);
  club.wait(1);
  expect(await why(idle)).toMatch(/90 days/);
  await busy.get('/me').expect(200);
});

test('suspension ends her tokens, unused codes and reset link until she is restored', async () => {
  const member = await club.newMember();
  const { code } = await member.send('/invites');
  const resetToken = await resetTokenFor(member);
  await act('suspend', member).expect(200);

  await member.get('/me').expect(401);
  await signIn(member.user).expect(403);
  await club.visitor().signUp(code).expect(422);
  await act('restore', member).expect(200);
  await member.get('/me').expect(401);
  await reset(resetToken).expect(422);
  await signIn(member.user).expect(200);
});

test('an admin sees who invited whom, under the latest names', async () => {
  const host = await club.newMember({ displayName: 'Host' });
  const guest = await host.invite();
  await guest.patch('/me', { displayName: 'Marguerite' }).expect(200);

  expect(
    (await club.admin.read('/admin/members', { q: 'margue' })).items,
  ).toMatchObject([
    { id: guest.id, country: 'FR', inviter: { displayName: 'Host' } },
  ]);
});

test('a member cannot give herself a role or credits', async () => {
  const member = await club.newMember({ role: 'admin' });
  const { body } = await member.patch('/me', { role: 'admin', creditCents: 9 });
  expect(body).toMatchObject({ role: 'member', creditCents: 0 });
});

test('the last active admin stays, even when two suspend each other at once', async () => {
  await act('suspend', club.admin).expect(409);
  const second = await club.newMember();
  await act('promote', second).expect(200);

  await Promise.all([
    act('suspend', second),
    act('suspend', club.admin, second),
  ]);
  expect(
    await club.db.user.count({ where: { role: 'admin', status: 'active' } }),
  ).toBe(1);
});
