import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { conflict, invalid } from '../faults/refusals.js';
import { RateLimits } from '../limits/rate-limits.js';
import { MembersService } from '../members/members.service.js';
import { hashToken, newSecretToken } from '../secrets/secret-tokens.js';
import { after, Clock, HOUR_MS } from '../settings/clock.js';
import { Settings } from '../settings/settings.js';
import { Writes } from '../writes/writes.js';
import { hashPassword, passwordMatches } from './password-hash.js';
import { SessionsService } from './sessions.service.js';

const staleLink = () =>
  invalid(
    'resetToken',
    'This reset link is no longer valid. Ask for a new one.',
  );

@Injectable()
@Dependencies(
  Database,
  Clock,
  Settings,
  RateLimits,
  MembersService,
  SessionsService,
  Writes,
)
export class PasswordsService {
  constructor(db, clock, settings, limits, members, sessions, writes) {
    this.db = db;
    this.clock = clock;
    this.settings = settings;
    this.limits = limits;
    this.members = members;
    this.sessions = sessions;
    this.writes = writes;
  }

  /**
   * Compares a password under the sign-in limits. They are read before the hash
   * to refuse cheaply, and after it so that parallel guesses gain nothing.
   */
  async verify({ email, passwordHash }, password, network) {
    const underLimits = (method) =>
      Promise.all([
        this.limits[method](
          'signInsToOneEmail',
          `${network} ${hashToken(email)}`,
        ),
        this.limits[method]('signIns', network),
      ]);
    await underLimits('refuseIfSpent');
    const matches = await passwordMatches(password, passwordHash);
    await underLimits(matches ? 'refuseIfSpent' : 'count');
    return matches;
  }

  async confirm(member, password, network) {
    if (!(await this.verify(member, password, network))) {
      throw invalid('currentPassword', 'That is not your current password.');
    }
  }

  async #replace(userId, password, authorise) {
    const passwordHash = await hashPassword(password);
    const user = await this.writes.by({ id: userId }, async (tx) => {
      await authorise(tx, await this.members.lock(tx, userId));
      await this.sessions.endAll(tx, userId);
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

  async reset({ resetToken, password }, network) {
    const where = {
      tokenHash: hashToken(resetToken),
      expiresAt: { gt: this.clock.now() },
    };
    const found = await this.db.passwordReset.findUnique({ where });
    const { userId } = await this.limits.judgeGuess(network, found, staleLink);
    return this.#replace(userId, password, async (tx) => {
      const { count } = await tx.passwordReset.deleteMany({ where });
      if (count === 0) throw staleLink();
    });
  }

  /** A member has one link at a time: a new one replaces the last. */
  createResetLink(admin, userId) {
    const token = newSecretToken();
    const expiresAt = after(this.clock.now(), HOUR_MS);
    const reset = { tokenHash: hashToken(token), expiresAt };
    return this.writes.by(admin, async (tx) => {
      const { status } = await this.members.lock(tx, userId);
      if (status !== 'active') throw conflict('Restore her membership first.');
      await tx.passwordReset.upsert({
        where: { userId },
        create: { userId, ...reset },
        update: reset,
      });
      return { link: this.settings.appLink(`reset/${token}`), expiresAt };
    });
  }
}
