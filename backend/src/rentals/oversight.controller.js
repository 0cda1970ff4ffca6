import { applyDecorators, Controller, Get, Inject, Post } from '@nestjs/common';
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
  OversightQuery,
  Rental,
  OversightPage,
  RulingDto,
} from './dto/rental.dto.js';
import { OversightService } from './oversight.service.js';

const Ruling = (name) =>
  applyDecorators(
    Post(`:id/${name}`),
    AdminsOnly(),
    Takes(caller, pathId, body(RulingDto)),
    Gives(Rental),
  );

@Controller('admin/rentals')
export class OversightController {
  @Inject(OversightService) oversight;

  @Get()
  @AdminsOnly()
  @Takes(caller, query(OversightQuery))
  @Gives(OversightPage)
  list(admin, page) {
    return this.oversight.list(admin, page);
  }

  @Ruling('refund')
  refund(admin, id, { reason }) {
    return this.oversight.rule(admin, id, 'refund', reason);
  }

  @Ruling('complete')
  complete(admin, id, { reason }) {
    return this.oversight.rule(admin, id, 'complete', reason);
  }

  @Ruling('dismiss')
  dismiss(admin, id, { reason }) {
    return this.oversight.rule(admin, id, 'dismiss', reason);
  }
}
