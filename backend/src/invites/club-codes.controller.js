import { Controller, Get, Inject, Post } from '@nestjs/common';
import { AdminsOnly } from '../ground/contract/access.js';
import { body, caller, query, Takes } from '../ground/contract/arguments.js';
import { SearchPageQuery } from '../ground/contract/paging.js';
import { Gives } from '../ground/contract/replies.js';
import { Creates } from '../ground/writes/creates.js';
import { ClubCodesService } from './club-codes.service.js';
import {
  ClubCodePage,
  ClubCodeQuery,
  CodeBatchPage,
  CodeSelectionDto,
  InviteBatch,
  InviteBatchDto,
  Revocation,
} from './dto/invite.dto.js';

@Controller('admin/invites')
export class ClubCodesController {
  @Inject(ClubCodesService) codes;

  @Get()
  @AdminsOnly()
  @Takes(query(ClubCodeQuery))
  @Gives(ClubCodePage)
  list(page) {
    return this.codes.list(page);
  }

  @Get('batches')
  @AdminsOnly()
  @Takes(query(SearchPageQuery))
  @Gives(CodeBatchPage)
  listBatches(page) {
    return this.codes.listBatches(page);
  }

  @Post()
  @AdminsOnly()
  @Takes(caller, body(InviteBatchDto))
  @Creates(InviteBatch)
  create(admin, form) {
    return this.codes.create(admin, form);
  }

  @Post('revoke')
  @AdminsOnly()
  @Takes(caller, body(CodeSelectionDto))
  @Gives(Revocation)
  revoke(admin, { codes }) {
    return this.codes.revoke(admin, codes);
  }
}
