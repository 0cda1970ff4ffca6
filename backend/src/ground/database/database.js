import { Dependencies, Injectable } from '@nestjs/common';
import { Prisma, PrismaClient } from '../../../prisma/client/index.js';
import { Connection } from './connection.js';
import { isDeadlock } from './database-errors.js';
import { modelLender, prismaOptions } from './prisma-clients.js';
import { rowsFrom } from './statements.js';
import { Transaction } from './transaction.js';

export const { empty, join, raw, sql } = Prisma;

/** Defers what must not happen unless `tx` commits, such as an event or a refund. */
export const afterCommit = (tx, followUp) => tx.followUps.push(followUp);

@Injectable()
@Dependencies(Connection)
export class Database extends PrismaClient {
  #lendModels = modelLender();

  constructor(connection) {
    super(prismaOptions(connection.pool));
    this.connection = connection;
  }

  /**
   * Runs `work` in a transaction, again if it loses a deadlock. `work` must use
   * only the client it is given, and do nothing slow: the embedded database has
   * one connection.
   */
  async atomically(work, retries = 2) {
    const tx = new Transaction(
      this.connection,
      await this.connection.pool.connect(),
      this.#lendModels,
    );
    let result;
    try {
      result = await tx.run(work);
    } catch (error) {
      if (!isDeadlock(error) || retries === 0) throw error;
      return this.atomically(work, retries - 1);
    }
    await Promise.all(tx.followUps.map((followUp) => followUp()));
    return result;
  }

  /** A tag for SQL that Prisma cannot express or makes slow. A `tx` has it too. */
  rows(...template) {
    return rowsFrom(this.connection, sql(...template));
  }
}

/** Makes transactions that name the same `subject` take turns. */
export const takeTurn = (tx, subject) =>
  tx.rows`SELECT FROM pg_advisory_xact_lock(hashtext(${subject}))`;
