import { Module } from '@nestjs/common';
import { InvitesModule } from '../invites/invites.module.js';
import { MembersModule } from '../members/members.module.js';
import { RentalsModule } from '../rentals/rentals.module.js';
import { WaitlistModule } from '../waitlist/waitlist.module.js';
import { AuthController } from './auth.controller.js';
import { AuthService } from './auth.service.js';
import { BearerStrategy } from './bearer.strategy.js';
import { PasswordsService } from './passwords.service.js';
import { SessionsService } from './sessions.service.js';

@Module({
  imports: [InvitesModule, WaitlistModule, MembersModule, RentalsModule],
  controllers: [AuthController],
  providers: [AuthService, PasswordsService, SessionsService, BearerStrategy],
  exports: [PasswordsService, SessionsService],
})
export class AuthModule {}
