import { Inject, Injectable } from '@nestjs/common';
import { NEWEST_FIRST, readPage } from '../ground/contract/paging.js';
import { Database } from '../ground/database/database.js';
import { conflict } from '../ground/faults/refusals.js';
import { MembersService } from '../members/members.service.js';
import { Clock } from '../ground/time/clock.js';

@Injectable()
export class CreditsService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(MembersService) members;

  /** The only way a balance changes: with its ledger entry, and never below zero. */
  async post(tx, entry) {
    const { userId, amountCents } = entry;
    if (amountCents === 0) return;
    if (!(await this.members.addToBalance(tx, userId, amountCents))) {
      throw conflict(
        'Your credit balance has changed. Check it and try again.',
      );
    }
    await tx.creditEntry.create({
      data: { ...entry, createdAt: this.clock.now() },
    });
  }

  async ledger(member, page) {
    const entries = await readPage(this.db.creditEntry, page, {
      where: { userId: member.id },
      include: { rental: { select: { title: true } } },
      order: NEWEST_FIRST,
    });
    return { ...entries, balanceCents: member.creditCents };
  }
}
