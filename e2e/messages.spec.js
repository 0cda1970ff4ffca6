import { listPiece } from '../backend/test/support/market.js';
import { startServer } from '../backend/test/support/server-process.js';
import { closeSockets, connect } from '../backend/test/support/sockets.js';
import { photoFile } from './support/files.js';
import { expect, test } from './support/fixtures.js';

async function say(person, text) {
  await person.fill({ Message: text });
  await person.press('Send');
  await expect(person.field('Message')).toHaveValue('');
}

test('two browsers talk, and a server restart loses and doubles nothing', async ({
  server,
  visit,
}) => {
  const founder = await server.found({ displayName: 'Lena' });
  const { id } = await listPiece(founder);
  const lender = await visit('', founder);
  const borrower = await visit(
    `pieces/${id}`,
    await founder.invite({ displayName: 'Bea' }),
  );

  await borrower.press('Message lender');
  await expect(borrower.button('Send')).toBeDisabled();
  await borrower.fill({ Message: 'x'.repeat(2001) });
  await borrower.sees('at most 2,000 characters');
  await say(borrower, '<img src=x> Does it run small?');
  await lender.find('tab', 'Messages, 1 new').click();
  await lender.sees('<img src=x> Does it run small?');
  await lender.audit('messages');
  await lender.press(/Bea/);
  await borrower.sees(/· Read$/);
  await lender.upload('Add a photo', await photoFile());
  await lender.pictureWidth('Photo to send');
  await say(lender, 'True to size');
  await borrower.pictureWidth('Sent photo');
  await borrower.audit('thread');
  await borrower.press('Open photo');
  await borrower.pictureWidth('The photo at full size');
  await borrower.press('Close');

  await server.stop();
  await borrower.sees("You're offline");
  await borrower.fill({ Message: 'Typed in the gap' });
  await expect(borrower.button('Send')).toBeDisabled();
  await borrower.sees('True to size');
  await lender.page.context().setOffline(true);
  await startServer({ ...server.env, PORT: new URL(server.url).port });
  await expect(borrower.button('Send')).toBeEnabled({ timeout: 30_000 });
  await borrower.field('Message').press('Enter');
  await borrower.sees(/· Sent$/);

  await lender.page.context().setOffline(false);
  for (const person of [lender, borrower]) {
    for (const text of ['Typed in the gap', 'True to size', 'run small']) {
      await expect(person.text(text)).toHaveCount(1, { timeout: 30_000 });
    }
  }
});

test('support answers, and suspension ends an open app at once', async ({
  server,
  visit,
}) => {
  const founder = await server.found();
  const guest = await founder.invite({ displayName: 'Bea' });
  const admin = await visit('', founder);
  const member = await visit('messages', guest);
  await member.press('Contact support');
  await say(member, 'Where is my parcel?');

  await admin.find('tab', 'Admin, 1 new').click();
  await admin.press(/^Support/);
  await admin.sees('Where is my parcel?');
  await admin.audit('support');
  await admin.press(/Bea/);
  await member.sees(/· Read$/);
  expect((await founder.read('/badges')).admin.support).toBe(1);
  await say(admin, 'On its way');
  await member.sees('On its way');

  await founder.send(`/admin/members/${guest.id}/suspend`);
  await member.sees('A community of women');
});

test('quick messages stay apart, a lost reply doubles none, and one out of sight stays unread', async ({
  server,
  visit,
}) => {
  const founder = await server.found();
  const guest = await founder.invite();
  const { id: conversationId } = await guest.send('/conversations/support');
  const support = await connect(founder);
  for (let n = 0; n < 15; n += 1)
    await support.say({ conversationId, text: `Earlier ${n}` });
  const member = await visit('', guest);
  // Half a second each way, and no acknowledgement ever arrives.
  await member.page.routeWebSocket(/socket\.io/, (page) =>
    page
      .connectToServer()
      .onMessage(
        (frame) =>
          frame.startsWith('43') || setTimeout(() => page.send(frame), 500),
      ),
  );
  await member.page.goto(`messages/${conversationId}`);
  await member.fill({ Message: 'One' });
  await member.page.reload();
  await expect(member.button('Send')).toBeEnabled();
  await member.field('Message').press('Enter');
  await member.page.keyboard.type('Two\nThree\n');
  await expect(member.text(/· Sent$/)).toHaveCount(3);
  const latest = async () =>
    (await guest.read(`/conversations/${conversationId}/messages`)).items;
  expect((await latest()).slice(0, 4).map(({ text }) => text)).toEqual([
    'Three',
    'Two',
    'One',
    'Earlier 14',
  ]);

  await member.text('Two').hover();
  await member.page.mouse.wheel(0, -200);
  await expect(member.text('Three')).not.toBeInViewport();
  await support.say({ conversationId, text: 'Unseen' });
  await member.sees('1 new message');
  expect((await latest())[0].readAt).toBeNull();
  await say(member, 'Four');
  await expect(member.text('Four')).toBeInViewport();
  await expect.poll(async () => (await guest.read('/badges')).messages).toBe(0);
  closeSockets();
});
