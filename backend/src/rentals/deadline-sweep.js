import { Inject, Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import pLimit from 'p-limit';
import { isDatabaseUnreachable } from '../ground/database/database-errors.js';
import { Database, sql } from '../ground/database/database.js';
import { logFault } from '../ground/faults/log-fault.js';
import { PaymentsService } from '../payments/payments.service.js';
import { Clock, MINUTE_MS } from '../ground/time/clock.js';
import { StepTakingService } from './step-taking.service.js';

/** One rental that cannot be settled must not hold up the rest. */
function noteFailure(error) {
  if (isDatabaseUnreachable(error)) throw error;
  logFault(error, 'Settling a rental');
}

/** Their ids, as SQL. A range with hidden ends gets one plan for good, and that on the index. */
export const membersPastDeadline = (now) => sql`ARRAY(
  SELECT unnest(ARRAY["borrowerId", "lenderId"]) FROM rentals
  WHERE "dueAt" BETWEEN (SELECT timestamptz '-infinity') AND (SELECT ${now}::timestamptz))`;

@Injectable()
export class DeadlineSweep {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(StepTakingService) steps;
  @Inject(PaymentsService) payments;
  #inTurn = pLimit(1);
  #isClosing = false;

  /** Settles the deadlines that have passed among the rentals that match. */
  async settle(where) {
    const due = await this.db.rental.findMany({
      where: { ...where, dueAt: { lte: this.clock.now() } },
      select: { id: true },
    });
    for (const { id } of due) {
      if (this.#isClosing) return;
      await this.steps.settleDeadline(id).catch(noteFailure);
    }
  }

  @Interval(MINUTE_MS)
  sweepInBackground() {
    if (this.#inTurn.activeCount === 0) this.sweep();
  }

  /** Settles deadlines, and finishes whatever a crash or the provider left undone. */
  sweep() {
    return this.#inTurn(() => this.#sweepOnce()).catch((error) => {
      if (!isDatabaseUnreachable(error) && !this.#isClosing)
        logFault(error, 'Sweeping');
    });
  }

  async #sweepOnce() {
    await this.settle({});
    const unpaid = await this.db.rental.findMany({
      where: { awaitsCapture: true },
    });
    for (const rental of unpaid)
      await this.steps.finishAccepting(rental).catch(noteFailure);
    await this.payments.sweep();
  }

  onApplicationBootstrap() {
    this.sweepInBackground();
  }

  onModuleDestroy() {
    this.#isClosing = true;
  }
}
