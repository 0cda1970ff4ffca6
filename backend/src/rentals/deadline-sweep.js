import { Inject, Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { isDatabaseUnreachable } from '../ground/database/database-errors.js';
import { Database } from '../ground/database/database.js';
import { logFault } from '../ground/faults/log-fault.js';
import { PaymentsService } from '../payments/payments.service.js';
import { Clock, MINUTE_MS } from '../ground/time/clock.js';
import { involving, StepTakingService } from './step-taking.service.js';

/** One rental that cannot be settled must not hold up the rest. */
function noteFailure(error) {
  if (isDatabaseUnreachable(error)) throw error;
  logFault(error, 'Settling a rental');
}

@Injectable()
export class DeadlineSweep {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(StepTakingService) steps;
  @Inject(PaymentsService) payments;
  /** A stretch of time in which no deadline falls. */
  #quiet = { from: 0, until: 0 };
  #sweeping = null;
  #isClosing = false;

  /** A new deadline, from any process, is hours away, so what a sweep saw holds until the next. */
  isQuiet() {
    const now = this.clock.now();
    return this.#quiet.from <= now && now < this.#quiet.until;
  }

  /** Settles the deadlines that have passed among the rentals that match. */
  async settle(where, now = this.clock.now()) {
    const due = await this.db.rental.findMany({
      where: { ...where, dueAt: { lte: now } },
      select: { id: true },
    });
    for (const { id } of due) {
      if (this.#isClosing) return;
      await this.steps.settleDeadline(id).catch(noteFailure);
    }
  }

  /** Settles a member's own at once. The rest are left to a sweep, which she does not wait for. */
  async catchUp({ id }) {
    await this.settle(involving(id));
    this.sweepInBackground();
  }

  @Interval(MINUTE_MS)
  sweepInBackground() {
    if (!this.#sweeping) this.sweep();
  }

  /** Settles deadlines, and finishes whatever a crash or the provider left undone. */
  sweep() {
    const sweeping = Promise.resolve(this.#sweeping)
      .then(() => this.#sweepOnce())
      .catch(
        (error) =>
          isDatabaseUnreachable(error) ||
          this.#isClosing ||
          logFault(error, 'Sweeping'),
      )
      .finally(() => this.#sweeping === sweeping && (this.#sweeping = null));
    return (this.#sweeping = sweeping);
  }

  async #sweepOnce() {
    const now = this.clock.now();
    await this.settle({}, now);
    const next = await this.db.rental.findFirst({
      where: { dueAt: { gt: now } },
      orderBy: { dueAt: 'asc' },
      select: { dueAt: true },
    });
    this.#quiet = {
      from: now,
      until: Math.min(next?.dueAt ?? Infinity, now.getTime() + 2 * MINUTE_MS),
    };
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
