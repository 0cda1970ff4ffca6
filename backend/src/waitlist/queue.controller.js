import {
  applyDecorators,
  Controller,
  Get,
  Inject,
  Patch,
  Post,
} from '@nestjs/common';
import { AdminsOnly } from '../ground/contract/access.js';
import {
  body,
  caller,
  pathId,
  query,
  Takes,
} from '../ground/contract/arguments.js';
import { GivesFile, rawResponse } from '../ground/contract/files.js';
import { Gives } from '../ground/contract/replies.js';
import { Creates } from '../ground/writes/creates.js';
import { DecisionsService } from './decisions.service.js';
import {
  ApplicationChangesDto,
  Decisions,
  ExportDto,
  Glance,
  Matches,
  MatchesQuery,
  NextApplicantsDto,
  QueuePage,
  QueueQuery,
  SelectionDto,
  WaitlistEntry,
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

  // A pasted list is too long for an address.
  @Post('search')
  @AdminsOnly()
  @Takes(body(QueueQuery))
  @Gives(QueuePage)
  search(page) {
    return this.queue.list(page);
  }

  @Post('matches')
  @AdminsOnly()
  @Takes(body(MatchesQuery))
  @Gives(Matches)
  matches(search) {
    return this.queue.matches(search);
  }

  @Get('glance')
  @AdminsOnly()
  @Gives(Glance)
  glance() {
    return this.queue.glance();
  }

  @Get('export')
  @AdminsOnly()
  @Takes(query(MatchesQuery), rawResponse)
  @GivesFile('text/csv')
  export(search, response) {
    return this.exporting.send(search, response);
  }

  @Post('export')
  @AdminsOnly()
  @Takes(body(ExportDto), rawResponse)
  @GivesFile('text/csv')
  exportChosen(choice, response) {
    return this.exporting.send(choice, response);
  }

  @Patch(':id')
  @AdminsOnly()
  @Takes(caller, pathId, body(ApplicationChangesDto))
  @Gives(WaitlistEntry)
  correct(admin, id, changes) {
    return this.decisions.correct(admin, id, changes);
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

  @Decision('reopen')
  reopen(admin, { ids }) {
    return this.decisions.reopen(admin, ids);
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
