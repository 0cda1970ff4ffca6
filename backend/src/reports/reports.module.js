import { Module } from '@nestjs/common';
import { ConversationsModule } from '../conversations/conversations.module.js';
import { ListingsModule } from '../listings/listings.module.js';
import { MembersModule } from '../members/members.module.js';
import { RentalsModule } from '../rentals/rentals.module.js';
import { ReportsController } from './reports.controller.js';
import { ReportsService } from './reports.service.js';

@Module({
  imports: [ConversationsModule, ListingsModule, MembersModule, RentalsModule],
  controllers: [ReportsController],
  providers: [ReportsService],
  exports: [ReportsService],
})
export class ReportsModule {}
