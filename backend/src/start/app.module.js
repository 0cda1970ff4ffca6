import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { AccountsModule } from '../accounts/accounts.module.js';
import { AccessGuard } from '../auth/access.guard.js';
import { AuthModule } from '../auth/auth.module.js';
import { BadgesModule } from '../badges/badges.module.js';
import { BagModule } from '../bag/bag.module.js';
import { ClaimsModule } from '../claims/claims.module.js';
import { ClubModule } from '../club/club.module.js';
import { CollectionsModule } from '../collections/collections.module.js';
import { ConversationsModule } from '../conversations/conversations.module.js';
import { CreditsModule } from '../credits/credits.module.js';
import { DaysOffModule } from '../days-off/days-off.module.js';
import { EnquiriesModule } from '../enquiries/enquiries.module.js';
import { SocketGateway } from './gateway/socket.gateway.js';
import { InvitesModule } from '../invites/invites.module.js';
import { ListingsModule } from '../listings/listings.module.js';
import { MediaModule } from '../media/media.module.js';
import { MembersModule } from '../members/members.module.js';
import { RentalsModule } from '../rentals/rentals.module.js';
import { ReportsModule } from '../reports/reports.module.js';
import { GroundModule } from './serving/ground.module.js';
import { StoriesModule } from '../stories/stories.module.js';
import { WaitlistModule } from '../waitlist/waitlist.module.js';

@Module({
  imports: [
    ScheduleModule.forRoot(),
    MembersModule,
    InvitesModule,
    WaitlistModule,
    AuthModule,
    EnquiriesModule,
    MediaModule,
    ListingsModule,
    CollectionsModule,
    StoriesModule,
    ReportsModule,
    BagModule,
    RentalsModule,
    ClaimsModule,
    CreditsModule,
    DaysOffModule,
    ConversationsModule,
    ClubModule,
    BadgesModule,
    AccountsModule,
  ],
  providers: [SocketGateway, { provide: APP_GUARD, useClass: AccessGuard }],
})
export class AppModule {
  static with(settings, connection) {
    return {
      module: AppModule,
      imports: [GroundModule.with(settings, connection)],
    };
  }
}
