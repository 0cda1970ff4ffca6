import { Dependencies, Injectable } from '@nestjs/common';
import { searchTextOf } from '../contract/text.js';
import { afterCommit, Database, takeTurn } from '../database/database.js';
import { Publisher } from '../events/publisher.js';
import { invalid } from '../faults/refusals.js';
import { inviteStatus } from '../invites/invite-code.js';
import { RateLimits } from '../limits/rate-limits.js';
import { hashToken, newSecretToken } from '../secrets/secret-tokens.js';
import { Clock } from '../settings/clock.js';
import { Writes } from '../writes/writes.js';

const unknownTicket = () =>
  invalid('ticket', "We couldn't find your place on the waitlist.");

/** The waitlist as an applicant meets it. */
@Injectable()
@Dependencies(Database, Clock, RateLimits, Publisher, Writes)
export class WaitlistService {
  constructor(db, clock, limits, publisher, writes) {
    this.db = db;
    this.clock = clock;
    this.limits = limits;
    this.publisher = publisher;
    this.writes = writes;
  }

  async join(applicant, { email, name, handle }) {
    await this.limits.count('waitlistJoins', applicant.network);
    const ticket = newSecretToken();
    return this.writes.by(applicant, async (tx) => {
      // So that two at once are never told the same place.
      await takeTurn(tx, 'waitlist');
      const isNew = !(await tx.waitlistEntry.findUnique({ where: { email } }));
      if (isNew) {
        await tx.waitlistEntry.create({
          data: {
            email,
            name,
            handle,
            ticketHash: hashToken(ticket),
            searchText: searchTextOf(
              name,
              email,
              handle && `@${handle} ${handle}`,
            ),
            createdAt: this.clock.now(),
          },
        });
        afterCommit(tx, this.publisher.nudgeAdmins);
      }
      const [{ position }] = await tx.$queryRaw`
        SELECT waitlist_position(arrival) AS position
        FROM waitlist_entries WHERE email = ${email}`;
      return { position, ticket: isNew ? ticket : undefined };
    });
  }

  async standing(ticket, network) {
    const [found] = await this.db.$queryRaw`
      SELECT e.status, waitlist_position(e.arrival) AS position,
        i.code, i."usedBy", i.revoked, i."expiresAt"
      FROM waitlist_entries e LEFT JOIN invite_codes i ON i.id = e."inviteId"
      WHERE e."ticketHash" = ${hashToken(ticket)}`;
    const entry = await this.limits.judgeGuess(network, found, unknownTicket);
    const { status, position, code } = entry;
    if (status === 'waiting') return { status, position };
    if (status === 'rejected' || !code) return { status };
    const codeStatus = inviteStatus(entry, this.clock.now());
    return {
      status,
      codeStatus,
      code: codeStatus === 'active' ? code : undefined,
    };
  }

  erase(tx, { id, email }) {
    return tx.waitlistEntry.deleteMany({
      where: { OR: [{ email }, { invite: { usedBy: id } }] },
    });
  }

  /** Takes a new member out of the queue, whoever's code she came in with. */
  markJoined(tx, email) {
    return tx.waitlistEntry.updateMany({
      where: { email },
      data: { status: 'invited' },
    });
  }
}
