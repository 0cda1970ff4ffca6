import { applyDecorators, Controller, Get, Inject, Post } from '@nestjs/common';
import { AdminsOnly } from '../ground/contract/access.js';
import { body, caller, query, Takes } from '../ground/contract/arguments.js';
import { GivesFile, rawResponse } from '../ground/contract/files.js';
import { Gives } from '../ground/contract/replies.js';
import { Creates } from '../ground/writes/creates.js';
import { DecisionsService } from './decisions.service.js';
import {
  Decisions,
  ExportQuery,
  Glance,
  NextApplicantsDto,
  QueuePage,
  QueueQuery,
  SelectionDto,
} from './dto/waitlist.dto.js';
import { ExportService } from './export.service.js';
import { QueueService } from './queue.service.js';

const Decision = (name) =>
  applyDecorators(
    Post(name),
    AdminsOnly(),
    Takes(caller, body(SelectionDto)),
    Creates(Decisions, { status: 200 }),
  );

@Controller('admin/waitlist')
export class QueueController {
  @Inject(QueueService) queue;
  @Inject(DecisionsService) decisions;
  @Inject(ExportService) exporting;

  @Get()
  @AdminsOnly()
  @Takes(query(QueueQuery))
  @Gives(QueuePage)
  list(page) {
    return this.queue.list(page);
  }

  @Get('glance')
  @AdminsOnly()
  @Gives(Glance)
  glance() {
    return this.queue.glance();
  }

  @Get('export')
  @AdminsOnly()
  @Takes(query(ExportQuery), rawResponse)
  @GivesFile('text/csv')
  export({ stage }, response) {
    return this.exporting.send(stage, response);
  }

  @Post('approve-next')
  @AdminsOnly()
  @Takes(caller, body(NextApplicantsDto))
  @Creates(Decisions, { status: 200 })
  approveNext(admin, { count }) {
    return this.decisions.approveNext(admin, count);
  }

  @Decision('approve')
  approve(admin, { ids }) {
    return this.decisions.approve(admin, ids);
  }

  @Decision('reject')
  reject(admin, { ids }) {
    return this.decisions.reject(admin, ids);
  }

  @Decision('told')
  markTold(admin, { ids }) {
    return this.decisions.setTold(admin, ids, true);
  }

  @Decision('untold')
  markUntold(admin, { ids }) {
    return this.decisions.setTold(admin, ids, false);
  }

  @Decision('delete')
  erase(admin, { ids }) {
    return this.decisions.erase(admin, ids);
  }
}
