import { Controller, Get, Inject, Post } from '@nestjs/common';
import { Public } from '../ground/contract/access.js';
import {
  body,
  caller,
  pathText,
  query,
  Takes,
} from '../ground/contract/arguments.js';
import { Gives } from '../ground/contract/replies.js';
import { clientNetwork } from '../ground/limits/client-network.js';
import { Creates } from '../ground/writes/creates.js';
import {
  Invitation,
  Invite,
  InviteCodeDto,
  InviteDto,
  InvitePage,
  InviteQuery,
} from './dto/invite.dto.js';
import { InvitesService } from './invites.service.js';

@Controller()
export class InvitesController {
  @Inject(InvitesService) invites;

  @Post('invites/check')
  @Public()
  @Takes(body(InviteCodeDto), clientNetwork)
  @Gives(Invitation)
  check({ code }, network) {
    return this.invites.check(code, network);
  }

  @Get('invites')
  @Takes(caller, query(InviteQuery))
  @Gives(InvitePage)
  list(member, page) {
    return this.invites.list(member, page);
  }

  @Post('invites')
  @Takes(caller, body(InviteDto))
  @Creates(Invite)
  create(member, { label }) {
    return this.invites.create(member, label);
  }

  @Post('invites/:code/revoke')
  @Takes(caller, pathText('code'))
  @Gives(Invite)
  revoke(member, code) {
    return this.invites.revoke(member, code);
  }
}
