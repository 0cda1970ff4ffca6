import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { InvitesModule } from '../invites/invites.module.js';
import { MembersModule } from '../members/members.module.js';
import { AccountsController } from './accounts.controller.js';
import { StandingService } from './standing.service.js';

@Module({
  imports: [AuthModule, InvitesModule, MembersModule],
  controllers: [AccountsController],
  providers: [StandingService],
})
export class AccountsModule {}
