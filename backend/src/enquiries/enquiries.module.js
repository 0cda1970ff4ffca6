import { Module } from '@nestjs/common';
import { MembersModule } from '../members/members.module.js';
import { WaitlistModule } from '../waitlist/waitlist.module.js';
import { EnquiriesController } from './enquiries.controller.js';
import { EnquiriesService } from './enquiries.service.js';

@Module({
  imports: [MembersModule, WaitlistModule],
  controllers: [EnquiriesController],
  providers: [EnquiriesService],
  exports: [EnquiriesService],
})
export class EnquiriesModule {}
