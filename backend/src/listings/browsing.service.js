import { Inject, Injectable } from '@nestjs/common';
import {
  mapPage,
  NEWEST_FIRST,
  pageSize,
  readCursor,
  readPage,
  toPage,
} from '../ground/contract/paging.js';
import { escapeLike } from '../ground/contract/text.js';
import { Database, empty, raw, sql } from '../ground/database/database.js';
import { ON_HOLD, ON_OFFER } from './availability.js';
import { after, Clock, HOUR_MS } from '../ground/time/clock.js';
import { CARD_COLUMNS, CARD_SQL, withThumbnail } from './listing-rules.js';
import { allMet, ORDERS, searchSql } from './search-sql.js';
import { KEYS, matchesTerms } from './search-terms.js';

const holding = (text) => `%${escapeLike(text)}%`;

/** Lists of listings, as cards. */
@Injectable()
export class BrowsingService {
  @Inject(Database) db;
  @Inject(Clock) clock;

  async search(memberId, search) {
    const order = ORDERS[search.sort ?? 'newest'];
    const rows = await this.db
      .rows`${searchSql(memberId, search, order, this.clock.moment())}`;
    return mapPage(toPage(rows, search, order), withThumbnail);
  }

  /** The ids of pieces that match, whether or not they are on offer. */
  async idsMatching(q, take) {
    const rows = await this.db
      .rows`SELECT id FROM listings l WHERE ${matchesTerms({ q }) || sql`false`} LIMIT ${take}`;
    return rows.map(({ id }) => id);
  }

  /** How she offered her latest piece. */
  async usualDelivery(member) {
    const latest = await this.db.listing.findFirst({
      where: { lenderId: member.id, delivery: { isEmpty: false } },
      orderBy: { id: 'desc' },
    });
    return latest ?? { delivery: [], localArea: null };
  }

  async closet(member, page) {
    const own = await readPage(this.db.listing, page, {
      where: { lenderId: member.id, status: { not: 'deleted' } },
      select: CARD_COLUMNS,
      order: NEWEST_FIRST,
    });
    return mapPage(own, withThumbnail);
  }

  async saved(member, page) {
    const before = page.cursor && readCursor(page.cursor, NEWEST_FIRST).id;
    const rows = await this.db.rows`
      SELECT s.id, (SELECT to_json(card) FROM (SELECT ${CARD_SQL}) card) AS card
      FROM saved_items s JOIN listings l ON l.id = s."listingId"
      WHERE s."userId" = ${member.id}::uuid AND ${ON_OFFER}
        ${before ? sql`AND s.id < ${before}::uuid` : empty}
      ORDER BY s.id DESC LIMIT ${pageSize(page) + 1}`;
    const [{ pausedCount }] = await this.db.rows`
      SELECT count(*)::int AS "pausedCount"
      FROM saved_items s JOIN listings l ON l.id = s."listingId"
      WHERE s."userId" = ${member.id}::uuid AND ${ON_HOLD}`;
    const cards = mapPage(toPage(rows, page, NEWEST_FIRST), ({ card }) =>
      withThumbnail(card),
    );
    return { ...cards, pausedCount };
  }

  /** The latest listings, split into those of the last 24 hours and the rest. */
  async latest() {
    const { items } = await this.search(null, {});
    const dayAgo = after(this.clock.now(), -24 * HOUR_MS);
    return {
      newToday: items.filter(({ publishedAt }) => publishedAt > dayAgo),
      earlier: items.filter(({ publishedAt }) => publishedAt <= dayAgo),
    };
  }

  /** The cards of pieces that have been published, each saying whether it is on offer. */
  async cardsById(db, ids) {
    const listings = await db.rows`
      SELECT ${CARD_SQL}, ${ON_OFFER} AS "isOnOffer" FROM listings l
      WHERE l.id = ANY(${ids}::uuid[]) AND l.status <> 'draft'`;
    return new Map(
      listings.map((listing) => [listing.id, withThumbnail(listing)]),
    );
  }

  /** The commonest values among the latest pieces that match, each in its commonest spelling. */
  async suggest({ field, q }) {
    // `field` is one of three column names, checked by SuggestionQuery.
    const [label, key] = [raw(`"${field}"`), raw(`"${field}Key"`)];
    const conditions = allMet([
      ON_OFFER,
      matchesTerms({ q }),
      q &&
        sql`(${key} LIKE ${holding(KEYS[field](q))} OR ${label} ILIKE ${holding(q)})`,
    ]);
    const rows = await this.db.rows`
      SELECT mode() WITHIN GROUP (ORDER BY ${label}) AS label FROM (
        SELECT ${key}, ${label} FROM listings l WHERE ${conditions}
        ORDER BY "publishedAt" DESC LIMIT ${q ? 200 : 1000}) latest
      GROUP BY ${key} ORDER BY count(*) DESC, ${key} LIMIT 12`;
    return { items: rows.map((row) => row.label) };
  }
}
