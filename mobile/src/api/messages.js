import { io } from 'socket.io-client';
import { SERVER_URL } from '../device/address';
import { ApiError, http, source } from './client';

export const inbox = source('/conversations');
export const supportInbox = (waiting) => source('/admin/support', { waiting });
export const closeSupport = (id, upTo) =>
  http.post(`/admin/support/${id}/close`, { upTo });
export const conversation = (id) =>
  source(`/conversations/${encodeURIComponent(id)}`);
export const thread = (id) =>
  source(`/conversations/${encodeURIComponent(id)}/messages`);

export const openAboutListing = (listingId, intent) =>
  intent.post('/conversations', { listingId });
export const openAboutRental = (id, intent) =>
  intent.post(`/rentals/${id}/conversation`);
export const openWithSupport = (_, intent) =>
  intent.post('/conversations/support');

/** Reconnects with backoff. WebSocket only, so several servers need no sticky sessions. */
export const openSocket = (token) =>
  io(SERVER_URL, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: 10_000,
  });

export async function sendMessage(socket, message) {
  // Socket.IO would hold the message and send it later.
  if (!socket?.connected) throw new ApiError();
  const reply = await socket
    .timeout(10_000)
    .emitWithAck('message:send', message)
    .catch(() => Promise.reject(new ApiError()));
  if (reply.error)
    throw new ApiError({
      status: reply.status,
      data: { message: reply.error },
    });
  return reply.message;
}
