import { Inject, Injectable } from '@nestjs/common';
import { Database } from '../ground/database/database.js';
import { InvitesService } from '../invites/invites.service.js';
import { MembersService } from '../members/members.service.js';
import { QueueService } from '../waitlist/queue.service.js';

/** What the club has on file under an email. */
@Injectable()
export class EnquirersService {
  @Inject(Database) db;
  @Inject(InvitesService) invites;
  @Inject(MembersService) members;
  @Inject(QueueService) queue;

  /** A stranger's code is labelled with her email, so it is found after her enquiry is closed too. */
  async codesFor(db, emails) {
    const codes = await db.inviteCode.findMany({
      where: { origin: 'club', label: { in: emails } },
      include: { guest: { select: { email: true } } },
      orderBy: { id: 'desc' },
    });
    return codes.map((code) => this.invites.describe(code));
  }

  /** Maps each email to her `member`, `applicant` and working `invitation`, any of which may be null. */
  async byEmail(emails) {
    const applicants = await this.queue.byEmail(emails);
    const codes = await this.codesFor(this.db, emails);
    const codeOf = (email, wanted) =>
      codes.find(({ label, status }) => label === email && status === wanted);
    const joinedAs = (email) =>
      (applicants.get(email)?.member ?? codeOf(email, 'used')?.guest)?.email;
    const members = await this.members.byEmail(this.db, [
      ...emails,
      ...emails.map(joinedAs).filter(Boolean),
    ]);
    return new Map(
      emails.map((email) => {
        const member =
          members.get(email) ?? members.get(joinedAs(email)) ?? null;
        const applicant = applicants.get(email) ?? null;
        const code =
          applicant?.codeStatus === 'active'
            ? applicant
            : codeOf(email, 'active');
        return [
          email,
          { member, applicant, invitation: (!member && code) || null },
        ];
      }),
    );
  }
}
