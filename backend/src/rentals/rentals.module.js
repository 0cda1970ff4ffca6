import { Module } from '@nestjs/common';
import { CreditsModule } from '../credits/credits.module.js';
import { ListingsModule } from '../listings/listings.module.js';
import { MembersModule } from '../members/members.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { DeadlineSweep } from './deadline-sweep.js';
import { StepTakingService } from './step-taking.service.js';
import { RentalWriter } from './rental-writer.js';
import { OversightController } from './oversight.controller.js';
import { OversightService } from './oversight.service.js';
import { RentalsController } from './rentals.controller.js';
import { RentalsService } from './rentals.service.js';

const services = [
  RentalsService,
  StepTakingService,
  RentalWriter,
  DeadlineSweep,
  OversightService,
];

@Module({
  imports: [ListingsModule, CreditsModule, MembersModule, PaymentsModule],
  controllers: [RentalsController, OversightController],
  providers: services,
  exports: services,
})
export class RentalsModule {}
