import { Controller, Delete, Get, Inject, Post } from '@nestjs/common';
import {
  body,
  caller,
  pathId,
  query,
  Takes,
} from '../ground/contract/arguments.js';
import { Gives, GivesNothing } from '../ground/contract/replies.js';
import { Creates } from '../ground/writes/creates.js';
import { DaysOffService } from './days-off.service.js';
import {
  DaysOff,
  DaysOffDto,
  DaysOffPage,
  DaysOffQuery,
} from './dto/days-off.dto.js';

@Controller('days-off')
export class DaysOffController {
  @Inject(DaysOffService) daysOff;

  @Get()
  @Takes(caller, query(DaysOffQuery))
  @Gives(DaysOffPage)
  list(member, page) {
    return this.daysOff.list(member, page);
  }

  @Post()
  @Takes(caller, body(DaysOffDto))
  @Creates(DaysOff)
  add(member, form) {
    return this.daysOff.add(member, form);
  }

  @Delete(':id')
  @Takes(caller, pathId)
  @GivesNothing()
  remove(member, id) {
    return this.daysOff.remove(member, id);
  }
}
