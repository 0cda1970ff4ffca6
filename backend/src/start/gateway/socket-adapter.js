import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import { noop } from 'es-toolkit/function';
import pg from 'pg';
import { logFault } from '../../ground/faults/log-fault.js';

/** One event at a time, so that her messages are stored in the order she sent them. */
export const socketAdapter = (app) =>
  new IoAdapter(app, { maxConcurrentMessages: 1, maxWaitingMessages: 400 });

/** Carries events to the sockets of every process on one PostgreSQL server. */
export const relayThrough = (pool) =>
  createAdapter(
    {
      query: (...query) => pool.query(...query),
      // Outside the pool, as the library does not always give its listening connection back.
      async connect() {
        const client = new pg.Client(pool.options).on('error', noop);
        await client.connect();
        return Object.assign(client, { release: () => client.end() });
      },
    },
    { errorHandler: (error) => logFault(error, 'Relaying an event') },
  );
