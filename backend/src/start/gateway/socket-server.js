import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { allowSilence } from '../../ground/database/server-limits.js';
import { logFault } from '../../ground/faults/log-fault.js';

/** The adapter never gives back a listening connection that has dropped. */
const sharedWithAdapter = (pool) => ({
  query: (...query) => pool.query(...query),
  async connect() {
    const client = await pool.connect();
    allowSilence(client);
    return client.once('end', () => client.release(true));
  },
});

/** On PostgreSQL, its events reach the sockets of every process. */
export function openSocketServer(httpServer, { isEmbedded, pool }) {
  const io = new Server({ serveClient: false, maxHttpBufferSize: 100_000 });
  if (!isEmbedded) {
    const errorHandler = (error) => logFault(error, 'Relaying an event');
    io.adapter(createAdapter(sharedWithAdapter(pool), { errorHandler }));
  }
  return io.attach(httpServer);
}
