import { Controller, Inject, Post } from '@nestjs/common';
import { AdminsOnly, Public } from '../ground/contract/access.js';
import { body, caller, pathId, Takes } from '../ground/contract/arguments.js';
import { Gives, GivesNothing } from '../ground/contract/replies.js';
import { clientNetwork } from '../ground/limits/client-network.js';
import { Creates, stranger } from '../ground/writes/creates.js';
import {
  ApplicationDto,
  Place,
  PrivateLink,
  Standing,
  TicketDto,
} from './dto/waitlist.dto.js';
import { WaitlistService } from './waitlist.service.js';

@Controller()
export class WaitlistController {
  @Inject(WaitlistService) waitlist;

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
}
