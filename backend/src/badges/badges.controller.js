import { Controller, Get, Inject } from '@nestjs/common';
import { BagService } from '../bag/bag.service.js';
import { ClaimsService } from '../claims/claims.service.js';
import { isAdmin } from '../ground/contract/access.js';
import { caller, Takes } from '../ground/contract/arguments.js';
import { Gives, maybe, shape, whole } from '../ground/contract/replies.js';
import { ConversationsService } from '../conversations/conversations.service.js';
import { PayoutsService } from '../credits/payouts.service.js';
import { EnquiriesService } from '../enquiries/enquiries.service.js';
import { OversightService } from '../rentals/oversight.service.js';
import { RentalsService } from '../rentals/rentals.service.js';
import { ReportsService } from '../reports/reports.service.js';
import { QueueService } from '../waitlist/queue.service.js';

const Badges = shape('Badges', {
  bag: whole,
  borrowing: whole,
  lending: whole,
  messages: whole,
  admin: maybe(
    shape('AdminBadges', {
      waiting: whole,
      enquiries: whole,
      rentals: whole,
      claims: whole,
      support: whole,
      reports: whole,
      payouts: whole,
    }),
  ),
});

@Controller('badges')
export class BadgesController {
  @Inject(BagService) bag;
  @Inject(RentalsService) rentals;
  @Inject(ConversationsService) conversations;
  @Inject(QueueService) queue;
  @Inject(EnquiriesService) enquiries;
  @Inject(OversightService) oversight;
  @Inject(ClaimsService) claims;
  @Inject(ReportsService) reports;
  @Inject(PayoutsService) payouts;

  @Get()
  @Takes(caller)
  @Gives(Badges)
  async count(member) {
    return {
      ...(await this.rentals.countAwaiting(member)),
      bag: await this.bag.count(member),
      messages: await this.conversations.countUnread(member),
      admin: isAdmin(member) ? await this.#forAdmin(member) : null,
    };
  }

  async #forAdmin(admin) {
    return {
      waiting: (await this.queue.counts()).waiting,
      enquiries: await this.enquiries.countOpen(),
      rentals: await this.oversight.countNeedingAttention(),
      claims: await this.claims.countOpen(),
      support: await this.conversations.countWaitingSupport(admin),
      reports: await this.reports.countOpen(),
      payouts: await this.payouts.countPending(),
    };
  }
}
