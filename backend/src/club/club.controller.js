import { Controller, Get, Inject, Patch } from '@nestjs/common';
import { AdminsOnly, Public } from '../ground/contract/access.js';
import { body, caller, Takes } from '../ground/contract/arguments.js';
import { Gives } from '../ground/contract/replies.js';
import { ClubService } from './club.service.js';
import { Club, ClubDto, ClubForAdmins, HouseRules } from './dto/club.dto.js';
import { HouseRulesService } from './house-rules.service.js';

@Controller()
export class ClubController {
  @Inject(ClubService) club;
  @Inject(HouseRulesService) rules;

  @Get('club')
  @Gives(Club)
  describe() {
    return this.club.describe();
  }

  @Get('rules')
  @Public()
  @Gives(HouseRules)
  readRules() {
    return this.rules.current();
  }

  @Get('admin/club')
  @AdminsOnly()
  @Takes(caller)
  @Gives(ClubForAdmins)
  describeToAdmin(admin) {
    return this.club.describeTo(admin);
  }

  @Patch('admin/club')
  @AdminsOnly()
  @Takes(caller, body(ClubDto))
  @Gives(ClubForAdmins)
  change(admin, form) {
    return this.club.change(admin, form);
  }
}
