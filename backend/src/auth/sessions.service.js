import { Dependencies, Injectable } from '@nestjs/common';
import { afterCommit, Database, sql } from '../database/database.js';
import { Publisher } from '../events/publisher.js';
import { signInNeeded } from '../faults/refusals.js';
import { Tokens } from '../secrets/tokens.js';
import { Clock } from '../settings/clock.js';

export const SESSION_AUDIENCE = 'session';

/** A token names a session row, so deleting the row ends it everywhere. */
@Injectable()
@Dependencies(Database, Clock, Tokens, Publisher)
export class SessionsService {
  constructor(db, clock, tokens, publisher) {
    this.db = db;
    this.clock = clock;
    this.tokens = tokens;
    this.publisher = publisher;
  }

  async open(tx, user) {
    const { id } = await tx.session.create({
      data: { userId: user.id, createdAt: this.clock.now() },
    });
    return { token: this.tokens.sign(SESSION_AUDIENCE, id), user };
  }

  async memberOf(sessionId) {
    const [member] = await this.db.readDirect(sql`
      SELECT u.*, s.id AS "sessionId"
      FROM sessions s JOIN users u ON u.id = s."userId"
      WHERE s.id = ${sessionId}::uuid AND u.status = 'active'`);
    return member;
  }

  memberWithToken(token) {
    const sessionId = this.tokens.subjectOf(SESSION_AUDIENCE, token);
    return sessionId && this.memberOf(sessionId);
  }

  async stillOpen(sessionIds) {
    const open = await this.db.$queryRaw`
      SELECT id FROM sessions WHERE id = ANY(${sessionIds}::uuid[])`;
    return new Set(open.map(({ id }) => id));
  }

  async end({ sessionId }) {
    await this.db.session.deleteMany({ where: { id: sessionId } });
    this.publisher.disconnect(sessionId);
  }

  /** Ends all of a member's sessions, and her reset link. */
  async endAll(tx, userId) {
    await tx.session.deleteMany({ where: { userId } });
    await tx.passwordReset.deleteMany({ where: { userId } });
    afterCommit(tx, () => this.publisher.disconnect(userId));
  }

  /** Opens a session unless the account changed while her password was checked. */
  openIfUnchanged({ id, passwordHash }) {
    return this.db.atomically(async (tx) => {
      const [user] = await tx.$queryRaw`
        SELECT * FROM users WHERE id = ${id}::uuid AND status = 'active'
          AND "passwordHash" = ${passwordHash} FOR SHARE`;
      if (!user) throw signInNeeded();
      return this.open(tx, user);
    });
  }
}
