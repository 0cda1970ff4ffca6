import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import { noop } from 'es-toolkit/function';
import pg from 'pg';
import { logFault } from '../../ground/faults/log-fault.js';

/** One event at a time, so that her messages are stored in the order she sent them. */
export const socketAdapter = (app) =>
  new IoAdapter(app, { maxConcurrentMessages: 1, maxWaitingMessages: 400 });

const MISSED = 'events:missed';
const RETRY_MS = 2000;

/**
 * Carries events to the sockets of every process on one PostgreSQL server. Nothing
 * is replayed, so after any gap in sending or hearing, sockets are told to read again.
 */
export function relayEvents(io, pool) {
  let retry;
  const query = (...statement) =>
    pool.query(...statement).catch((error) => {
      clearTimeout(retry);
      if (!pool.ending)
        retry = setTimeout(() => io.emit(MISSED), RETRY_MS).unref();
      throw error;
    });

  // Outside the pool, as the library does not always give its listening connection back.
  async function connect() {
    const client = new pg.Client(pool.options).on('error', noop);
    await client.connect();
    const listen = client.query.bind(client);
    return Object.assign(client, {
      query: (statement) => listen(statement).then(() => io.local.emit(MISSED)),
      release: () => client.end(),
    });
  }

  const errorHandler = (error) => logFault(error, 'Relaying an event');
  io.adapter(createAdapter({ query, connect }, { errorHandler }));
}
