import { createHash } from 'node:crypto';
import { memoize } from 'es-toolkit/function';
import pg from 'pg';
import { Prisma } from '../../prisma/client/index.js';
import { dayToColumn } from '../settings/days.js';

export const statementName = memoize((text) =>
  createHash('sha1').update(text).digest('base64url'),
);

// pg would read a `date` as local midnight, where Prisma reads midnight UTC.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, dayToColumn);

/**
 * Prisma's two raw calls, as prepared statements straight on a pg pool or client.
 * Skipping Prisma's client saves processor time on the busiest routes.
 */
export function directSql(client) {
  function run(template) {
    const { text, values } = Prisma.sql(...template);
    return client.query({ name: statementName(text), text, values, types });
  }
  return {
    $queryRaw: async (...template) => (await run(template)).rows,
    $executeRaw: async (...template) => (await run(template)).rowCount,
    /** Unprepared, for a `Prisma.sql` query whose best index depends on its values. */
    planAfresh: async ({ text, values }) =>
      (await client.query({ text, values, types })).rows,
  };
}

export async function directTransaction(client, work) {
  await client.query('BEGIN');
  try {
    const result = await work(directSql(client));
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  }
}
