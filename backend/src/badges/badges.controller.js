import { Controller, Dependencies, Get } from '@nestjs/common';
import { mapValues } from 'es-toolkit/object';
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

/** What waits for an admin: each badge, and who counts it. */
const FOR_ADMINS = {
  waiting: [QueueService, async (queue) => (await queue.counts()).waiting],
  enquiries: [EnquiriesService, (enquiries) => enquiries.countOpen()],
  rentals: [OversightService, (oversight) => oversight.countNeedingAttention()],
  claims: [ClaimsService, (claims) => claims.countOpen()],
  support: [
    ConversationsService,
    (conversations, admin) => conversations.countWaitingSupport(admin),
  ],
  reports: [ReportsService, (reports) => reports.countOpen()],
  payouts: [PayoutsService, (payouts) => payouts.countPending()],
};

const Badges = shape('Badges', {
  bag: whole,
  borrowing: whole,
  lending: whole,
  messages: whole,
  admin: maybe(
    shape(
      'AdminBadges',
      mapValues(FOR_ADMINS, () => whole),
    ),
  ),
});

@Controller('badges')
@Dependencies(
  BagService,
  RentalsService,
  ConversationsService,
  ...Object.values(FOR_ADMINS).map(([Counter]) => Counter),
)
export class BadgesController {
  constructor(bag, rentals, conversations, ...counters) {
    this.bag = bag;
    this.rentals = rentals;
    this.conversations = conversations;
    this.counters = counters;
  }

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
    const counts = {};
    for (const [place, [name, [, count]]] of Object.entries(
      FOR_ADMINS,
    ).entries()) {
      counts[name] = await count(this.counters[place], admin);
    }
    return counts;
  }
}
