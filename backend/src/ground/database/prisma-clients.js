import { PrismaPg } from '@prisma/adapter-pg';
import { noop } from 'es-toolkit/function';
import pLimit from 'p-limit';
import pg from 'pg';
import { PrismaClient } from '../../../prisma/client/index.js';
import { statementName } from './statements.js';

export const prismaOptions = (pool) => ({
  adapter: new PrismaPg(pool, {
    statementNameGenerator: (query) => statementName(query.sql, query.args),
  }),
  omit: { listing: { words: true } },
  // Otherwise every call captures a stack trace.
  errorFormat: 'minimal',
  transactionOptions: { maxWait: 30_000, timeout: 30_000 },
});

/** Whoever lends the connection begins and ends its transaction. */
const onLoan = (client) => ({
  query: (query) =>
    /^(BEGIN|COMMIT|ROLLBACK)$/.test(query.text) ? {} : client.query(query),
  on: noop,
  removeListener: noop,
  release: noop,
});

/** Gives a function that puts Prisma's models on a connection, until a promise settles. */
export function modelLender() {
  const pool = new pg.Pool();
  const prisma = new PrismaClient(prismaOptions(pool));
  // So that each gets the connection that was meant for it. A turn waits for no database.
  const inTurn = pLimit(1);
  return (client, ended) =>
    inTurn(
      () =>
        new Promise((resolve, reject) => {
          pool.connect = async () => onLoan(client);
          prisma
            .$transaction((models) => {
              resolve(models);
              return ended;
            })
            .catch(reject);
        }),
    );
}
