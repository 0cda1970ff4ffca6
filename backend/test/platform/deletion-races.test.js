// The embedded database runs one transaction at a time, so these can fail only on PostgreSQL.
import { setTimeout as sleep } from 'node:timers/promises';
import { jest } from '@jest/globals';
import { pickBy } from 'es-toolkit/object';
import { UNENDED_STATUSES } from '../../src/rules/dates.js';
import { writeRoutes } from '../support/api-routes.js';
import { useClub } from '../support/club.js';
import { exampleOf, markOf } from '../support/example-writes.js';
import { addToBag, listPiece, pay } from '../support/market.js';
import { closeSockets, connect } from '../support/sockets.js';
import { tablesHolding } from '../support/stored-rows.js';
import { atOnce, PASSWORD } from '../support/visitor.js';

const club = useClub();
afterEach(closeSockets);

const overHttp = (route) => ({
  name: route.name,
  async prepare() {
    const { her, send } = await exampleOf(club, route);
    return { her, write: async () => (await send()).status };
  },
});

const overSocket = {
  name: 'message:send',
  async prepare() {
    const her = await club.newMember();
    const { id } = await her.send('/conversations/support');
    const socket = await connect(her);
    const say = () => socket.say({ conversationId: id, text: markOf(her) });
    // A socket that is closed first gives no answer.
    return {
      her,
      write: () =>
        say().then(
          ({ status = 200 }) => status,
          () => 401,
        ),
    };
  },
};

const WRITES = [
  ...writeRoutes
    .filter(
      ({ isPublic, isForAdmins, pattern }) =>
        !isPublic && !isForAdmins && pattern !== '/auth/signout',
    )
    .map(overHttp),
  overSocket,
];

/** Runs `first`, and starts `second` while first's transaction is about to commit. */
async function overlap(first, second) {
  const atomically = club.db.atomically.bind(club.db);
  let racing;
  jest.spyOn(club.db, 'atomically').mockImplementationOnce((work) =>
    atomically(async (tx) => {
      const result = await work(tx);
      racing = second();
      await sleep(250);
      return result;
    }),
  );
  return [await first(), await racing];
}

const deleting = (her) => async () =>
  (await her.post('/me/delete', { currentPassword: PASSWORD })).status;

async function expectNothingLeftOf({ id, user }) {
  const { db } = club;
  expect(await tablesHolding(db, markOf({ id }))).toEqual([]);
  expect(await tablesHolding(db, user.email)).toEqual([]);
  const left = {
    listings: await db.listing.count({
      where: { lenderId: id, status: { not: 'deleted' } },
    }),
    rentals: await db.rental.count({
      where: {
        OR: [{ lenderId: id }, { borrowerId: id }],
        status: { in: UNENDED_STATUSES },
      },
    }),
    codes: await db.inviteCode.count({
      where: { createdBy: id, revoked: false },
    }),
    payouts: await db.payout.count({
      where: { userId: id, status: 'pending' },
    }),
    bag: await db.bagLine.count({ where: { userId: id } }),
    saved: await db.savedItem.count({ where: { userId: id } }),
    sessions: await db.session.count({ where: { userId: id, endedBy: null } }),
  };
  expect(pickBy(left, Boolean)).toEqual({});
}

test.each(WRITES)(
  '$name is dealt with by a deletion that it precedes, or stops it',
  async ({ prepare }) => {
    const { her, write } = await prepare();
    const [written, deleted] = await overlap(write, deleting(her));

    expect(written).toBeLessThan(500);
    expect([204, 401, 409]).toContain(deleted);
    if (deleted === 204) await expectNothingLeftOf(her);
  },
);

// A member with a running rental cannot delete her account, so suspension meets those writes.
const isOnRunningRental = ({ name }) =>
  /rentals.*\/(?!conversation)\w+$/.test(name);

test.each(WRITES.filter((write) => !isOnRunningRental(write)))(
  '$name is refused once a deletion is under way',
  async ({ prepare }) => {
    const { her, write } = await prepare();
    expect(await overlap(deleting(her), write)).toEqual([204, 401]);
    await expectNothingLeftOf(her);
  },
);

test.each(WRITES)(
  '$name is refused once a suspension is under way',
  async ({ prepare }) => {
    const { her, write } = await prepare();
    const suspend = async () =>
      (await club.admin.post(`/admin/members/${her.id}/suspend`)).status;
    expect(await overlap(suspend, write)).toEqual([200, 401]);
  },
);

test('no one requests her piece, or features her, during her deletion', async () => {
  const [lender, featured, borrower] = await atOnce(3, () => club.newMember());
  await addToBag(borrower, await listPiece(lender));
  const story = {
    memberId: featured.id,
    title: 'A',
    body: 'B',
    isPublished: true,
  };

  const [, paid] = await overlap(deleting(lender), async () =>
    pay(borrower, { paidCents: 5500 }),
  );
  const [, told] = await overlap(deleting(featured), async () =>
    club.admin.post('/admin/stories', story),
  );
  expect([paid.status, told.status]).toEqual([409, 404]);
});
