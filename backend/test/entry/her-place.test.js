import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import request from 'supertest';
import { RateLimits } from '../../src/ground/limits/rate-limits.js';
import { useClub } from '../support/club.js';
import { atOnce, bodyOf, newEmail, tally } from '../support/visitor.js';

const club = useClub();
const { decide, newApplicant: apply } = club;

/** Posts under /waitlist, keeping cookies as a browser does. */
function newBrowser() {
  const agent = request.agent(club.url);
  return (path, body) => agent.post(`/waitlist${path}`).send(body);
}
const cookiesSetBy = async (call) => (await call).headers['set-cookie'];
const correct = ({ ticket }, changes, visitor = club.visitor()) =>
  visitor.post('/waitlist/correct', { ticket, ...changes });

describe('the cookie', () => {
  test('comes with her ticket, also on a retry, and with no other repeat', async () => {
    const form = { email: newEmail(), name: 'Ana' };
    const join = (key) =>
      club.visitor().post('/waitlist', form).set('Idempotency-Key', key);
    const key = randomUUID();
    const first = await join(key);
    const expected = [
      expect.stringMatching(
        `^ticket=${first.body.ticket}; Max-Age=34560000; Path=/waitlist; Expires=[^;]+; HttpOnly; SameSite=Lax$`,
      ),
    ];

    expect(await cookiesSetBy(first)).toEqual(expected);
    expect(await cookiesSetBy(join(key))).toEqual(expected);
    expect(await cookiesSetBy(join(randomUUID()))).toBeUndefined();
  });

  test('is Secure where the club is', async () => {
    jest.replaceProperty(club.settings, 'givenOrigin', 'https://club.example');
    expect(await cookiesSetBy(newBrowser()('/status', await apply()))).toEqual([
      expect.stringContaining('; Secure'),
    ]);
  });

  test('reads her standing and changes nothing, until it is forgotten', async () => {
    const post = newBrowser();
    const email = newEmail();
    const { link, position, ticket } = await bodyOf(
      post('', { email, name: 'Ana' }),
    );

    await post('/correct', { name: 'Other' }).expect(422);
    await post('/leave', {}).expect(422);
    expect(await bodyOf(post('/status'))).toMatchObject({
      name: 'Ana',
      email,
      link,
      position,
    });
    await post('/forget').expect(204);
    await post('/status').expect(422);
    await post('/forget').expect(204);
    await post('/status', { ticket }).expect(200);
  });

  test('holds the last ticket that worked, until she leaves', async () => {
    const post = newBrowser();
    const [first, last] = [await apply(), await apply()];
    await post('/status', first).expect(200);
    await post('/status', last).expect(200);
    await post('/status', { ticket: 'cut-short' }).expect(422);
    await post('/leave', first).expect(204);

    expect((await post('/status')).body.email).toBe(last.email);
    expect(await cookiesSetBy(post('/status', last))).toBeUndefined();
    expect(await cookiesSetBy(post('/leave', last))).toEqual([
      expect.stringMatching(/^ticket=;/),
    ]);
  });

  test.each(['ticket=', 'ticket=%E0%00', 'ticket=j:{"a":1}', ';;=;'])(
    '%s finds no one',
    (cookie) =>
      club.visitor().post('/waitlist/status').set('Cookie', cookie).expect(422),
  );
});

describe('a correction', () => {
  test('changes only what she sent, and keeps her place', async () => {
    const ana = await apply({
      email: 'ana@gmial.con',
      handle: '@ana',
      about: 'Hats',
    });
    await apply();

    expect(
      await bodyOf(
        correct(ana, { email: ' Ana@Gmail.com', name: '', about: null }),
      ),
    ).toMatchObject({
      email: 'ana@gmail.com',
      name: ana.name,
      handle: 'ana',
      about: null,
      position: ana.position,
      link: ana.link,
    });
    expect(
      await club.admin.readAll('/admin/waitlist', { q: 'ana@gmail.com' }),
    ).toMatchObject([{ id: ana.id }]);
  });

  test.each(['approve', 'reject'])('is refused after %s', async (verdict) => {
    const ana = await apply();
    await decide(verdict, ana);
    await correct(ana, { email: newEmail() }).expect(409);
    expect((await newBrowser()('/status', ana)).body.email).toBe(ana.email);
  });

  test("takes a member's email like any other", async () => {
    const { email } = (await club.newMember()).user;
    expect(await bodyOf(correct(await apply(), { email }))).toMatchObject({
      email,
      status: 'waiting',
    });
  });

  test('of her email spends the allowance for joins', async () => {
    const [ana, other] = [await apply(), await apply()];
    const prying = club.visitor();
    await atOnce(299, () =>
      club.service(RateLimits).count('waitlistJoins', prying.address),
    );

    await correct(ana, { email: other.email }, prying).expect(409);
    await correct(ana, { email: other.email }, prying).expect(429);
    await correct(ana, { email: newEmail() }, prying).expect(429);
    await correct(ana, { email: ana.email, name: 'Ana' }, prying).expect(200);
  });

  test('that races others for an email leaves it to one', async () => {
    const email = newEmail();
    const rivals = await atOnce(5, () => apply());
    const [corrections, joins] = await Promise.all([
      atOnce(5, (index) => correct(rivals[index], { email })),
      atOnce(5, () => club.visitor().send('/waitlist', { email, name: 'A' })),
    ]);

    expect(tally(corrections)).toEqual(
      joins.some(({ ticket }) => ticket) ? { 409: 5 } : { 200: 1, 409: 4 },
    );
  });
});

test.each([
  '/app/waitlist%23Ab-_9',
  '/app/waitlist/%23Ab-_9',
  '/app/waitlist%2523Ab-_9?utm_source=mail',
  '/app/waitlist?from=mail%23Ab-_9',
  '/waitlist%23Ab-_9',
])('%s leads to her private link', (path) =>
  club
    .visitor()
    .get(path)
    .expect(302)
    .expect('Location', '/app/waitlist#Ab-_9'),
);
