import { Inject, Injectable } from '@nestjs/common';
import { CreditsService } from '../credits/credits.service.js';
import { afterCommit } from '../ground/database/database.js';
import { Publisher } from '../ground/publisher.js';
import { notFound } from '../ground/faults/refusals.js';
import { ListingsService } from '../listings/listings.service.js';
import { PaymentsService } from '../payments/payments.service.js';
import { earningOn } from '../rules/money.js';
import { Clock } from '../ground/time/clock.js';
import { Settings } from '../ground/settings.js';
import { placeInOrders } from './next-step.js';
import { columnsAfter } from './step-columns.js';
import { dueAtFor, MONEY_GOES_BACK } from './transition-table.js';

/** Every change to a rental, with the money that moves with it. The caller has checked the step. */
@Injectable()
export class RentalWriter {
  @Inject(Clock) clock;
  @Inject(Settings) settings;
  @Inject(ListingsService) listings;
  @Inject(CreditsService) credits;
  @Inject(PaymentsService) payments;
  @Inject(Publisher) publisher;
  #followers = [];

  /** Lets a feature above keep its own rows in step, inside each move's transaction. */
  whenMoved(follow) {
    this.#followers.push(follow);
  }

  announce(
    tx,
    { id, status, title, delivery, problemAt, borrowerId, lenderId },
    actorId = null,
  ) {
    const update = {
      id,
      status,
      title,
      delivery,
      hasProblem: Boolean(problemAt),
      actorId,
    };
    afterCommit(tx, () =>
      this.publisher.tell([borrowerId, lenderId], 'rental:update', update),
    );
  }

  /** Reads a rental under its listing's lock. */
  async lock(tx, id) {
    const found = await tx.rental.findUnique({
      where: { id },
      select: { listingId: true },
    });
    if (!found) throw notFound('rental');
    await this.listings.lock(tx, [found.listingId]);
    return tx.rental.findUnique({ where: { id } });
  }

  /** Turns paid-for terms into requests. The caller holds their listings' locks. */
  async request(tx, terms) {
    const now = this.clock.now();
    const rentals = [];
    for (const agreed of terms) {
      const data = {
        ...agreed,
        status: 'requested',
        timeline: [{ status: 'requested', at: now }],
        lenderUnseen: true,
        createdAt: now,
      };
      data.dueAt = dueAtFor(data, this.clock);
      data.place = placeInOrders(data);
      const rental = {
        ...data,
        ...(await tx.rental.create({ data, select: { id: true } })),
      };
      await this.#credit(
        tx,
        rental,
        rental.borrowerId,
        'spend',
        -rental.creditsUsedCents,
      );
      this.announce(tx, rental, rental.borrowerId);
      rentals.push(rental);
    }
    return rentals;
  }

  #credit(tx, { id: rentalId }, userId, kind, amountCents) {
    return this.credits.post(tx, { userId, rentalId, kind, amountCents });
  }

  async move(tx, rental, step, changes = {}) {
    const moved = await tx.rental.update({
      where: { id: rental.id },
      data: columnsAfter(rental, step, changes, this.clock),
    });
    if (MONEY_GOES_BACK.includes(moved.status)) {
      await this.#credit(
        tx,
        moved,
        moved.borrowerId,
        'refund',
        moved.creditsUsedCents,
      );
      if (moved.paymentId) await this.payments.release(tx, moved.paymentId);
    }
    if (moved.status === 'completed') {
      await this.#credit(
        tx,
        moved,
        moved.lenderId,
        'earning',
        earningOn(moved.priceCents, this.settings.unitCents),
      );
    }
    for (const follow of this.#followers) await follow(tx, rental, moved);
    if (rental.problemAt || moved.problemAt)
      afterCommit(tx, this.publisher.nudgeAdmins);
    // An acceptance is news only once it is paid for.
    if (!moved.awaitsCapture) this.announce(tx, moved, changes.actorId);
    return moved;
  }
}
