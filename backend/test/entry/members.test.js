import { range } from 'es-toolkit/math';
import Papa from 'papaparse';
import { useClub } from '../support/club.js';
import { rentalAt } from '../support/market.js';
import { bodyOf, joinWith } from '../support/visitor.js';

const club = useClub();
const act = (admin, action, { id }, body) =>
  admin.post(`/admin/members/${id}/${action}`, body);
const recordOf = ({ id }, admin = club.admin) =>
  admin.read(`/admin/members/${id}`);
const checkLink = ({ link }) =>
  club
    .visitor()
    .post('/auth/reset/check', { resetToken: link.split('/').at(-1) });

describe("admins' rank", () => {
  test('follows their promotion, not their joining, even within a millisecond', async () => {
    const [junior, senior] = [await club.newMember(), await club.newMember()];
    club.wait(0);
    await act(club.admin, 'promote', senior);
    await act(senior, 'promote', junior);

    for (const action of ['suspend', 'demote', 'reset-link'])
      await act(junior, action, senior).expect(403);
    expect((await recordOf(senior, junior)).actions).toEqual([]);
    await act(senior, 'demote', club.admin).expect(403);
    await act(senior, 'demote', junior).expect(200);
    await junior.get('/admin/members').expect(403);
    await act(senior, 'demote', senior).expect(200);
    await act(club.admin, 'demote', club.admin).expect(409);
  });

  test('is lost by a demotion', async () => {
    const [first, second] = [await club.newMember(), await club.newMember()];
    await act(club.admin, 'promote', first);
    await act(club.admin, 'promote', second);
    await act(club.admin, 'demote', first);
    await act(club.admin, 'promote', first);

    await act(first, 'demote', second).expect(403);
    await act(second, 'demote', first).expect(200);
  });

  test('a promotion ends her reset link, and a second one changes nothing', async () => {
    const [first, second] = [await club.newMember(), await club.newMember()];
    const asMember = await bodyOf(act(club.admin, 'reset-link', first));
    await act(club.admin, 'promote', first);
    await act(club.admin, 'promote', second);
    await checkLink(asMember).expect(422);

    const asAdmin = await bodyOf(act(club.admin, 'reset-link', first));
    await act(second, 'promote', first).expect(200);
    await checkLink(asAdmin).expect(200);
    await act(second, 'demote', first).expect(403);
  });
});

describe("a member's record", () => {
  test('has her application, even if she joined under another email', async () => {
    const entry = await club.newApplicant({
      handle: '@ana',
      about: 'A stylist',
    });
    const [{ code }] = await club.decide('approve', entry);

    expect(await recordOf(await joinWith(club.url, code))).toMatchObject({
      joinedBy: 'waitlist',
      inviter: { id: club.admin.id },
      application: { email: entry.email, handle: 'ana', about: 'A stylist' },
    });
    expect(await recordOf(club.admin)).toMatchObject({
      joinedBy: 'founder',
      application: null,
    });
  });

  test("has her live codes and the club's label, but no label of a member's", async () => {
    const card = await club.admin.send('/invites', { label: 'Gala' });
    const host = await joinWith(club.url, card.code);
    const make = () => host.send('/invites', { label: 'Private' });
    const [used, revoked, live] = [await make(), await make(), await make()];
    const guest = await joinWith(club.url, used.code);
    await host.send(`/invites/${revoked.code}/revoke`);
    const records = [await recordOf(host), await recordOf(guest)];

    expect(records).toMatchObject([
      {
        joinedBy: 'club',
        batchLabel: 'Gala',
        liveCodes: [{ code: live.code }],
      },
      { joinedBy: 'personal', inviter: { id: host.id }, liveCodes: [] },
    ]);
    expect(JSON.stringify(records)).not.toContain('Private');
  });

  test('counts her rentals, claims and problems, settled ones too', async () => {
    const sides = {
      lender: await club.newMember(),
      borrower: await club.newMember(),
    };
    await rentalAt('cancelled', sides);
    await rentalAt('claimed', sides);
    const { id } = await rentalAt('shipped', sides);
    await sides.lender.send(`/rentals/${id}/problem`, { note: 'Lost' });
    await club.admin.send(`/admin/rentals/${id}/dismiss`, { reason: 'Found' });

    const troubles = { problems: 1, claims: 1 };
    expect([
      await recordOf(sides.lender),
      await recordOf(sides.borrower),
    ]).toMatchObject([
      { counts: { borrowed: 0, lent: 2, ...troubles } },
      { counts: { borrowed: 2, lent: 0, ...troubles } },
    ]);
  });

  test('keeps the first note on her suspension until she is restored', async () => {
    const member = await club.newMember();
    const suspend = (note) => act(club.admin, 'suspend', member, { note });
    await suspend('Kept a gown').expect(200);
    await suspend('Kept a gown').expect(200);
    await suspend().expect(200);
    await suspend('Something else').expect(409);

    expect(await recordOf(member)).toMatchObject({
      suspensionNote: 'Kept a gown',
      suspender: { id: club.admin.id },
      suspendedAt: expect.any(String),
    });
    await act(club.admin, 'restore', member);
    expect(await recordOf(member)).toMatchObject({
      suspensionNote: null,
      suspender: null,
    });
  });
});

describe('the export', () => {
  const exported = async (q) =>
    Papa.parse(
      (await club.admin.get('/admin/members/export', { q }).expect(200)).text,
      {
        header: true,
        skipEmptyLines: true,
      },
    ).data;

  test('gives the matches, with a formula kept as text', async () => {
    const { user } = await club.newMember({ displayName: '=Zoë, "Z"' });
    expect(await exported('zoe')).toEqual([
      {
        name: `'=Zoë, "Z"`,
        email: user.email,
        country: 'FR',
        role: 'member',
        status: 'active',
        joinedAt: user.createdAt,
        joinedBy: 'club',
        inviter: 'Founder',
      },
    ]);
  });

  test('gives each member once, however many, and none who has left', async () => {
    const before = await club.db.user.count();
    await club.db.user.createMany({
      data: range(1100).map((n) => ({
        email: `many${n}@example.com`,
        displayName: 'Many',
        passwordHash: '',
        country: 'FR',
        role: 'member',
        status: n < 50 ? 'deleted' : 'active',
        searchText: '',
        createdAt: new Date(),
      })),
    });
    const emails = (await exported()).map(({ email }) => email);
    expect([emails.length, new Set(emails).size]).toEqual([
      before + 1050,
      before + 1050,
    ]);
  });
});
