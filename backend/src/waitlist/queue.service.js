import { Inject, Injectable } from '@nestjs/common';
import { readPage } from '../ground/contract/paging.js';
import { Database, sql } from '../ground/database/database.js';
import { CODE_DAYS } from '../invites/invite-code.js';
import { InvitesService } from '../invites/invites.service.js';
import { MembersService } from '../members/members.service.js';
import { matchingPeople } from '../members/people-search.js';
import { after, Clock, DAY_MS } from '../ground/time/clock.js';
import { columnToDay } from '../ground/time/days.js';
import { Stage } from './dto/waitlist.dto.js';
import { HOLDING_A_CODE, STAGES_OF, statusOf } from './stages.js';

export const WITH_CODE_AND_MEMBER = {
  invite: true,
  member: { select: { id: true, displayName: true, email: true } },
};

const ORDERS = {
  arrival: { key: 'arrival', direction: 'asc', isUnique: true },
  expiry: { key: 'decidedAt', direction: 'asc', isInstant: true },
};
const WEEKS_SHOWN = 8;
const IN_THE_WEEK = sql`"createdAt" >= first AND "createdAt" < first + 7`;

function whereFor({ stage, status, sort, q }) {
  const stages = stage ? [stage] : STAGES_OF[status ?? 'waiting'];
  return {
    AND: [
      stage === 'all' ? {} : { stage: { in: stages } },
      sort === 'expiry' ? { stage: { in: HOLDING_A_CODE } } : {},
      ...matchingPeople(q),
    ],
  };
}

/** The waitlist as an admin reads it. */
@Injectable()
export class QueueService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(InvitesService) invites;
  @Inject(MembersService) members;

  /** Runs before stages are read, so that an expiry shows at once. */
  async settleExpiries(db = this.db) {
    const lapsed = after(this.clock.now(), -CODE_DAYS * DAY_MS);
    await db.rows`
      UPDATE waitlist_entries SET stage = 'expired' WHERE id = ANY(ARRAY(
        SELECT id FROM waitlist_entries WHERE stage IN ('toTell', 'told') AND "decidedAt" <= ${lapsed}
        ORDER BY id FOR NO KEY UPDATE))`;
  }

  async describe(db, entries) {
    const members = await this.members.byEmail(
      db,
      entries.map(({ email }) => email),
    );
    return entries.map((entry) => {
      const invite = entry.invite && this.invites.describe(entry.invite);
      return {
        ...entry,
        status: statusOf(entry),
        isMember: members.has(entry.email),
        code: invite?.code,
        codeStatus: invite?.status,
        link: invite?.link,
        expiresAt: invite?.expiresAt,
      };
    });
  }

  async byEmail(emails) {
    await this.settleExpiries();
    const entries = await this.db.waitlistEntry.findMany({
      where: { email: { in: emails } },
      include: WITH_CODE_AND_MEMBER,
    });
    return new Map(
      (await this.describe(this.db, entries)).map((entry) => [
        entry.email,
        entry,
      ]),
    );
  }

  async counts() {
    const totals = await this.db.rows`
      SELECT stage, sum(entries)::integer AS total FROM waitlist_tallies GROUP BY stage`;
    const counts = Object.fromEntries(Stage.values.map((stage) => [stage, 0]));
    for (const { stage, total } of totals) counts[stage] = total;
    return {
      ...counts,
      invited: counts.toTell + counts.told + counts.expired + counts.joined,
    };
  }

  async list(page) {
    await this.settleExpiries();
    const { items, nextCursor } = await readPage(this.db.waitlistEntry, page, {
      where: whereFor(page),
      include: WITH_CODE_AND_MEMBER,
      order: ORDERS[page.sort ?? 'arrival'],
    });
    return {
      items: await this.describe(this.db, items),
      nextCursor,
      counts: await this.counts(),
    };
  }

  /** The last week ends today, and its days are UTC's. */
  async glance() {
    const today = columnToDay(this.clock.now());
    const weeks = await this.db.rows`
      SELECT first AS "from",
        (SELECT count(*) FROM waitlist_entries WHERE ${IN_THE_WEEK} AND NOT "isImported")::integer AS applications,
        (SELECT count(*) FROM users WHERE ${IN_THE_WEEK})::integer AS joins
      FROM (SELECT ${today}::date + 1 - 7 * ago AS first FROM generate_series(1, ${WEEKS_SHOWN}::integer) ago) weeks
      ORDER BY first`;
    const { invited: approved, joined } = await this.counts();
    return { members: await this.members.count(), approved, joined, weeks };
  }
}
