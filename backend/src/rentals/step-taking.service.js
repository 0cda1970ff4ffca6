import { Inject, Injectable } from '@nestjs/common';
import { isOverlap } from '../ground/database/database-errors.js';
import { Database } from '../ground/database/database.js';
import { conflict, forbidden, notFound } from '../ground/faults/refusals.js';
import { ListingsService } from '../listings/listings.service.js';
import { MembersService } from '../members/members.service.js';
import { PaymentsService } from '../payments/payments.service.js';
import { clashesWith, isFreeFor } from '../listings/availability.js';
import { spanOf } from '../rules/dates.js';
import { OUT_STATUSES, UNENDED_STATUSES } from '../rules/statuses.js';
import { Clock } from '../ground/time/clock.js';
import { Writes } from '../ground/writes/writes.js';
import { RentalWriter } from './rental-writer.js';
import {
  DEADLINES,
  isPastDeadline,
  mayTake,
  MONEY_GOES_BACK,
  roleIn,
  statusAfter,
  STEPS,
  STEPS_THAT_HAND_OUT,
  whyNot,
} from './transition-table.js';

export const involving = (id) => ({
  OR: [{ borrowerId: id }, { lenderId: id }],
});

const datesTaken = () =>
  conflict(
    'Those dates are taken by another rental or your days off, or the piece is overdue.',
  );

