import { Controller, Dependencies, Get } from '@nestjs/common';
import { BagService } from '../bag/bag.service.js';
import { ClaimsService } from '../claims/claims.service.js';
import { isAdmin } from '../contract/access.js';
import { caller, Takes } from '../contract/arguments.js';
import { Gives, maybe, shape, whole } from '../contract/replies.js';
import { ConversationsService } from '../conversations/conversations.service.js';
import { EnquiriesService } from '../enquiries/enquiries.service.js';
import { RentalsService } from '../rentals/rentals.service.js';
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
      claims: whole,
      support: whole,
    }),
  ),
});

@Controller('badges')
@Dependencies(
  BagService,
  RentalsService,
  ConversationsService,
  QueueService,
  ClaimsService,
  EnquiriesService,
)
export class BadgesController {
  constructor(bag, rentals, conversations, queue, claims, enquiries) {
    this.enquiries = enquiries;
    this.bag = bag;
    this.rentals = rentals;
    this.conversations = conversations;
    this.queue = queue;
    this.claims = claims;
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
    return {
      ...(await this.queue.counts()),
      enquiries: await this.enquiries.countOpen(),
      claims: await this.claims.countOpen(),
      support: await this.conversations.countUnreadSupport(admin),
    };
  }
}
