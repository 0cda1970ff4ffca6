import { Inject, Injectable } from '@nestjs/common';
import { chunk } from 'es-toolkit/array';
import pLimit from 'p-limit';
import { afterCommit, Database } from '../ground/database/database.js';
import { together } from '../ground/database/transaction.js';
import { logFault } from '../ground/faults/log-fault.js';
import { conflict, Refusal } from '../ground/faults/refusals.js';
import { after, Clock, MINUTE_MS } from '../ground/time/clock.js';
import { within } from '../ground/time/within.js';
import { PAYMENT_PROVIDER, PaymentRefused } from './payment-provider.js';

/** How long an authorisation may wait for its order before the sweep voids it. */
const UNCLAIMED_MS = 5 * MINUTE_MS;

const CALL_TIMEOUT_MS = 10_000;
/** How long a request waits to see money handed back, before leaving it to finish alone. */
const PATIENCE_MS = 500;

const requestFor = (step, { id, amountCents, providerRef }) => ({
  amountCents,
  reference: providerRef,
  idempotencyKey: `${id}:${step}`,
});

/**
 * Keeps the club's payments in step with the provider's. The intent is committed
 * before each call, and no call is made inside a transaction, so whatever a
 * crash interrupts the sweep can finish.
 */
@Injectable()
export class PaymentsService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(PAYMENT_PROVIDER) provider;
  #inTurn = pLimit(8);
  /** How many hand-backs have outlasted a request's patience. */
  #lagging = 0;

  async #call(step, payment) {
    return within(
      CALL_TIMEOUT_MS,
      this.provider[step](requestFor(step, payment)),
    );
  }

  /** Authorises each `{ id, amountCents }`. They lapse unless `keep` follows. */
  async authorise(payments) {
    if (payments.length === 0) return [];
    await this.db.rows`
      INSERT INTO payments (id, "amountCents", status, "releaseAt")
      SELECT id, "amountCents", 'pending', ${after(this.clock.now(), UNCLAIMED_MS)}::timestamptz
      FROM json_populate_recordset(NULL::payments, ${JSON.stringify(payments)}::text::json)
      ON CONFLICT DO NOTHING`;
    const outcomes = await Promise.allSettled(
      payments.map((payment) => this.#call('authorise', payment)),
    );
    const failure = outcomes.find(
      ({ status }) => status === 'rejected',
    )?.reason;
    if (failure instanceof PaymentRefused)
      throw new Refusal(402, failure.message);
    if (failure) {
      logFault(failure, 'Authorising a payment');
      throw new Refusal(
        503,
        "We couldn't reach the payment provider. Try again.",
      );
    }
    return payments.map(({ id }, index) => ({
      id,
      providerRef: outcomes[index].value,
    }));
  }

  /** Ties authorisations to the order that `tx` places. */
  async keep(tx, authorised) {
    const kept = await together(
      ...authorised.map(
        ({ id, providerRef }) => tx.rows`
          UPDATE payments SET status = 'authorised', "providerRef" = ${providerRef}, "releaseAt" = NULL
          WHERE id = ${id}::uuid AND status = 'pending' RETURNING id`,
      ),
    );
    if (kept.flat().length < authorised.length) {
      throw conflict(
        'This checkout has lapsed and nothing was charged. Try again.',
      );
    }
  }

  #markAbandoned(ids) {
    return this.db.payment.updateMany({
      where: { id: { in: ids }, status: 'pending' },
      data: { status: 'voiding', releaseAt: this.clock.now() },
    });
  }

  /** Voids those of the payments that no order has kept. */
  async abandon(ids) {
    await this.#markAbandoned(ids);
    await Promise.all(ids.map((id) => this.#handBackUnlessSlow(id)));
  }

  /** Whether the money was taken. If unknown it is false, and `release` sorts it out. */
  async capture(id) {
    const [payment] = await this.db
      .rows`SELECT * FROM payments WHERE id = ${id}::uuid`;
    try {
      await this.#call('capture', payment);
    } catch (error) {
      if (!(error instanceof PaymentRefused))
        logFault(error, 'Capturing a payment');
      // The sweep may have captured it while this call hung.
      return (
        (await this.db.payment.count({ where: { id, status: 'captured' } })) > 0
      );
    }
    return true;
  }

  noteCaptured(tx, id) {
    tx.send`UPDATE payments SET status = 'captured' WHERE id = ${id}::uuid AND status = 'authorised'`;
  }

  /** Gives the money back once `tx` commits, whether or not it was captured. */
  async release(tx, id) {
    await tx.rows`
      UPDATE payments SET "releaseAt" = ${this.clock.now()},
        status = CASE status WHEN 'captured' THEN 'refunding' ELSE 'voiding' END
      WHERE id = ${id}::uuid AND status IN ('authorised', 'captured')`;
    afterCommit(tx, () => this.#handBackUnlessSlow(id));
  }

  async #handBackUnlessSlow(id) {
    const handing = this.#inTurn(() => this.#handBack(id));
    if (this.#lagging > 0) return;
    await within(PATIENCE_MS, handing).catch(() => {
      this.#lagging += 1;
      handing.finally(() => (this.#lagging -= 1));
    });
  }

  async sweep() {
    const due = await this.db.payment.findMany({
      where: { releaseAt: { lte: this.clock.now() } },
    });
    for (const some of chunk(due, 100)) {
      const ids = some.map(({ id }) => id);
      await this.#markAbandoned(ids);
      await Promise.all(
        ids.map((id) => this.#inTurn(() => this.#handBack(id))),
      );
    }
  }

  /** A failure leaves `releaseAt` set, so the next sweep tries again. */
  async #handBack(id) {
    const where = { id, status: { in: ['voiding', 'refunding'] } };
    try {
      const payment = await this.db.payment.findUnique({ where });
      if (!payment) return;
      const outcome = await this.#undo(payment);
      await this.db.payment.updateMany({
        where,
        data: { ...outcome, releaseAt: null },
      });
    } catch (error) {
      logFault(error, 'Handing back a payment');
    }
  }

  async #undo(payment) {
    const attempt = (step, known) =>
      this.#call(step, known).then(
        (answer) => answer ?? true,
        (error) =>
          error instanceof PaymentRefused ? null : Promise.reject(error),
      );
    // Repeating the authorisation is how a reference lost in a crash is learnt.
    const providerRef =
      payment.providerRef ?? (await attempt('authorise', payment));
    if (!providerRef) return { status: 'declined' };
    const known = { ...payment, providerRef };
    // A void is refused when a capture went through unheard.
    if (payment.status === 'voiding' && (await attempt('void', known))) {
      return { status: 'voided', providerRef };
    }
    await this.#call('refund', known);
    return { status: 'refunded', providerRef };
  }
}
