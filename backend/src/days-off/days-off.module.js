import { Module } from '@nestjs/common';
import { ListingsModule } from '../listings/listings.module.js';
import { DaysOffController } from './days-off.controller.js';
import { DaysOffService } from './days-off.service.js';

@Module({
  imports: [ListingsModule],
  controllers: [DaysOffController],
  providers: [DaysOffService],
  exports: [DaysOffService],
})
export class DaysOffModule {}
