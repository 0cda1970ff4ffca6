import { Inject, Injectable } from '@nestjs/common';
import { difference, keyBy } from 'es-toolkit/array';
import { readPage } from '../ground/contract/paging.js';
import { Database, sql } from '../ground/database/database.js';
import { CODE_DAYS } from '../invites/invite-code.js';
import { InvitesService } from '../invites/invites.service.js';
import { MembersService } from '../members/members.service.js';
import { after, Clock, DAY_MS } from '../ground/time/clock.js';
import { addDays, columnToDay } from '../ground/time/days.js';
import { Stage } from './dto/waitlist.dto.js';
import { emailsIn, entriesMatching } from './entry-search.js';
import { statusOf } from './stages.js';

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

const MOST_MATCHES = 20_000;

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
    const likenesses = await db.rows`
      SELECT id,
        (SELECT true FROM waitlist_entries WHERE mailbox = e.mailbox AND id <> e.id LIMIT 1) IS TRUE AS "sharesMailbox",
        (SELECT true FROM waitlist_entries WHERE lower(handle) = lower(e.handle) AND id <> e.id LIMIT 1) IS TRUE AS "sharesHandle"
      FROM waitlist_entries e WHERE id = ANY(${entries.map(({ id }) => id)}::uuid[])`;
    const likenessOf = keyBy(likenesses, ({ id }) => id);
    return entries.map((entry) => ({
      ...entry,
      ...likenessOf[entry.id],
      ...this.invitationOf(entry),
      status: statusOf(entry),
      isMember: members.has(entry.email),
    }));
  }

  invitationOf({ invite }) {
    if (!invite) return {};
    const { code, status, link, expiresAt } = this.invites.describe(invite);
    // A code ends part-way through a day, so a letter promises only the one before.
    const lastDay = addDays(this.clock.dayOf(expiresAt), -1);
    return { code, codeStatus: status, link, expiresAt, lastDay };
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

  async whereFor(search) {
    await this.settleExpiries();
    return entriesMatching(this.db, search);
  }

  async list(page) {
    const { items, nextCursor } = await readPage(this.db.waitlistEntry, page, {
      where: await this.whereFor(page),
      include: WITH_CODE_AND_MEMBER,
      order: ORDERS[page.sort ?? 'arrival'],
    });
    return {
      items: await this.describe(this.db, items),
      nextCursor,
      counts: await this.counts(),
    };
  }

  async matches(search) {
    const items = await this.db.waitlistEntry.findMany({
      where: await this.whereFor(search),
      select: { id: true, name: true, stage: true },
      orderBy: { arrival: 'asc' },
      take: MOST_MATCHES,
    });
    const pasted = emailsIn(search.q);
    const known = await this.db.waitlistEntry.findMany({
      where: { email: { in: pasted } },
      select: { email: true },
    });
    return {
      items,
      unknownEmails: difference(
        pasted,
        known.map(({ email }) => email),
      ),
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
