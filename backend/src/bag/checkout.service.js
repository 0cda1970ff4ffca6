import { Inject, Injectable } from '@nestjs/common';
import { omit } from 'es-toolkit/object';
import { v5 as derivedId } from 'uuid';
import { together } from '../ground/database/transaction.js';
import { conflict, invalid, Refusal } from '../ground/faults/refusals.js';
import { ListingsService } from '../listings/listings.service.js';
import { PaymentsService } from '../payments/payments.service.js';
import { RentalWriter } from '../rentals/rental-writer.js';
import { KEY_HEADER } from '../ground/writes/intent.js';
import { Writes } from '../ground/writes/writes.js';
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
export class CheckoutService {
  @Inject(Writes) writes;
  @Inject(BagService) bag;
  @Inject(ListingsService) listings;
  @Inject(PaymentsService) payments;
  @Inject(RentalWriter) writer;

  async checkOut(member, form) {
    if (!member.intent)
      throw invalid(KEY_HEADER, `Checkout needs an ${KEY_HEADER} header.`);
    const bag = await this.bag.read(member, form.creditsCents);
    requirePayable(bag, form);
    const paymentRef = derivedId(member.intent.id, bag.lines[0].id);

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
      return await this.writes.by(member, async (tx) => ({
        paymentRef,
        rentals: await this.#place(tx, member, lines, authorised),
      }));
    } catch (error) {
      // After an outage the holds stay a little, for a retry with the same key.
      if (error instanceof Refusal && error.status < 500) {
        await this.payments.abandon(charges.map(({ id }) => id));
      }
      throw error;
    }
  }

  async #place(tx, member, lines, authorised) {
    const [, latest] = await together(
      this.listings.lock(
        tx,
        lines.map(({ listingId }) => listingId),
      ),
      this.bag.takeOut(
        tx,
        member,
        lines.map(({ id }) => id),
      ),
      this.payments.keep(tx, authorised),
    );
    const isUnchanged = ({ id, priceCents }) =>
      latest.some(
        (line) =>
          line.id === id && !line.notice && line.priceCents === priceCents,
      );
    if (!lines.every(isUnchanged)) throw bagChanged();

    return this.writer.request(
      tx,
      lines.map((line) => omit(line, ['id', 'notice'])),
    );
  }
}
