import { Dependencies, Injectable } from '@nestjs/common';
import { CreditsService } from '../credits/credits.service.js';
import { isOverlap } from '../database/database-errors.js';
import { afterCommit, Database } from '../database/database.js';
import { Publisher } from '../events/publisher.js';
import { conflict, forbidden, notFound } from '../faults/refusals.js';
import { ListingsService } from '../listings/listings.service.js';
import { PaymentsService } from '../payments/payments.service.js';
import { clashesWith } from '../rules/availability.js';
import { spanOf } from '../rules/dates.js';
import { earningOn } from '../rules/money.js';
import { Clock } from '../settings/clock.js';
import { Writes } from '../writes/writes.js';
import {
  DEADLINES,
  dueAfter,
  isOverdue,
  mayTake,
  MONEY_GOES_BACK,
  roleIn,
  STEPS,
} from './transitions.js';

/** Every change of a rental's status, with the money that moves with it. */
@Injectable()
@Dependencies(
  Database,
  Clock,
  ListingsService,
  CreditsService,
  PaymentsService,
  Publisher,
  Writes,
)
export class LifecycleService {
  #followers = [];
  constructor(db, clock, listings, credits, payments, publisher, writes) {
    this.db = db;
    this.clock = clock;
    this.listings = listings;
    this.credits = credits;
    this.payments = payments;
    this.publisher = publisher;
    this.writes = writes;
  }

  /** Lets a feature above keep its own rows in step, inside each move's transaction. */
  whenMoved(follow) {
    this.#followers.push(follow);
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
    const rentals = [];
    for (const agreed of terms) {
      const data = {
        ...agreed,
        status: 'requested',
        timeline: [{ status: 'requested', at: now }],
        dueAt: new Date(
          Math.min(
            dueAfter('requested', now),
            this.clock.endOf(spanOf(agreed).from),
          ),
        ),
        createdAt: now,
      };
      const rental = {
        ...data,
        ...(await tx.rental.create({ data, select: { id: true } })),
      };
      rentals.push(rental);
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

  /** Reads a rental under its listing's lock. */
  async #lock(tx, id) {
    const found = await tx.rental.findUnique({
      where: { id },
      select: { listingId: true },
    });
    if (!found) throw notFound('rental');
    await this.listings.lock(tx, [found.listingId]);
    return tx.rental.findUnique({
      where: { id },
      include: { listing: { select: { takenDown: true } } },
    });
  }

  #withRental(id, work) {
    return this.db.atomically(async (tx) => work(tx, await this.#lock(tx, id)));
  }

  async #move(tx, rental, step, { changes, actorId } = {}) {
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
    for (const follow of this.#followers) await follow(tx, moved, step);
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
  async takeAs(tx, member, id, step, changesFor) {
    const rental = await this.#lock(tx, id);
    const role = roleIn(rental, member.id);
    if (!role) throw notFound('rental');
    if (!STEPS[step][role]) throw forbidden(`The ${role} cannot do that.`);
    this.#requireOpen(step, role, rental);
    return this.#move(tx, rental, step, {
      changes: changesFor?.(rental),
      actorId: member.id,
    });
  }

  /** The dates are taken first, so that only the winner of a race is charged. */
  async accept(member, id) {
    const rental = await this.writes
      .by(member, (tx) =>
        this.takeAs(tx, member, id, 'accept', ({ listing }) => {
          if (listing.takenDown)
            throw conflict('An admin took this listing down.');
        }),
      )
      .catch((error) => {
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
      for (const rival of await this.rivalsOf(tx, rental))
        await this.#move(tx, rival, 'lapse', { actorId: rental.lenderId });
    });
    return isPaid;
  }

  /** The requests that clash with a rental. Balances are always locked in this order. */
  rivalsOf(db, rental) {
    return db.$queryRaw`
      SELECT * FROM rentals
      WHERE "listingId" = ${rental.listingId}::uuid AND status = 'requested'
        AND id <> ${rental.id}::uuid AND ${clashesWith(spanOf(rental))}
      ORDER BY "borrowerId"`;
  }

  async takeForClub(tx, id, step) {
    const rental = await this.#lock(tx, id);
    this.#requireOpen(step, 'club', rental);
    return this.#move(tx, rental, step);
  }

  /** Looks again under the lock, so a deadline settles once however many notice it. */
  settleDeadline(id) {
    return this.#withRental(id, async (tx, rental) => {
      if (!isOverdue(rental, this.clock.now())) return;
      await this.#move(tx, rental, DEADLINES[rental.status].step);
    });
  }
}
