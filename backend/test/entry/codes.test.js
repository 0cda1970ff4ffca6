import { jest } from '@jest/globals';
import bcrypt from 'bcrypt';
import { HOUR, useClub } from '../support/club.js';
import { closeSockets, connect } from '../support/sockets.js';
import { atOnce, joinWith, tally } from '../support/visitor.js';

const club = useClub();
const NO_LONGER_VALID = 'Invite code no longer valid';
const check = (code) => club.visitor().post('/invites/check', { code });

test('acceptance check 1: a valid code signs her up and shows as used', async () => {
  const code = await club.newCode();
  const guest = await joinWith(club.url, code, { displayName: '  Zoë   李 ' });

  expect(await guest.read('/me')).toMatchObject({
    displayName: 'Zoë 李',
    role: 'member',
    invitedBy: club.admin.id,
  });
  const { items } = await club.admin.read('/invites');
  expect(items.find((invite) => invite.code === code)).toMatchObject({
    status: 'used',
    guest: { displayName: 'Zoë 李' },
  });
  expect(JSON.stringify(items)).not.toContain(guest.user.email);
});

test('acceptance check 2: a used code is refused, like an unknown or revoked one', async () => {
  const [used, revoked] = await atOnce(2, club.newCode);
  await joinWith(club.url, used);
  await club.admin.send(`/invites/${revoked}/revoke`);

  for (const code of [used, revoked, 'K7MP4XQ9', 'abc', "' OR 1=1"]) {
    const { status, body } = await club.visitor().signUp(code);
    expect([status, body.message]).toEqual([422, NO_LONGER_VALID]);
    expect((await check(code)).body).toEqual(body);
  }
});

test('checking a code names the inviter and never spends it', async () => {
  const { code, link, expiresAt } = await club.admin.send('/invites');
  const typed = ` ${code.slice(0, 4).toLowerCase()}–${code.slice(4)}\n`;

  expect(link).toBe(`${club.url}/app/invite/${code}`);
  expect((await check(typed)).body).toEqual({
    inviterName: 'Founder',
    guestName: null,
    isFounding: false,
    expiresAt,
  });
  await club.visitor().signUp(typed).expect(201);
});

test('a code is valid for exactly 720 hours', async () => {
  club.setTime('2027-03-01T12:00:00Z');
  const [early, late] = await atOnce(2, club.newCode);

  club.wait(720 * HOUR - 1);
  await club.visitor().signUp(early).expect(201);
  await check(late).expect(200);
  club.wait(1);
  await check(late).expect(422);
  await club.visitor().signUp(late).expect(422);
});

test('without a code, nothing is hashed and a taken email is not revealed', async () => {
  const hash = jest.spyOn(bcrypt, 'hash');
  const { email } = club.admin.user;
  const { body } = await club.visitor().signUp('K7MP4XQ9', { email });

  expect(body.message).toBe(NO_LONGER_VALID);
  expect(hash).not.toHaveBeenCalled();
  await club.newMember();
  expect(hash).toHaveBeenCalledTimes(1);
});

test('a refused sign-up leaves the code working', async () => {
  const code = await club.newCode();
  const email = ` ${club.admin.user.email.toUpperCase()} `;

  const weak = await club
    .visitor()
    .signUp(code, { password: 'abc' })
    .expect(422);
  expect(weak.body.fields).toEqual({
    password: 'Password needs at least 8 characters.',
  });
  await club.visitor().signUp(code, { email }).expect(409);
  await club.visitor().signUp(code, { country: 'ZZ' }).expect(422);
  await club.visitor().signUp(code, { country: 'gb' }).expect(201);
});

test('100 simultaneous sign-ups with one code make one account', async () => {
  const code = await club.newCode();
  const before = await club.db.user.count();
  const replies = await atOnce(100, () => club.visitor().signUp(code));

  expect(tally(replies)).toEqual({ 201: 1, 422: 99 });
  expect(await club.db.user.count()).toBe(before + 1);
});

test('one email raced across codes spends one code', async () => {
  const codes = await atOnce(5, club.newCode);
  const email = 'raced@example.com';
  const replies = await atOnce(5, (n) =>
    club.visitor().signUp(codes[n], { email }),
  );

  expect(tally(replies)).toEqual({ 201: 1, 409: 4 });
  expect(tally(await Promise.all(codes.map(check)))).toEqual({
    200: 4,
    422: 1,
  });
});

test('only its creator sees a label, and she hears when the code is used', async () => {
  const member = await club.newMember();
  const socket = await connect(member);
  const { code } = await member.send('/invites', { label: 'For Bea' });
  expect((await check(code)).text).not.toContain('Bea');
  const heard = socket.next('invite:update');
  await joinWith(club.url, code);

  await heard;
  closeSockets();
  expect(await member.readAll('/invites')).toMatchObject([
    { label: 'For Bea', status: 'used' },
  ]);
});

test('her other devices hear of a code that she creates or revokes, and no one else does', async () => {
  const [member, other] = [await club.newMember(), await club.newMember()];
  const [hers, theirs] = [await connect(member), await connect(other)];
  const created = hers.next('invite:update');
  const { code } = await member.send('/invites');
  await created;
  const revoked = hers.next('invite:update');
  await member.send(`/invites/${code}/revoke`);
  await revoked;
  await member.send(`/invites/${code}/revoke`);

  const own = theirs.next('invite:update');
  await other.send('/invites');
  await own;
  closeSockets();
  expect(theirs.heard).toEqual([{ event: 'invite:update' }]);
});

describe('three codes', () => {
  test('20 simultaneous requests make three', async () => {
    const member = await club.newMember();
    expect((await member.read('/invites')).remaining).toBe(3);
    const replies = await atOnce(20, () => member.post('/invites'));

    expect(tally(replies)).toEqual({ 201: 3, 409: 17 });
    expect((await member.read('/invites')).remaining).toBe(0);
  });

  test('revoked and expired codes do not come back', async () => {
    const member = await club.newMember();
    const [{ code }] = await atOnce(3, () => member.send('/invites'));

    expect((await member.send(`/invites/${code}/revoke`)).status).toBe(
      'expired',
    );
    club.wait(721 * HOUR);
    const { items } = await member.read('/invites');
    expect(tally(items)).toEqual({ expired: 3 });
    await member.post('/invites').expect(409);
  });

  test('only its creator revokes a code, and not once it is used', async () => {
    const [member, other] = await atOnce(2, () => club.newMember());
    const { code } = await member.send('/invites');

    await other.post(`/invites/${code}/revoke`).expect(404);
    await joinWith(club.url, code);
    await member.post(`/invites/${code}/revoke`).expect(409);
  });

  test('an admin has no limit', async () => {
    expect(tally(await atOnce(6, () => club.admin.post('/invites')))).toEqual({
      201: 6,
    });
    expect((await club.admin.read('/invites')).remaining).toBeNull();
  });
});
