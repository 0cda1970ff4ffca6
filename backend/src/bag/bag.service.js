import { Dependencies, Injectable } from '@nestjs/common';
import { Prisma } from '../../prisma/client/index.js';
import { Database } from '../database/database.js';
import { conflict, invalid } from '../faults/refusals.js';
import { isOnOffer } from '../listings/listing-rules.js';
import { ListingsService } from '../listings/listings.service.js';
import { MembersService } from '../members/members.service.js';
import { PAYMENT_PROVIDER } from '../payments/payment-provider.js';
import { takenSpansFor } from '../rules/availability.js';
import {
  clash,
  earliestStart,
  lastDayOf,
  latestStart,
  spanOf,
} from '../rules/dates.js';
import { priceLines } from '../rules/money.js';
import { Clock } from '../settings/clock.js';
import { dayToColumn } from '../settings/days.js';

const MOST_LINES = 20;

/** Why a piece cannot be rented on these terms, or nothing if it can. */
function objectionTo({ span, delivery }, listing, today) {
  if (!isOnOffer(listing))
    return conflict('This piece is no longer available.');
  if (!listing.delivery.includes(delivery)) {
    return invalid('delivery', 'The lender does not offer that delivery.');
  }
  const earliest = earliestStart(today, delivery);
  if (span.from < earliest) {
    return invalid(
      'startDate',
      `With this delivery, the earliest start is ${earliest}.`,
    );
  }
  if (span.from > latestStart(today)) {
    return invalid('startDate', 'A rental can start at most 365 days ahead.');
  }
  if (listing.takenSpans.some((taken) => clash(taken, span))) {
    return conflict(
      'Those dates are taken, or within 3 days of another rental.',
      'startDate',
    );
  }
}

const termsOf = (line, listing) => ({
  ...line,
  lenderId: listing.lenderId,
  designer: listing.designer,
  title: listing.title,
  photoUrl: listing.photoUrls[0],
  priceCents:
    line.periodDays === 7 ? listing.price7Cents : listing.price14Cents,
});

@Injectable()
@Dependencies(
  Database,
  Clock,
  ListingsService,
  MembersService,
  PAYMENT_PROVIDER,
)
export class BagService {
  constructor(db, clock, listings, members, provider) {
    this.db = db;
    this.clock = clock;
    this.listings = listings;
    this.members = members;
    this.provider = provider;
  }

  add(member, { listingId, periodDays, startDate, delivery }) {
    const span = { from: startDate, to: lastDayOf(startDate, periodDays) };
    return this.db.atomically(async (tx) => {
      await this.members.lock(tx, member.id);
      const listing = await this.listings.read(member, listingId, tx);
      if (listing.lenderId === member.id)
        throw invalid('listingId', 'You cannot rent your own piece.');
      const objection = objectionTo(
        { span, delivery },
        listing,
        this.clock.today(),
      );
      if (objection) throw objection;
      if ((await this.count(member, tx)) >= MOST_LINES) {
        throw conflict(
          `A bag holds ${MOST_LINES} pieces. Check out or remove one first.`,
        );
      }
      const line = await tx.bagLine.create({
        data: {
          userId: member.id,
          listingId,
          periodDays,
          delivery,
          startDate: dayToColumn(span.from),
          endDate: dayToColumn(span.to),
        },
      });
      return priceLines([termsOf(line, listing)], 0).lines[0];
    });
  }

  count({ id }, db = this.db) {
    return db.bagLine.count({ where: { userId: id, notice: null } });
  }

  async remove(member, id) {
    await this.db.bagLine.deleteMany({ where: { id, userId: member.id } });
  }

  /** Her lines on today's terms. One that can no longer be rented gains a notice. */
  async review(member, db = this.db.direct) {
    const today = this.clock.today();
    const stored = await db.$queryRaw`
      SELECT b.*, (SELECT to_json(piece) FROM (
        SELECT l."lenderId", l.designer, l.title, l."photoUrls", l."price7Cents",
          l."price14Cents", l.delivery, l.status,
          (SELECT json_build_object('status', status) FROM users WHERE id = l."lenderId") AS lender,
          ${takenSpansFor(member.id, today, Prisma.sql`b.id`)}
        FROM listings l WHERE l.id = b."listingId") piece) AS listing
      FROM bag_lines b WHERE b."userId" = ${member.id}::uuid ORDER BY b.id`;
    return stored.map(({ listing, ...line }) => {
      const wanted = { span: spanOf(line), delivery: line.delivery };
      const objection = !line.notice && objectionTo(wanted, listing, today);
      const newNotice =
        objection &&
        `“${listing.title}” has left your bag. ${objection.message}`;
      return {
        ...termsOf(line, listing),
        newNotice,
        notice: newNotice || line.notice,
      };
    });
  }

  async read(member, creditsCents) {
    const reviewed = await this.review(member);
    const dropped = reviewed.filter(({ newNotice }) => newNotice);
    for (const { id, notice } of dropped) {
      await this.db.bagLine.updateMany({ where: { id }, data: { notice } });
    }
    const kept = reviewed.filter(({ notice }) => !notice);
    return {
      ...priceLines(kept, Math.min(creditsCents ?? 0, member.creditCents)),
      balanceCents: member.creditCents,
      notices: reviewed.filter(({ notice }) => notice),
      dropped,
      isPaymentSimulated: this.provider.isSimulated,
    };
  }

  /** Removes the checked-out lines and old notices, and says how many of the lines were there. */
  async empty(tx, member, lineIds) {
    const removed = await tx.$queryRaw`
      DELETE FROM bag_lines WHERE "userId" = ${member.id}::uuid
        AND (id = ANY(${lineIds}::uuid[]) OR notice IS NOT NULL)
      RETURNING notice`;
    return removed.filter(({ notice }) => !notice).length;
  }

  erase(tx, { id }) {
    return tx.bagLine.deleteMany({ where: { userId: id } });
  }
}
