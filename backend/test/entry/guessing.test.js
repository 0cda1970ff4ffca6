import { jest } from '@jest/globals';
import bcrypt from 'bcrypt';
import { range } from 'es-toolkit/math';
import { whenACoreIsFree } from '../../src/auth/password-hash.js';
import { useClub } from '../support/club.js';
import { atOnce, newEmail, PASSWORD, tally } from '../support/visitor.js';

const club = useClub();
const MINUTE = 60_000;
const guess = (visitor, code = 'K7MP4XQ9') =>
  visitor.post('/invites/check', { code });

test('30 refused codes, tickets and reset links in 10 minutes, then 429', async () => {
  club.wait(0);
  const visitor = club.visitor();
  const code = await club.newCode();
  const misses = [
    () => guess(visitor),
    () => visitor.signUp('K7MP4XQ9'),
    () => visitor.post('/waitlist/status', { ticket: 'wrong' }),
    () =>
      visitor.post('/auth/reset', { resetToken: 'wrong', password: PASSWORD }),
  ];

  expect(tally(await atOnce(80, (n) => misses[n % 4]()))).toEqual({
    422: 30,
    429: 50,
  });
  await guess(visitor, code).expect(429).expect('Retry-After', '600');
  await guess(club.visitor(), code).expect(200);
  club.wait(10 * MINUTE);
  await guess(visitor, code).expect(200);
});

test('an IPv6 /64 counts as one address', async () => {
  const from = (address) => guess(club.visitor({ address }));
  await atOnce(30, (n) => from(`2001:db8:0:1::${n + 1}`));

  await from('2001:db8:0:1:ffff::1').expect(429);
  await from('2001:db8:0:2::1').expect(422);
});

test('10 failed sign-ins for one email lock that address out, not her', async () => {
  const { user } = await club.newMember();
  const stranger = club.visitor();
  const signIn = (visitor, password) =>
    visitor.post('/auth/signin', { email: user.email, password });

  expect(tally(await atOnce(25, () => signIn(stranger, 'wrong')))).toEqual({
    401: 10,
    429: 15,
  });
  await signIn(stranger, PASSWORD).expect(429);
  await signIn(club.visitor(), PASSWORD).expect(200);
  club.wait(15 * MINUTE);
  await signIn(stranger, PASSWORD).expect(200);
});

test('100 failed sign-ins across emails', async () => {
  const visitor = club.visitor();
  const replies = await atOnce(110, () =>
    visitor.post('/auth/signin', { email: newEmail(), password: 'wrong' }),
  );
  expect(tally(replies)).toEqual({ 401: 100, 429: 10 });
});

test('300 waitlist joins an hour', async () => {
  const visitor = club.visitor();
  const replies = await atOnce(305, () =>
    visitor.post('/waitlist', { email: newEmail(), name: 'A' }),
  );
  expect(tally(replies)).toEqual({ 201: 300, 429: 5 });
});

test('200 guests on one Wi-Fi all get in', async () => {
  const wifi = club.visitor();
  const replies = await atOnce(200, async () => {
    const code = await club.newCode();
    await guess(wifi, code).expect(200);
    return wifi.signUp(code);
  });
  expect(tally(replies)).toEqual({ 201: 200 });

  const { email } = replies[0].body.user;
  const signIns = await atOnce(15, () =>
    wifi.post('/auth/signin', { email, password: PASSWORD }),
  );
  expect(tally(signIns)).toEqual({ 200: 15 });
});

test('a rush of wrong passwords past the limit is not hashed', async () => {
  const compare = jest.spyOn(bcrypt, 'compare');
  const visitor = club.visitor();
  await atOnce(120, () =>
    visitor.post('/auth/signin', {
      email: 'rushed@example.com',
      password: 'wrong',
    }),
  );
  expect(compare.mock.calls.length).toBeLessThan(20);
});

test('the queue of hashes is bounded', async () => {
  let finish;
  const busy = new Promise((resolve) => (finish = resolve));
  const code = await club.newCode();
  expect(() => range(300).forEach(() => whenACoreIsFree(() => busy))).toThrow(
    /busy/,
  );
  await club.visitor().signUp(code).expect(503);
  finish();
});
