import { Controller, Delete, Get, Inject, Post } from '@nestjs/common';
import { AdminsOnly, Public } from '../ground/contract/access.js';
import {
  body,
  caller,
  pathId,
  query,
  Takes,
} from '../ground/contract/arguments.js';
import { SearchPageQuery } from '../ground/contract/paging.js';
import { Gives, GivesNothing } from '../ground/contract/replies.js';
import {
  Creates,
  CreatesSilently,
  stranger,
} from '../ground/writes/creates.js';
import { AnswersService } from './answers.service.js';
import {
  AnswerDto,
  Closed,
  ClosingDto,
  EnquirerCode,
  EnquiryDto,
  EnquiryPage,
} from './dto/enquiry.dto.js';
import { EnquiriesService } from './enquiries.service.js';

@Controller()
export class EnquiriesController {
  @Inject(EnquiriesService) enquiries;
  @Inject(AnswersService) answers;

  @Post('enquiries')
  @Public()
  @Takes(stranger, body(EnquiryDto))
  @CreatesSilently()
  receive(sender, form) {
    return this.enquiries.receive(sender, form);
  }

  @Get('admin/enquiries')
  @AdminsOnly()
  @Takes(caller, query(SearchPageQuery))
  @Gives(EnquiryPage)
  list(admin, page) {
    return this.enquiries.list(admin, page);
  }

  @Post('admin/enquiries/:id/invite')
  @AdminsOnly()
  @Takes(caller, pathId)
  @Creates(EnquirerCode, { status: 200 })
  invite(admin, id) {
    return this.answers.invite(admin, id);
  }

  @Post('admin/enquiries/:id/sent')
  @AdminsOnly()
  @Takes(caller, pathId, body(AnswerDto))
  @GivesNothing()
  noteSent(admin, id, { kind }) {
    return this.answers.noteSent(admin, id, kind);
  }

  @Post('admin/enquiries/close')
  @AdminsOnly()
  @Takes(caller, body(ClosingDto))
  @Gives(Closed)
  closeMany(admin, { ids }) {
    return this.enquiries.close(admin, ids);
  }

  @Delete('admin/enquiries/:id')
  @AdminsOnly()
  @Takes(caller, pathId)
  @GivesNothing()
  async close(admin, id) {
    await this.enquiries.close(admin, [id]);
  }
}
