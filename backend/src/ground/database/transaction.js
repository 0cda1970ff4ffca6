import { noop } from 'es-toolkit/function';
import { lowerFirst } from 'es-toolkit/string';
import { Prisma } from '../../../prisma/client/index.js';
import { rowsFrom } from './statements.js';

/**
 * Awaits statements that were started one after another. They share a round trip,
 * and the database still runs them in that order, each after any wait for the last.
 */
export async function together(...statements) {
  const outcomes = await Promise.allSettled(statements);
  const failure = outcomes.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
  return outcomes.map(({ value }) => value);
}

/** A `tx`. It has `rows` and Prisma's models, and pays for Prisma only if it uses one. */
export class Transaction {
  followUps = [];
  #sent = [];
  #connection;
  #client;
  #lendModels;
  #models;
  #returnModels = noop;

  constructor(connection, client, lendModels) {
    this.#connection = connection;
    this.#client = client;
    this.#lendModels = lendModels;
  }

  /** Runs `work`, commits, and gives the connection back. */
  async run(work) {
    const client = this.#client;
    const end = (command) => this.#connection.finishWith(client, command);
    const result = await this.#whileOpen(work).catch(async (error) => {
      // If a write that was only sent has failed, that is the cause.
      await together(...this.#sent, end('ROLLBACK').catch(noop));
      throw error;
    });
    const commit = (await together(...this.#sent, end('COMMIT'))).pop();
    // PostgreSQL answers so if `work` hid a failed statement.
    if (commit.command === 'ROLLBACK')
      throw new Error('The transaction was rolled back.');
    return result;
  }

  async #whileOpen(work) {
    try {
      const [, result] = await together(
        this.query('BEGIN'),
        Promise.resolve(this).then(work),
      );
      return result;
    } finally {
      this.#client = null;
      this.#returnModels();
    }
  }

  #requireOpen() {
    if (!this.#client) throw new Error('The transaction has ended.');
  }

  query(query) {
    this.#requireOpen();
    const { stream } = this.#client.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
    return this.#client.query(query);
  }

  rows(...template) {
    return rowsFrom(this, Prisma.sql(...template));
  }

  /** As `rows`, for a write whose result is not needed. Nothing waits for it but the commit. */
  send(...template) {
    const sending = this.rows(...template);
    sending.catch(noop);
    this.#sent.push(sending);
  }

  async #callModel(model, operation, args) {
    this.#requireOpen();
    this.#models ??= this.#lendModels(
      this,
      new Promise((resolve) => (this.#returnModels = resolve)),
    );
    return (await this.#models)[model][operation](args);
  }

  static {
    for (const model of Object.keys(Prisma.ModelName).map(lowerFirst)) {
      Object.defineProperty(this.prototype, model, {
        get() {
          return new Proxy(
            {},
            {
              get: (_, operation) => (args) =>
                this.#callModel(model, operation, args),
            },
          );
        },
      });
    }
  }
}
