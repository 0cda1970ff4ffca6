import { Inject, Injectable } from '@nestjs/common';
import {
  mapPage,
  NEWEST_FIRST,
  OLDEST_FIRST,
  readPage,
} from '../ground/contract/paging.js';
import { escapeLike } from '../ground/contract/text.js';
import { Database } from '../ground/database/database.js';
import { BrowsingService } from '../listings/browsing.service.js';
import { matchingPeople } from '../members/people-search.js';
import { OUT_STATUSES } from '../rules/statuses.js';
import { after, Clock, DAY_MS } from '../ground/time/clock.js';
import { Writes } from '../ground/writes/writes.js';
import { DeadlineSweep } from './deadline-sweep.js';
import { StepTakingService } from './step-taking.service.js';
import { PEOPLE, RentalsService } from './rentals.service.js';
import { isPastDeadline } from './transition-table.js';

const MOST_MATCHES = 200;
const EMAIL_OR_ITS_START = /^\S+@\S*$/;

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

  #aDayAgo() {
    return after(this.clock.now(), -DAY_MS);
  }

  /** Its ids, from small indexes. Left to filter the whole table in order, the planner would. */
  async #needingAttention() {
    const rows = await this.db.rows`
      SELECT id FROM rentals WHERE "problemAt" IS NOT NULL
      UNION SELECT id FROM rentals WHERE status = ANY(${OUT_STATUSES}) AND "endDate" < ${this.clock.today()}::date
      UNION SELECT id FROM rentals WHERE status = 'requested' AND "createdAt" <= ${this.#aDayAgo()}
      ORDER BY id LIMIT 1000`;
    return rows.map(({ id }) => id);
  }

  async countNeedingAttention() {
    return (await this.#needingAttention()).length;
  }

  /** By either member's name or email, or by the piece as it is now or was rented. */
  async #matching(q) {
    const people = await this.db.user.findMany({
      where: { AND: matchingPeople(q) },
      select: { id: true },
      take: MOST_MATCHES,
    });
    const hers = { in: people.map(({ id }) => id) };
    const byMember = [{ borrowerId: hers }, { lenderId: hers }];
    // Titles have no index, which every step of a rental would pay for, so an email is spared reading them.
    if (people.length > 0 && EMAIL_OR_ITS_START.test(q))
      return { OR: byMember };
    const pieces = { in: await this.browsing.idsMatching(q, MOST_MATCHES) };
    return {
      OR: [
        ...byMember,
        { listingId: pieces },
        { title: { contains: escapeLike(q), mode: 'insensitive' } },
      ],
    };
  }

  async list(admin, page) {
    const where = {
      ...(page.needsAttention && {
        id: { in: await this.#needingAttention() },
      }),
      ...(page.q && (await this.#matching(page.q))),
    };
    const read = () =>
      readPage(this.db.rental, page, {
        where,
        include: { ...PEOPLE, lender: true },
        order: page.needsAttention ? OLDEST_FIRST : NEWEST_FIRST,
      });
    const rentals = await read();
    const due = rentals.items.filter((rental) =>
      isPastDeadline(rental, this.clock.now()),
    );
    for (const { id } of due) await this.deadlines.settle({ id });
    return mapPage(due.length > 0 ? await read() : rentals, (rental) => ({
      ...this.rentals.asSeenBy(admin, rental),
      isUnanswered:
        rental.status === 'requested' && rental.createdAt <= this.#aDayAgo(),
      lenderEmail:
        rental.lender.status === 'deleted' ? null : rental.lender.email,
    }));
  }

  async rule(admin, id, step, reason) {
    await this.writes.by(admin, (tx) =>
      this.steps.takeAsAdmin(tx, admin, id, step, reason),
    );
    return this.rentals.read(admin, id);
  }
}
