import { Dependencies, Injectable } from '@nestjs/common';
import { PrismaPg } from '@prisma/adapter-pg';
import { Prisma, PrismaClient } from '../../prisma/client/index.js';
import { Connection } from './connection.js';
import { isDeadlock } from './database-errors.js';
import { directSql, directTransaction, statementName } from './direct-sql.js';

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

async function transact(inTransaction, work, retries = 2) {
  const followUps = [];
  let result;
  try {
    result = await inTransaction((tx) => {
      followUpsOf.set(tx, followUps);
      return work(tx);
    });
  } catch (error) {
    if (!isDeadlock(error) || retries === 0) throw error;
    return transact(inTransaction, work, retries - 1);
  }
  for (const followUp of followUps) await followUp();
  return result;
}

@Injectable()
@Dependencies(Connection)
export class Database extends PrismaClient {
  constructor(connection) {
    super({
      adapter: new PrismaPg(connection.pool, { statementNameGenerator }),
      transactionOptions: { maxWait: 30_000, timeout: 30_000 },
    });
    this.connection = connection;
    this.direct = directSql(connection.pool);
  }

  /**
   * Runs `work` in a transaction, again if it loses a deadlock. `work` must use
   * only the client it is given, and do nothing slow: the embedded database has
   * one connection.
   */
  atomically(work) {
    return transact((body) => this.$transaction(body), work);
  }

  /** As `atomically`, for work that is all raw SQL. */
  atomicallyDirect(work) {
    return transact(
      (body) =>
        this.connection.withClient((client) => directTransaction(client, body)),
      work,
    );
  }
}

/** Far cheaper than `createMany`, which Prisma compiles at each call. It applies no defaults. */
export const insertRows = (tx, table, rows) => tx.$executeRaw`
  INSERT INTO ${Prisma.raw(table)} SELECT *
  FROM json_populate_recordset(NULL::${Prisma.raw(table)}, ${JSON.stringify(rows)}::text::json)`;

/** Makes transactions that name the same `subject` take turns. */
export const takeTurn = (tx, subject) =>
  tx.$executeRaw`SELECT pg_advisory_xact_lock(hashtext(${subject}))`;
