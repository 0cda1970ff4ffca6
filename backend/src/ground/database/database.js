import { createHash } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { PrismaPg } from '@prisma/adapter-pg';
import { memoize } from 'es-toolkit/function';
import { mapValues } from 'es-toolkit/object';
import pg from 'pg';
import { Prisma, PrismaClient } from '../../../prisma/client/index.js';
import { dayToColumn } from '../time/days.js';
import { Connection } from './connection.js';
import { isDeadlock } from './database-errors.js';

export const { empty, join, raw, sql } = Prisma;

// pg would read a `date` as local midnight, where Prisma reads midnight UTC.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, dayToColumn);

// Amounts are bigints, which pg would read as text and Prisma's raw queries as BigInt.
types.setTypeParser(pg.types.builtins.INT8, Number);
const withNumbers = (row) =>
  mapValues(row, (value) =>
    typeof value === 'bigint' ? Number(value) : value,
  );

const digestOf = memoize((text) =>
  createHash('sha1').update(text).digest('base64url'),
);

/** A named statement is prepared. A page or a search is not, as its best index depends on its values. */
const statementName = (text, values) =>
  values.length > 30 || /ORDER BY.*LIMIT|LIKE|@@/s.test(text)
    ? undefined
    : digestOf(text);

const followUpsOf = new WeakMap();

/** Defers what must not happen unless `tx` commits, such as an event or a refund. */
export const afterCommit = (tx, followUp) => followUpsOf.get(tx).push(followUp);

@Injectable()
@Dependencies(Connection)
export class Database extends PrismaClient {
  constructor(connection) {
    super({
      adapter: new PrismaPg(connection.pool, {
        statementNameGenerator: (query) => statementName(query.sql, query.args),
      }),
      omit: { listing: { words: true } },
      // Otherwise every call captures a stack trace.
      errorFormat: 'minimal',
      transactionOptions: { maxWait: 30_000, timeout: 30_000 },
    });
    this.connection = connection;
  }

  /**
   * Runs `work` in a transaction, again if it loses a deadlock. `work` must use
   * only the client it is given, and do nothing slow: the embedded database has
   * one connection.
   */
  async atomically(work, retries = 2) {
    const followUps = [];
    let result;
    try {
      result = await this.$transaction((tx) => {
        followUpsOf.set(tx, followUps);
        return work(tx);
      });
    } catch (error) {
      if (!isDeadlock(error) || retries === 0) throw error;
      return this.atomically(work, retries - 1);
    }
    await Promise.all(followUps.map((followUp) => followUp()));
    return result;
  }

  /** A tag for SQL that Prisma cannot express or makes slow. A `tx` has it too. */
  async rows(...template) {
    const query = sql(...template);
    if (followUpsOf.has(this))
      return (await this.$queryRaw(query)).map(withNumbers);
    const { text, values } = query;
    const name = statementName(text, values);
    return (await this.connection.pool.query({ name, text, values, types }))
      .rows;
  }
}

/** Makes transactions that name the same `subject` take turns. */
export const takeTurn = (tx, subject) =>
  tx.rows`SELECT FROM pg_advisory_xact_lock(hashtext(${subject}))`;
