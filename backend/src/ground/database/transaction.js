import { noop } from 'es-toolkit/function';
import { lowerFirst } from 'es-toolkit/string';
import { Prisma } from '../../../prisma/client/index.js';
import { rowsFrom } from './statements.js';

/** A `tx`. It has `rows` and Prisma's models, and pays for Prisma only if it uses one. */
export class Transaction {
  followUps = [];
  #client;
  #lendModels;
  #models;
  #returnModels = noop;

  constructor(client, lendModels) {
    this.#client = client;
    this.#lendModels = lendModels;
  }

  /** Runs `work`, commits, and gives the connection back. */
  async run(work) {
    const client = this.#client;
    try {
      await client.query('BEGIN');
      const result = await this.#whileOpen(work);
      // PostgreSQL answers so if `work` hid a failed statement.
      if ((await client.query('COMMIT')).command === 'ROLLBACK')
        throw new Error('The transaction was rolled back.');
      client.release();
      return result;
    } catch (error) {
      client.release(await client.query('ROLLBACK').then(noop, (lost) => lost));
      throw error;
    }
  }

  async #whileOpen(work) {
    try {
      return await work(this);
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
    return this.#client.query(query);
  }

  rows(...template) {
    return rowsFrom(this, Prisma.sql(...template));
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
