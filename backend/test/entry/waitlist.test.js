import { omit } from 'es-toolkit/object';
import fc from 'fast-check';
import { HOUR, useClub } from '../support/club.js';
import { tablesHolding } from '../support/stored-rows.js';
import { atOnce, joinWith, newEmail, PASSWORD } from '../support/visitor.js';

const club = useClub();
const standing = async ({ ticket }) =>
  omit(await club.visitor().send('/waitlist/status', { ticket }), [
    'email',
    'name',
    'handle',
    'about',
    'link',
    'plainLink',
  ]);
const check = ({ code }) => club.visitor().post('/invites/check', { code });
const { decide, newApplicant: apply } = club;
const search = async (q, status) =>
  (await club.admin.read('/admin/waitlist', { q, status })).items;

test('acceptance check 3: joining confirms her place and shows in the queue', async () => {
  const form = { email: 'Ana@Example.com', name: 'Ana' };
  const first = await club.visitor().send('/waitlist', form);
  const repeat = await club
    .visitor()
    .send('/waitlist', { email: ' ana@example.com', name: 'Other' });

  expect(first).toEqual({
    position: 1,
    ticket: expect.any(String),
    link: `${club.url}/app/waitlist#${first.ticket}`,
  });
  expect(repeat).toEqual({ position: 1 });
  expect(await club.admin.read('/admin/waitlist')).toMatchObject({
    items: [{ email: 'ana@example.com', name: 'Ana', status: 'waiting' }],
    counts: { waiting: 1, invited: 0, rejected: 0 },
  });
  expect(JSON.stringify(await club.db.waitlistEntry.findMany())).not.toContain(
    first.ticket,
  );
});

test('simultaneous joins get distinct places, and one email gets one ticket', async () => {
  const join = (email) =>
    club.visitor().send('/waitlist', { email, name: 'A' });
  const places = await atOnce(30, () => join(newEmail()));
  const repeats = await atOnce(10, () => join('eager@example.com'));

  expect(new Set(places.map(({ position }) => position)).size).toBe(30);
  expect(repeats.filter(({ ticket }) => ticket)).toHaveLength(1);
  expect(new Set(repeats.map(({ position }) => position)).size).toBe(1);
});

test('her place moves up, then gives way to her code', async () => {
  const ahead = await apply();
  const applicant = await apply();
  await decide('reject', ahead);
  expect(await standing(applicant)).toEqual({
    status: 'waiting',
    position: applicant.position - 1,
  });

  const [{ code, decidedBy, decidedAt }] = await decide('approve', applicant);
  expect([decidedBy, typeof decidedAt]).toEqual([club.admin.id, 'string']);
  expect(await standing(applicant)).toMatchObject({ status: 'invited', code });
  expect(await search(applicant.email, 'invited')).toMatchObject([
    { stage: 'told' },
  ]);
  await joinWith(club.url, code);
  expect(await standing(applicant)).toEqual({
    status: 'invited',
    codeStatus: 'used',
  });
});

test("a member's email gets the usual answer, and the queue marks it", async () => {
  const { user } = await club.newMember();
  expect(await apply({ email: user.email })).toMatchObject({
    isMember: true,
    ticket: expect.any(String),
    position: expect.any(Number),
  });
});

test("joining with anyone's code takes her out of the queue", async () => {
  const { email } = await apply();
  await club.newMember({ email });

  expect(await search(email)).toEqual([]);
  expect(await search(email, 'invited')).toHaveLength(1);
});

test('approving again, even at once, gives the same code until it expires', async () => {
  const applicant = await apply();
  const approvals = await atOnce(10, () => decide('approve', applicant));
  const codes = new Set(approvals.map(([{ code }]) => code));
  expect(codes.size).toBe(1);

  club.wait(720 * HOUR);
  expect(await standing(applicant)).toEqual({
    status: 'invited',
    codeStatus: 'expired',
  });
  const [renewed] = await decide('approve', applicant);
  expect(codes.has(renewed.code)).toBe(false);
  expect(renewed.codeStatus).toBe('active');
});

test('rejecting expires her code, and she can still be approved', async () => {
  const applicant = await apply();
  const [{ code }] = await decide('approve', applicant);
  await decide('reject', applicant);

  await club.visitor().signUp(code).expect(422);
  expect(await standing(applicant)).toEqual({ status: 'rejected' });
  const [again] = await decide('approve', applicant);
  await club.visitor().signUp(again.code).expect(201);
});

test('once she is answered, her email alone gives no place and does not say how', async () => {
  const [approved, rejected] = await atOnce(2, () => apply());
  await decide('approve', approved);
  await decide('reject', rejected);

  for (const { email } of [approved, rejected]) {
    expect(
      await club.visitor().send('/waitlist', { email, name: 'A' }),
    ).toEqual({});
  }
});

test('her invitation names her, who invited her and its last day', async () => {
  const applicant = await apply({
    name: 'Ana Lee',
    about: ' I collect\r\nhats ',
  });
  const [entry] = await decide('approve', applicant);
  const invitation = { inviterName: 'Founder', expiresAt: entry.expiresAt };

  expect(entry.about).toBe('I collect\nhats');
  expect(
    await club.visitor().send('/waitlist/status', applicant),
  ).toMatchObject({ ...invitation, name: 'Ana Lee' });
  expect((await check(entry)).body).toMatchObject({
    ...invitation,
    guestName: 'Ana Lee',
  });
});

