import { Inject, Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { together } from '../database/transaction.js';
import { batchedLookUp } from '../database/batched-look-up.js';
import { Database, sql } from '../database/database.js';
import { requireDiskSpace } from '../database/disk-space.js';
import { logFault } from '../faults/log-fault.js';
import { conflict } from '../faults/refusals.js';
import { Settings } from '../settings.js';
import { after, Clock, DAY_MS, HOUR_MS } from '../time/clock.js';
import { holdCaller } from './holds.js';
import { KEY_HEADER } from './intent.js';

const REMEMBERED_MS = DAY_MS;

/** The way in for everything that a caller changes. */
@Injectable()
export class Writes {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(Settings) settings;

  findIntent = batchedLookUp(
    this,
    { id: 'text' },
    () => sql`
      SELECT fingerprint, "sealedReply" FROM intents i
      WHERE i.id = asked.id AND "createdAt" >= ${this.#forgottenBefore()}`,
  );

  /**
   * Runs `work` in a transaction that holds the caller's standing. Her intent is
   * recorded in it too, so of two requests with one key, only one commits.
   */
  async by(caller, work) {
    if (this.db.connection.isEmbedded) requireDiskSpace(this.settings.dataDir);
    return this.db.atomically(async (tx) => {
      const [, result] = await together(
        caller.id && holdCaller(tx, caller),
        Promise.resolve(tx).then(work),
      );
      if (caller.intent) this.#record(tx, caller, result);
      return result;
    });
  }

  /** Takes the place of a forgotten intent with the same key. A twin's fails the transaction. */
  #record(tx, { id: userId = null, intent }, result) {
    tx.send`
      WITH forgotten AS (
        DELETE FROM intents WHERE id = ${intent.id} AND "createdAt" < ${this.#forgottenBefore()} RETURNING id)
      INSERT INTO intents (id, "userId", fingerprint, "sealedReply", "createdAt")
      SELECT ${intent.id}, ${userId}::uuid, ${intent.fingerprint}, ${intent.seal(result)}, ${this.clock.now()}
      FROM (SELECT count(*) FROM forgotten) deleted_first`;
  }

  #forgottenBefore() {
    return after(this.clock.now(), -REMEMBERED_MS);
  }

  /** `{ reply }` if the intent has been carried out. */
  async earlierOutcome(intent) {
    const first = await this.findIntent({ id: intent.id });
    if (!first) return null;
    if (first.fingerprint !== intent.fingerprint) {
      throw conflict(
        'Your first try went through, so the changes you made after it were not saved.',
        KEY_HEADER,
      );
    }
    return intent.unseal(first.sealedReply);
  }

  @Interval(HOUR_MS)
  async forgetOldIntents() {
    await this.db.intent
      .deleteMany({ where: { createdAt: { lt: this.#forgottenBefore() } } })
      .catch((error) => logFault(error, 'Forgetting old intents'));
  }

  erase(tx, { id }) {
    return tx.intent.deleteMany({ where: { userId: id } });
  }
}
