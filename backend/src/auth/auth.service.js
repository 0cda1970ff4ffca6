import { Inject, Injectable } from '@nestjs/common';
import { Database } from '../ground/database/database.js';
import { forbidden, signInNeeded } from '../ground/faults/refusals.js';
import { Clock } from '../ground/time/clock.js';
import { InvitesService } from '../invites/invites.service.js';
import { MembersService } from '../members/members.service.js';
import { WaitlistService } from '../waitlist/waitlist.service.js';
import { hashPassword } from './password-hash.js';
import { PasswordsService } from './passwords.service.js';
import { SessionsService } from './sessions.service.js';

@Injectable()
export class AuthService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(InvitesService) invites;
  @Inject(WaitlistService) waitlist;
  @Inject(MembersService) members;
  @Inject(PasswordsService) passwords;
  @Inject(SessionsService) sessions;

  async signUp({ code, password, email, displayName, country }, network) {
    // First, so that a caller with no code costs no hash and learns nothing.
    const invite = await this.invites.check(code, network);
    const passwordHash = await hashPassword(password);
    return this.db.atomically(async (tx) => {
      // Entries are always locked before their codes.
      const entries = await this.waitlist.lockEntriesOf(tx, email, invite.id);
      await this.invites.reserve(tx, invite.id);
      const [{ rulesVersion }] = await tx.rows`
        SELECT max(version) AS "rulesVersion" FROM house_rules`;
      const member = await this.members.create(tx, {
        email,
        passwordHash,
        displayName,
        country,
        invitedBy: invite.createdBy,
        role: invite.isFounding ? 'admin' : 'member',
        rulesVersion,
        rulesAcceptedAt: this.clock.now(),
      });
      await this.invites.spend(tx, invite, member.id);
      await this.waitlist.markJoined(tx, entries, member);
      return this.sessions.open(tx, member);
    });
  }

  async signIn(form, network) {
    const members = await this.members.signingInAs(form.email);
    const member = await this.passwords.verify(form, members, network);
    if (!member) throw signInNeeded('That email and password do not match.');
    if (member.status !== 'active') {
      throw forbidden(
        'Your membership is suspended. You can write to the club about it.',
      );
    }
    return this.sessions.openIfUnchanged(member);
  }
}
