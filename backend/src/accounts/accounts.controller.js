import { Controller, Get, Inject, Post } from '@nestjs/common';
import { AdminsOnly } from '../ground/contract/access.js';
import {
  body,
  caller,
  pathId,
  query,
  Takes,
} from '../ground/contract/arguments.js';
import { GivesFile, rawResponse } from '../ground/contract/files.js';
import { Gives, GivesNothing } from '../ground/contract/replies.js';
import { Database } from '../ground/database/database.js';
import { clientNetwork } from '../ground/limits/client-network.js';
import { Member, MemberExportQuery } from '../members/dto/member.dto.js';
import { DeletionService } from './deletion.service.js';
import {
  AccountDeletionDto,
  MemberRecord,
  SuspensionDto,
} from './dto/account.dto.js';
import { dataOf } from './her-data.js';
import { MemberRecordsService } from './member-records.service.js';
import { StandingService } from './standing.service.js';

@Controller()
export class AccountsController {
  @Inject(StandingService) standing;
  @Inject(DeletionService) deletion;
  @Inject(MemberRecordsService) records;
  @Inject(Database) db;

  @Get('me/export')
  @Takes(caller)
  @GivesFile('application/json')
  exportOwnData(member) {
    return dataOf(this.db, member);
  }

  @Post('me/delete')
  @Takes(caller, body(AccountDeletionDto), clientNetwork)
  @GivesNothing()
  deleteAccount(member, { currentPassword }, network) {
    return this.deletion.deleteAccount(member, currentPassword, network);
  }

  // Before the route below, which would take "export" for an id.
  @Get('admin/members/export')
  @AdminsOnly()
  @Takes(caller, query(MemberExportQuery), rawResponse)
  @GivesFile('text/csv')
  exportMembers(admin, { q }, response) {
    return this.records.sendExport(admin, q, response);
  }

  @Get('admin/members/:id')
  @AdminsOnly()
  @Takes(caller, pathId)
  @Gives(MemberRecord)
  read(admin, id) {
    return this.records.read(admin, id);
  }

  @Post('admin/members/:id/suspend')
  @AdminsOnly()
  @Takes(caller, pathId, body(SuspensionDto))
  @Gives(Member)
  suspend(admin, id, { note }) {
    return this.standing.suspend(admin, id, note);
  }

  @Post('admin/members/:id/restore')
  @AdminsOnly()
  @Takes(caller, pathId)
  @Gives(Member)
  restore(admin, id) {
    return this.standing.restore(admin, id);
  }

  @Post('admin/members/:id/demote')
  @AdminsOnly()
  @Takes(caller, pathId)
  @Gives(Member)
  demote(admin, id) {
    return this.standing.demote(admin, id);
  }

  @Post('admin/members/:id/promote')
  @AdminsOnly()
  @Takes(caller, pathId)
  @Gives(Member)
  promote(admin, id) {
    return this.standing.promote(admin, id);
  }
}
