import { Controller, Inject, Post } from '@nestjs/common';
import { AdminsOnly, Public } from '../ground/contract/access.js';
import { body, caller, pathId, Takes } from '../ground/contract/arguments.js';
import { Gives, GivesNothing } from '../ground/contract/replies.js';
import { Creates, stranger } from '../ground/writes/creates.js';
import { ApplicantsService } from './applicants.service.js';
import {
  ApplicationDto,
  Place,
  PrivateLink,
  Standing,
  TicketDto,
} from './dto/waitlist.dto.js';

@Controller()
export class WaitlistController {
  @Inject(ApplicantsService) applicants;

  @Post('waitlist')
  @Public()
  @Takes(stranger, body(ApplicationDto))
  @Creates(Place)
  join(applicant, application) {
    return this.applicants.join(applicant, application);
  }

  @Post('waitlist/status')
  @Public()
  @Takes(body(TicketDto))
  @Gives(Standing)
  standing({ ticket }) {
    return this.applicants.standing(ticket);
  }

  @Post('waitlist/leave')
  @Public()
  @Takes(body(TicketDto))
  @GivesNothing()
  leave({ ticket }) {
    return this.applicants.leave(ticket);
  }

  @Post('admin/waitlist/:id/link')
  @AdminsOnly()
  @Takes(caller, pathId)
  @Creates(PrivateLink, { status: 200 })
  replaceLink(admin, id) {
    return this.applicants.replaceLink(admin, id);
  }
}
