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
import { Gives } from '../ground/contract/replies.js';
import { Creates } from '../ground/writes/creates.js';
import { CreditsService } from './credits.service.js';
import {
  CashOutDto,
  ClubPayouts,
  Ledger,
  Payout,
  PayoutFailedDto,
  PayoutPage,
  PayoutQuery,
  PayoutSentDto,
} from './dto/credit.dto.js';
import { PayoutsService } from './payouts.service.js';

@Controller()
export class CreditsController {
  @Inject(CreditsService) credits;
  @Inject(PayoutsService) payouts;

  @Get('credits')
  @Takes(caller, query(PageQuery))
  @Gives(Ledger)
  ledger(member, page) {
    return this.credits.ledger(member, page);
  }

  @Post('payouts')
  @Takes(caller, body(CashOutDto))
  @Creates(Payout)
  cashOut(member, form) {
    return this.payouts.request(member, form);
  }

  @Get('payouts')
  @Takes(caller, query(PageQuery))
  @Gives(PayoutPage)
  listOwn(member, page) {
    return this.payouts.listOwn(member, page);
  }

  @Get('admin/payouts')
  @AdminsOnly()
  @Takes(caller, query(PayoutQuery))
  @Gives(ClubPayouts)
  listAll(admin, page) {
    return this.payouts.listAll(admin, page);
  }

  @Post('admin/payouts/:id/sent')
  @AdminsOnly()
  @Takes(caller, pathId, body(PayoutSentDto))
  @Gives(Payout)
  markSent(admin, id, { providerRef }) {
    return this.payouts.settle(admin, id, { status: 'sent', providerRef });
  }

  @Post('admin/payouts/:id/failed')
  @AdminsOnly()
  @Takes(caller, pathId, body(PayoutFailedDto))
  @Gives(Payout)
  markFailed(admin, id, { reason }) {
    return this.payouts.settle(admin, id, {
      status: 'failed',
      failureReason: reason,
    });
  }
}
