import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { NEWEST_FIRST, readPage } from '../common/paging.js';
import { conflict } from '../common/refusals.js';
import { Database } from '../database/database.js';

@Injectable()
@Dependencies(Database, Clock)
export class CreditsService {
  constructor(db, clock) {
    this.db = db;
    this.clock = clock;
  }

  /** The only way a balance changes: with its ledger entry, and never below zero. */
  async post(tx, entry) {
    const { userId, amountCents } = entry;
    if (amountCents === 0) return;
    const { count } = await tx.user.updateMany({
      where: { id: userId, creditCents: { gte: -amountCents } },
      data: { creditCents: { increment: amountCents } },
    });
    if (count === 0)
      throw conflict(
        'Your credit balance has changed. Check it and try again.',
      );
    await tx.creditEntry.createMany({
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
