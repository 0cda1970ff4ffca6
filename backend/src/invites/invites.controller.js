import { Controller, Dependencies, Get, Post } from '@nestjs/common';
import { Public } from '../contract/access.js';
import { body, caller, pathText, query, Takes } from '../contract/arguments.js';
import { PageQuery } from '../contract/paging.js';
import { Gives } from '../contract/replies.js';
import { clientNetwork } from '../limits/client-network.js';
import { Creates } from '../writes/creates.js';
import {
  Invitation,
  Invite,
  InviteCodeDto,
  InviteDto,
  InvitePage,
} from './dto/invite.dto.js';
import { InvitesService } from './invites.service.js';

@Controller('invites')
@Dependencies(InvitesService)
export class InvitesController {
  constructor(invites) {
    this.invites = invites;
  }

  @Post('check')
  @Public()
  @Takes(body(InviteCodeDto), clientNetwork)
  @Gives(Invitation)
  check({ code }, network) {
    return this.invites.check(code, network);
  }

  @Get()
  @Takes(caller, query(PageQuery))
  @Gives(InvitePage)
  list(member, page) {
    return this.invites.list(member, page);
  }

  @Post()
  @Takes(caller, body(InviteDto))
  @Creates(Invite)
  create(member, { label }) {
    return this.invites.create(member, label);
  }

  @Post(':code/revoke')
  @Takes(caller, pathText('code'))
  @Gives(Invite)
  revoke(member, code) {
    return this.invites.revoke(member, code);
  }
}
