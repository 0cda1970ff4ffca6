import { Controller, Dependencies, Get, Post } from '@nestjs/common';
import { AdminsOnly, Public } from '../contract/access.js';
import { body, caller, pathId, query, Takes } from '../contract/arguments.js';
import { Gives, GivesNothing } from '../contract/replies.js';
import { clientNetwork } from '../limits/client-network.js';
import { Creates, stranger } from '../writes/creates.js';
import {
  ApplicationDto,
  Decisions,
  Place,
  PrivateLink,
  QueuePage,
  QueueQuery,
  SelectionDto,
  Standing,
  TicketDto,
} from './dto/waitlist.dto.js';
import { QueueService } from './queue.service.js';
import { WaitlistService } from './waitlist.service.js';

@Controller()
@Dependencies(WaitlistService, QueueService)
export class WaitlistController {
  constructor(waitlist, queue) {
    this.waitlist = waitlist;
    this.queue = queue;
  }

  @Post('waitlist')
  @Public()
  @Takes(stranger, body(ApplicationDto))
  @Creates(Place)
  join(applicant, application) {
    return this.waitlist.join(applicant, application);
  }

  @Post('waitlist/status')
  @Public()
  @Takes(body(TicketDto), clientNetwork)
  @Gives(Standing)
  standing({ ticket }, network) {
    return this.waitlist.standing(ticket, network);
  }

  @Post('waitlist/leave')
  @Public()
  @Takes(body(TicketDto), clientNetwork)
  @GivesNothing()
  leave({ ticket }, network) {
    return this.waitlist.leave(ticket, network);
  }

  @Post('admin/waitlist/:id/link')
  @AdminsOnly()
  @Takes(caller, pathId)
  @Creates(PrivateLink, { status: 200 })
  replaceLink(admin, id) {
    return this.waitlist.replaceLink(admin, id);
  }

  @Get('admin/waitlist')
  @AdminsOnly()
  @Takes(query(QueueQuery))
  @Gives(QueuePage)
  list(page) {
    return this.queue.list(page);
  }

  @Post('admin/waitlist/approve')
  @AdminsOnly()
  @Takes(caller, body(SelectionDto))
  @Gives(Decisions)
  approve(admin, { ids }) {
    return this.queue.approve(admin, ids);
  }

  @Post('admin/waitlist/reject')
  @AdminsOnly()
  @Takes(caller, body(SelectionDto))
  @Gives(Decisions)
  reject(admin, { ids }) {
    return this.queue.reject(admin, ids);
  }
}
