import { Inject, Injectable } from '@nestjs/common';
import {
  mapPage,
  NEWEST_FIRST,
  OLDEST_FIRST,
  readPage,
} from '../ground/contract/paging.js';
import { Database } from '../ground/database/database.js';
import { BrowsingService } from '../listings/browsing.service.js';
import { matchingPeople } from '../members/people-search.js';
import { OUT_STATUSES } from '../rules/statuses.js';
import { Clock } from '../ground/time/clock.js';
import { Writes } from '../ground/writes/writes.js';
import { DeadlineSweep } from './deadline-sweep.js';
import { StepTakingService } from './step-taking.service.js';
import { PEOPLE, RentalsService } from './rentals.service.js';
import { isPastDeadline } from './transition-table.js';

const MOST_MATCHES = 200;

/** Rentals as an admin looks after them. */
@Injectable()
export class OversightService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(Writes) writes;
  @Inject(StepTakingService) steps;
  @Inject(RentalsService) rentals;
  @Inject(DeadlineSweep) deadlines;
  @Inject(BrowsingService) browsing;

  /** Its ids, from two small indexes. Left to filter the whole table in order, the planner would. */
  async #needingAttention() {
    const rows = await this.db.rows`
      SELECT id FROM rentals WHERE "problemAt" IS NOT NULL
      UNION SELECT id FROM rentals WHERE status = ANY(${OUT_STATUSES}) AND "endDate" < ${this.clock.today()}::date
      ORDER BY id LIMIT 1000`;
    return rows.map(({ id }) => id);
  }

  async countNeedingAttention() {
    return (await this.#needingAttention()).length;
  }

  /** By either member's name or email, or by the piece. */
  async #matching(q) {
    const people = await this.db.user.findMany({
      where: { AND: matchingPeople(q) },
      select: { id: true },
      take: MOST_MATCHES,
    });
    const hers = { in: people.map(({ id }) => id) };
    const pieces = { in: await this.browsing.idsMatching(q, MOST_MATCHES) };
    return {
      OR: [{ borrowerId: hers }, { lenderId: hers }, { listingId: pieces }],
    };
  }

  async list(page) {
    const where = {
      ...(page.needsAttention && {
        id: { in: await this.#needingAttention() },
      }),
      ...(page.q && (await this.#matching(page.q))),
    };
    const read = () =>
      readPage(this.db.rental, page, {
        where,
        include: PEOPLE,
        order: page.needsAttention ? OLDEST_FIRST : NEWEST_FIRST,
      });
    const rentals = await read();
    const due = rentals.items.filter((rental) =>
      isPastDeadline(rental, this.clock.now()),
    );
    for (const { id } of due) await this.deadlines.settle({ id });
    return mapPage(
      due.length > 0 ? await read() : rentals,
      this.rentals.flagged,
    );
  }

  async rule(admin, id, step, reason) {
    await this.writes.by(admin, (tx) =>
      this.steps.takeAsAdmin(tx, admin, id, step, reason),
    );
    return this.rentals.read(admin, id);
  }
}
