import { Controller, Dependencies, Get, Patch } from '@nestjs/common';
import { AdminsOnly } from '../common/access.js';
import {
  body,
  caller,
  pathId,
  query,
  Takes,
} from '../common/contract/arguments.js';
import { Gives } from '../common/contract/replies.js';
import { SearchPageQuery } from '../common/paging.js';
import { MemberPage, Person, ProfileDto, User } from './dto/member.dto.js';
import { MembersService } from './members.service.js';

@Controller()
@Dependencies(MembersService)
export class MembersController {
  constructor(members) {
    this.members = members;
  }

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
  @Gives(Person)
  readPerson(id) {
    return this.members.readPerson(id);
  }

  @Get('admin/members')
  @AdminsOnly()
  @Takes(query(SearchPageQuery))
  @Gives(MemberPage)
  list(page) {
    return this.members.list(page);
  }
}
