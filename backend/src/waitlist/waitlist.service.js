import { Inject, Injectable } from '@nestjs/common';
import { givenIn } from '../ground/contract/read-input.js';
import { isDuplicate } from '../ground/database/database-errors.js';
import {
  afterCommit,
  Database,
  sql,
  takeTurn,
} from '../ground/database/database.js';
import { Publisher } from '../ground/publisher.js';
import { conflict, invalid, notFound } from '../ground/faults/refusals.js';
import { inviteStatus } from '../invites/invite-code.js';
import { InvitesService } from '../invites/invites.service.js';
import { RateLimits } from '../ground/limits/rate-limits.js';
import { hashToken, newSecretToken } from '../ground/secrets/secret-tokens.js';
import { Clock } from '../ground/time/clock.js';
import { Settings } from '../ground/settings.js';
import { Writes } from '../ground/writes/writes.js';
import { DeparturesService } from './departures.service.js';
import { columnsOf, correctedColumnsOf } from './entry-columns.js';
import { statusOf } from './stages.js';

const unknownTicket = () =>
  invalid('ticket', "We couldn't find your place on the waitlist.");

/** The waitlist as an applicant meets it. */
@Injectable()
export class WaitlistService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(Settings) settings;
  @Inject(RateLimits) limits;
  @Inject(Publisher) publisher;
  @Inject(Writes) writes;
  @Inject(InvitesService) invites;
  @Inject(DeparturesService) departures;

  /** A browser sends no fragment to a server, so the ticket reaches no log. */
  #linkFor(ticket) {
    return this.settings.appLink(`waitlist#${ticket}`);
  }

  async join(applicant, application) {
    const { email } = application;
    await this.limits.count('waitlistJoins', applicant.network);
    const ticket = newSecretToken();
    return this.writes.by(applicant, async (tx) => {
      // So that two at once are never told the same place.
      await takeTurn(tx, 'waitlist');
      const isNew = !(await tx.waitlistEntry.findUnique({ where: { email } }));
      if (isNew) {
        await tx.waitlistEntry.create({
          data: {
            ...columnsOf(application),
            ticketHash: hashToken(ticket),
            createdAt: this.clock.now(),
          },
        });
        afterCommit(tx, this.publisher.nudgeAdmins);
      }
      const [place] = await tx.rows`
        SELECT waitlist_position(arrival) AS position
        FROM waitlist_entries WHERE email = ${email} AND stage = 'waiting'`;
      return {
        ...place,
        ...(isNew && { ticket, link: this.#linkFor(ticket) }),
      };
    });
  }

  async #entryWith(ticket, network) {
    const [found] = await this.db.rows`
      SELECT e.*, waitlist_position(e.arrival) AS position,
        i.code, i."usedBy", i.revoked, i."expiresAt",
        (SELECT "displayName" FROM users WHERE id = i."createdBy" AND status = 'active') AS "inviterName"
      FROM waitlist_entries e LEFT JOIN invite_codes i ON i.id = e."inviteId"
      WHERE e."ticketHash" = ${hashToken(ticket)}`;
    return this.limits.judgeGuess(network, found, unknownTicket);
  }

  async standing(ticket, network) {
    const entry = await this.#entryWith(ticket, network);
    const { name, position, code, inviterName, expiresAt } = entry;
    const status = statusOf(entry);
    const standing = {
      name,
      status,
      link: this.#linkFor(ticket),
      plainLink: this.settings.appLink('waitlist'),
    };
    if (status === 'waiting') return { ...standing, position };
    if (status === 'rejected') return standing;
    const codeStatus =
      entry.stage === 'joined' ? 'used' : inviteStatus(entry, this.clock.now());
    if (codeStatus !== 'active') return { ...standing, codeStatus };
    if (entry.stage === 'toTell') await this.#noteSeen(entry);
    return { ...standing, codeStatus, code, inviterName, expiresAt };
  }

  async #noteSeen({ id, inviteId }) {
    await this.db.waitlistEntry.updateMany({
      where: { id, inviteId, stage: 'toTell' },
      data: { stage: 'told' },
    });
    this.publisher.nudgeAdmins();
  }

  async leave(ticket, network) {
    const { id } = await this.#entryWith(ticket, network);
    await this.db.atomically(async (tx) => {
      const removed = await this.remove(tx, sql`id = ${id}::uuid`);
      await this.departures.record(tx, removed);
    });
  }

  /** For one who has lost hers. The old link stops working. */
  replaceLink(admin, id) {
    const ticket = newSecretToken();
    return this.writes.by(admin, async (tx) => {
      const { count } = await tx.waitlistEntry.updateMany({
        where: { id },
        data: { ticketHash: hashToken(ticket) },
      });
      if (count === 0) throw notFound('applicant');
      return { link: this.#linkFor(ticket) };
    });
  }

  /** The caller holds the entry's lock. Her place stays. */
  correct(tx, entry, changes) {
    return tx.waitlistEntry
      .update({
        where: { id: entry.id },
        data: correctedColumnsOf(entry, givenIn(changes)),
      })
      .catch((error) => {
        throw isDuplicate(error)
          ? conflict('That email is already on the waitlist.', 'email')
          : error;
      });
  }

  expireCodesOf(tx, entries) {
    return this.invites.expireCodes(
      tx,
      entries.map(({ inviteId }) => inviteId).filter(Boolean),
    );
  }

  /** Erases the entries that meet a condition, and ends their unused codes. */
  async remove(tx, condition) {
    const removed =
      await tx.rows`DELETE FROM waitlist_entries WHERE ${condition} RETURNING *`;
    await this.expireCodesOf(tx, removed);
    afterCommit(tx, this.publisher.nudgeAdmins);
    return removed;
  }

  async erase(tx, { id, email }) {
    const removed = await this.remove(
      tx,
      sql`email = ${email} OR "memberId" = ${id}::uuid`,
    );
    await this.departures.record(tx, [{ email }, ...removed]);
  }

  /** The entries that a sign-up answers: the one with her email, and the one with her code. */
  lockEntriesOf(tx, email, inviteId) {
    return tx.rows`
      SELECT id, "inviteId" FROM waitlist_entries
      WHERE email = ${email} OR "inviteId" = ${inviteId}::uuid
      ORDER BY id FOR NO KEY UPDATE`;
  }

  /** Takes entries out of the queue, and ends their unused codes. */
  async markJoined(tx, entries, member) {
    if (entries.length === 0) return;
    await tx.waitlistEntry.updateMany({
      where: { id: { in: entries.map(({ id }) => id) } },
      data: { stage: 'joined', memberId: member.id },
    });
    await this.expireCodesOf(tx, entries);
    afterCommit(tx, this.publisher.nudgeAdmins);
  }
}
