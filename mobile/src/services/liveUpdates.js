import { openSocket } from '../api/messages';
import { STALE_AFTER_EVENT, staleAfterEvent } from '../api/staleness';
import { notify } from '../device/notifications';
import { useLive } from '../stores/live';
import { statusLabel } from '../utils/labels';
import { hasLapsed } from '../utils/rentalWording';
import { checkReachability } from './connectivity';
import { refresh } from './freshness';
import { takeMessage, takeReceipt } from './liveThreads';
import { markStored } from './outbox';

const RETRY_MS = 2000;

function newsOf(rental) {
  if (rental.hasProblem) return 'A problem is with the club';
  return hasLapsed(rental)
    ? 'Lapsed'
    : statusLabel(rental.status, rental.delivery);
}

/** Keeps the cache in step with the club until the returned function is called. */
export function followClub(token, memberId) {
  const socket = openSocket(token);
  let retry;

  // Socket.IO stops trying when the server itself says no. If the session has
  // ended, reading /me signs her out. The pause lets a new password's token arrive.
  function markDown() {
    useLive.setState({ isConnected: false });
    checkReachability();
    if (socket.active) return;
    retry = setTimeout(() => {
      refresh(['/me']);
      socket.connect();
    }, RETRY_MS);
  }

  for (const event of Object.keys(STALE_AFTER_EVENT))
    socket.on(event, (payload) => refresh(staleAfterEvent(event, payload)));
  socket.on('connect', () => useLive.setState({ isConnected: true }));
  socket.on('disconnect', markDown);
  socket.on('connect_error', markDown);
  socket.on('message:read', takeReceipt);
  socket.on('message:new', (message) => {
    const { conversationId: id, senderId, text, isFromClub } = message;
    if (senderId === memberId) markStored(message);
    takeMessage(message);
    if (senderId === memberId || id === useLive.getState().openThreadId) return;
    notify({
      title: isFromClub ? 'Message from the club' : 'New message',
      body: text ?? 'Photo',
      target: ['Thread', { id }],
    });
  });
  socket.on('rental:update', (rental) => {
    const { id, title, actorId } = rental;
    if (actorId !== memberId)
      notify({ title, body: newsOf(rental), target: ['Rental', { id }] });
  });

  useLive.setState({ socket });
  return () => {
    socket.off('disconnect', markDown);
    socket.close();
    clearTimeout(retry);
    useLive.setState({ socket: null, isConnected: false });
  };
}
