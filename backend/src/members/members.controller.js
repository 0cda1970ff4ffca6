import { Controller, Get, Inject, Patch } from '@nestjs/common';
import { AdminsOnly } from '../ground/contract/access.js';
import {
  body,
  caller,
  pathId,
  query,
  Takes,
} from '../ground/contract/arguments.js';
import { Gives } from '../ground/contract/replies.js';
import {
  MemberPage,
  MemberQuery,
  Profile,
  ProfileDto,
  User,
} from './dto/member.dto.js';
import { MembersService } from './members.service.js';

@Controller()
export class MembersController {
  @Inject(MembersService) members;

  @Get('me')
  @Takes(caller)
  @Gives(User)
  me(member) {
    return member;
  }

  @Patch('me')
  @Takes(caller, body(ProfileDto))
  @Gives(User)
  updateProfile(member, profile) {
    return this.members.updateProfile(member, profile);
  }

  @Get('members/:id')
  @Takes(pathId)
  @Gives(Profile)
  readProfile(id) {
    return this.members.readProfile(id);
  }

  @Get('admin/members')
  @AdminsOnly()
  @Takes(caller, query(MemberQuery))
  @Gives(MemberPage)
  list(admin, page) {
    return this.members.list(admin, page);
  }
}
