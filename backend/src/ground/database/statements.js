import { createHash } from 'node:crypto';
import { memoize } from 'es-toolkit/function';
import pg from 'pg';
import { dayToColumn } from '../time/days.js';

// pg would read a `date` as local midnight, where Prisma reads midnight UTC.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, dayToColumn);
// Amounts are bigints, which pg would read as text.
types.setTypeParser(pg.types.builtins.INT8, Number);

const digestOf = memoize((text) =>
  createHash('sha1').update(text).digest('base64url'),
);

/** A named statement is prepared. A page or a search is not, as its best index depends on its values. */
export const statementName = (text, values) =>
  values.length > 30 || /ORDER BY.*LIMIT|LIKE|@@/s.test(text)
    ? undefined
    : digestOf(text);

/** Runs a `Prisma.sql` on a pool or a client. */
export async function rowsFrom(queryable, { text, values }) {
  const name = statementName(text, values);
  return (await queryable.query({ name, text, values, types })).rows;
}
