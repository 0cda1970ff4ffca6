import { Controller, Get, Inject, Post } from '@nestjs/common';
import { BagService } from '../bag/bag.service.js';
import { AdminsOnly, isAdmin } from '../ground/contract/access.js';
import { body, caller, Takes } from '../ground/contract/arguments.js';
import { Gives, GivesNothing } from '../ground/contract/replies.js';
import { ConversationsService } from '../conversations/conversations.service.js';
import { RentalsService } from '../rentals/rentals.service.js';
import { AdminBadgesService } from './admin-badges.service.js';
import { Badges, SeenDto } from './dto/badge.dto.js';

@Controller()
export class BadgesController {
  @Inject(BagService) bag;
  @Inject(RentalsService) rentals;
  @Inject(ConversationsService) conversations;
  @Inject(AdminBadgesService) adminBadges;

  @Get('badges')
  @Takes(caller)
  @Gives(Badges)
  async count(member) {
    return {
      ...(await this.rentals.countAwaiting(member)),
      bag: await this.bag.count(member),
      messages: await this.conversations.countUnread(member),
      ...(isAdmin(member)
        ? await this.adminBadges.count(member)
        : { admin: null, attention: null }),
    };
  }

  @Post('admin/seen')
  @AdminsOnly()
  @Takes(caller, body(SeenDto))
  @GivesNothing()
  markSeen(admin, { list }) {
    return this.adminBadges.markSeen(admin, list);
  }
}
