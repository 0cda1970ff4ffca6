import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { InvitesModule } from '../invites/invites.module.js';
import { MembersModule } from '../members/members.module.js';
import { WaitlistModule } from '../waitlist/waitlist.module.js';
import { AnswersService } from './answers.service.js';
import { EnquirersService } from './enquirers.service.js';
import { EnquiriesController } from './enquiries.controller.js';
import { EnquiriesService } from './enquiries.service.js';

@Module({
  imports: [AuthModule, InvitesModule, MembersModule, WaitlistModule],
  controllers: [EnquiriesController],
  providers: [EnquiriesService, EnquirersService, AnswersService],
  exports: [EnquiriesService],
})
export class EnquiriesModule {}
