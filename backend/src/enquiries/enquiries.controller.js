import { Controller, Delete, Get, Inject, Post } from '@nestjs/common';
import { AdminsOnly, Public } from '../ground/contract/access.js';
import {
  body,
  caller,
  pathId,
  query,
  Takes,
} from '../ground/contract/arguments.js';
import { PageQuery } from '../ground/contract/paging.js';
import { Gives, GivesNothing } from '../ground/contract/replies.js';
import { CreatesSilently, stranger } from '../ground/writes/creates.js';
import { EnquiryDto, EnquiryPage } from './dto/enquiry.dto.js';
import { EnquiriesService } from './enquiries.service.js';

@Controller()
export class EnquiriesController {
  @Inject(EnquiriesService) enquiries;

  @Post('enquiries')
  @Public()
  @Takes(stranger, body(EnquiryDto))
  @CreatesSilently()
  receive(sender, form) {
    return this.enquiries.receive(sender, form);
  }

  @Get('admin/enquiries')
  @AdminsOnly()
  @Takes(caller, query(PageQuery))
  @Gives(EnquiryPage)
  list(admin, page) {
    return this.enquiries.list(admin, page);
  }

  @Delete('admin/enquiries/:id')
  @AdminsOnly()
  @Takes(caller, pathId)
  @GivesNothing()
  close(admin, id) {
    return this.enquiries.close(admin, id);
  }
}
