import { Module } from '@nestjs/common';
import { LocalProvider } from './local-provider.js';
import { PAYMENT_PROVIDER } from './payment-provider.js';
import { PaymentsService } from './payments.service.js';

@Module({
  providers: [
    PaymentsService,
    { provide: PAYMENT_PROVIDER, useClass: LocalProvider },
  ],
  exports: [PaymentsService, PAYMENT_PROVIDER],
})
export class PaymentsModule {}
