import { Dependencies, Injectable } from '@nestjs/common';
import { omit } from 'es-toolkit/object';
import { v5 as derivedId } from 'uuid';
import { Database } from '../database/database.js';
import { conflict, invalid, Refusal } from '../faults/refusals.js';
import { ListingsService } from '../listings/listings.service.js';
import { PaymentsService } from '../payments/payments.service.js';
import { LifecycleService } from '../rentals/lifecycle.service.js';
import { RentalsService } from '../rentals/rentals.service.js';
import { BagService } from './bag.service.js';

const bagChanged = () =>
  conflict(
    'Your bag has changed, and nothing was charged. Check it and try again.',
  );

function requirePayable(bag, { paidCents, address }) {
  if (bag.dropped.length > 0) throw conflict(bag.dropped[0].notice);
  if (bag.lines.length === 0) throw conflict('Your bag is empty.');
  if (bag.paidCents !== paidCents) throw bagChanged();
  if (!address && bag.lines.some(({ delivery }) => delivery === 'shipping')) {
    throw invalid('address', 'Shipping address is required.');
  }
}

/**
 * The order's and payments' ids derive from the idempotency key, so a repeat,
 * even a simultaneous one or one after a crash, meets the first attempt's work.
 */
@Injectable()
@Dependencies(
  Database,
  BagService,
  ListingsService,
  PaymentsService,
  RentalsService,
  LifecycleService,
)
export class CheckoutService {
  constructor(db, bag, listings, payments, rentals, lifecycle) {
    this.db = db;
    this.bag = bag;
    this.listings = listings;
    this.payments = payments;
    this.rentals = rentals;
    this.lifecycle = lifecycle;
  }

  async checkOut(member, form, idempotencyKey) {
    if (!idempotencyKey || idempotencyKey.length > 255) {
      throw new Refusal(
        422,
        'Checkout needs an Idempotency-Key header of up to 255 characters.',
      );
    }
    const paymentRef = derivedId(idempotencyKey, member.id);
    // In this order: a bag that a repeat has just emptied implies its order is there.
    const bag = await this.bag.read(member, form.creditsCents);
    const placed = await this.rentals.inOrder(paymentRef);
    if (placed.length > 0) return { paymentRef, rentals: placed };
    requirePayable(bag, form);

    const lines = bag.lines.map((line) => ({
      ...line,

      address: line.delivery === 'shipping' ? form.address : null,
      paymentRef,
      paymentId:
        line.paidCents > 0
          ? derivedId(`${line.id} ${line.paidCents}`, paymentRef)
          : null,
    }));
    const charges = lines
      .filter(({ paymentId }) => paymentId)
      .map(({ paymentId, paidCents }) => ({
        id: paymentId,
        amountCents: paidCents,
      }));

    try {
      const authorised = await this.payments.authorise(charges);
      return {
        paymentRef,
        rentals: await this.#place(member, lines, authorised),
      };
    } catch (error) {
      // After an outage the holds stay a little, for a retry with the same key.
      if (!(error instanceof Refusal) || error.status >= 500) throw error;
      await this.payments.abandon(charges.map(({ id }) => id));
      const rentals = await this.rentals.inOrder(paymentRef);
      if (rentals.length === 0) throw error;
      return { paymentRef, rentals };
    }
  }

  #place(member, lines, authorised) {
    return this.db.atomically(async (tx) => {
      await this.listings.lock(
        tx,
        lines.map(({ listingId }) => listingId),
      );
      const latest = await this.bag.review(tx, member);
      const isUnchanged = ({ id, priceCents }) =>
        latest.some(
          (line) =>
            line.id === id && !line.notice && line.priceCents === priceCents,
        );
      if (!lines.every(isUnchanged)) throw bagChanged();
      const notices = latest.filter(({ notice }) => notice);
      if (!(await this.bag.removeLines(tx, [...lines, ...notices])))
        throw bagChanged();
      await this.payments.keep(tx, authorised);
      return this.lifecycle.request(
        tx,
        lines.map((line) => omit(line, ['id', 'notice'])),
      );
    });
  }
}
