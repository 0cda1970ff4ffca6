import { Inject, Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { batchedLookUp } from '../ground/database/batched-look-up.js';
import { afterCommit, Database, sql } from '../ground/database/database.js';
import { Publisher } from '../ground/publisher.js';
import { logFault } from '../ground/faults/log-fault.js';
import { signInNeeded } from '../ground/faults/refusals.js';
import { Tokens } from '../ground/secrets/tokens.js';
import { after, Clock, DAY_MS, HOUR_MS } from '../ground/time/clock.js';
import {
  DeadlineSweep,
  membersPastDeadline,
} from '../rentals/deadline-sweep.js';
import { involving } from '../rentals/step-taking.service.js';

export const SESSION_AUDIENCE = 'session';

const IDLE_DAYS = 90;
/** Use is noted this seldom, so that a read is rarely also a write. */
const NOTED_EVERY_MS = HOUR_MS;

const WHY_ENDED = {
  signOut: 'You have been signed out. Sign in again.',
  password:
    'Your password was changed, so you were signed out. Sign in with the new one.',
  suspension: 'You were signed out because your membership was suspended.',
  deletion: 'Your account has been deleted.',
  idleness: `You were signed out after ${IDLE_DAYS} days away. Sign in again.`,
};

/** A token names a session row, so ending the row ends it everywhere. */
@Injectable()
export class SessionsService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(Tokens) tokens;
  @Inject(Publisher) publisher;
  @Inject(DeadlineSweep) deadlines;

  findMember = batchedLookUp(
    this,
    { id: 'uuid' },
    () => sql`
      SELECT u.id, email, "passwordHash", "displayName", country, role, "adminRank", status, "avatarUrl",
        "invitedBy", "creditCents", "payoutEmail", u."createdAt", s.id AS "sessionId", "endedBy", "lastUsedAt",
        u.id = ANY(${membersPastDeadline(this.clock.now())}) AS "hasDeadlinePassed"
      FROM sessions s JOIN users u ON u.id = s."userId" WHERE s.id = asked.id`,
  );

  async open(tx, user) {
    const now = this.clock.now();
    const { id } = await tx.session.create({
      data: { userId: user.id, createdAt: now, lastUsedAt: now },
    });
    return { token: this.tokens.sign(SESSION_AUDIENCE, id), user };
  }

  /** The session's member with her deadlines settled, or a refusal that says why it has ended. */
  async memberOf(sessionId) {
    const member = await this.findMember({ id: sessionId });
    if (!member) throw signInNeeded(WHY_ENDED.signOut);
    if (member.endedBy) throw signInNeeded(WHY_ENDED[member.endedBy]);
    if (member.status !== 'active') throw signInNeeded();
    const now = this.clock.now();
    const idleMs = now - member.lastUsedAt;
    if (idleMs >= IDLE_DAYS * DAY_MS) throw signInNeeded(WHY_ENDED.idleness);
    if (idleMs >= NOTED_EVERY_MS) {
      await this.db.session.updateMany({
        where: { id: sessionId },
        data: { lastUsedAt: now },
      });
    }
    if (!member.hasDeadlinePassed) return member;
    await this.deadlines.settle(involving(member.id));
    // Her balance may have changed.
    return this.findMember({ id: sessionId });
  }

  memberWithToken(token) {
    const sessionId = this.tokens.subjectOf(SESSION_AUDIENCE, token);
    if (!sessionId) throw signInNeeded();
    return this.memberOf(sessionId);
  }

  #daysAgo(days) {
    return after(this.clock.now(), -days * DAY_MS);
  }

  async stillOpen(sessionIds) {
    const open = await this.db.rows`
      SELECT id FROM sessions WHERE id = ANY(${sessionIds}::uuid[])
        AND "endedBy" IS NULL AND "lastUsedAt" > ${this.#daysAgo(IDLE_DAYS)}`;
    return new Set(open.map(({ id }) => id));
  }

  async end({ sessionId }) {
    await this.db.session.deleteMany({ where: { id: sessionId } });
    this.publisher.disconnect(sessionId);
  }

  endResetLink(tx, userId) {
    return tx.passwordReset.deleteMany({ where: { userId } });
  }

  /** Ends all of a member's sessions, and her reset link. */
  async endAll(tx, userId, endedBy) {
    await tx.session.updateMany({
      where: { userId, endedBy: null },
      data: { endedBy },
    });
    await this.endResetLink(tx, userId);
    afterCommit(tx, () => this.publisher.disconnect(userId));
  }

  /** Opens a session unless the account changed while her password was checked. */
  openIfUnchanged({ id, passwordHash }) {
    return this.db.atomically(async (tx) => {
      const [user] = await tx.rows`
        SELECT * FROM users WHERE id = ${id}::uuid AND status = 'active'
          AND "passwordHash" = ${passwordHash} FOR SHARE`;
      if (!user) throw signInNeeded();
      return this.open(tx, user);
    });
  }

  @Interval(HOUR_MS)
  async forgetOldSessions() {
    await this.db.session
      .deleteMany({
        where: { lastUsedAt: { lt: this.#daysAgo(4 * IDLE_DAYS) } },
      })
      .catch((error) => logFault(error, 'Forgetting old sessions'));
  }
}