test('leaving erases her entry and ends her code, and she may apply again', async () => {
  const applicant = await apply();
  const [entry] = await decide('approve', applicant);
  await club.visitor().post('/waitlist/leave', applicant).expect(204);

  await check(entry).expect(422);
  await club.visitor().post('/waitlist/status', applicant).expect(422);
  expect(await tablesHolding(club.db, applicant.email)).toEqual([]);
  expect((await apply({ email: applicant.email })).ticket).toBeDefined();
});

test("her own code ends when she joins with a friend's, and her entry goes with her account", async () => {
  const applicant = await apply();
  const [entry] = await decide('approve', applicant);
  const member = await club.newMember({ email: applicant.email });

  await check(entry).expect(422);
  expect(await standing(applicant)).toEqual({
    status: 'invited',
    codeStatus: 'used',
  });
  await member.send('/auth/email', {
    email: newEmail(),
    currentPassword: PASSWORD,
  });
  await member.send('/me/delete', { currentPassword: PASSWORD });
  expect(await tablesHolding(club.db, applicant.email)).toEqual([]);
});

test.each([
  [
    'suspended',
    (admin) => club.admin.send(`/admin/members/${admin.id}/suspend`),
  ],
  [
    'deleted',
    (admin) => admin.send('/me/delete', { currentPassword: PASSWORD }),
  ],
])(
  'an approval stands when its admin is %s, and her own codes do not',
  async (_, remove) => {
    const admin = await club.newMember();
    await club.admin.send(`/admin/members/${admin.id}/promote`);
    const own = await admin.send('/invites');
    const { items } = await admin.send('/admin/waitlist/approve', {
      ids: [(await apply()).id],
    });
    await remove(admin);

    await check(own).expect(422);
    expect((await check(items[0])).body).toMatchObject({
      inviterName: null,
      isFounding: false,
    });
    await joinWith(club.url, items[0].code);
  },
);

test('a new private link replaces a lost one', async () => {
  const applicant = await apply();
  const { link } = await club.admin.send(
    `/admin/waitlist/${applicant.id}/link`,
  );

  await club.visitor().post('/waitlist/status', applicant).expect(422);
  expect(await standing({ ticket: link.split('#')[1] })).toMatchObject({
    position: applicant.position,
  });
});

test('a batch with an unknown id, or of more than 100, changes nothing', async () => {
  const applicant = await apply();
  const unknown = () => crypto.randomUUID();
  const approve = (ids) => club.admin.post('/admin/waitlist/approve', { ids });

  await approve([applicant.id, unknown()]).expect(404);
  await approve([applicant.id, ...Array.from({ length: 100 }, unknown)]).expect(
    422,
  );
  expect((await standing(applicant)).status).toBe('waiting');
});

test('search ignores case and accents, and treats wildcards as text', async () => {
  const { id } = await apply({
    name: 'Éloïse Søren',
    handle: 'https://instagram.com/elo_wears/',
  });

  for (const q of ['ELOISE', 'soren élo', 'sø', '@elo_wears']) {
    expect(await search(q)).toMatchObject([{ id, handle: 'elo_wears' }]);
  }
  expect(await search('%')).toEqual([]);
  expect(await search('el_ise')).toEqual([]);
});

test('places, counts and pages stay right in a long queue, whatever is decided', async () => {
  await club.db.waitlistEntry.createMany({
    data: Array.from({ length: 1300 }, (_, n) => ({
      email: `long${n}@example.com`,
      name: 'Long',
      ticketHash: `long${n}`,
      searchText: ' long',
      createdAt: new Date(),
    })),
  });
  const everyone = await club.db.waitlistEntry.findMany({
    orderBy: { arrival: 'asc' },
  });
  const someone = fc.constantFrom(...everyone);
  const batch = fc.uniqueArray(someone, {
    minLength: 1,
    maxLength: 100,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('approve', 'reject'),
      batch,
      someone,
      async (verdict, entries, asker) => {
        await decide(verdict, ...entries);
        const { position } = await club
          .visitor()
          .send('/waitlist', { email: asker.email, name: 'A' });
        const where = { stage: 'waiting', arrival: { lt: asker.arrival } };
        const { stage } = await club.db.waitlistEntry.findUnique({
          where: { id: asker.id },
        });
        expect(position).toBe(
          stage === 'waiting'
            ? 1 + (await club.db.waitlistEntry.count({ where }))
            : undefined,
        );
      },
    ),
    { numRuns: 15 },
  );

  const waiting = await club.db.waitlistEntry.findMany({
    where: { stage: 'waiting' },
    orderBy: { arrival: 'asc' },
  });
  const paged = await club.admin.readAll('/admin/waitlist', { limit: 100 });
  expect(paged.map(({ id }) => id)).toEqual(waiting.map(({ id }) => id));
  expect((await club.admin.read('/admin/waitlist')).counts.waiting).toBe(
    waiting.length,
  );
});
