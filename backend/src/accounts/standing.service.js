import { Dependencies, Injectable } from '@nestjs/common';
import { SessionsService } from '../auth/sessions.service.js';
import { afterCommit, Database } from '../database/database.js';
import { Publisher } from '../events/publisher.js';
import { conflict } from '../faults/refusals.js';
import { InvitesService } from '../invites/invites.service.js';
import { MembersService } from '../members/members.service.js';

/** An admin's changes to a member's standing in the club. */
@Injectable()
@Dependencies(
  Database,
  MembersService,
  InvitesService,
  SessionsService,
  Publisher,
)
export class StandingService {
  constructor(db, members, invites, sessions, publisher) {
    this.db = db;
    this.members = members;
    this.invites = invites;
    this.sessions = sessions;
    this.publisher = publisher;
  }

  suspend(id) {
    return this.sessions.endAllWith(id, async (tx) => {
      await this.members.refuseIfLastAdmin(tx, id);
      await this.members.lock(tx, id);
      await this.invites.expireOwnCodes(tx, id);
      return this.members.suspend(tx, id);
    });
  }

  restore(id) {
    return this.db.atomically(async (tx) => {
      await this.members.lock(tx, id);
      return this.members.restore(tx, id);
    });
  }

  promote(id) {
    return this.db.atomically(async (tx) => {
      const { status } = await this.members.lock(tx, id);
      if (status !== 'active') throw conflict('Restore her membership first.');
      afterCommit(tx, () => this.publisher.promote(id));
      return this.members.promote(tx, id);
    });
  }
}
