import { Dependencies, Injectable } from '@nestjs/common';
import { SessionsService } from '../auth/sessions.service.js';
import { afterCommit } from '../database/database.js';
import { Publisher } from '../events/publisher.js';
import { conflict } from '../faults/refusals.js';
import { InvitesService } from '../invites/invites.service.js';
import { MembersService } from '../members/members.service.js';
import { haltWritesOf } from '../writes/holds.js';
import { Writes } from '../writes/writes.js';

/** An admin's changes to a member's standing in the club. */
@Injectable()
@Dependencies(
  Writes,
  MembersService,
  InvitesService,
  SessionsService,
  Publisher,
)
export class StandingService {
  constructor(writes, members, invites, sessions, publisher) {
    this.writes = writes;
    this.members = members;
    this.invites = invites;
    this.sessions = sessions;
    this.publisher = publisher;
  }

  suspend(admin, id) {
    return this.writes.by(admin, async (tx) => {
      await haltWritesOf(tx, id);
      await this.members.refuseIfLastAdmin(tx, id);
      await this.members.lock(tx, id);
      await this.invites.expireOwnCodes(tx, id);
      await this.sessions.endAll(tx, id, 'suspension');
      return this.members.suspend(tx, id);
    });
  }

  restore(admin, id) {
    return this.writes.by(admin, async (tx) => {
      await this.members.lock(tx, id);
      return this.members.restore(tx, id);
    });
  }

  promote(admin, id) {
    return this.writes.by(admin, async (tx) => {
      const { status } = await this.members.lock(tx, id);
      if (status !== 'active') throw conflict('Restore her membership first.');
      afterCommit(tx, () => this.publisher.promote(id));
      return this.members.promote(tx, id);
    });
  }
}
