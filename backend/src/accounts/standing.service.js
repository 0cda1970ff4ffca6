import { Inject, Injectable } from '@nestjs/common';
import { SessionsService } from '../auth/sessions.service.js';
import { afterCommit } from '../ground/database/database.js';
import { Publisher } from '../ground/publisher.js';
import { conflict } from '../ground/faults/refusals.js';
import { InvitesService } from '../invites/invites.service.js';
import { MembersService } from '../members/members.service.js';
import { asSeenByAdmin, refuseIfSenior } from '../members/powers.js';
import { StepTakingService } from '../rentals/step-taking.service.js';
import { haltWritesOf } from '../ground/writes/holds.js';
import { Writes } from '../ground/writes/writes.js';

/** An admin's changes to a member's standing in the club. */
@Injectable()
export class StandingService {
  @Inject(Writes) writes;
  @Inject(MembersService) members;
  @Inject(InvitesService) invites;
  @Inject(SessionsService) sessions;
  @Inject(Publisher) publisher;
  @Inject(StepTakingService) steps;

  #change(admin, id, change) {
    return this.writes.by(admin, async (tx) => {
      await haltWritesOf(tx, id);
      const changed = await change(tx, await this.members.lock(tx, id));
      afterCommit(tx, () => this.publisher.setRole(changed));
      return asSeenByAdmin(admin, changed);
    });
  }

  suspend(admin, id) {
    return this.#change(admin, id, async (tx, member) => {
      refuseIfSenior(member, admin);
      await this.members.refuseIfLastAdmin(tx, id);
      await this.steps.interruptMember(tx, id);
      await this.invites.expireOwnCodes(tx, id);
      await this.sessions.endAll(tx, id, 'suspension');
      return this.members.suspend(tx, id);
    });
  }

  restore(admin, id) {
    return this.#change(admin, id, (tx) => this.members.restore(tx, id));
  }

  promote(admin, id) {
    return this.#change(admin, id, async (tx, { status }) => {
      if (status !== 'active') throw conflict('Restore her membership first.');
      // An admin who is now her junior may have made it.
      await this.sessions.endResetLink(tx, id);
      return this.members.promote(tx, id);
    });
  }

  demote(admin, id) {
    return this.#change(admin, id, async (tx, member) => {
      refuseIfSenior(member, admin);
      await this.members.refuseIfLastAdmin(tx, id);
      return this.members.demote(tx, id);
    });
  }
}
