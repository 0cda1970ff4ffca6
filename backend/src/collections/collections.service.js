import { Dependencies, Injectable } from '@nestjs/common';
import { Database, takeTurn } from '../database/database.js';
import { conflict, invalid, notFound } from '../faults/refusals.js';
import { BrowsingService } from '../listings/browsing.service.js';
import { Writes } from '../writes/writes.js';

const MOST_COLLECTIONS = 20;
/** The editor keeps paused pieces, which return to Home when their lender resumes. */
const isStillListed = ({ status }) => status !== 'deleted';

@Injectable()
@Dependencies(Database, BrowsingService, Writes)
export class CollectionsService {
  constructor(db, browsing, writes) {
    this.db = db;
    this.browsing = browsing;
    this.writes = writes;
  }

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

  async home() {
    const collections = await this.#withListings(
      this.db,
      await this.#all(),
      ({ isOnOffer }) => isOnOffer,
    );
    return {
      collections: collections.filter(({ listings }) => listings.length > 0),
      ...(await this.browsing.latest()),
    };
  }

  async list() {
    return {
      items: await this.#withListings(
        this.db,
        await this.#all(),
        isStillListed,
      ),
      nextCursor: null,
    };
  }

  async #checked(tx, form) {
    const [collection] = await this.#withListings(tx, [form], isStillListed);
    if (collection.listings.length < form.listingIds.length) {
      throw invalid('listingIds', 'One of these pieces is no longer listed.');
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

  replace(admin, id, form) {
    return this.writes.by(admin, async (tx) => {
      const { count } = await tx.collection.updateMany({
        where: { id },
        data: { ...form },
      });
      if (count === 0) throw notFound('collection');
      return { ...(await this.#checked(tx, form)), id };
    });
  }

  async remove(admin, id) {
    await this.writes.by(admin, (tx) =>
      tx.collection.deleteMany({ where: { id } }),
    );
  }
}
