import { Inject, Injectable } from '@nestjs/common';
import { afterCommit, Database } from '../ground/database/database.js';
import { conflict, invalid, notFound } from '../ground/faults/refusals.js';
import { Publisher } from '../ground/publisher.js';
import { RateLimits } from '../ground/limits/rate-limits.js';
import { MembersService } from '../members/members.service.js';
import { refuseIfSenior } from '../members/powers.js';
import { hashToken, newSecretToken } from '../ground/secrets/secret-tokens.js';
import { after, Clock, DAY_MS } from '../ground/time/clock.js';
import { Settings } from '../ground/settings.js';
import { Writes } from '../ground/writes/writes.js';
import { WaitlistService } from '../waitlist/waitlist.service.js';
import {
  hashPassword,
  passwordMatches,
  whenACoreIsFree,
} from './password-hash.js';
import { SessionsService } from './sessions.service.js';

const staleLink = () =>
  invalid('resetToken', 'This reset link is no longer valid.');
const lockoutsOf = (email) => `${hashToken(email)} `;

@Injectable()
export class PasswordsService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(Settings) settings;
  @Inject(RateLimits) limits;
  @Inject(MembersService) members;
  @Inject(SessionsService) sessions;
  @Inject(WaitlistService) waitlist;
  @Inject(Writes) writes;
  @Inject(Publisher) publisher;

  /**
   * The first of `members` whose password this is, under the sign-in limits. They are
   * read before the hash to refuse cheaply, and after it so that parallel guesses gain nothing.
   */
  async verify({ email, password }, members, network) {
    const underLimits = (method) =>
      Promise.all([
        this.limits[method]('signInsToOneEmail', lockoutsOf(email) + network),
        this.limits[method]('signIns', network),
      ]);
    await underLimits('refuseIfSpent');
    // An unknown email costs a hash too.
    const hashes =
      members.length > 0
        ? members.map(({ passwordHash }) => passwordHash)
        : [null];
    return whenACoreIsFree(async () => {
      // Those ahead of her in the queue may have spent the limit.
      await underLimits('refuseIfSpent');
      const matches = await Promise.all(
        hashes.map((hash) => passwordMatches(password, hash)),
      );
      const member = members[matches.indexOf(true)];
      await underLimits(member ? 'refuseIfSpent' : 'count');
      return member;
    });
  }

  async confirm(member, password, network) {
    if (
      !(await this.verify({ email: member.email, password }, [member], network))
    ) {
      throw invalid('currentPassword', 'That is not your current password.');
    }
  }

  async changeEmail(member, { email, currentPassword }, network) {
    await this.confirm(member, currentPassword, network);
    return this.writes.by(member, async (tx) => {
      const entries = await this.waitlist.lockEntriesOf(tx, email, null);
      const latest = await this.members.lock(tx, member.id);
      await this.waitlist.markJoined(tx, entries, member);
      // A link may be on its way to the old address.
      await this.sessions.endResetLink(tx, member.id);
      return this.members.setEmail(tx, latest, email);
    });
  }

  async #replace(userId, password, authorise) {
    const passwordHash = await hashPassword(password);
    const user = await this.writes.by({ id: userId }, async (tx) => {
      await authorise(tx, await this.members.lock(tx, userId));
      await this.sessions.endAll(tx, userId, 'password');
      return this.members.setPasswordHash(tx, userId, passwordHash);
    });
    return this.sessions.openIfUnchanged(user);
  }

  async change(member, { currentPassword, password }, network) {
    await this.confirm(member, currentPassword, network);
    return this.#replace(member.id, password, (tx, latest) => {
      if (latest.passwordHash !== member.passwordHash) {
        throw conflict('Your password has just been changed. Sign in again.');
      }
    });
  }

  async #findReset(resetToken) {
    const where = {
      tokenHash: hashToken(resetToken),
      expiresAt: { gt: this.clock.now() },
    };
    const found = await this.db.passwordReset.findUnique({
      where,
      include: { user: true },
    });
    if (!found) throw staleLink();
    return found;
  }

  async checkReset(resetToken) {
    return (await this.#findReset(resetToken)).user;
  }

  async reset({ resetToken, password }) {
    const { userId, tokenHash } = await this.#findReset(resetToken);
    return this.#replace(
      userId,
      password,
      async (tx, { email, sharedEmail }) => {
        const { count } = await tx.passwordReset.deleteMany({
          where: { tokenHash },
        });
        if (count === 0) throw staleLink();
        await this.limits.forgive(
          tx,
          'signInsToOneEmail',
          lockoutsOf(sharedEmail ?? email),
        );
      },
    );
  }

  /** Maps those of the members whose link still works to when it ends. */
  async resetLinkExpiries(userIds) {
    const resets = await this.db.passwordReset.findMany({
      where: { userId: { in: userIds }, expiresAt: { gt: this.clock.now() } },
    });
    return new Map(resets.map(({ userId, expiresAt }) => [userId, expiresAt]));
  }

  async resetLinkStanding(id) {
    const where = { id, status: { not: 'deleted' } };
    if ((await this.db.user.count({ where })) === 0) throw notFound('member');
    return { expiresAt: (await this.resetLinkExpiries([id])).get(id) ?? null };
  }

  /** A member has one link at a time: a new one replaces the last. */
  createResetLink(admin, userId) {
    const token = newSecretToken();
    const expiresAt = after(this.clock.now(), DAY_MS);
    const reset = { tokenHash: hashToken(token), expiresAt };
    return this.writes.by(admin, async (tx) => {
      const member = await this.members.lock(tx, userId);
      refuseIfSenior(member, admin);
      if (member.status !== 'active')
        throw conflict('Restore her membership first.');
      await tx.passwordReset.upsert({
        where: { userId },
        create: { userId, ...reset },
        update: reset,
      });
      afterCommit(tx, this.publisher.nudgeAdmins);
      return { link: this.settings.appLink(`reset/${token}`), expiresAt };
    });
  }
}
