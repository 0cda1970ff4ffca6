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

test('300 codes that were never issued in an hour, then 429', async () => {
  club.wait(0);
  const visitor = club.visitor();
  const code = await club.newCode();
  const misses = [() => guess(visitor), () => visitor.signUp('K7MP4XQ9')];

  expect(tally(await atOnce(350, (n) => misses[n % 2]()))).toEqual({
    422: 300,
    429: 50,
  });
  await guess(visitor, code).expect(429).expect('Retry-After', '3600');
  await guess(club.visitor(), code).expect(200);

  const { ticket } = await club.newApplicant();
  const { id } = await club.newMember();
  const { link } = await club.admin.send(`/admin/members/${id}/reset-link`);
  await visitor.post('/waitlist/status', { ticket }).expect(200);
  await visitor
    .post('/auth/reset', {
      resetToken: link.split('/').at(-1),
      password: PASSWORD,
    })
    .expect(200);
  club.wait(60 * MINUTE);
  await guess(visitor, code).expect(200);
});

test('a spent code, an old ticket and an old reset link count for nothing', async () => {
  const wifi = club.visitor();
  const used = await club.newCode();
  await wifi.signUp(used).expect(201);
  await atOnce(299, () => guess(wifi));

  expect(tally(await atOnce(30, () => guess(wifi, used)))).toEqual({ 422: 30 });
  await wifi.post('/waitlist/status', { ticket: 'old' }).expect(422);
  await wifi.post('/auth/reset/check', { resetToken: 'old' }).expect(422);
  await guess(wifi, await club.newCode()).expect(200);
});

test('an IPv6 /64 counts as one address', async () => {
  const from = (address) => guess(club.visitor({ address }));
  await atOnce(300, (n) => from(`2001:db8:0:1::${n + 1}`));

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

test('200 guests on one Wi-Fi, each mistyping once, all get in, and a guesser there is stopped', async () => {
  const wifi = club.visitor();
  const replies = await atOnce(200, async () => {
    const code = await club.newCode();
    await guess(wifi, `${code.slice(1)}0`).expect(422);
    await guess(wifi, code).expect(200);
    return wifi.signUp(code);
  });
  expect(tally(replies)).toEqual({ 201: 200 });

  const { email } = replies[0].body.user;
  const signIns = await atOnce(15, () =>
    wifi.post('/auth/signin', { email, password: PASSWORD }),
  );
  expect(tally(signIns)).toEqual({ 200: 15 });
  expect(tally(await atOnce(120, () => guess(wifi)))).toEqual({
    422: 100,
    429: 20,
  });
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