/** Who may move a rental and when, and what follows from it. */
@Injectable()
export class StepTakingService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(Writes) writes;
  @Inject(ListingsService) listings;
  @Inject(MembersService) members;
  @Inject(PaymentsService) payments;
  @Inject(RentalWriter) writer;

  #withRental(id, work) {
    return this.db.atomically(async (tx) =>
      work(tx, await this.writer.lock(tx, id)),
    );
  }

  /** Whether another member has a rental's piece, is late with it, or is due to have it first. */
  async whereaboutsOf(db, rental) {
    const [whereabouts] = await db.rows`
      SELECT bool_or("isOut") IS TRUE AS "isPieceAway",
        bool_or("isOut" AND "hasEnded") IS TRUE AS "isPieceOverdue",
        bool_or(NOT "isOut" AND NOT "hasEnded" AND "startDate" < ${spanOf(rental).from}::date) IS TRUE AS "isBookedEarlier"
      FROM (
        SELECT status <> 'accepted' AS "isOut", "endDate" < ${this.clock.today()}::date AS "hasEnded", "startDate"
        FROM rentals WHERE "listingId" = ${rental.listingId}::uuid AND id <> ${rental.id}::uuid
          AND status = ANY(${['accepted', ...OUT_STATUSES]}::text[])
      ) others`;
    return whereabouts;
  }

  async #requireOpen(tx, step, role, stored) {
    const moment = this.clock.moment();
    const rental = STEPS_THAT_HAND_OUT.includes(step)
      ? { ...stored, ...(await this.whereaboutsOf(tx, stored)) }
      : stored;
    if (isPastDeadline(rental, moment.now))
      throw conflict('The time for that has passed.');
    if (!mayTake(step, role, rental, moment))
      throw conflict(whyNot(step, role, rental));
  }

  /** A member's step. `changesFor` may add columns, or refuse. */
  async takeAs(tx, member, id, step, changesFor) {
    const rental = await this.writer.lock(tx, id);
    const role = roleIn(rental, member.id);
    if (!role) throw notFound('rental');
    if (!STEPS[step][role]) throw forbidden(`The ${role} cannot do that.`);
    await this.#requireOpen(tx, step, role, rental);
    const endedBy = MONEY_GOES_BACK.includes(statusAfter(step, rental))
      ? role
      : undefined;
    return this.writer.move(tx, rental, step, {
      ...(await changesFor?.(rental)),
      endedBy,
      actorId: member.id,
    });
  }

  async takeAsAdmin(tx, admin, id, step, ruling) {
    const rental = await this.writer.lock(tx, id);
    if (roleIn(rental, admin.id)) await this.members.refuseOwnCase(tx, admin);
    await this.#requireOpen(tx, step, 'admin', rental);
    const pausedPiece =
      OUT_STATUSES.includes(rental.status) &&
      !UNENDED_STATUSES.includes(statusAfter(step, rental));
    if (pausedPiece) await this.listings.pause(tx, rental.listingId);
    // A problem can outlast the end date of a piece that was never sent.
    await this.#settleIfDue(
      tx,
      await this.writer.move(tx, rental, step, { ruling, pausedPiece }),
    );
  }

  async #requireBookable(tx, rental) {
    const [{ takenDown, isFree }] = await tx.rows`
      SELECT "takenDown", ${isFreeFor(null, spanOf(rental), this.clock.moment())} AS "isFree"
      FROM listings l WHERE l.id = ${rental.listingId}::uuid`;
    if (takenDown) throw conflict('An admin took this listing down.');
    if (!isFree) throw datesTaken();
  }

  /** The dates are taken first, so that only the winner of a race is charged. */
  async accept(member, id) {
    const rental = await this.writes
      .by(member, (tx) =>
        this.takeAs(tx, member, id, 'accept', (asked) =>
          this.#requireBookable(tx, asked),
        ),
      )
      .catch((error) => {
        throw isOverlap(error) ? datesTaken() : error;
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
      if (!isPaid)
        return this.writer.move(tx, rental, 'lapse', { endedBy: 'payment' });
      if (paymentId) this.payments.noteCaptured(tx, paymentId);
      tx.send`UPDATE rentals SET "awaitsCapture" = false WHERE id = ${id}::uuid`;
      this.writer.announce(tx, rental, rental.lenderId);
      for (const rival of await this.rivalsOf(tx, rental)) {
        await this.writer.move(tx, rival, 'lapse', {
          endedBy: 'booking',
          actorId: rental.lenderId,
        });
      }
    });
    return isPaid;
  }

  /** The requests that clash with a rental. Balances are always locked in this order. */
  rivalsOf(db, rental) {
    return db.rows`
      SELECT * FROM rentals
      WHERE "listingId" = ${rental.listingId}::uuid AND status = 'requested'
        AND id <> ${rental.id}::uuid AND ${clashesWith(spanOf(rental))}
      ORDER BY "borrowerId"`;
  }

  async #settleIfDue(tx, rental) {
    if (!isPastDeadline(rental, this.clock.now())) return false;
    const { step } = DEADLINES[rental.status];
    await this.writer.move(tx, rental, step, {
      endedBy: ['lapse', 'cancelUnsent'].includes(step) ? 'timeout' : undefined,
    });
    return true;
  }

  /** Looks again under the lock, so a deadline settles once however many notice it. */
  settleDeadline(id) {
    return this.#withRental(id, (tx, rental) => this.#settleIfDue(tx, rental));
  }

  /** Declines the matching requests, and leaves the running rentals to an admin. */
  async #interrupt(tx, listingIds, match, note) {
    await this.listings.lock(tx, listingIds);
    const where = { ...match, status: { in: UNENDED_STATUSES } };
    for (const rental of await tx.rental.findMany({
      where,
      orderBy: { borrowerId: 'asc' },
    })) {
      if (await this.#settleIfDue(tx, rental)) continue;
      if (rental.status === 'requested')
        await this.writer.move(tx, rental, 'lapse', { endedBy: 'club' });
      else if (mayTake('problem', 'club', rental))
        await this.writer.move(tx, rental, 'problem', { note });
    }
  }

  /** All her pieces are locked, so that a checkout lands before this or finds them withdrawn. */
  async interruptMember(tx, id) {
    const pieces = await tx.rows`
      SELECT id FROM listings WHERE "lenderId" = ${id}::uuid
      UNION SELECT "listingId" FROM rentals WHERE "borrowerId" = ${id}::uuid AND status = ANY(${UNENDED_STATUSES}::text[])`;
    const note =
      'The club has put this rental on hold, as one of its members cannot act just now.';
    await this.#interrupt(
      tx,
      pieces.map((piece) => piece.id),
      involving(id),
      note,
    );
  }

  interruptPiece(tx, listingId) {
    return this.#interrupt(
      tx,
      [listingId],
      { listingId },
      'The club has taken this piece down.',
    );
  }
}
