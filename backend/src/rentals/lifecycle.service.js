import { Dependencies, Injectable } from '@nestjs/common';
import { v7 as newId } from 'uuid';
import { CreditsService } from '../credits/credits.service.js';
import { isOverlap } from '../database/database-errors.js';
import { afterCommit, Database, insertRows } from '../database/database.js';
import { Publisher } from '../events/publisher.js';
import { conflict, forbidden, notFound } from '../faults/refusals.js';
import { ListingsService } from '../listings/listings.service.js';
import { PaymentsService } from '../payments/payments.service.js';
import { clashingWith, spanOf } from '../rules/dates.js';
import { earningOn } from '../rules/money.js';
import { Clock } from '../settings/clock.js';
import {
  DEADLINES,
  dueAfter,
  isOverdue,
  mayTake,
  roleIn,
  STEPS,
} from './transitions.js';

const MONEY_GOES_BACK = ['declined', 'cancelled', 'refunded'];
const CLAIM_VERDICTS = { approveClaim: 'approved', rejectClaim: 'rejected' };

/** Every change of a rental's status, with the money that moves with it. */
@Injectable()
@Dependencies(
  Database,
  Clock,
  ListingsService,
  CreditsService,
  PaymentsService,
  Publisher,
)
export class LifecycleService {
  constructor(db, clock, listings, credits, payments, publisher) {
    this.db = db;
    this.clock = clock;
    this.listings = listings;
    this.credits = credits;
    this.payments = payments;
    this.publisher = publisher;
  }

  #announce(tx, { id, status, title, borrowerId, lenderId }, actorId = null) {
    const update = { id, status, title, actorId };
    afterCommit(tx, () =>
      this.publisher.tell([borrowerId, lenderId], 'rental:update', update),
    );
  }

  /** Turns paid-for terms into requests. The caller holds their listings' locks. */
  async request(tx, terms) {
    const now = this.clock.now();
    const rentals = terms.map((rental) => ({
      ...rental,
      id: newId(),
      status: 'requested',
      awaitsCapture: false,
      timeline: [{ status: 'requested', at: now }],
      dueAt: new Date(
        Math.min(
          dueAfter('requested', now),
          this.clock.endOf(spanOf(rental).from),
        ),
      ),
      createdAt: now,
    }));
    await insertRows(tx, 'rentals', rentals);
    for (const rental of rentals) {
      const { id: rentalId, borrowerId: userId, creditsUsedCents } = rental;
      await this.credits.post(tx, {
        userId,
        rentalId,
        kind: 'spend',
        amountCents: -creditsUsedCents,
      });
      this.#announce(tx, rental, userId);
    }
    return rentals;
  }

  #withRental(id, work) {
    return this.db.atomically(async (tx) => {
      const found = await tx.rental.findUnique({
        where: { id },
        select: { listingId: true },
      });
      if (!found) throw notFound('rental');
      const [listing] = await this.listings.lock(tx, [found.listingId]);
      return work(tx, await tx.rental.findUnique({ where: { id } }), listing);
    });
  }

  async #move(tx, rental, step, { changes, verdict, actorId } = {}) {
    const { id: rentalId, borrowerId, lenderId, paymentId } = rental;
    const now = this.clock.now();
    const status = STEPS[step].to;
    const moved = await tx.rental.update({
      where: { id: rentalId },
      data: {
        status,
        awaitsCapture: status === 'accepted',
        receivedAt: status === 'received' ? now : undefined,
        dueAt: dueAfter(status, now),
        timeline: [...rental.timeline, { status, at: now }],
        claim: CLAIM_VERDICTS[step] && {
          update: { ...verdict, status: CLAIM_VERDICTS[step] },
        },
        ...changes,
      },
    });
    if (MONEY_GOES_BACK.includes(status)) {
      await this.credits.post(tx, {
        userId: borrowerId,
        rentalId,
        kind: 'refund',
        amountCents: rental.creditsUsedCents,
      });
      if (paymentId) await this.payments.release(tx, paymentId);
    }
    if (status === 'completed') {
      await this.credits.post(tx, {
        userId: lenderId,
        rentalId,
        kind: 'earning',
        amountCents: earningOn(rental.priceCents),
      });
    }
    // An acceptance is news only once it is paid for.
    if (!moved.awaitsCapture) this.#announce(tx, moved, actorId);
    return moved;
  }

  #requireOpen(step, role, rental) {
    const moment = this.clock.moment();
    if (isOverdue(rental, moment.now))
      throw conflict('The time for that has passed.');
    if (mayTake(step, role, rental, moment)) return;
    const isTooLate = step === 'claim' && rental.status === 'received';
    throw conflict(
      isTooLate
        ? 'The fit guarantee ended 24 hours after you received this piece.'
        : `That is not possible while this rental is ${rental.status}.`,
    );
  }

  /** A member's step. `changesFor` may add columns, or refuse. */
  takeAs(member, id, step, changesFor) {
    return this.#withRental(id, (tx, rental, listing) => {
      const role = roleIn(rental, member.id);
      if (!role) throw notFound('rental');
      if (!STEPS[step][role]) throw forbidden(`The ${role} cannot do that.`);
      this.#requireOpen(step, role, rental);
      return this.#move(tx, rental, step, {
        changes: changesFor?.(rental, listing),
        actorId: member.id,
      });
    });
  }

  /** The dates are taken first, so that only the winner of a race is charged. */
  async accept(member, id) {
    const rental = await this.takeAs(member, id, 'accept', (_, listing) => {
      if (listing.takenDown) throw conflict('An admin took this listing down.');
    }).catch((error) => {
      throw isOverlap(error)
        ? conflict('Those dates have just been booked by another rental.')
        : error;
    });
    if (!(await this.finishAccepting(rental))) {
      throw conflict(
        "The borrower's payment did not go through, so the request was declined.",
      );
    }
  }

  /** Captures the payment, then declines either the rivals or, failing that, this rental. */
  async finishAccepting({ id, paymentId }) {
    const isPaid = !paymentId || (await this.payments.capture(paymentId));
    await this.#withRental(id, async (tx, rental) => {
      if (!rental.awaitsCapture) return;
      if (!isPaid) return this.#move(tx, rental, 'lapse');
      await tx.rental.updateMany({
        where: { id },
        data: { awaitsCapture: false },
      });
      this.#announce(tx, rental, rental.lenderId);
      const rivals = await tx.rental.findMany({
        where: {
          listingId: rental.listingId,
          status: 'requested',
          ...clashingWith(spanOf(rental)),
        },
        // Balances are always locked in one order.
        orderBy: { borrowerId: 'asc' },
      });
      for (const rival of rivals)
        await this.#move(tx, rival, 'lapse', { actorId: rental.lenderId });
    });
    return isPaid;
  }

  decideClaim(id, step, verdict) {
    return this.#withRental(id, (tx, rental) => {
      this.#requireOpen(step, 'club', rental);
      return this.#move(tx, rental, step, { verdict });
    });
  }

  /** Looks again under the lock, so a deadline settles once however many notice it. */
  settleDeadline(id) {
    return this.#withRental(id, async (tx, rental) => {
      if (!isOverdue(rental, this.clock.now())) return;
      await this.#move(tx, rental, DEADLINES[rental.status].step);
    });
  }
}
