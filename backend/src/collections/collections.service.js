import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { conflict, invalid, notFound } from '../faults/refusals.js';
import { BrowsingService } from '../listings/browsing.service.js';

const MOST_COLLECTIONS = 20;
/** The editor keeps paused pieces, which return to Home when their lender resumes. */
const isStillListed = ({ status }) => status !== 'deleted';

@Injectable()
@Dependencies(Database, BrowsingService)
export class CollectionsService {
  constructor(db, browsing) {
    this.db = db;
    this.browsing = browsing;
  }

  async #withListings(collections, isShown) {
    const cards = await this.browsing.cardsById(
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
      items: await this.#withListings(await this.#all(), isStillListed),
      nextCursor: null,
    };
  }

  async #checked(form) {
    const [collection] = await this.#withListings([form], isStillListed);
    if (collection.listings.length < form.listingIds.length) {
      throw invalid('listingIds', 'One of these pieces is no longer listed.');
    }
    return collection;
  }

  async create(form) {
    const collection = await this.#checked(form);
    if ((await this.db.collection.count()) >= MOST_COLLECTIONS) {
      throw conflict(
        `Home has room for ${MOST_COLLECTIONS} collections. Delete one first.`,
      );
    }
    return {
      ...collection,
      ...(await this.db.collection.create({ data: { ...form } })),
    };
  }

  async replace(id, form) {
    const collection = await this.#checked(form);
    const { count } = await this.db.collection.updateMany({
      where: { id },
      data: { ...form },
    });
    if (count === 0) throw notFound('collection');
    return { ...collection, id };
  }

  async remove(id) {
    await this.db.collection.deleteMany({ where: { id } });
  }
}
