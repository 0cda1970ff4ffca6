import { Dependencies, Injectable } from '@nestjs/common';
import { PasswordsService } from '../auth/passwords.service.js';
import { SessionsService } from '../auth/sessions.service.js';
import { BagService } from '../bag/bag.service.js';
import { ClaimsService } from '../claims/claims.service.js';
import { MessagesService } from '../conversations/messages.service.js';
import { PayoutsService } from '../credits/payouts.service.js';
import { DaysOffService } from '../days-off/days-off.service.js';
import { Database, sql } from '../ground/database/database.js';
import { EnquiriesService } from '../enquiries/enquiries.service.js';
import { InvitesService } from '../invites/invites.service.js';
import { ListingsService } from '../listings/listings.service.js';
import { MediaService } from '../media/media.service.js';
import { MembersService } from '../members/members.service.js';
import { RentalsService } from '../rentals/rentals.service.js';
import { ReportsService } from '../reports/reports.service.js';
import { StoriesService } from '../stories/stories.service.js';
import { WaitlistService } from '../waitlist/waitlist.service.js';
import { haltWritesOf, holdCaller } from '../ground/writes/holds.js';
import { Writes } from '../ground/writes/writes.js';

/**
 * Each has `erase(tx, member)`, which may refuse. The first locks her listings, so
 * that no one can request one while the rest look for her rentals.
 */
const KEEPERS_OF_HER_DETAILS = [
  ListingsService,
  BagService,
  DaysOffService,
  MembersService,
  RentalsService,
  PayoutsService,
  ClaimsService,
  MessagesService,
  StoriesService,
  ReportsService,
  InvitesService,
  EnquiriesService,
  WaitlistService,
  Writes,
];

@Injectable()
@Dependencies(
  Database,
  PasswordsService,
  SessionsService,
  MediaService,
  StoriesService,
  ...KEEPERS_OF_HER_DETAILS,
)
export class DeletionService {
  constructor(db, passwords, sessions, media, stories, ...keepers) {
    this.db = db;
    this.passwords = passwords;
    this.sessions = sessions;
    this.media = media;
    this.stories = stories;
    this.keepers = keepers;
  }

  async deleteAccount(member, password, network) {
    await this.passwords.confirm(member, password, network);
    await this.db.atomically(async (tx) => {
      await haltWritesOf(tx, member.id);
      await holdCaller(tx, member);
      const inStories = await this.stories.mediaAbout(tx, member);
      const her = await tx.user.findUnique({ where: { id: member.id } });
      for (const keeper of this.keepers) await keeper.erase(tx, her);
      await this.media.eraseIfUnused(
        tx,
        sql`"ownerId" = ${member.id}::uuid OR id = ANY(${inStories}::uuid[])`,
      );
      await this.sessions.endAll(tx, member.id, 'deletion');
    });
  }
}
