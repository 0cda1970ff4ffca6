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
import { Gives, GivesNothing } from '../ground/contract/replies.js';
import { CreatesSilently } from '../ground/writes/creates.js';
import { ReportDto, ReportPage, TakeDownDto } from './dto/report.dto.js';
import { ReportsService } from './reports.service.js';

@Controller()
export class ReportsController {
  @Inject(ReportsService) reports;

  @Post('listings/:id/report')
  @Takes(caller, pathId, body(ReportDto))
  @CreatesSilently()
  file(member, id, { reason }) {
    return this.reports.file(member, id, reason);
  }

  @Get('admin/reports')
  @AdminsOnly()
  @Takes(caller, query(PageQuery))
  @Gives(ReportPage)
  listOpen(admin, page) {
    return this.reports.listOpen(admin, page);
  }

  @Post('admin/reports/:id/dismiss')
  @AdminsOnly()
  @Takes(caller, pathId)
  @GivesNothing()
  dismiss(admin, id) {
    return this.reports.decide(admin, id, 'dismissed');
  }

  @Post('admin/reports/:id/take-down')
  @AdminsOnly()
  @Takes(caller, pathId, body(TakeDownDto))
  @GivesNothing()
  takeDown(admin, id, { reason }) {
    return this.reports.decide(admin, id, 'upheld', reason);
  }
}
