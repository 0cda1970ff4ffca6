import { Module } from '@nestjs/common';
import { InvitesModule } from '../invites/invites.module.js';
import { MembersModule } from '../members/members.module.js';
import { ApplicantsService } from './applicants.service.js';
import { DecisionsService } from './decisions.service.js';
import { DeparturesService } from './departures.service.js';
import { ExportService } from './export.service.js';
import { ImportController } from './import.controller.js';
import { ImportService } from './import.service.js';
import { QueueController } from './queue.controller.js';
import { QueueService } from './queue.service.js';
import { WaitlistController } from './waitlist.controller.js';
import { WaitlistService } from './waitlist.service.js';

@Module({
  imports: [InvitesModule, MembersModule],
  controllers: [WaitlistController, QueueController, ImportController],
  providers: [
    WaitlistService,
    ApplicantsService,
    QueueService,
    DecisionsService,
    DeparturesService,
    ImportService,
    ExportService,
  ],
  exports: [WaitlistService, QueueService],
})
export class WaitlistModule {}
