import { SchedulerRegistry } from '@nestjs/schedule';
import { pickBy } from 'es-toolkit/object';
import { Writes } from '../../src/ground/writes/writes.js';
import { UNENDED_STATUSES } from '../../src/rules/statuses.js';
import { writeRoutes } from '../support/api-routes.js';
import { useClub } from '../support/club.js';
import { POSTGRES_URL } from '../support/environment.js';
import { exampleOf, markOf } from '../support/example-writes.js';
import { beforeCommitOf, overtake } from '../support/interleavings.js';
import { addToBag, listPiece, pay } from '../support/market.js';
import { closeSockets, connect } from '../support/sockets.js';
import { tablesHolding } from '../support/stored-rows.js';
import { atOnce, PASSWORD } from '../support/visitor.js';

const club = useClub();
afterEach(closeSockets);

// A sweep's transaction would be taken for the deletion's.
beforeAll(() => {
  const scheduler = club.service(SchedulerRegistry);
  for (const name of scheduler.getIntervals()) scheduler.deleteInterval(name);
});

const statusOf = (call) => async () => (await call()).status;
const asWrite = (send) => ({ send, opensWith: [club.service(Writes), 'by'] });

const deletionOf = (her) => ({
  send: statusOf(() => her.post('/me/delete', { currentPassword: PASSWORD })),
  opensWith: [club.db, 'atomically'],
});

const suspensionOf = ({ id }) =>
  asWrite(statusOf(() => club.admin.post(`/admin/members/${id}/suspend`)));

const overHttp = (route) => ({
  name: route.name,
  async prepare() {
    const { her, send } = await exampleOf(club, route);
    const isDeletion = route.pattern === '/me/delete';
    return {
      her,
      write: isDeletion ? deletionOf(her) : asWrite(statusOf(send)),
    };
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
      write: asWrite(() =>
        say().then(
          ({ status = 200 }) => status,
          () => 401,
        ),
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

async function expectNothingOpenOf(her) {
  const { db } = club;
  await her.get('/me').expect(401);
  const open = {
    codes: await db.inviteCode.count({
      where: { createdBy: her.id, revoked: false },
    }),
    requests: await db.rental.count({
      where: {
        OR: [{ lenderId: her.id }, { borrowerId: her.id }],
        status: 'requested',
      },
    }),
    sessions: await db.session.count({
      where: { userId: her.id, endedBy: null },
    }),
  };
  expect(pickBy(open, Boolean)).toEqual({});
}

function expectWritten(name, status) {
  // Her new session is opened in a second transaction, which may come too late.
  const late = name === 'POST /auth/password' ? [401] : [];
  expect([200, 201, 204, ...late]).toContain(status);
}

// A member with a running rental cannot delete her account, so suspension meets those writes.
const WRITES_OF_THE_DELETABLE = WRITES.filter(
  ({ name }) => !/rentals.*\/(?!conversation)\w+$/.test(name),
);

describe('past its guard, but not yet in its transaction', () => {
  test.each(WRITES_OF_THE_DELETABLE)(
    '$name is refused after a deletion',
    async ({ prepare }) => {
      const { her, write } = await prepare();
      expect(await overtake(deletionOf(her), write)).toEqual({
        first: 204,
        second: 401,
      });
      await expectNothingLeftOf(her);
    },
  );

  test.each(WRITES)(
    '$name is refused after a suspension',
    async ({ prepare }) => {
      const { her, write } = await prepare();
      expect(await overtake(suspensionOf(her), write)).toEqual({
        first: 200,
        second: 401,
      });
      expect(await tablesHolding(club.db, markOf(her))).toEqual([]);
    },
  );
});

// The embedded database runs one transaction at a time, so nothing there waits on a lock.
(POSTGRES_URL ? describe : describe.skip)('in two open transactions', () => {
  test.each(WRITES)(
    '$name is dealt with by a deletion that waits for it, or stops it',
    async ({ name, prepare }) => {
      const { her, write } = await prepare();
      const { first, second, waited } = await beforeCommitOf(
        write,
        deletionOf(her),
      );

      expectWritten(name, first);
      expect([204, 401, 409]).toContain(second);
      if (second === 204) await expectNothingLeftOf(her);
      expect(waited).toBe(true);
    },
  );

  test.each(WRITES)(
    '$name is dealt with by a suspension that waits for it',
    async ({ name, prepare }) => {
      const { her, write } = await prepare();
      const { first, second, waited } = await beforeCommitOf(
        write,
        suspensionOf(her),
      );

      expectWritten(name, first);
      expect(second).toBe(name === 'POST /me/delete' ? 404 : 200);
      await expectNothingOpenOf(her);
      expect(waited).toBe(true);
    },
  );

  test.each(WRITES_OF_THE_DELETABLE)(
    '$name waits for a deletion, and is refused',
    async ({ prepare }) => {
      const { her, write } = await prepare();
      expect(await beforeCommitOf(deletionOf(her), write)).toEqual({
        first: 204,
        second: 401,
        waited: true,
      });
      await expectNothingLeftOf(her);
    },
  );

  test.each(WRITES)(
    '$name waits for a suspension, and is refused',
    async ({ prepare }) => {
      const { her, write } = await prepare();
      expect(await beforeCommitOf(suspensionOf(her), write)).toEqual({
        first: 200,
        second: 401,
        waited: true,
      });
      expect(await tablesHolding(club.db, markOf(her))).toEqual([]);
    },
  );

  test('no one requests her piece, or features her, during her deletion', async () => {
    const [lender, featured, borrower] = await atOnce(3, () =>
      club.newMember(),
    );
    await addToBag(borrower, await listPiece(lender));
    const story = {
      memberId: featured.id,
      title: 'A',
      body: 'B',
      isPublished: true,
    };
    const paying = asWrite(statusOf(() => pay(borrower, { paidCents: 5500 })));
    const telling = asWrite(
      statusOf(() => club.admin.post('/admin/stories', story)),
    );

    expect([
      await beforeCommitOf(deletionOf(lender), paying),
      await beforeCommitOf(deletionOf(featured), telling),
    ]).toEqual([
      { first: 204, second: 409, waited: true },
      { first: 204, second: 404, waited: true },
    ]);
  });
});
