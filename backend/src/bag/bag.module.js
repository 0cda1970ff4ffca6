import { Module } from '@nestjs/common';
import { ListingsModule } from '../listings/listings.module.js';
import { MembersModule } from '../members/members.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { RentalsModule } from '../rentals/rentals.module.js';
import { BagController } from './bag.controller.js';
import { BagService } from './bag.service.js';
import { CheckoutService } from './checkout.service.js';

@Module({
  imports: [ListingsModule, MembersModule, PaymentsModule, RentalsModule],
  controllers: [BagController],
  providers: [BagService, CheckoutService],
  exports: [BagService],
})
export class BagModule {}
