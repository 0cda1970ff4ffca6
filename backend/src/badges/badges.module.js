import { Module } from '@nestjs/common';
import { BagModule } from '../bag/bag.module.js';
import { ClaimsModule } from '../claims/claims.module.js';
import { ConversationsModule } from '../conversations/conversations.module.js';
import { CreditsModule } from '../credits/credits.module.js';
import { EnquiriesModule } from '../enquiries/enquiries.module.js';
import { RentalsModule } from '../rentals/rentals.module.js';
import { ReportsModule } from '../reports/reports.module.js';
import { WaitlistModule } from '../waitlist/waitlist.module.js';
import { AdminBadgesService } from './admin-badges.service.js';
import { BadgesController } from './badges.controller.js';

@Module({
  imports: [
    BagModule,
    RentalsModule,
    ConversationsModule,
    WaitlistModule,
    ClaimsModule,
    EnquiriesModule,
    ReportsModule,
    CreditsModule,
  ],
  controllers: [BadgesController],
  providers: [AdminBadgesService],
})
export class BadgesModule {}
