import { Inject, Injectable } from '@nestjs/common';
import { v7 as newId } from 'uuid';
import { together } from '../ground/database/transaction.js';
import { insertInto } from '../ground/database/row-sql.js';
import { minBy } from 'es-toolkit/array';
import { Database, sql } from '../ground/database/database.js';
import { conflict, invalid } from '../ground/faults/refusals.js';
import { requireVisible } from '../listings/listings.service.js';
import { MembersService } from '../members/members.service.js';
import { PAYMENT_PROVIDER } from '../payments/payment-provider.js';
import { dueAtFor } from '../rentals/transition-table.js';
import { lastDayOf } from '../rules/dates.js';
import { priceLines } from '../rules/money.js';
import { Clock } from '../ground/time/clock.js';
import { dayToColumn } from '../ground/time/days.js';
import { Settings } from '../ground/settings.js';
import { Writes } from '../ground/writes/writes.js';
import {
  lineWithPiece,
  objectionTo,
  pieceFor,
  reviewed,
  termsOf,
} from './bag-rules.js';

const MOST_LINES = 20;

const countFor = ({ id }) =>
  sql`SELECT count(*) FROM bag_lines WHERE "userId" = ${id}::uuid AND notice IS NULL`;

@Injectable()
export class BagService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(MembersService) members;
  @Inject(PAYMENT_PROVIDER) provider;
  @Inject(Writes) writes;
  @Inject(Settings) settings;

  add(member, { listingId, periodDays, startDate, delivery }) {
    const span = { from: startDate, to: lastDayOf(startDate, periodDays) };
    return this.writes.by(member, async (tx) => {
      const [, [piece]] = await together(
        this.members.lock(tx, member.id),
        tx.rows`
        SELECT l.status, ${pieceFor(member.id, span, this.clock.moment())}, (${countFor(member)}) AS "lineCount"
        FROM listings l WHERE l.id = ${listingId}::uuid`,
      );
      requireVisible(member, piece);
      if (piece.lenderId === member.id)
        throw invalid('listingId', 'You cannot rent your own piece.');
      const objection = objectionTo(
        { span, delivery },
        piece,
        this.clock.today(),
      );
      if (objection) throw objection;
      if (piece.lineCount >= MOST_LINES) {
        throw conflict(
          `A bag holds ${MOST_LINES} pieces. Check out or remove one first.`,
        );
      }
      const line = {
        id: newId(),
        userId: member.id,
        listingId,
        periodDays,
        delivery,
        startDate: dayToColumn(span.from),
        endDate: dayToColumn(span.to),
      };
      tx.send`${insertInto('bag_lines', line)}`;
      return priceLines([termsOf(line, piece)], 0, this.settings.unitCents)
        .lines[0];
    });
  }

  async count(member) {
    const [{ count }] = await this.db.rows`${countFor(member)}`;
    return count;
  }

  async remove(member, id) {
    await this.writes.by(member, (tx) =>
      tx.bagLine.deleteMany({ where: { id, userId: member.id } }),
    );
  }

  async read(member, creditsCents) {
    const stored = await this.db.rows`
      SELECT ${lineWithPiece(member, this.clock.moment())} FROM bag_lines b
      WHERE b."userId" = ${member.id}::uuid ORDER BY b.id`;
    const lines = stored.map((line) => reviewed(line, this.clock.today()));
    const dropped = lines.filter(
      ({ notice }, n) => notice !== stored[n].notice,
    );
    for (const { id, notice } of dropped) {
      await this.db.bagLine.updateMany({ where: { id }, data: { notice } });
    }
    const kept = lines.filter(({ notice }) => !notice);
    return {
      ...priceLines(
        kept,
        Math.min(creditsCents ?? 0, member.creditCents),
        this.settings.unitCents,
      ),
      balanceCents: member.creditCents,
      notices: lines.filter(({ notice }) => notice),
      dropped,
      isPaymentSimulated: this.provider.isSimulated,
    };
  }

  async show(member, creditsCents) {
    const bag = await this.read(member, creditsCents);
    const soonest = minBy(bag.lines, ({ startDate }) => startDate.getTime());
    const ships = bag.lines.some(({ delivery }) => delivery === 'shipping');
    return {
      ...bag,
      lastAddress: ships ? await this.#lastAddressOf(member) : null,
      answerBy: soonest
        ? dueAtFor({ ...soonest, status: 'requested' }, this.clock)
        : null,
    };
  }

  async #lastAddressOf({ id }) {
    const [rental] = await this.db.rows`
      SELECT address FROM rentals WHERE "borrowerId" = ${id}::uuid AND address IS NOT NULL
      ORDER BY id DESC LIMIT 1`;
    return rental?.address ?? null;
  }

  /** Removes these lines and her old notices, and gives them on today's terms. */
  async takeOut(tx, member, lineIds) {
    const removed = await tx.rows`
      DELETE FROM bag_lines b WHERE b."userId" = ${member.id}::uuid
        AND (b.id = ANY(${lineIds}::uuid[]) OR b.notice IS NOT NULL)
      RETURNING ${lineWithPiece(member, this.clock.moment())}`;
    return removed.map((line) => reviewed(line, this.clock.today()));
  }

  erase(tx, { id }) {
    return tx.bagLine.deleteMany({ where: { userId: id } });
  }
}
