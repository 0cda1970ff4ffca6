import { Inject, Injectable } from '@nestjs/common';
import { v7 as newId } from 'uuid';
import { together } from '../ground/database/transaction.js';
import { insertInto } from '../ground/database/row-sql.js';
import { pick } from 'es-toolkit/object';
import {
  afterCommit,
  Database,
  sql,
  takeTurn,
} from '../ground/database/database.js';
import { Publisher } from '../ground/publisher.js';
import { conflict, invalid, notFound } from '../ground/faults/refusals.js';
import { inviteStatus } from '../invites/invite-code.js';
import { RateLimits } from '../ground/limits/rate-limits.js';
import { hashToken, newSecretToken } from '../ground/secrets/secret-tokens.js';
import { Clock } from '../ground/time/clock.js';
import { Settings } from '../ground/settings.js';
import { Writes } from '../ground/writes/writes.js';
import { DeparturesService } from './departures.service.js';
import { columnsOf } from './entry-columns.js';
import { statusOf } from './stages.js';
import { WaitlistService } from './waitlist.service.js';

const unknownTicket = () =>
  invalid('ticket', "We couldn't find your place on the waitlist.");

/** The waitlist as an applicant meets it. */
@Injectable()
export class ApplicantsService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(Settings) settings;
  @Inject(RateLimits) limits;
  @Inject(Publisher) publisher;
  @Inject(Writes) writes;
  @Inject(WaitlistService) waitlist;
  @Inject(DeparturesService) departures;

  /** A browser sends no fragment to a server, so the ticket reaches no log. */
  #linkFor(ticket) {
    return this.settings.appLink(`waitlist#${ticket}`);
  }

  async join(applicant, application) {
    const { email } = application;
    await this.limits.count('waitlistJoins', applicant.network);
    const ticket = newSecretToken();
    const entry = {
      ...columnsOf(application),
      id: newId(),
      ticketHash: hashToken(ticket),
      createdAt: this.clock.now(),
    };
    return this.writes.by(applicant, async (tx) => {
      const [, [isNew], [place]] = await together(
        // So that two at once are never told the same place.
        takeTurn(tx, 'waitlist'),
        tx.rows`${insertInto('waitlist_entries', entry)} ON CONFLICT (email) DO NOTHING RETURNING true`,
        tx.rows`SELECT waitlist_position(arrival) AS position
          FROM waitlist_entries WHERE email = ${email} AND stage = 'waiting'`,
      );
      if (isNew) afterCommit(tx, this.publisher.nudgeAdmins);
      return {
        ...place,
        ...(isNew && { ticket, link: this.#linkFor(ticket) }),
      };
    });
  }

  async #entryWith(ticket) {
    if (!ticket) throw unknownTicket();
    const [found] = await this.db.rows`
      SELECT e.*, waitlist_position(e.arrival) AS position,
        i.code, i."usedBy", i.revoked, i."expiresAt",
        (SELECT "displayName" FROM users WHERE id = i."createdBy" AND status = 'active') AS "inviterName"
      FROM waitlist_entries e LEFT JOIN invite_codes i ON i.id = e."inviteId"
      WHERE e."ticketHash" = ${hashToken(ticket)}`;
    if (!found) throw unknownTicket();
    return found;
  }

  async standing(ticket) {
    const entry = await this.#entryWith(ticket);
    const { position, code, inviterName, expiresAt } = entry;
    const status = statusOf(entry);
    const standing = {
      ...pick(entry, ['email', 'name', 'handle', 'about']),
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

  async correct(applicant, ticket, changes) {
    const { email } = await this.#entryWith(ticket);
    // Like a join, it shows whether an email has applied, so it costs the same.
    if (changes.email && changes.email !== email)
      await this.limits.count('waitlistJoins', applicant.network);
    await this.writes.by(applicant, async (tx) => {
      // So that no join finds the email free just before she takes it.
      await takeTurn(tx, 'waitlist');
      const [entry] = await tx.rows`
        SELECT * FROM waitlist_entries WHERE "ticketHash" = ${hashToken(ticket)} FOR UPDATE`;
      if (!entry) throw unknownTicket();
      if (entry.stage !== 'waiting')
        throw conflict(
          'The club has answered your application, so it can no longer be changed.',
        );
      await this.waitlist.correct(tx, entry, changes);
      afterCommit(tx, this.publisher.nudgeAdmins);
    });
    return this.standing(ticket);
  }

  async leave(ticket) {
    const { id } = await this.#entryWith(ticket);
    await this.db.atomically(async (tx) => {
      const removed = await this.waitlist.remove(tx, sql`id = ${id}::uuid`);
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
}
