import { Inject, Injectable } from '@nestjs/common';
import { mapValues } from 'es-toolkit/object';
import { v7 as newId } from 'uuid';
import { sortBy } from 'es-toolkit/array';
import { isAdmin } from '../ground/contract/access.js';
import { batchedLookUp } from '../ground/database/batched-look-up.js';
import { Database, sql } from '../ground/database/database.js';
import { insertInto } from '../ground/database/row-sql.js';
import { together } from '../ground/database/transaction.js';
import {
  conflict,
  forbidden,
  invalid,
  notFound,
} from '../ground/faults/refusals.js';
import { MediaService } from '../media/media.service.js';
import { isOverduePiece, ON_OFFER, takenSpansFor } from './availability.js';
import { earliestStart, latestStart } from '../rules/dates.js';
import { UNENDED_STATUSES } from '../rules/statuses.js';
import { Clock } from '../ground/time/clock.js';
import { Settings } from '../ground/settings.js';
import { changesTo } from '../ground/writes/edits.js';
import { Writes } from '../ground/writes/writes.js';
import { CARD_SQL, requireComplete, withThumbnail } from './listing-rules.js';
import { holdCurrencyFor } from './pricing.js';
import { searchColumnsOf } from './search-terms.js';

function isVisibleTo(member, listing) {
  if (!listing || listing.status === 'deleted') return false;
  if (listing.lenderId === member.id || listing.isOnOffer) return true;
  return isAdmin(member) && listing.status !== 'draft';
}

export function requireVisible(member, listing) {
  if (!isVisibleTo(member, listing)) throw notFound('piece');
  return listing;
}

const COLUMNS = sql`${CARD_SQL}, description, "retailCents", "price14Cents", delivery, "localArea",
  "takeDownReason", "publishedAt", "createdAt", ${ON_OFFER} AS "isOnOffer"`;

/** The member and the piece are ids, or SQL. */
const detailSql = (memberId, id, clock) => sql`
  SELECT ${COLUMNS},
    ${takenSpansFor(memberId, clock.moment())} AS "takenSpans",
    ${isOverduePiece(clock.moment())} AS "isOverdue",
    (SELECT to_json(u) FROM (
      SELECT id, "displayName", country, "avatarUrl"
      FROM users WHERE id = l."lenderId") u) AS lender,
    EXISTS (SELECT FROM saved_items
      WHERE "userId" = ${memberId}::uuid AND "listingId" = l.id) AS "isSaved"
  FROM listings l WHERE l.id = ${id}::uuid`;

const withCalendar = (listing, today) => ({
  ...withThumbnail(listing),
  bookedDates: sortBy(listing.takenSpans, ['from']),
  earliestStart: {
    shipping: earliestStart(today, 'shipping'),
    local: earliestStart(today, 'local'),
  },
  latestStart: latestStart(today),
});

