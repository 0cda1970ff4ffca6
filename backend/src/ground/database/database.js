import { Dependencies, Injectable } from '@nestjs/common';
import { PrismaPg } from '@prisma/adapter-pg';
import { Prisma, PrismaClient } from '../../../prisma/client/index.js';
import { batchedLookUp } from './batched-look-up.js';
import { Connection } from './connection.js';
import { isDeadlock } from './database-errors.js';
import { readFromPool, statementName } from './direct-reads.js';

/**
 * Prepares look-ups by key, whose plan is always the same. A sorted list is
 * planned afresh, since its best index depends on the values asked for.
 */
function statementNameGenerator({ sql, args }) {
  return args.length > 30 || /ORDER BY|LIKE/.test(sql)
    ? undefined
    : statementName(sql);
}

const followUpsOf = new WeakMap();

/** Defers what must not happen unless `tx` commits, such as an event or a refund. */
export const afterCommit = (tx, followUp) => followUpsOf.get(tx).push(followUp);

@Injectable()
@Dependencies(Connection)
export class Database extends PrismaClient {
  constructor(connection) {
    super({
      adapter: new PrismaPg(connection.pool, { statementNameGenerator }),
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

  /** A busy read outside any transaction. It skips Prisma's client, which costs more than the query. */
  readDirect(query) {
    return readFromPool(this.connection.pool, query, statementName(query.text));
  }

  /** See `batchedLookUp`. */
  lookUp(types, rowFor) {
    return batchedLookUp((query) => this.readDirect(query), types, rowFor);
  }

  /** As `readDirect`, for a query whose best index depends on its values. */
  readPlannedAfresh(query) {
    return readFromPool(this.connection.pool, query);
  }
}

export const { empty, join, raw, sql } = Prisma;

/** Makes transactions that name the same `subject` take turns. */
export const takeTurn = (tx, subject) =>
  tx.$executeRaw`SELECT pg_advisory_xact_lock(hashtext(${subject}))`;
