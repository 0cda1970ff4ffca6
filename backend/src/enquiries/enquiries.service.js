import { Inject, Injectable } from '@nestjs/common';
import { PasswordsService } from '../auth/passwords.service.js';
import { countForBadge, mapPage, readPage } from '../ground/contract/paging.js';
import { searchTextOf } from '../ground/contract/text.js';
import { afterCommit, Database } from '../ground/database/database.js';
import { Publisher } from '../ground/publisher.js';
import { RateLimits } from '../ground/limits/rate-limits.js';
import { PERSON_COLUMNS } from '../members/dto/member.dto.js';
import { matchingPeople } from '../members/people-search.js';
import { asSeenByAdmin } from '../members/powers.js';
import { Clock } from '../ground/time/clock.js';
import { Writes } from '../ground/writes/writes.js';
import { InvitesService } from '../invites/invites.service.js';
import { MembersService } from '../members/members.service.js';
import { WaitlistService } from '../waitlist/waitlist.service.js';
import { EnquirersService } from './enquirers.service.js';

const [MEMBER, APPLICANT, STRANGER] = [0, 1, 2];

function rankOf({ member, applicant }) {
  if (member) return MEMBER;
  return applicant ? APPLICANT : STRANGER;
}

/** Letters to the club from people who cannot sign in. */
@Injectable()
export class EnquiriesService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(RateLimits) limits;
  @Inject(Publisher) publisher;
  @Inject(Writes) writes;
  @Inject(EnquirersService) enquirers;
  @Inject(PasswordsService) passwords;
  @Inject(WaitlistService) waitlist;
  @Inject(InvitesService) invites;
  @Inject(MembersService) members;

  onModuleInit() {
    this.waitlist.whenRemoved((tx, entries) => this.erase(tx, ...entries));
  }

  async receive(sender, { email, message }) {
    await this.limits.count('enquiries', sender.network);
    // Stored, so that an index finds the few who are known among any amount of junk.
    const rank = rankOf((await this.enquirers.byEmail([email])).get(email));
    await this.writes.by(sender, async (tx) => {
      await tx.enquiry.create({
        data: {
          email,
          message,
          rank,
          searchText: searchTextOf(email, message),
          createdAt: this.clock.now(),
        },
      });
      afterCommit(tx, this.publisher.nudgeAdmins);
    });
  }

  async list(admin, page) {
    const enquiries = await readPage(this.db.enquiry, page, {
      where: { AND: matchingPeople(page.q) },
      include: {
        answers: {
          include: { admin: PERSON_COLUMNS },
          orderBy: { sentAt: 'asc' },
        },
      },
      order: { key: 'rank', direction: 'asc' },
    });
    const onFile = await this.enquirers.byEmail(
      enquiries.items.map(({ email }) => email),
    );
    const resetExpiries = await this.passwords.resetLinkExpiries(
      [...onFile.values()].flatMap(({ member }) => member?.id ?? []),
    );
    return mapPage(enquiries, (enquiry) => {
      const { member, applicant, invitation } = onFile.get(enquiry.email);
      return {
        ...enquiry,
        member: member && asSeenByAdmin(admin, member),
        applicant,
        invitation,
        resetLinkExpiresAt: resetExpiries.get(member?.id) ?? null,
      };
    });
  }

  countOpen() {
    return countForBadge(this.db.enquiry);
  }

  /** Those from members and applicants to whom nothing has been sent. */
  countUrgent() {
    return countForBadge(this.db.enquiry, {
      rank: { lt: STRANGER },
      answers: { none: {} },
    });
  }

  countFromStrangers(since) {
    return countForBadge(this.db.enquiry, {
      rank: STRANGER,
      createdAt: { gt: since },
    });
  }

  close(admin, ids) {
    return this.writes.by(admin, async (tx) => {
      const { count } = await tx.enquiry.deleteMany({
        where: { id: { in: ids } },
      });
      afterCommit(tx, this.publisher.nudgeAdmins);
      return { closed: count };
    });
  }

  /** What they wrote, and any code made in answer. An email that a member has is left alone. */
  async erase(tx, ...people) {
    const all = people.flatMap(({ email, formerEmails = [] }) => [
      email,
      ...formerEmails,
    ]);
    const members = await this.members.byEmail(tx, all);
    const emails = all.filter((email) => !members.has(email));
    await tx.enquiry.deleteMany({ where: { email: { in: emails } } });
    await this.invites.withdrawLabelled(tx, emails);
  }
}
