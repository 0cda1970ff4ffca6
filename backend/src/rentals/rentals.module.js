import { Module } from '@nestjs/common';
import { CreditsModule } from '../credits/credits.module.js';
import { ListingsModule } from '../listings/listings.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { DeadlinesService } from './deadlines.service.js';
import { LifecycleService } from './lifecycle.service.js';
import { RentalsController } from './rentals.controller.js';
import { RentalsService } from './rentals.service.js';

const services = [RentalsService, LifecycleService, DeadlinesService];

@Module({
  imports: [ListingsModule, CreditsModule, PaymentsModule],
  controllers: [RentalsController],
  providers: services,
  exports: services,
})
export class RentalsModule {}
