import { jest } from '@jest/globals';
import pg from 'pg';
import { useClub } from '../support/club.js';
import { listPiece } from '../support/market.js';
import { closeSockets, connect } from '../support/sockets.js';
import { tablesHolding } from '../support/stored-rows.js';
import { newEmail, PASSWORD } from '../support/visitor.js';

const club = useClub();
afterEach(closeSockets);

const deleteAccount = (member) =>
  member.send('/me/delete', { currentPassword: PASSWORD });
const isWaiting = async (id) =>
  (await club.admin.read(`/conversations/${id}`)).isWaiting;

async function askSupport() {
  const member = await club.newMember();
  const { id: conversationId } = await member.send('/conversations/support');
  const socket = await connect(member);
  const say = (text) => socket.say({ conversationId, text });
  await say('Help');
  return { member, conversationId, socket, say };
}

test('a take-down waits for her as a message from the club, and answers no question of hers', async () => {
  const { member, conversationId } = await askSupport();
  const { id } = await listPiece(member);
  await (
    await club.newMember()
  ).send(`/listings/${id}/report`, { reason: 'Fake' });
  const [report] = await club.admin.readAll('/admin/reports');
  await club.admin.send(`/admin/reports/${report.id}/take-down`, {
    reason: 'The label is not genuine.',
  });

  expect((await member.read('/badges')).messages).toBe(1);
  expect(
    await member.readAll(`/conversations/${conversationId}/messages`),
  ).toMatchObject([
    {
      isFromClub: true,
      text: expect.stringMatching(/Silk slip dress.*not genuine/s),
    },
    { isFromClub: false, text: 'Help' },
  ]);
  expect(await isWaiting(conversationId)).toBe(true);
});

test('a question that comes as an admin closes the last still waits', async () => {
  const { conversationId, say } = await askSupport();
  const close = (upTo) =>
    club.admin.post(`/admin/support/${conversationId}/close`, { upTo });
  await say('One more thing');

  await close(1).expect(409);
  expect(await isWaiting(conversationId)).toBe(true);
  await close(2).expect(204);
  expect(await isWaiting(conversationId)).toBe(false);
});

test("a thread names her first unread message, and a deleted admin's words leave it", async () => {
  const { member, conversationId, socket } = await askSupport();
  const admin = await club.newMember();
  await club.admin.send(`/admin/members/${admin.id}/promote`);
  const answering = await connect(admin);
  for (const text of ['Hello', 'Parting words', 'Parting words'])
    await answering.say({ conversationId, text });
  await socket.emitWithAck('message:read', { conversationId, upTo: 2 });
  const thread = () => member.read(`/conversations/${conversationId}`);
  expect(await thread()).toMatchObject({ firstUnread: 3, unreadCount: 2 });

  await deleteAccount(admin);
  expect(await thread()).toMatchObject({ firstUnread: null, unreadCount: 0 });
  expect(await tablesHolding(club.db, 'Parting words')).toEqual([]);
});

test('an enquiry under her earlier email goes with her account', async () => {
  const member = await club.newMember();
  const { email } = member.user;
  await club.visitor().send('/enquiries', { email, message: 'Locked out' });
  await member.send('/auth/email', {
    email: newEmail(),
    currentPassword: PASSWORD,
  });
  await deleteAccount(member);
  expect(await tablesHolding(club.db, email)).toEqual([]);
});

test('she hears when the other is suspended, and a message that had landed still has', async () => {
  const [lender, borrower] = [await club.newMember(), await club.newMember()];
  const { id: conversationId } = await borrower.send('/conversations', {
    listingId: (await listPiece(lender)).id,
  });
  const socket = await connect(borrower);
  const say = (clientId) =>
    socket.say({ conversationId, text: 'Hi', clientId });
  const landed = await say('first');
  const update = socket.next('conversation:update');
  await club.admin.send(`/admin/members/${lender.id}/suspend`);
  await update;

  expect(await say('first')).toEqual(landed);
  expect(await say('second')).toMatchObject({ status: 409 });
});

test.each(['\u3164', '\u2800\u2800', '\u200d', 'Club Support Team'])(
  '%j is refused as a name',
  (displayName) => club.admin.patch('/me', { displayName }).expect(422),
);

test('a message and its receipt take at most 15 statements', async () => {
  const { conversationId, say } = await askSupport();
  const reading = await connect(club.admin);
  const query = jest.spyOn(pg.Client.prototype, 'query');
  const counts = [];
  for (let round = 0; round < 5; round += 1) {
    query.mockClear();
    await say('Hello');
    await reading.emitWithAck('message:read', { conversationId });
    counts.push(query.mock.calls.length);
  }
  // A timer's own statements may fall in some rounds.
  expect(counts.sort((a, b) => a - b)[2]).toBeLessThanOrEqual(15);
  expect(counts[0]).toBeGreaterThan(0);
});
