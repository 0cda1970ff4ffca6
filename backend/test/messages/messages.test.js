import { useClub } from '../support/club.js';
import {
  listPiece,
  newPhoto,
  requestRental,
  takeStep,
} from '../support/market.js';
import { closeSockets, connect } from '../support/sockets.js';
import { atOnce, PASSWORD, tally } from '../support/visitor.js';

const club = useClub();

let lender, borrower, listing, conversationId;
beforeEach(async () => {
  [lender, borrower] = await atOnce(2, () => club.newMember());
  listing = await listPiece(lender);
  conversationId = (
    await borrower.send('/conversations', { listingId: listing.id })
  ).id;
});
afterEach(closeSockets);

const thread = (member, id = conversationId) =>
  member.readAll(`/conversations/${id}/messages`, { limit: 7 });

test('two members exchange text and a photo, with unread counts and read state', async () => {
  const [asking, lending] = await Promise.all(
    [borrower, lender].map((member) => connect(member)),
  );
  const text = '<b>Does it</b> run small?\n"; DROP TABLE';
  const arrival = lending.next('message:new');
  const { message } = await asking.say({ conversationId, text });
  await asking.say({ conversationId, photoUrl: await newPhoto(borrower) });

  expect(await arrival).toEqual({ ...message, text, senderId: borrower.id });
  expect(await lender.readAll('/conversations')).toMatchObject([
    { unreadCount: 2, preview: 'Photo', other: { id: borrower.id } },
  ]);
  expect((await lender.read('/badges')).messages).toBe(2);
  expect((await borrower.read('/badges')).messages).toBe(0);

  const receipt = asking.next('message:read');
  lending.emit('message:read', { conversationId });
  expect(await receipt).toMatchObject({ conversationId, readerId: lender.id });
  expect((await thread(borrower)).every(({ readAt }) => readAt)).toBe(true);
  expect((await lender.read('/badges')).messages).toBe(0);
});

test('there is one conversation for a piece and a pair, also from their rental', async () => {
  const rental = await requestRental(borrower, listing);
  const opened = await Promise.all([
    borrower.send('/conversations', { listingId: listing.id }),
    lender.send(`/rentals/${rental.id}/conversation`),
  ]);
  expect(opened.map(({ id }) => id)).toEqual([conversationId, conversationId]);
  await lender.post('/conversations', { listingId: listing.id }).expect(422);
});

test("a rental's event says what ended it", async () => {
  const rental = await requestRental(borrower, listing);
  const update = (await connect(borrower)).next('rental:update');
  await takeStep(lender, rental, 'decline');
  expect(await update).toMatchObject({ status: 'declined', endedBy: 'lender' });
});

test('a third member, even an admin, can neither read, send nor hear', async () => {
  const third = await club.newMember();
  const [asking, lending, ...outsiders] = await Promise.all(
    [borrower, lender, third, club.admin].map((member) => connect(member)),
  );
  const update = lending.next('rental:update');
  const rental = await requestRental(borrower, listing);
  expect(await update).toMatchObject({ id: rental.id, status: 'requested' });
  expect((await lender.read('/badges')).lending).toBe(1);
  await takeStep(lender, rental, 'accept');
  await asking.say({ conversationId, text: 'Private' });

  for (const socket of outsiders) {
    expect(await socket.say({ conversationId, text: 'Hello' })).toMatchObject({
      status: 404,
    });
    expect(
      await socket.emitWithAck('message:read', { conversationId }),
    ).toMatchObject({ status: 404 });
    // The third's joining nudges the admin, with no payload.
    expect(
      socket.heard.filter(({ event }) => event !== 'admin:update'),
    ).toEqual([]);
  }
  for (const member of [third, club.admin]) {
    await member.get(`/conversations/${conversationId}/messages`).expect(404);
    await member.post(`/rentals/${rental.id}/conversation`).expect(404);
  }
});

