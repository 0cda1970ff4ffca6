import { Dependencies, Injectable } from '@nestjs/common';
import { v7 as newId } from 'uuid';
import { NEWEST_FIRST, readPage } from '../contract/paging.js';
import { Database } from '../database/database.js';
import { conflict } from '../faults/refusals.js';
import { Clock } from '../settings/clock.js';

@Injectable()
@Dependencies(Database, Clock)
export class CreditsService {
  constructor(db, clock) {
    this.db = db;
    this.clock = clock;
  }

  /** The only way a balance changes: with its ledger entry, and never below zero. */
  async post(
    tx,
    { userId, amountCents, kind, rentalId = null, payoutId = null },
  ) {
    if (amountCents === 0) return;
    const count = await tx.$executeRaw`
      WITH changed AS (
        UPDATE users SET "creditCents" = "creditCents" + ${amountCents}
        WHERE id = ${userId}::uuid AND "creditCents" + ${amountCents} >= 0 RETURNING id)
      INSERT INTO credit_entries (id, "userId", "amountCents", kind, "rentalId", "payoutId", "createdAt")
      SELECT ${newId()}::uuid, id, ${amountCents}, ${kind}, ${rentalId}::uuid,
        ${payoutId}::uuid, ${this.clock.now()}::timestamptz
      FROM changed`;
    if (count === 0)
      throw conflict(
        'Your credit balance has changed. Check it and try again.',
      );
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
