import { Inject, Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { OLDEST_FIRST, readPage } from '../ground/contract/paging.js';
import { Database, sql } from '../ground/database/database.js';
import { logFault } from '../ground/faults/log-fault.js';
import { after, Clock, DAY_MS, HOUR_MS } from '../ground/time/clock.js';
import { MediaService } from './media.service.js';
import { IS_IN_USE } from './references.js';

const KEPT_MS = 7 * DAY_MS;
const BATCH = 100;

/** Removes uploads that nothing has referred to for a week. */
@Injectable()
export class UnusedUploads {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(MediaService) media;
  #isClosing = false;

  async #review(uploads) {
    const now = this.clock.now();
    const chosen = sql`id = ANY(${uploads.map(({ id }) => id)}::uuid[])`;
    await this.db.atomically(async (tx) => {
      await tx.rows`
        UPDATE media m SET "unusedSince" = CASE WHEN "unusedSince" IS NULL THEN ${now}::timestamptz END
        WHERE ${chosen} AND ("unusedSince" IS NULL) <> ${IS_IN_USE}`;
      await this.media.eraseIfUnused(
        tx,
        sql`${chosen} AND "unusedSince" <= ${after(now, -KEPT_MS)}`,
      );
    });
  }

  @Interval(6 * HOUR_MS)
  async sweep() {
    try {
      let cursor;
      do {
        const page = await readPage(
          this.db.media,
          { cursor, limit: BATCH },
          { order: OLDEST_FIRST },
        );
        await this.#review(page.items);
        cursor = page.nextCursor;
      } while (cursor && !this.#isClosing);
    } catch (error) {
      if (!this.#isClosing) logFault(error, 'Removing unused uploads');
    }
  }

  onApplicationBootstrap() {
    this.sweep();
  }

  onModuleDestroy() {
    this.#isClosing = true;
  }
}
