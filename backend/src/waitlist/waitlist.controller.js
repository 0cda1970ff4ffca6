import { Controller, Inject, Post } from '@nestjs/common';
import { AdminsOnly, Public } from '../ground/contract/access.js';
import { body, caller, pathId, Takes } from '../ground/contract/arguments.js';
import { Gives, GivesNothing } from '../ground/contract/replies.js';
import { Creates, stranger } from '../ground/writes/creates.js';
import { ApplicantsService } from './applicants.service.js';
import {
  ApplicationDto,
  CorrectionDto,
  Place,
  PrivateLink,
  Standing,
  StandingDto,
  TicketDto,
} from './dto/waitlist.dto.js';
import { KeepsTicket, ticketCookie } from './ticket-cookie.js';

@Controller()
export class WaitlistController {
  @Inject(ApplicantsService) applicants;

  @Post('waitlist')
  @Public()
  @Takes(stranger, body(ApplicationDto))
  @Creates(Place)
  @KeepsTicket()
  join(applicant, application) {
    return this.applicants.join(applicant, application);
  }

  @Post('waitlist/status')
  @Public()
  @Takes(body(StandingDto), ticketCookie)
  @Gives(Standing)
  @KeepsTicket()
  standing({ ticket }, cookie) {
    return this.applicants.standing(ticket ?? cookie.ticket);
  }

  @Post('waitlist/correct')
  @Public()
  @Takes(stranger, body(CorrectionDto))
  @Gives(Standing)
  @KeepsTicket()
  correct(applicant, { ticket, ...changes }) {
    return this.applicants.correct(applicant, ticket, changes);
  }

  @Post('waitlist/forget')
  @Public()
  @Takes(ticketCookie)
  @GivesNothing()
  forget(cookie) {
    // Another site's form is sent without the cookie, and so cannot clear it.
    if (cookie.ticket) cookie.clear();
  }

  @Post('waitlist/leave')
  @Public()
  @Takes(body(TicketDto), ticketCookie)
  @GivesNothing()
  async leave({ ticket }, cookie) {
    await this.applicants.leave(ticket);
    if (cookie.ticket === ticket) cookie.clear();
  }

  @Post('admin/waitlist/:id/link')
  @AdminsOnly()
  @Takes(caller, pathId)
  @Creates(PrivateLink, { status: 200 })
  replaceLink(admin, id) {
    return this.applicants.replaceLink(admin, id);
  }
}
