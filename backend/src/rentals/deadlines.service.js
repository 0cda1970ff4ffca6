import { Dependencies, Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { isDatabaseUnreachable } from '../database/database-errors.js';
import { Database } from '../database/database.js';
import { logFault } from '../faults/log-fault.js';
import { PaymentsService } from '../payments/payments.service.js';
import { Clock, MINUTE_MS } from '../settings/clock.js';
import { LifecycleService } from './lifecycle.service.js';

/** One rental that cannot be settled must not hold up the rest. */
function noteFailure(error) {
  if (isDatabaseUnreachable(error)) throw error;
  logFault(error, 'Settling a rental');
}

@Injectable()
@Dependencies(Database, Clock, LifecycleService, PaymentsService)
export class DeadlinesService {
  /** A stretch of time in which no deadline falls. */
  #quiet = { from: 0, until: 0 };
  #settling;

  constructor(db, clock, lifecycle, payments) {
    this.db = db;
    this.clock = clock;
    this.lifecycle = lifecycle;
    this.payments = payments;
  }

  #isQuiet() {
    const now = this.clock.now();
    return this.#quiet.from <= now && now < this.#quiet.until;
  }

  /**
   * Runs before each request, so a deadline holds at once on every read and
   * action. It rarely costs a query: a new deadline, from any process, is hours
   * away, so what is known holds for a minute.
   */
  async catchUp() {
    // A round already under way may have begun before the latest deadline.
    for (let round = 0; round < 2 && !this.#isQuiet(); round += 1)
      await this.#settle();
  }

  #settle() {
    this.#settling ??= this.#settleOverdue().finally(
      () => (this.#settling = null),
    );
    return this.#settling;
  }

  async #settleOverdue() {
    const now = this.clock.now();
    const overdue = await this.db.rental.findMany({
      where: { dueAt: { lte: now } },
      select: { id: true },
    });
    for (const { id } of overdue)
      await this.lifecycle.settleDeadline(id).catch(noteFailure);
    const next = await this.db.rental.findFirst({
      where: { dueAt: { gt: now } },
      orderBy: { dueAt: 'asc' },
      select: { dueAt: true },
    });
    this.#quiet = {
      from: now,
      until: Math.min(next?.dueAt ?? Infinity, now.getTime() + MINUTE_MS),
    };
  }

  onApplicationBootstrap() {
    return this.sweep();
  }

  /** Settles deadlines, and finishes whatever a crash or the provider left undone. */
  @Interval(MINUTE_MS)
  async sweep() {
    try {
      await this.#settle();
      const unpaid = await this.db.rental.findMany({
        where: { awaitsCapture: true },
      });
      for (const rental of unpaid)
        await this.lifecycle.finishAccepting(rental).catch(noteFailure);
      await this.payments.sweep();
    } catch (error) {
      logFault(error, 'Sweeping');
    }
  }
}

@Injectable()
@Dependencies(DeadlinesService)
export class DeadlinesGuard {
  constructor(deadlines) {
    this.deadlines = deadlines;
  }

  async canActivate() {
    await this.deadlines.catchUp();
    return true;
  }
}
