import { Inject, Injectable } from '@nestjs/common';
import { SessionsService } from '../auth/sessions.service.js';
import { ConversationsService } from '../conversations/conversations.service.js';
import { isAdmin } from '../ground/contract/access.js';
import { afterCommit } from '../ground/database/database.js';
import { Publisher } from '../ground/publisher.js';
import { conflict } from '../ground/faults/refusals.js';
import { InvitesService } from '../invites/invites.service.js';
import { MembersService } from '../members/members.service.js';
import { refuseIfSenior } from '../members/powers.js';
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
  @Inject(ConversationsService) conversations;

  #change(admin, id, change) {
    return this.writes.by(admin, async (tx) => {
      await haltWritesOf(tx, id);
      await change(tx, await this.members.lock(tx, id));
      const changed = await this.members.read(tx, admin, id);
      await this.conversations.announceStanding(tx, id);
      afterCommit(tx, () => this.publisher.setRole(changed));
      afterCommit(tx, this.publisher.nudgeAdmins);
      return changed;
    });
  }

  suspend(admin, id, note) {
    return this.#change(admin, id, async (tx, member) => {
      refuseIfSenior(member, admin);
      if (member.status === 'suspended') {
        if (!note || note === member.suspensionNote) return;
        throw conflict('She is already suspended, so your note was not saved.');
      }
      await this.members.refuseIfLastAdmin(tx, id);
      await this.steps.interruptMember(tx, id);
      await this.invites.expireOwnCodes(tx, id);
      await this.sessions.endAll(tx, id, 'suspension');
      await this.members.suspend(tx, id, admin, note);
    });
  }

  restore(admin, id) {
    return this.#change(admin, id, (tx) => this.members.restore(tx, id));
  }

  promote(admin, id) {
    return this.#change(admin, id, async (tx, member) => {
      if (isAdmin(member)) return;
      if (member.status !== 'active')
        throw conflict('Restore her membership first.');
      // It was made for a member's account, and must not open an admin's.
      await this.sessions.endResetLink(tx, id);
      await this.members.promote(tx, id);
    });
  }

  demote(admin, id) {
    return this.#change(admin, id, async (tx, member) => {
      refuseIfSenior(member, admin);
      await this.members.refuseIfLastAdmin(tx, id);
      await this.members.demote(tx, id);
    });
  }
}
