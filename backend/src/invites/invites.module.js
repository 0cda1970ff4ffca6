import { Module } from '@nestjs/common';
import { MembersModule } from '../members/members.module.js';
import { ClubCodesController } from './club-codes.controller.js';
import { ClubCodesService } from './club-codes.service.js';
import { InvitesController } from './invites.controller.js';
import { InvitesService } from './invites.service.js';

@Module({
  imports: [MembersModule],
  controllers: [InvitesController, ClubCodesController],
  providers: [InvitesService, ClubCodesService],
  exports: [InvitesService],
})
export class InvitesModule {}
