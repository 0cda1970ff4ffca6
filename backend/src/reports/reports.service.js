import { Inject, Injectable } from '@nestjs/common';
import { MessagesService } from '../conversations/messages.service.js';
import {
  countForBadge,
  mapPage,
  OLDEST_FIRST,
  readPage,
} from '../ground/contract/paging.js';
import { afterCommit, Database } from '../ground/database/database.js';
import { Publisher } from '../ground/publisher.js';
import { conflict, notFound } from '../ground/faults/refusals.js';
import { CARD_COLUMNS, withThumbnail } from '../listings/listing-rules.js';
import { ListingsService } from '../listings/listings.service.js';
import { PERSON_COLUMNS } from '../members/dto/member.dto.js';
import { MembersService } from '../members/members.service.js';
import { StepTakingService } from '../rentals/step-taking.service.js';
import { Clock } from '../ground/time/clock.js';
import { Writes } from '../ground/writes/writes.js';

const concerns = ({ id }, { reporterId, listing }) =>
  [reporterId, listing.lenderId].includes(id);

@Injectable()
export class ReportsService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(ListingsService) listings;
  @Inject(Writes) writes;
  @Inject(StepTakingService) steps;
  @Inject(Publisher) publisher;
  @Inject(MembersService) members;
  @Inject(MessagesService) messages;

  file(member, listingId, reason) {
    return this.writes.by(member, async (tx) => {
      const { lenderId } = await this.listings.find(tx, member, listingId);
      if (lenderId === member.id)
        throw conflict('This is your own listing. Pause or delete it instead.');
      const { count } = await tx.report.createMany({
        data: {
          listingId,
          reporterId: member.id,
          reason,
          createdAt: this.clock.now(),
        },
        skipDuplicates: true,
      });
      if (count === 0)
        throw conflict(
          'You have already reported this piece. An admin will look at it.',
        );
      afterCommit(tx, this.publisher.nudgeAdmins);
    });
  }

  countOpen() {
    return countForBadge(this.db.report, { status: 'open' });
  }

  erase(tx, { id }) {
    return tx.report.deleteMany({ where: { reporterId: id } });
  }

  async listOpen(admin, page) {
    const reports = await readPage(this.db.report, page, {
      where: { status: 'open' },
      include: { listing: { select: CARD_COLUMNS }, reporter: PERSON_COLUMNS },
      order: OLDEST_FIRST,
    });
    const isOneOfSeveral = await this.members.hasOtherAdmin(this.db, admin);
    return mapPage(reports, (report) => ({
      ...report,
      listing: withThumbnail(report.listing),
      isForAnotherAdmin: isOneOfSeveral && concerns(admin, report),
    }));
  }

  /** Upholding takes the listing down, which settles its other reports too. */
  decide(admin, id, status, reason) {
    return this.writes.by(admin, async (tx) => {
      const report = await tx.report.findUnique({
        where: { id },
        include: { listing: true },
      });
      if (!report) throw notFound('report');
      if (report.status !== 'open')
        throw conflict('This report has already been decided.');
      if (concerns(admin, report)) await this.members.refuseOwnCase(tx, admin);
      const { listingId } = report;
      const isUpheld = status === 'upheld';
      if (isUpheld) {
        await this.listings.takeDown(tx, listingId, reason);
        await this.steps.interruptPiece(tx, listingId);
        const { lenderId, title } = report.listing;
        const notice = [
          `We have taken down “${title}”.`,
          reason,
          'Reply here if you have a question.',
        ];
        await this.messages.notify(
          tx,
          admin,
          lenderId,
          notice.filter(Boolean).join('\n\n'),
        );
        afterCommit(tx, () =>
          this.publisher.tell([lenderId], 'listing:takenDown', {
            id: listingId,
            title,
          }),
        );
      }
      await tx.report.updateMany({
        where: { status: 'open', ...(isUpheld ? { listingId } : { id }) },
        data: { status, decidedBy: admin.id },
      });
    });
  }
}
