import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { BagModule } from '../bag/bag.module.js';
import { ClaimsModule } from '../claims/claims.module.js';
import { ConversationsModule } from '../conversations/conversations.module.js';
import { CreditsModule } from '../credits/credits.module.js';
import { DaysOffModule } from '../days-off/days-off.module.js';
import { EnquiriesModule } from '../enquiries/enquiries.module.js';
import { InvitesModule } from '../invites/invites.module.js';
import { ListingsModule } from '../listings/listings.module.js';
import { MediaModule } from '../media/media.module.js';
import { MembersModule } from '../members/members.module.js';
import { RentalsModule } from '../rentals/rentals.module.js';
import { ReportsModule } from '../reports/reports.module.js';
import { StoriesModule } from '../stories/stories.module.js';
import { WaitlistModule } from '../waitlist/waitlist.module.js';
import { AccountsController } from './accounts.controller.js';
import { DeletionService } from './deletion.service.js';
import { MemberRecordsService } from './member-records.service.js';
import { StandingService } from './standing.service.js';

@Module({
  imports: [
    AuthModule,
    BagModule,
    ClaimsModule,
    ConversationsModule,
    CreditsModule,
    DaysOffModule,
    EnquiriesModule,
    InvitesModule,
    ListingsModule,
    MediaModule,
    MembersModule,
    RentalsModule,
    ReportsModule,
    StoriesModule,
    WaitlistModule,
  ],
  controllers: [AccountsController],
  providers: [StandingService, DeletionService, MemberRecordsService],
})
export class AccountsModule {}
