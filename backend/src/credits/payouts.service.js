import { Inject, Injectable } from '@nestjs/common';
import {
  countForBadge,
  mapPage,
  NEWEST_FIRST,
  OLDEST_FIRST,
  readPage,
} from '../ground/contract/paging.js';
import { afterCommit, Database } from '../ground/database/database.js';
import { Publisher } from '../ground/publisher.js';
import { conflict, invalid, notFound } from '../ground/faults/refusals.js';
import { PERSON_COLUMNS } from '../members/dto/member.dto.js';
import { MembersService } from '../members/members.service.js';
import { PAYMENT_PROVIDER } from '../payments/payment-provider.js';
import { requireWholeUnits } from '../rules/money.js';
import { Clock } from '../ground/time/clock.js';
import { Settings } from '../ground/settings.js';
import { Writes } from '../ground/writes/writes.js';
import { CreditsService } from './credits.service.js';

const include = { member: PERSON_COLUMNS };

@Injectable()
export class PayoutsService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(CreditsService) credits;
  @Inject(MembersService) members;
  @Inject(Writes) writes;
  @Inject(Settings) settings;
  @Inject(Publisher) publisher;
  @Inject(PAYMENT_PROVIDER) provider;

  request(member, { amountCents, payoutEmail }) {
    requireWholeUnits({ amountCents }, this.settings);
    const userId = member.id;
    const pending = { userId, amountCents, payoutEmail, status: 'pending' };
    return this.writes.by(member, async (tx) => {
      const { creditCents } = await this.members.lock(tx, userId);
      // A second device, or a program that sends no key.
      if (await tx.payout.count({ where: pending })) {
        throw conflict(
          'A cash-out of that amount to that email is already pending.',
        );
      }
      if (amountCents > creditCents)
        throw invalid(
          'amountCents',
          'Amount cannot be more than your balance.',
        );
      const payout = await tx.payout.create({
        data: { ...pending, createdAt: this.clock.now() },
        include,
      });
      await this.credits.post(tx, {
        userId,
        kind: 'cashout',
        amountCents: -amountCents,
        payoutId: payout.id,
      });
      await this.members.rememberPayoutEmail(tx, userId, payoutEmail);
      this.#announce(tx, payout);
      return payout;
    });
  }

  #announce(tx, { userId }) {
    afterCommit(tx, () => this.publisher.tell([userId], 'account:update'));
    afterCommit(tx, this.publisher.nudgeAdmins);
  }

  listOwn(member, page) {
    return readPage(this.db.payout, page, {
      where: { userId: member.id },
      include,
      order: NEWEST_FIRST,
    });
  }

  async listAll(admin, page) {
    const status = page.status ?? 'pending';
    const payouts = await readPage(this.db.payout, page, {
      where: { status },
      include,
      order: status === 'pending' ? OLDEST_FIRST : NEWEST_FIRST,
    });
    const [totals] = await this.db.rows`
      SELECT (SELECT coalesce(sum("amountCents"), 0) FROM payouts WHERE status = 'pending')::float8 AS "pendingCents",
        (SELECT sum("creditCents") FROM users WHERE status <> 'deleted')::float8 AS "owedCents"`;
    const isHers = ({ userId }) => userId === admin.id;
    const standsAside =
      payouts.items.some(isHers) &&
      (await this.members.hasOtherAdmin(this.db, admin));
    return {
      ...mapPage(payouts, (payout) => ({
        ...payout,
        maySettle: status === 'pending' && !(standsAside && isHers(payout)),
      })),
      ...totals,
      isPaymentSimulated: this.provider.isSimulated,
    };
  }

  countPending() {
    return countForBadge(this.db.payout, { status: 'pending' });
  }

  settle(admin, id, outcome) {
    return this.writes.by(admin, async (tx) => {
      const { count } = await tx.payout.updateMany({
        where: { id, status: 'pending' },
        data: { ...outcome, decidedBy: admin.id },
      });
      const payout = await tx.payout.findUnique({ where: { id }, include });
      if (!payout) throw notFound('payout');
      if (payout.userId === admin.id)
        await this.members.refuseOwnCase(tx, admin);
      this.#announce(tx, payout);
      if (count === 0)
        throw conflict(`This payout is already marked ${payout.status}.`);
      if (payout.status === 'failed') {
        const { userId, amountCents } = payout;
        await this.credits.post(tx, {
          userId,
          kind: 'reversal',
          amountCents,
          payoutId: id,
        });
      }
      return payout;
    });
  }

  async erase(tx, { id: userId }) {
    if (await tx.payout.count({ where: { userId, status: 'pending' } })) {
      throw conflict(
        'You have a pending cash-out. Wait until it has been paid.',
      );
    }
    await tx.payout.updateMany({
      where: { userId },
      data: { payoutEmail: null, failureReason: null },
    });
  }
}
