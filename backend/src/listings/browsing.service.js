import { Dependencies, Injectable } from '@nestjs/common';
import { mapValues } from 'es-toolkit/object';
import { Prisma } from '../../prisma/client/index.js';
import { after, Clock, HOUR_MS } from '../common/clock.js';
import { addDays } from '../common/days.js';
import { mapPage, NEWEST_FIRST, readPage } from '../common/paging.js';
import { invalid } from '../common/refusals.js';
import { escapeLike, matchingWords } from '../common/text.js';
import { Database } from '../database/database.js';
import { isFreeFor } from '../rentals/availability.js';
import { lastDayOf } from '../rentals/rules/dates.js';
import {
  CARD_COLUMNS,
  keyOf,
  ON_OFFER,
  withThumbnail,
} from './listing-rules.js';

const ORDERS = {
  newest: { key: 'publishedAt', direction: 'desc', isInstant: true },
  price: { key: 'price7Cents', direction: 'asc' },
  priceDesc: { key: 'price7Cents', direction: 'desc' },
};

/** With only one date given, the search is for the week that it starts or ends. */
function freeFor(member, { from, to }) {
  if (!from && !to) return {};
  const span = { from: from ?? addDays(to, -6), to: to ?? lastDayOf(from, 7) };
  if (span.to < span.from)
    throw invalid('to', 'The last day cannot be before the first.');
  return isFreeFor(member.id, span);
}

function filtersOf(search) {
  const {
    designer,
    size,
    colour,
    category,
    condition,
    lenderId,
    minCents,
    maxCents,
  } = search;
  if (minCents > (maxCents ?? Infinity)) {
    throw invalid('maxCents', 'The highest price cannot be below the lowest.');
  }
  const given = (values) => mapValues(values, (value) => value ?? undefined);
  return given({
    designerKey: keyOf(designer),
    sizeKey: keyOf(size),
    colourKey: keyOf(colour),
    category,
    condition,
    lenderId,
    price7Cents: given({ gte: minCents, lte: maxCents }),
    AND: matchingWords(search.q),
  });
}

/** Lists of listings, as cards. */
@Injectable()
@Dependencies(Database, Clock)
export class BrowsingService {
  constructor(db, clock) {
    this.db = db;
    this.clock = clock;
  }

  async #cards(page, where, order) {
    const select = { ...CARD_COLUMNS, publishedAt: true };
    return mapPage(
      await readPage(this.db.listing, page, { where, select, order }),
      withThumbnail,
    );
  }

  search(member, search) {
    const where = {
      ...ON_OFFER,
      ...filtersOf(search),
      ...freeFor(member, search),
    };
    return this.#cards(search, where, ORDERS[search.sort ?? 'newest']);
  }

  closet(member, page) {
    return this.#cards(
      page,
      { lenderId: member.id, status: { not: 'deleted' } },
      NEWEST_FIRST,
    );
  }

  async saved(member, page) {
    const saved = await readPage(this.db.savedItem, page, {
      where: { userId: member.id, listing: ON_OFFER },
      include: { listing: { select: CARD_COLUMNS } },
      order: NEWEST_FIRST,
    });
    return mapPage(saved, ({ listing }) => withThumbnail(listing));
  }

  /** The latest listings, split into those of the last 24 hours and the rest. */
  async latest() {
    const { items } = await this.#cards({}, ON_OFFER, ORDERS.newest);
    const dayAgo = after(this.clock.now(), -24 * HOUR_MS);
    return {
      newToday: items.filter(({ publishedAt }) => publishedAt > dayAgo),
      earlier: items.filter(({ publishedAt }) => publishedAt <= dayAgo),
    };
  }

  async cardsById(ids, where = ON_OFFER) {
    const listings = await this.db.listing.findMany({
      where: { ...where, id: { in: ids } },
      select: CARD_COLUMNS,
    });
    return new Map(
      listings.map((listing) => [listing.id, withThumbnail(listing)]),
    );
  }

  /** Values now in use, each in its earliest spelling. It hops from value to value in the index. */
  async suggest({ field, q }) {
    // `field` is one of three column names, checked by SuggestionQuery.
    const [label, key] = [
      Prisma.raw(`"${field}"`),
      Prisma.raw(`"${field}Key"`),
    ];
    const rows = await this.db.$queryRaw`
      WITH RECURSIVE used (key, label) AS (
        SELECT ''::text, NULL::text
        UNION ALL
        SELECT next.* FROM used, LATERAL (
          SELECT ${key}, ${label} FROM listings
          WHERE status = 'active' AND ${key} > used.key
          ORDER BY ${key}, "publishedAt" LIMIT 1) next)
      SELECT label FROM used
      WHERE key <> '' AND key LIKE ${`%${escapeLike(keyOf(q) ?? '')}%`} LIMIT 8`;
    return { items: rows.map((row) => row.label) };
  }
}
