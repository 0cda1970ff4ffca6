import { Dependencies, Injectable } from '@nestjs/common';
import { readPage } from '../contract/paging.js';
import { Database } from '../database/database.js';
import { notFound } from '../faults/refusals.js';
import { inviteStatus } from '../invites/invite-code.js';
import { InvitesService } from '../invites/invites.service.js';
import { MembersService } from '../members/members.service.js';
import { matchingPeople } from '../members/people-search.js';
import { Clock } from '../settings/clock.js';
import { Writes } from '../writes/writes.js';

const BY_ARRIVAL = { key: 'arrival', direction: 'asc', isUnique: true };
const WITH_INVITE = { invite: true };

/** The waitlist as an admin runs it. */
@Injectable()
@Dependencies(Database, Clock, InvitesService, MembersService, Writes)
export class QueueService {
  constructor(db, clock, invites, members, writes) {
    this.db = db;
    this.clock = clock;
    this.invites = invites;
    this.members = members;
    this.writes = writes;
  }

  async #describe(entries) {
    const emails = entries.map(({ email }) => email);
    const members = await this.members.byEmail(this.db, emails);
    return entries.map((entry) => {
      const invite = entry.invite && this.invites.describe(entry.invite);
      return {
        ...entry,
        isMember: members.has(entry.email),
        code: invite?.code,
        codeStatus: invite?.status,
        link: invite?.link,
        expiresAt: invite?.expiresAt,
      };
    });
  }

  async byEmail(emails) {
    const entries = await this.#describe(
      await this.db.waitlistEntry.findMany({
        where: { email: { in: emails } },
        include: WITH_INVITE,
      }),
    );
    return new Map(entries.map((entry) => [entry.email, entry]));
  }

  async counts() {
    const totals = await this.db.$queryRaw`
      SELECT status, sum(entries)::integer AS total
      FROM waitlist_tallies GROUP BY status`;
    const counts = { waiting: 0, invited: 0, rejected: 0 };
    for (const { status, total } of totals) counts[status] = total;
    return counts;
  }

  async list(page) {
    const { items, nextCursor } = await readPage(this.db.waitlistEntry, page, {
      where: { status: page.status ?? 'waiting', AND: matchingPeople(page.q) },
      include: WITH_INVITE,
      order: BY_ARRIVAL,
    });
    const counts = await this.counts();
    return { items: await this.#describe(items), nextCursor, counts };
  }

  /** Applies `decide` to the entries, with other admins waiting their turn. */
  async #decide(admin, ids, decide) {
    const read = (tx) =>
      tx.waitlistEntry.findMany({
        where: { id: { in: ids } },
        include: WITH_INVITE,
        orderBy: { arrival: 'asc' },
      });
    const decided = await this.writes.by(admin, async (tx) => {
      const locked = await tx.$executeRaw`
        SELECT 1 FROM waitlist_entries WHERE id = ANY(${ids}::uuid[])
        ORDER BY id FOR NO KEY UPDATE`;
      if (locked < ids.length) throw notFound('applicant');
      await decide(tx, await read(tx), this.clock.now());
      return read(tx);
    });
    return { items: await this.#describe(decided) };
  }

  approve(admin, ids) {
    return this.#decide(admin, ids, async (tx, entries, now) => {
      const lacking = entries.filter(
        ({ invite }) => !invite || inviteStatus(invite, now) === 'expired',
      );
      const source = { createdBy: admin.id, origin: 'waitlist' };
      const invites = await this.invites.issue(tx, source, lacking.length);
      await tx.$executeRaw`
        UPDATE waitlist_entries e
        SET status = 'invited', "inviteId" = given.invite,
          "decidedBy" = ${admin.id}::uuid, "decidedAt" = ${now}
        FROM unnest(${lacking.map(({ id }) => id)}::uuid[],
          ${invites.map(({ id }) => id)}::uuid[]) AS given (entry, invite)
        WHERE e.id = given.entry`;
    });
  }

  reject(admin, ids) {
    return this.#decide(admin, ids, async (tx, entries, now) => {
      const inviteIds = entries.map(({ inviteId }) => inviteId).filter(Boolean);
      await this.invites.expireCodes(tx, inviteIds);
      // An applicant who has used her code is in, and stays invited.
      await tx.waitlistEntry.updateMany({
        where: {
          id: { in: ids },
          status: { not: 'rejected' },
          OR: [{ inviteId: null }, { invite: { usedBy: null } }],
        },
        data: { status: 'rejected', decidedBy: admin.id, decidedAt: now },
      });
    });
  }
}
