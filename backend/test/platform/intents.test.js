import { randomUUID } from 'node:crypto';
import { mapValues, omit, pickBy } from 'es-toolkit/object';
import { writeRoutes } from '../support/api-routes.js';
import { DAY, useClub } from '../support/club.js';
import { exampleOf } from '../support/example-writes.js';
import { storedRows, tablesHolding } from '../support/stored-rows.js';
import { atOnce, bodyOf, newEmail } from '../support/visitor.js';

const club = useClub();
const posts = writeRoutes.filter(
  ({ method, pattern }) => method === 'post' && !/^\/(auth|me)\//.test(pattern),
);

async function rowsAddedBy(work) {
  const counts = async () =>
    mapValues(
      omit(await storedRows(club.db), ['waitlist_tallies']),
      (rows) => rows.length,
    );
  const before = await counts();
  await work();
  const added = mapValues(
    await counts(),
    (count, table) => count - (before[table] ?? 0),
  );
  return pickBy(added, (count) => count > 0);
}

test.each(posts.filter(({ takes }) => takes('Idempotency-Key')))(
  '$name has one effect and one reply for one key, even at once',
  async (route) => {
    const single = await exampleOf(club, route);
    const repeated = await exampleOf(club, route);
    const addedOnce = await rowsAddedBy(() => bodyOf(single.send()));
    const key = randomUUID();
    let replies;
    const added = await rowsAddedBy(async () => {
      replies = await atOnce(5, () => repeated.send({ key }));
      replies.push(await repeated.send({ key }));
    });

    expect(added).toEqual(addedOnce);
    expect(replies[0].ok).toBe(true);
    expect(new Set(replies.map(({ status, text }) => status + text)).size).toBe(
      1,
    );
  },
);

test.each(posts.filter(({ takes }) => !takes('Idempotency-Key')))(
  '$name takes no key, and adds nothing when repeated',
  async (route) => {
    const { send } = await exampleOf(club, route);
    await bodyOf(send());
    expect(await rowsAddedBy(send)).toEqual({});
  },
);

describe('a key', () => {
  const draft = (member, title, key = 'one key') =>
    member
      .post('/listings', { status: 'draft', title })
      .set('Idempotency-Key', key);

  test('with an edited form says that the first went through', async () => {
    const member = await club.newMember();
    await draft(member, 'Cape').expect(201);
    const { body } = await draft(member, 'Velvet cape').expect(409);

    expect(body.fields['Idempotency-Key']).toMatch(/first try went through/);
    expect(await member.readAll('/closet')).toMatchObject([{ title: 'Cape' }]);
  });

  test("is one caller's, lasts a day, and is not spent by a refusal", async () => {
    club.wait(0);
    const [member, other] = await atOnce(2, () => club.newMember());
    await draft(member, 'x'.repeat(81)).expect(422);
    const idOf = async (caller) => (await bodyOf(draft(caller, 'Cape'))).id;
    const first = await idOf(member);

    expect(await idOf(other)).not.toBe(first);
    club.wait(DAY);
    expect(await idOf(member)).toBe(first);
    club.wait(1);
    expect(await idOf(member)).not.toBe(first);
  });

  test('signed out must be long, and gives a ticket that is not stored in the clear', async () => {
    const form = { email: newEmail(), name: 'Ana' };
    const apply = (key) =>
      club.visitor().post('/waitlist', form).set('Idempotency-Key', key);
    const key = randomUUID();
    await apply('1').expect(422);
    const { ticket } = await bodyOf(apply(key));

    expect((await bodyOf(apply(key))).ticket).toBe(ticket);
    expect((await bodyOf(apply(randomUUID()))).ticket).toBeUndefined();
    expect(await tablesHolding(club.db, ticket)).toEqual([]);
    expect(await tablesHolding(club.db, key)).toEqual([]);
  });
});
