import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import { allowSilence } from '../../ground/database/server-limits.js';
import { logFault } from '../../ground/faults/log-fault.js';

/** One event at a time, so that her messages are stored in the order she sent them. */
export const socketAdapter = (app) =>
  new IoAdapter(app, { maxConcurrentMessages: 1, maxWaitingMessages: 400 });

/** Carries events to the sockets of every process on one PostgreSQL server. */
export const relayThrough = (pool) =>
  createAdapter(
    {
      query: (...query) => pool.query(...query),
      async connect() {
        const client = await pool.connect();
        allowSilence(client);
        // The library never gives back a listening connection that has dropped.
        return client.once('end', () => client.release(true));
      },
    },
    { errorHandler: (error) => logFault(error, 'Relaying an event') },
  );
