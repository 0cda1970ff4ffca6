import { Module } from '@nestjs/common';
import { InvitesModule } from '../invites/invites.module.js';
import { MembersModule } from '../members/members.module.js';
import { QueueService } from './queue.service.js';
import { WaitlistController } from './waitlist.controller.js';
import { WaitlistService } from './waitlist.service.js';

@Module({
  imports: [InvitesModule, MembersModule],
  controllers: [WaitlistController],
  providers: [WaitlistService, QueueService],
  exports: [WaitlistService, QueueService],
})
export class WaitlistModule {}
