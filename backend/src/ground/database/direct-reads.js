import { createHash } from 'node:crypto';
import { memoize } from 'es-toolkit/function';
import pg from 'pg';
import { dayToColumn } from '../time/days.js';

export const statementName = memoize((text) =>
  createHash('sha1').update(text).digest('base64url'),
);

// pg would read a `date` as local midnight, where Prisma reads midnight UTC.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, dayToColumn);

/** Runs a `Prisma.sql` read on the pool, as a prepared statement if it has a `name`. */
export async function readFromPool(pool, { text, values }, name) {
  return (await pool.query({ name, text, values, types })).rows;
}
