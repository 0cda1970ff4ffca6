import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import {
  callerWith,
  fill,
  launch,
  newMember,
  press,
  sees,
} from './support/app';
import { latestSocket } from './support/memorySocket';

const deliver = (event, payload) =>
  act(async () => latestSocket.receive(event, payload));

async function openSupport() {
  const session = await newMember();
  const { id } = await callerWith(session.token).post('/conversations/support');
  launch({ session, link: `peerpeer://messages/${id}` });
  await sees('Start the conversation');
  return id;
}

beforeEach(() => jest.clearAllMocks());

test('with the socket down, Send is off, nothing is queued and her text stays', async () => {
  const conversationId = await openSupport();
  await fill({ Message: 'Hello' });
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  await deliver('connect');
  expect(latestSocket.sent).toEqual([]);

  await press('Send');
  await waitFor(() =>
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(''),
  );
  expect(latestSocket.sent).toMatchObject([
    ['message:send', { conversationId, text: 'Hello' }],
  ]);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a send that is not acknowledged is repeated under the same id', async () => {
  await openSupport();
  await deliver('connect');
  latestSocket.answer = () => Promise.reject(new Error('timed out'));
  await fill({ Message: 'Hello' });
  await press('Send');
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
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();

  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  await deliver('message:new', {
    conversationId,
    senderId: 'admin',
    text: 'Hi',
  });
  await deliver('rental:update', update);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: 'Silk dress', body: 'Accepted' } }],
  ]);
});
