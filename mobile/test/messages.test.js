import { act, screen, waitFor } from '@testing-library/react-native';
import {
  admin,
  callerWith,
  fill,
  launch,
  newMember,
  press,
  quit,
  sees,
  settle,
} from './support/app';
import { latestSocket } from './support/memorySocket';
import { system } from './support/standIns/notifications';

const deliver = (event, payload) =>
  act(async () => latestSocket.receive(event, payload));

async function openSupport() {
  const session = await newMember();
  const { id } = await callerWith(session.token).post('/conversations/support');
  launch({ session, link: `peerpeer://messages/${id}` });
  await sees('Start the conversation');
  return id;
}

const leavesTheBox = () =>
  waitFor(() =>
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(''),
  );

async function send(text) {
  await fill({ Message: text });
  await press('Send');
}

test('with the socket down, Send is off, nothing is queued and her text stays', async () => {
  const conversationId = await openSupport();
  await fill({ Message: 'Hello' });
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  await deliver('connect');
  expect(latestSocket.sent).toEqual([]);

  await press('Send');
  await leavesTheBox();
  expect(latestSocket.sent).toMatchObject([
    ['message:send', { conversationId, text: 'Hello' }],
  ]);
});

test('a refusal of notifications is not asked again, even after a restart', async () => {
  system.sheAllows = false;
  const id = await openSupport();
  await deliver('connect');
  await send('One');
  await waitFor(() => expect(system.prompts).toBe(1));
  await quit();

  // iOS prompts only once. With its memory wiped, only the app's can hold back.
  system.reset();
  launch({ link: `peerpeer://messages/${id}` });
  await screen.findByLabelText('Message');
  await deliver('connect');
  await send('Two');
  await leavesTheBox();
  await settle();
  expect(system.prompts).toBe(0);
});

test("a notification's tap opens its thread, also when it starts the app", async () => {
  const id = await openSupport();
  await quit();
  system.tap({ data: { target: ['Thread', { id }] } });
  launch();
  await sees('Start the conversation');

  await act(async () => system.tap({ data: { target: ['Invites'] } }));
  await sees('3 of 3 invites left');
});

test('a send that is not acknowledged is repeated under the same id', async () => {
  await openSupport();
  await deliver('connect');
  latestSocket.answer = () => Promise.reject(new Error('timed out'));
  await send('Hello');
  await sees(/couldn't reach the club/);
  await press('Send again');

  await waitFor(() => expect(latestSocket.sent).toHaveLength(2));
  expect(latestSocket.sent[1]).toEqual(latestSocket.sent[0]);
});

test('she is notified only with permission, and not of the thread in front of her', async () => {
  const conversationId = await openSupport();
  const update = {
    id: 'r1',
    status: 'accepted',
    title: 'Silk dress',
    actorId: 'lender',
  };
  await deliver('rental:update', update);
  expect(system.shown).toEqual([]);

  await deliver('connect');
  await send('Hello');
  await waitFor(() => expect(system.prompts).toBe(1));
  await deliver('message:new', {
    conversationId,
    senderId: 'admin',
    text: 'Hi',
  });
  await deliver('rental:update', update);
  for (const endedBy of ['lender', 'timeout'])
    await deliver('rental:update', { ...update, status: 'declined', endedBy });
  expect(system.shown).toMatchObject([
    { title: 'Silk dress', body: 'Accepted' },
    { body: 'Declined' },
    { body: 'Lapsed' },
  ]);
});

test('a first message that fails after she has left is listed in Messages, with a retry', async () => {
  await openSupport();
  await deliver('connect');
  let timeOut;
  latestSocket.answer = () => new Promise((_, reject) => (timeOut = reject));
  await send('Hello');
  await press('Back');
  await screen.findByRole('tab', { name: 'Messages' });
  await act(async () => timeOut(new Error('timed out')));

  await press('Messages, 1 new', 'tab');
  await sees('Club support');
  await sees('Hello');
  await press('Send again');
  await waitFor(() => expect(latestSocket.sent).toHaveLength(2));
  expect(latestSocket.sent[1]).toEqual(latestSocket.sent[0]);
});

test('a send to a member who was just suspended says so, and is offered again once she is restored', async () => {
  const session = {
    token: process.env.TEST_ADMIN_TOKEN,
    user: await admin.get('/me'),
  };
  const member = `/admin/members/${(await newMember()).user.id}`;
  const { id } = await admin.post(`${member}/conversation`);
  launch({ session, link: `peerpeer://messages/${id}` });
  await sees('Start the conversation');
  await deliver('connect');
  await act(settle);
  await admin.post(`${member}/suspend`);
  latestSocket.answer = async () => ({ status: 409, error: 'Refused.' });
  await send('Hello');
  await sees(/was not sent. This member cannot receive messages/);
  expect(screen.queryByText('Send again')).toBeNull();

  await admin.post(`${member}/restore`);
  await deliver('conversation:update');
  await sees('Send again');
});
