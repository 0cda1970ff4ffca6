import { Inject, Injectable } from '@nestjs/common';
import { Database, takeTurn } from '../ground/database/database.js';
import { conflict, invalid, notFound } from '../ground/faults/refusals.js';
import { BrowsingService } from '../listings/browsing.service.js';
import { changesTo } from '../ground/writes/edits.js';
import { Writes } from '../ground/writes/writes.js';

const MOST_COLLECTIONS = 20;
/** The editor also shows pieces that are gone. A paused one returns to Home when it resumes. */
const everyOne = () => true;

@Injectable()
export class CollectionsService {
  @Inject(Database) db;
  @Inject(BrowsingService) browsing;
  @Inject(Writes) writes;

  async #withListings(db, collections, isShown) {
    const cards = await this.browsing.cardsById(
      db,
      collections.flatMap(({ listingIds }) => listingIds),
    );
    return collections.map((collection) => {
      const listingIds = collection.listingIds.filter(
        (id) => cards.has(id) && isShown(cards.get(id)),
      );
      return {
        ...collection,
        listingIds,
        listings: listingIds.map((id) => cards.get(id)),
      };
    });
  }

  #all() {
    return this.db.collection.findMany({
      orderBy: [{ order: 'asc' }, { id: 'asc' }],
    });
  }

  /** Those that have a piece on offer, with only such pieces. */
  async onOffer() {
    const collections = await this.#withListings(
      this.db,
      await this.#all(),
      ({ isOnOffer }) => isOnOffer,
    );
    return collections.filter(({ listings }) => listings.length > 0);
  }

  async list() {
    return {
      items: await this.#withListings(this.db, await this.#all(), everyOne),
      nextCursor: null,
    };
  }

  async #checked(tx, form) {
    const [collection] = await this.#withListings(tx, [form], everyOne);
    if (collection.listings.length < form.listingIds.length) {
      throw invalid('listingIds', 'One of these pieces has never been listed.');
    }
    return collection;
  }

  create(admin, form) {
    return this.writes.by(admin, async (tx) => {
      const collection = await this.#checked(tx, form);
      await takeTurn(tx, 'collections');
      if ((await tx.collection.count()) >= MOST_COLLECTIONS) {
        throw conflict(
          `Home has room for ${MOST_COLLECTIONS} collections. Delete one first.`,
        );
      }
      return {
        ...collection,
        ...(await tx.collection.create({ data: { ...form } })),
      };
    });
  }

  update(admin, id, form) {
    return this.writes.by(admin, async (tx) => {
      await takeTurn(tx, 'collections');
      const current = await tx.collection.findUnique({ where: { id } });
      if (!current) throw notFound('collection');
      const data = changesTo(current, form);
      await tx.collection.updateMany({ where: { id }, data });
      return this.#checked(tx, { ...current, ...data });
    });
  }

  async remove(admin, id) {
    await this.writes.by(admin, (tx) =>
      tx.collection.deleteMany({ where: { id } }),
    );
  }
}
