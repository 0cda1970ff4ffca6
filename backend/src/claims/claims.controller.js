import { Controller, Get, Inject, Post } from '@nestjs/common';
import { AdminsOnly } from '../ground/contract/access.js';
import {
  body,
  caller,
  pathId,
  query,
  Takes,
} from '../ground/contract/arguments.js';
import { PageQuery } from '../ground/contract/paging.js';
import { Gives } from '../ground/contract/replies.js';
import { FitClaim } from '../rentals/dto/rental.dto.js';
import { Creates } from '../ground/writes/creates.js';
import { ClaimsService } from './claims.service.js';
import {
  ClaimRejectionDto,
  FitClaimDto,
  OpenClaimPage,
} from './dto/claim.dto.js';

@Controller()
export class ClaimsController {
  @Inject(ClaimsService) claims;

  @Post('rentals/:id/claim')
  @Takes(caller, pathId, body(FitClaimDto))
  @Creates(FitClaim)
  file(member, id, form) {
    return this.claims.file(member, id, form);
  }

  @Get('admin/claims')
  @AdminsOnly()
  @Takes(caller, query(PageQuery))
  @Gives(OpenClaimPage)
  listOpen(admin, page) {
    return this.claims.listOpen(admin, page);
  }

  @Post('admin/claims/:id/approve')
  @AdminsOnly()
  @Takes(caller, pathId)
  @Gives(FitClaim)
  approve(admin, id) {
    return this.claims.decide(admin, id, 'approveClaim');
  }

  @Post('admin/claims/:id/reject')
  @AdminsOnly()
  @Takes(caller, pathId, body(ClaimRejectionDto))
  @Gives(FitClaim)
  reject(admin, id, { reason, sentBack }) {
    const step = sentBack === false ? 'rejectUnsentClaim' : 'rejectClaim';
    return this.claims.decide(admin, id, step, reason);
  }
}
