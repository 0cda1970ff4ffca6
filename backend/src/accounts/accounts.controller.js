import { Controller, Dependencies, Post } from '@nestjs/common';
import { AdminsOnly } from '../common/access.js';
import { pathId, Takes } from '../common/contract/arguments.js';
import { Gives } from '../common/contract/replies.js';
import { Member } from '../members/dto/member.dto.js';
import { StandingService } from './standing.service.js';

@Controller()
@Dependencies(StandingService)
export class AccountsController {
  constructor(standing) {
    this.standing = standing;
  }

  @Post('admin/members/:id/suspend')
  @AdminsOnly()
  @Takes(pathId)
  @Gives(Member)
  suspend(id) {
    return this.standing.suspend(id);
  }

  @Post('admin/members/:id/restore')
  @AdminsOnly()
  @Takes(pathId)
  @Gives(Member)
  restore(id) {
    return this.standing.restore(id);
  }

  @Post('admin/members/:id/promote')
  @AdminsOnly()
  @Takes(pathId)
  @Gives(Member)
  promote(id) {
    return this.standing.promote(id);
  }
}