test('bad messages get a clear error and store nothing', async () => {
  const socket = await connect(borrower);
  const errorFor = async (message) => (await socket.say(message)).error;

  expect(await errorFor({ conversationId, text: ' \n ' })).toBe(
    'Write a message or add a photo.',
  );
  expect(await errorFor({ conversationId, text: 'x'.repeat(2001) })).toBe(
    'Message can have at most 2,000 characters.',
  );
  expect(
    await errorFor({ conversationId, photoUrl: await newPhoto(lender) }),
  ).toMatch(/uploaded/);
  expect(await errorFor(null)).toMatch(/JSON object/);
  expect(await errorFor({ conversationId: { not: '' }, text: 'x' })).toMatch(
    /^Conversation/,
  );
  expect(await thread(lender)).toEqual([]);
  expect(
    await errorFor({ conversationId, text: '😀'.repeat(2000) }),
  ).toBeUndefined();
});

test('messages keep their order, and a repeat is stored once', async () => {
  const [phone, laptop] = await atOnce(2, () => connect(borrower));
  const sendAll = (socket) =>
    atOnce(20, (n) =>
      socket.say({ conversationId, text: `${n}`, clientId: `c${n}` }),
    );
  const [first, second] = await Promise.all([sendAll(phone), sendAll(laptop)]);

  expect(second).toEqual(first);
  expect(
    (await thread(lender)).reverse().map(({ number, text }) => [number, text]),
  ).toEqual(first.map((_, n) => [n + 1, `${n}`]));
});

test('only what she has seen is read', async () => {
  const [asking, lending] = await Promise.all(
    [borrower, lender].map((member) => connect(member)),
  );
  await atOnce(3, () => asking.say({ conversationId, text: 'Hi' }));
  await atOnce(2, () =>
    lending.emitWithAck('message:read', { conversationId, upTo: 2 }),
  );
  expect((await lender.read('/badges')).messages).toBe(1);
});

test('she is told before she writes to a suspended member', async () => {
  await club.admin.send(`/admin/members/${lender.id}/suspend`);
  const { closedBecause } = await borrower.read(
    `/conversations/${conversationId}`,
  );
  expect(
    await (await connect(borrower)).say({ conversationId, text: 'Hi' }),
  ).toEqual({ status: 409, error: closedBecause });
});

test('a flood is refused', async () => {
  club.wait(0);
  const socket = await connect(borrower);
  const flood = () =>
    atOnce(150, () => socket.say({ conversationId, text: 'Hi' }));
  expect(tally([...(await flood()), ...(await flood())])).toEqual({
    undefined: 200,
    429: 100,
  });
});

test('all admins share the support inbox, a newly promoted one too', async () => {
  const [asking, promoted] = await Promise.all(
    [borrower, lender].map((member) => connect(member)),
  );
  const [support, again] = await atOnce(2, () =>
    borrower.send('/conversations/support'),
  );
  expect(again.id).toBe(support.id);
  await lender.get(`/conversations/${support.id}`).expect(404);
  await club.admin.send(`/admin/members/${lender.id}/promote`);

  const arrival = promoted.next('message:new');
  await asking.say({ conversationId: support.id, text: 'Help' });
  await arrival;
  await promoted.emitWithAck('message:read', { conversationId: support.id });
  expect((await club.admin.read('/badges')).admin.support).toBe(1);
  await promoted.say({ conversationId: support.id, text: 'Here' });
  expect((await club.admin.read('/badges')).admin.support).toBe(0);
  expect((await thread(club.admin, support.id))[0].senderName).toBe(
    lender.user.displayName,
  );
  expect((await thread(borrower, support.id))[0].senderName).toBeUndefined();
  expect(await club.admin.readAll('/admin/support')).toMatchObject([
    { id: support.id, preview: 'Here' },
  ]);
  expect(await borrower.readAll('/conversations')).toMatchObject([
    { listingId: null, other: null, unreadCount: 1 },
  ]);
});

test.each([undefined, 'forged', { an: 'object' }])(
  'the token %p gets no socket',
  (token) =>
    expect(connect({ url: club.url, token })).rejects.toThrow(
      'Please sign in.',
    ),
);

test.each([
  ['signing out', () => borrower.post('/auth/signout')],
  [
    'suspension',
    () => club.admin.post(`/admin/members/${borrower.id}/suspend`),
  ],
  [
    'a password change',
    () =>
      borrower.post('/auth/password', {
        currentPassword: PASSWORD,
        password: 'another secret',
      }),
  ],
])('%s closes her socket', async (_, endSession) => {
  const closed = (await connect(borrower)).next('disconnect');
  await endSession();
  expect(await closed).toBe('io server disconnect');
  await expect(connect(borrower)).rejects.toThrow();
});
