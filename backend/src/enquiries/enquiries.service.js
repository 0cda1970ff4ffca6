import { Inject, Injectable } from '@nestjs/common';
import {
  countForBadge,
  mapPage,
  OLDEST_FIRST,
  readPage,
} from '../ground/contract/paging.js';
import { afterCommit, Database } from '../ground/database/database.js';
import { Publisher } from '../ground/publisher.js';
import { RateLimits } from '../ground/limits/rate-limits.js';
import { MembersService } from '../members/members.service.js';
import { asSeenByAdmin } from '../members/powers.js';
import { Clock } from '../ground/time/clock.js';
import { QueueService } from '../waitlist/queue.service.js';
import { Writes } from '../ground/writes/writes.js';

/** Letters to the club from people who cannot sign in. */
@Injectable()
export class EnquiriesService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(RateLimits) limits;
  @Inject(Publisher) publisher;
  @Inject(Writes) writes;
  @Inject(MembersService) members;
  @Inject(QueueService) queue;

  async receive(sender, form) {
    await this.limits.count('enquiries', sender.network);
    await this.writes.by(sender, async (tx) => {
      await tx.enquiry.create({
        data: { ...form, createdAt: this.clock.now() },
      });
      afterCommit(tx, this.publisher.nudgeAdmins);
    });
  }

  async list(admin, page) {
    const enquiries = await readPage(this.db.enquiry, page, {
      order: OLDEST_FIRST,
    });
    const emails = enquiries.items.map(({ email }) => email);
    const members = await this.members.byEmail(this.db, emails);
    const applicants = await this.queue.byEmail(emails);
    return mapPage(enquiries, (enquiry) => ({
      ...enquiry,
      member: members.has(enquiry.email)
        ? asSeenByAdmin(admin, members.get(enquiry.email))
        : null,
      applicant: applicants.get(enquiry.email) ?? null,
    }));
  }

  countOpen() {
    return countForBadge(this.db.enquiry);
  }

  close(admin, id) {
    return this.writes.by(admin, async (tx) => {
      await tx.enquiry.deleteMany({ where: { id } });
      afterCommit(tx, this.publisher.nudgeAdmins);
    });
  }

  erase(tx, { email }) {
    return tx.enquiry.deleteMany({ where: { email } });
  }
}
