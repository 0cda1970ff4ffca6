import { Inject, Injectable } from '@nestjs/common';
import { givenIn } from '../ground/contract/read-input.js';
import { isDuplicate } from '../ground/database/database-errors.js';
import { afterCommit, sql } from '../ground/database/database.js';
import { Publisher } from '../ground/publisher.js';
import { conflict } from '../ground/faults/refusals.js';
import { InvitesService } from '../invites/invites.service.js';
import { DeparturesService } from './departures.service.js';
import { correctedColumnsOf } from './entry-columns.js';

/** Changes to entries that applicants, admins and accounts share. */
@Injectable()
export class WaitlistService {
  @Inject(Publisher) publisher;
  @Inject(InvitesService) invites;
  @Inject(DeparturesService) departures;
  #followers = [];

  /** The caller holds the entry's lock. Her place stays. */
  correct(tx, entry, changes) {
    return tx.waitlistEntry
      .update({
        where: { id: entry.id },
        data: correctedColumnsOf(entry, givenIn(changes)),
      })
      .catch((error) => {
        throw isDuplicate(error)
          ? conflict('That email is already on the waitlist.', 'email')
          : error;
      });
  }

  expireCodesOf(tx, entries) {
    return this.invites.expireCodes(
      tx,
      entries.map(({ inviteId }) => inviteId).filter(Boolean),
    );
  }

  /** Lets a feature above erase its own rows about them, in the same transaction. */
  whenRemoved(follow) {
    this.#followers.push(follow);
  }

  /** Erases the entries that meet a condition, and ends their unused codes. */
  async remove(tx, condition) {
    const removed =
      await tx.rows`DELETE FROM waitlist_entries WHERE ${condition} RETURNING *`;
    await this.expireCodesOf(tx, removed);
    for (const follow of this.#followers) await follow(tx, removed);
    afterCommit(tx, this.publisher.nudgeAdmins);
    return removed;
  }

  async erase(tx, { id, email }) {
    const removed = await this.remove(
      tx,
      sql`email = ${email} OR "memberId" = ${id}::uuid`,
    );
    await this.departures.record(tx, [{ email }, ...removed]);
  }

  /** The entries that a sign-up answers: the one with her email, and the one with her code. */
  lockEntriesOf(tx, email, inviteId) {
    return tx.rows`
      SELECT id, "inviteId" FROM waitlist_entries
      WHERE email = ${email} OR "inviteId" = ${inviteId}::uuid
      ORDER BY id FOR NO KEY UPDATE`;
  }

  /** Takes entries out of the queue, and ends their unused codes. */
  async markJoined(tx, entries, member) {
    if (entries.length === 0) return;
    await tx.waitlistEntry.updateMany({
      where: { id: { in: entries.map(({ id }) => id) } },
      data: { stage: 'joined', memberId: member.id },
    });
    await this.expireCodesOf(tx, entries);
    afterCommit(tx, this.publisher.nudgeAdmins);
  }
}
