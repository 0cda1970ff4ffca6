import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.js';
import { MembersModule } from '../members/members.module.js';
import { RentalsModule } from '../rentals/rentals.module.js';
import { ClaimsController } from './claims.controller.js';
import { ClaimsService } from './claims.service.js';

@Module({
  imports: [MediaModule, MembersModule, RentalsModule],
  controllers: [ClaimsController],
  providers: [ClaimsService],
  exports: [ClaimsService],
})
export class ClaimsModule {}
