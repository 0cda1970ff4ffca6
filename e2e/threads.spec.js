import { listPiece } from '../backend/test/support/market.js';
import { closeSockets, connect } from '../backend/test/support/sockets.js';
import { photoFile } from './support/files.js';
import { expect, test } from './support/fixtures.js';

test.afterEach(() => closeSockets());

async function newConversation(server, displayName = 'Lena') {
  const admin = await server.found();
  const lender = await admin.invite({ displayName });
  const borrower = await admin.invite();
  const piece = await listPiece(lender);
  const { id } = await borrower.send('/conversations', { listingId: piece.id });
  const stored = async () =>
    (await borrower.read(`/conversations/${id}/messages`)).items;
  return { admin, lender, borrower, piece, id, stored };
}

test('a photo goes with its text after she has left, and a failure waits in Messages', async ({
  server,
  visit,
}) => {
  const { borrower, id, stored } = await newConversation(server);
  const her = await visit(`messages/${id}`, borrower);
  await her.upload('Add a photo', await photoFile());
  await her.pictureWidth('Photo to send');
  const held = [];
  await her.page.route('**/media', (route) => held.push(route));
  await her.upload('Add a photo', await photoFile('red', 500));
  await her.press('Replace');
  await her.fill({ Message: 'Like this one?' });
  await her.field('Message').press('Enter');
  await her.sees('Sending…');
  await her.press('Back');
  await expect.poll(() => held.length).toBe(1);
  await held[0].abort();

  await her.find('tab', 'Messages, 1 new').click();
  await her.sees('Like this one?');
  await her.audit('messages-unsent');
  expect(await stored()).toEqual([]);
  await her.page.unroute('**/media');
  await her.press('Send again');
  await expect
    .poll(stored)
    .toMatchObject([{ text: 'Like this one?', photoUrl: expect.any(String) }]);
  await her.doesNotSee('Sending…');
  await her.page.reload();
  await her.sees('Like this one?');
  await her.doesNotSee('Send again');

  await her.page.route('**/media/*', (route) => route.abort());
  await her.press(/Lena/);
  await her.sees('Load photo again');
  await her.audit('thread-photo-failed');
  await her.page.unroute('**/media/*');
  await her.press('Load photo again');
  expect(await her.pictureWidth('Sent photo')).toBe(500);
});

test('a reload during an upload keeps her text, and says that the photo is gone', async ({
  server,
  visit,
}) => {
  const { borrower, id, stored } = await newConversation(server);
  const her = await visit(`messages/${id}`, borrower);
  await her.page.route('**/media', () => {});
  await her.upload('Add a photo', await photoFile());
  await her.fill({ Message: 'Like this one?' });
  await her.press('Send');
  await her.upload('Add a photo', await photoFile());
  await her.sees('Uploading…');
  await her.page.reload();
  await her.sees('Choose it again');
  await her.doesNotSee('Reconnecting…');
  await her.press('Send without the photo');
  await expect
    .poll(stored)
    .toMatchObject([{ text: 'Like this one?', photoUrl: null }]);
});

test('a thread opens at the first of 87 unread, and returns to those that came while she was offline', async ({
  server,
  visit,
}) => {
  const { lender, borrower, id } = await newConversation(server);
  const socket = await connect(lender);
  async function write(word, count) {
    for (let n = 1; n <= count; n += 1) {
      const text = `${word} ${n}.${' And a little more.'.repeat(n % 5)}`;
      await socket.say({ conversationId: id, text });
    }
  }
  const unread = async () => (await borrower.read('/badges')).messages;
  await write('Note', 87);
  const her = await visit(`messages/${id}`, borrower);
  await expect(her.text('Note 1.')).toBeInViewport();
  await expect(her.text('New from here')).toBeInViewport();
  await expect.poll(unread).toBeLessThan(87);
  expect(await unread()).toBeGreaterThan(70);
  await her.audit('thread-unread');
  await her.press(/new messages$/);
  await expect(her.text('Note 87.')).toBeInViewport();
  await expect.poll(unread).toBe(0);

  await her.page.context().setOffline(true);
  await her.sees("You're offline");
  await write('Later', 25);
  await her.page.context().setOffline(false);
  await expect(her.text('Later 1.')).toBeInViewport({ timeout: 30_000 });
  await expect.poll(unread, { timeout: 30_000 }).toBeLessThan(25);
  expect(await unread()).toBeGreaterThan(10);
});

test('an open thread tells of a suspension, a long name keeps to its line, and the box grows', async ({
  server,
  visit,
}) => {
  const name = 'Wilhelmina Wolfeschlegelsteinhausenberger';
  const { admin, lender, borrower, piece, id } = await newConversation(
    server,
    name,
  );
  const her = await visit(`messages/${id}`, borrower);
  const heightOf = async (part) => (await part.boundingBox()).height;
  const box = her.field('Message');
  const empty = await heightOf(box);
  await box.fill('One\nTwo\nThree\nFour');
  expect(await heightOf(box)).toBeGreaterThan(empty + 30);
  expect(await heightOf(her.find('heading', name))).toBeLessThan(40);
  await expect(her.text(piece.title)).toBeInViewport({ ratio: 1 });
  await her.doesNotSee('Official');
  await her.audit('thread-long-name');
  await box.fill('One');
  expect(await heightOf(box)).toBe(empty);

  await admin.send(`/admin/members/${lender.id}/suspend`);
  await her.sees('cannot receive messages');
  await expect(box).toHaveCount(0);
  await admin.send(`/admin/members/${lender.id}/restore`);
  await expect(box).toHaveValue('One');
});

test('"No answer needed" leaves an unseen question waiting, and the answer has the club\'s mark', async ({
  server,
  visit,
}) => {
  const founder = await server.found();
  const guest = await founder.invite();
  const { id: conversationId } = await guest.send('/conversations/support');
  const socket = await connect(guest);
  await socket.say({ conversationId, text: 'Thank you' });
  const admin = await visit('', founder);
  await admin.page.routeWebSocket(/socket\.io/, (page) =>
    page
      .connectToServer()
      .onMessage((frame) => frame.startsWith('42') || page.send(frame)),
  );
  const read = socket.next('message:read');
  await admin.page.goto(`messages/${conversationId}`);
  await read;
  await socket.say({ conversationId, text: 'One more thing' });
  await admin.press('No answer needed');
  await admin.sees('One more thing');
  const waiting = async () => (await founder.read('/badges')).admin.support;
  expect(await waiting()).toBe(1);
  await admin.audit('support-thread');
  await admin.press('No answer needed');
  await expect.poll(waiting).toBe(0);

  await (await connect(founder)).say({ conversationId, text: 'Of course' });
  const member = await visit('messages', guest);
  await member.sees('Official');
  await member.audit('messages-club');
  await member.press(/Club support/);
  await expect(member.text('Official')).toHaveCount(2);
  await member.audit('thread-club');
});
