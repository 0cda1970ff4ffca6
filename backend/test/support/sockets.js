import { io } from 'socket.io-client';

const open = [];

/** A connected socket that records what it hears in `heard`. */
export function connect({ url, token }, options) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ...options,
  });
  open.push(socket);
  socket.heard = [];
  socket.onAny((event, payload) => socket.heard.push({ event, ...payload }));
  socket.next = (event) =>
    new Promise((resolve) => socket.once(event, resolve));
  socket.say = (message) => socket.emitWithAck('message:send', message);
  return new Promise((resolve, reject) =>
    socket.once('connect', () => resolve(socket)).once('connect_error', reject),
  );
}

export const closeSockets = () =>
  open.splice(0).forEach((socket) => socket.close());
