import { Module } from '@nestjs/common';
import { MembersModule } from '../members/members.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { CreditsController } from './credits.controller.js';
import { CreditsService } from './credits.service.js';
import { PayoutsService } from './payouts.service.js';

@Module({
  imports: [MembersModule, PaymentsModule],
  controllers: [CreditsController],
  providers: [CreditsService, PayoutsService],
  exports: [CreditsService, PayoutsService],
})
export class CreditsModule {}
