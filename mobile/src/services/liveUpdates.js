import { openSocket } from '../api/messages';
import { notify } from '../device/notifications';
import { useLive } from '../stores/live';
import { statusLabel } from '../utils/labels';
import { checkReachability } from './connectivity';
import { markStored } from './outbox';
import { refreshUnder } from './queryCache';

const MESSAGE_PATHS = ['/conversations', '/admin/support', '/badges'];
const BALANCE_PATHS = ['/me', '/credits', '/payouts', '/bag'];
const RENTAL_PATHS = ['/days-off', '/rentals', '/badges', ...BALANCE_PATHS];
const CLUB_PATHS = ['/club', '/rules', '/admin'];
const RETRY_MS = 2000;

/**
 * Keeps the cache in step with the club until the returned function is called.
 * An event only says what to read again, so nothing can be missed or doubled.
 */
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
      refreshUnder(['/me']);
      socket.connect();
    }, RETRY_MS);
  }

  socket.on('connect', () => {
    useLive.setState({ isConnected: true });
    refreshUnder([
      ...MESSAGE_PATHS,
      ...RENTAL_PATHS,
      ...CLUB_PATHS,
      '/invites',
    ]);
  });
  socket.on('disconnect', markDown);
  socket.on('connect_error', markDown);
  socket.on('admin:update', () =>
    refreshUnder(['/badges', '/admin', '/rentals']),
  );
  socket.on('club:update', () =>
    refreshUnder([...CLUB_PATHS, ...RENTAL_PATHS, '/listings']),
  );
  socket.on('account:update', () =>
    refreshUnder(['/badges', ...BALANCE_PATHS]),
  );
  socket.on('listing:takenDown', () => refreshUnder(['/closet', '/listings']));
  socket.on('invite:update', () => refreshUnder(['/invites']));
  socket.on('conversation:update', () => refreshUnder(MESSAGE_PATHS));
  socket.on('message:read', () => refreshUnder(MESSAGE_PATHS));
  socket.on('message:new', (message) => {
    const { conversationId: id, senderId, text, isFromClub } = message;
    if (senderId === memberId) markStored(message);
    refreshUnder(MESSAGE_PATHS);
    if (senderId === memberId || id === useLive.getState().openThreadId) return;
    notify({
      title: isFromClub ? 'Message from the club' : 'New message',
      body: text ?? 'Photo',
      target: ['Thread', { id }],
    });
  });
  socket.on(
    'rental:update',
    ({ id, status, title, delivery, hasProblem, actorId }) => {
      refreshUnder(RENTAL_PATHS);
      const body = hasProblem
        ? 'A problem is with the club'
        : statusLabel(status, delivery);
      if (actorId !== memberId)
        notify({ title, body, target: ['Rental', { id }] });
    },
  );

  useLive.setState({ socket });
  return () => {
    socket.off('disconnect', markDown);
    socket.close();
    clearTimeout(retry);
    useLive.setState({ socket: null, isConnected: false });
  };
}
