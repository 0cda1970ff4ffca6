import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../ground/database/database.js';
import { searchColumnsOf } from './search-terms.js';

const BATCH = 500;

/** Works out the search columns of pieces that a migration has left without them. */
@Injectable()
@Dependencies(Database)
export class Rereading {
  constructor(db) {
    this.db = db;
  }

  async onApplicationBootstrap() {
    for (let isFirst = true; ; isFirst = false) {
      const unread = await this.db.$queryRaw`
        SELECT id, designer, title, description, size, colour, category, condition, "localArea"
        FROM listings WHERE words IS NULL ORDER BY id LIMIT ${BATCH}`;
      if (unread.length === 0) {
        if (!isFirst)
          await this.db.connection.withClient((client) =>
            client.query('ANALYZE listings'),
          );
        return;
      }
      const read = unread.map((listing) => ({
        id: listing.id,
        ...searchColumnsOf(listing),
      }));
      await this.db.$executeRaw`
        UPDATE listings l SET ("designerKey", "sizeKey", "colourKey", "searchText")
          = (read."designerKey", read."sizeKey", read."colourKey", read."searchText")
        FROM json_populate_recordset(NULL::listings, ${JSON.stringify(read)}::text::json) read
        WHERE l.id = read.id AND l.words IS NULL`;
    }
  }
}
