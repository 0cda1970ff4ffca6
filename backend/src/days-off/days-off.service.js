import { Inject, Injectable } from '@nestjs/common';
import { maxBy } from 'es-toolkit/array';
import { readPage } from '../ground/contract/paging.js';
import { Database, takeTurn } from '../ground/database/database.js';
import { conflict, forbidden, invalid } from '../ground/faults/refusals.js';
import { Clock } from '../ground/time/clock.js';
import { addDays, dayToColumn } from '../ground/time/days.js';
import { Writes } from '../ground/writes/writes.js';
import { ListingsService } from '../listings/listings.service.js';
import { PERSON_COLUMNS } from '../members/dto/member.dto.js';
import { spanOf } from '../rules/dates.js';
import { UNENDED_STATUSES } from '../rules/statuses.js';

const MOST_RANGES = 500;
const MOST_DAYS_AHEAD = 730;
const SOONEST_FIRST = { key: 'startDate', direction: 'asc', isInstant: true };
const PIECE = { listing: { select: { title: true } } };

function requireUpcoming({ from, to }, today) {
  if (to < from)
    throw invalid('to', 'The last day cannot be before the first.');
  if (to < today) throw invalid('to', 'Those days have passed.');
  if (from > addDays(today, MOST_DAYS_AHEAD)) {
    throw invalid(
      'from',
      `Days off can start at most ${MOST_DAYS_AHEAD} days ahead.`,
    );
  }
}

const fallsIn = (range) => (rental) =>
  (!range.listingId || range.listingId === rental.listingId) &&
  rental.startDate <= range.endDate &&
  rental.endDate >= range.startDate;

/** The days that a lender keeps for herself. `listings/availability.js` closes them to others. */
@Injectable()
export class DaysOffService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(Writes) writes;
  @Inject(ListingsService) listings;

  #inForceFor({ id }) {
    return {
      lenderId: id,
      endDate: { gte: dayToColumn(this.clock.today()) },
      OR: [{ listingId: null }, { listing: { status: { not: 'deleted' } } }],
    };
  }

  /** The ranges come soonest first. */
  async #withRentals(db, member, ranges) {
    if (ranges.length === 0) return [];
    const rentals = await db.rental.findMany({
      where: {
        lenderId: member.id,
        status: { in: UNENDED_STATUSES },
        startDate: {
          lte: maxBy(ranges, ({ endDate }) => endDate.getTime()).endDate,
        },
        endDate: { gte: ranges[0].startDate },
      },
      include: { borrower: PERSON_COLUMNS },
      orderBy: [{ startDate: 'asc' }, { id: 'asc' }],
    });
    return ranges.map((range) => ({
      ...range,
      ...spanOf(range),
      title: range.listing?.title ?? null,
      rentals: rentals.filter(fallsIn(range)),
    }));
  }

  async list(member, { listingId, ...page }) {
    const { items, nextCursor } = await readPage(this.db.daysOff, page, {
      where: {
        ...this.#inForceFor(member),
        ...(listingId && { AND: { OR: [{ listingId }, { listingId: null }] } }),
      },
      include: PIECE,
      order: SOONEST_FIRST,
    });
    return {
      items: await this.#withRentals(this.db, member, items),
      nextCursor,
    };
  }

  /** So that a checkout or an acceptance lands first and is shown to her, or finds the days off. */
  async #lockPieces(tx, member, listingId) {
    const pieces = listingId
      ? [await this.listings.find(tx, member, listingId)]
      : await tx.listing.findMany({
          where: { lenderId: member.id, status: { not: 'deleted' } },
          select: { id: true, lenderId: true },
        });
    if (pieces.some(({ lenderId }) => lenderId !== member.id))
      throw forbidden('Only its lender can take days off a piece.');
    await this.listings.lock(
      tx,
      pieces.map(({ id }) => id),
    );
  }

  async #create(tx, member, data) {
    const count = await tx.daysOff.count({ where: this.#inForceFor(member) });
    if (count >= MOST_RANGES) {
      throw conflict(
        `You can keep ${MOST_RANGES} sets of days off. Remove one first.`,
      );
    }
    return tx.daysOff.create({ data, include: PIECE });
  }

  add(member, { from, to, listingId }) {
    requireUpcoming({ from, to }, this.clock.today());
    const data = {
      lenderId: member.id,
      listingId: listingId ?? null,
      startDate: dayToColumn(from),
      endDate: dayToColumn(to),
    };
    return this.writes.by(member, async (tx) => {
      await takeTurn(tx, `days off ${member.id}`);
      await this.#lockPieces(tx, member, listingId);
      // The same days, marked again from another device, are kept once.
      const range =
        (await tx.daysOff.findFirst({ where: data, include: PIECE })) ??
        (await this.#create(tx, member, data));
      const [shown] = await this.#withRentals(tx, member, [range]);
      return shown;
    });
  }

  async remove(member, id) {
    await this.writes.by(member, (tx) =>
      tx.daysOff.deleteMany({ where: { id, lenderId: member.id } }),
    );
  }

  erase(tx, { id }) {
    return tx.daysOff.deleteMany({ where: { lenderId: id } });
  }
}
