import { Controller, Dependencies, Get, Post } from '@nestjs/common';
import { AdminsOnly } from '../common/access.js';
import {
  body,
  caller,
  pathId,
  query,
  Takes,
} from '../common/contract/arguments.js';
import { Creates, Gives } from '../common/contract/replies.js';
import { PageQuery } from '../common/paging.js';
import { OpenClaimPage } from '../rentals/dto/rental.dto.js';
import { ClaimsService } from './claims.service.js';
import { ClaimRejectionDto, FitClaim, FitClaimDto } from './dto/claim.dto.js';

@Controller()
@Dependencies(ClaimsService)
export class ClaimsController {
  constructor(claims) {
    this.claims = claims;
  }

  @Post('rentals/:id/claim')
  @Takes(caller, pathId, body(FitClaimDto))
  @Creates(FitClaim)
  file(member, id, form) {
    return this.claims.file(member, id, form);
  }

  @Get('admin/claims')
  @AdminsOnly()
  @Takes(query(PageQuery))
  @Gives(OpenClaimPage)
  listOpen(page) {
    return this.claims.listOpen(page);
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
  reject(admin, id, { reason }) {
    return this.claims.decide(admin, id, 'rejectClaim', reason);
  }
}
