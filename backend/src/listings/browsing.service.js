import { Dependencies, Injectable } from '@nestjs/common';
import { Prisma } from '../../prisma/client/index.js';
import { mapPage, NEWEST_FIRST, readPage, toPage } from '../contract/paging.js';
import { escapeLike } from '../contract/text.js';
import { Database } from '../database/database.js';
import { after, Clock, HOUR_MS } from '../settings/clock.js';
import {
  CARD_COLUMNS,
  keyOf,
  ON_OFFER,
  withThumbnail,
} from './listing-rules.js';
import { ORDERS, searchSql } from './search-sql.js';

/** Lists of listings, as cards. */
@Injectable()
@Dependencies(Database, Clock)
export class BrowsingService {
  constructor(db, clock) {
    this.db = db;
    this.clock = clock;
  }

  async search(memberId, search) {
    const order = ORDERS[search.sort ?? 'newest'];
    const rows = await this.db.direct.planAfresh(
      searchSql(memberId, search, order),
    );
    return mapPage(toPage(rows, search, order), withThumbnail);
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
    const saved = await readPage(this.db.savedItem, page, {
      where: { userId: member.id, listing: ON_OFFER },
      include: { listing: { select: CARD_COLUMNS } },
      order: NEWEST_FIRST,
    });
    return mapPage(saved, ({ listing }) => withThumbnail(listing));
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
