// With these, a frozen PostgreSQL server or a frozen peer costs a request under 15 seconds.

const SILENCE_MS = 7000;

export const SERVER_POOL = {
  max: 10,
  connectionTimeoutMillis: 7000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

export const SERVER_TIMEOUTS = `
  SET lock_timeout = '5s'; SET statement_timeout = '6s';
  SET idle_in_transaction_session_timeout = '6s'; SET tcp_keepalives_idle = 30`;

export const NO_TIMEOUTS = `
  SET lock_timeout = 0; SET statement_timeout = 0; SET idle_in_transaction_session_timeout = 0`;

/** For a client that rightly waits long. */
export const allowSilence = (client) => client.connection.stream.setTimeout(0);

/** A frozen server enforces no timeout, so a client in use hangs up on it. */
export function hangUpOnSilence(pool) {
  pool.on('connect', ({ connection: { stream } }) =>
    stream.on('timeout', () => stream.destroy()),
  );
  pool.on('acquire', (client) =>
    client.connection.stream.setTimeout(SILENCE_MS),
  );
  pool.on('release', (_, client) => allowSilence(client));
}