/** One listing: reading it, and what its lender does with it. */
@Injectable()
export class ListingsService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(MediaService) media;
  @Inject(Writes) writes;
  @Inject(Settings) settings;

  findDetail = batchedLookUp(this, { member: 'uuid', piece: 'uuid' }, () =>
    detailSql(sql`asked.member`, sql`asked.piece`, this.clock),
  );

  async read(member, id) {
    const listing = await this.findDetail({ member: member.id, piece: id });
    return withCalendar(requireVisible(member, listing), this.clock.today());
  }

  /** A piece that she may see, without its calendar. */
  async find(tx, member, id) {
    const [listing] = await tx.rows`
      SELECT ${COLUMNS} FROM listings l WHERE l.id = ${id}::uuid`;
    return requireVisible(member, listing);
  }

  /** Every change to a listing or to its rentals takes this lock first. */
  lock(tx, ids) {
    return tx.rows`
      SELECT FROM listings WHERE id = ANY(${ids}::uuid[])
      ORDER BY id FOR NO KEY UPDATE`;
  }

  /** The columns that `form` changes on `current`, once the result is checked. */
  async #changes(tx, current, form) {
    await holdCurrencyFor(tx, form, this.settings);
    const { currency: _, ...changes } = changesTo(current, form);
    for (const list of ['photoUrls', 'delivery']) {
      if (changes[list] === null) changes[list] = [];
    }
    const status = form.status ?? current.status;
    if (current.takenDown) {
      throw conflict('An admin took this listing down. Contact support.');
    }
    if (status === (current.publishedAt ? 'draft' : 'paused')) {
      throw invalid(
        'status',
        'Only a published listing can be paused, and it cannot become a draft.',
      );
    }
    const next = { ...current, ...changes, status };
    requireComplete(next);
    const publishedAt =
      current.publishedAt ?? (status === 'active' ? this.clock.now() : null);
    return { ...changes, ...searchColumnsOf(next), status, publishedAt };
  }

  create(member, form) {
    const blank = {
      lenderId: member.id,
      status: 'active',
      photoUrls: [],
      delivery: [],
    };
    // With every column named, all drafts share one prepared statement.
    const whole = mapValues(form, (value) => value ?? null);
    return this.writes.by(member, async (tx) => {
      const [, columns] = await together(
        this.media.requirePhotos(tx, 'photoUrls', form.photoUrls, member.id),
        this.#changes(tx, blank, whole),
      );
      const id = newId();
      const row = { ...blank, ...columns, id, createdAt: this.clock.now() };
      tx.send`${insertInto('listings', row)}`;
      const [listing] = await tx.rows`${detailSql(member.id, id, this.clock)}`;
      return withCalendar(listing, this.clock.today());
    });
  }

  #changeOwn(member, id, decide) {
    return this.writes.by(member, async (tx) => {
      await this.lock(tx, [id]);
      const listing = await this.find(tx, member, id);
      if (listing.lenderId !== member.id)
        throw forbidden('Only its lender can change a listing.');
      await tx.listing.update({
        where: { id },
        data: await decide(listing, tx),
      });
    });
  }

  async update(member, id, form) {
    await this.#changeOwn(member, id, async (listing, tx) => {
      await this.media.requirePhotos(
        tx,
        'photoUrls',
        form.photoUrls,
        member.id,
      );
      return this.#changes(tx, listing, form);
    });
    return this.read(member, id);
  }

  remove(member, id) {
    return this.#changeOwn(member, id, async (_, tx) => {
      const where = { listingId: id, status: { in: UNENDED_STATUSES } };
      if (await tx.rental.count({ where })) {
        throw conflict(
          'This piece has a rental that has not ended. You can pause it instead.',
        );
      }
      return { status: 'deleted' };
    });
  }

  pause(tx, id) {
    return tx.listing.updateMany({
      where: { id, status: 'active' },
      data: { status: 'paused' },
    });
  }

  takeDown(tx, id, takeDownReason) {
    return tx.listing.updateMany({
      where: { id, status: { not: 'deleted' } },
      data: { status: 'paused', takenDown: true, takeDownReason },
    });
  }

  setSaved(member, listingId, isSaved) {
    const data = { userId: member.id, listingId };
    return this.writes.by(member, async (tx) => {
      if (!isSaved) return tx.savedItem.deleteMany({ where: data });
      await this.find(tx, member, listingId);
      return tx.savedItem.createMany({ data, skipDuplicates: true });
    });
  }

  async erase(tx, { id }) {
    await tx.listing.updateMany({
      where: { lenderId: id },
      data: {
        status: 'deleted',
        // Others' conversations and bags still name it.
        title: 'Removed piece',
        designer: null,
        size: null,
        colour: null,
        description: null,
        localArea: null,
        photoUrls: [],
        ...searchColumnsOf({}),
      },
    });
    await tx.savedItem.deleteMany({ where: { userId: id } });
  }
}
