import { Inject, Injectable } from '@nestjs/common';
import {
  afterCommit,
  Database,
  takeTurn,
} from '../ground/database/database.js';
import { conflict, notFound } from '../ground/faults/refusals.js';
import { Publisher } from '../ground/publisher.js';
import { Clock } from '../ground/time/clock.js';
import { Writes } from '../ground/writes/writes.js';
import { InvitesService } from '../invites/invites.service.js';
import { EnquirersService } from './enquirers.service.js';

/** What an admin sends to one who wrote. */
@Injectable()
export class AnswersService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(Publisher) publisher;
  @Inject(Writes) writes;
  @Inject(InvitesService) invites;
  @Inject(EnquirersService) enquirers;

  /** A stranger has one working code, however often she writes or is invited. */
  async invite(admin, id) {
    const enquiry = await this.db.enquiry.findUnique({ where: { id } });
    if (!enquiry) throw notFound('enquiry');
    const { email } = enquiry;
    const { member, applicant } = (await this.enquirers.byEmail([email])).get(
      email,
    );
    if (member)
      throw conflict('She is a member. Send her a reset link instead.');
    if (applicant)
      throw conflict('She is on the waitlist. Approve her instead.');
    return this.writes.by(admin, async (tx) => {
      await takeTurn(tx, `inviting ${email}`);
      const codes = await this.enquirers.codesFor(tx, [email]);
      const working = codes.find(({ status }) => status === 'active');
      if (working) return working;
      afterCommit(tx, this.publisher.nudgeAdmins);
      const source = { createdBy: admin.id, origin: 'club', label: email };
      return (await this.invites.issue(tx, source))[0];
    });
  }

  /** One letter answers all that she has written so far. */
  noteSent(admin, id, kind) {
    return this.writes.by(admin, async (tx) => {
      const noted = await tx.rows`
        INSERT INTO enquiry_answers ("enquiryId", kind, "sentBy", "sentAt")
        SELECT id, ${kind}::text, ${admin.id}::uuid, ${this.clock.now()}::timestamptz FROM enquiries
        WHERE email = (SELECT email FROM enquiries WHERE id = ${id}::uuid)
        ORDER BY id FOR KEY SHARE
        ON CONFLICT ("enquiryId", kind) DO UPDATE SET ("sentBy", "sentAt") = (excluded."sentBy", excluded."sentAt")
        RETURNING kind`;
      if (noted.length === 0) throw notFound('enquiry');
      afterCommit(tx, this.publisher.nudgeAdmins);
    });
  }
}
