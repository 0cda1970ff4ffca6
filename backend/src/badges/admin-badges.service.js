import { Inject, Injectable } from '@nestjs/common';
import { sum } from 'es-toolkit/math';
import { ClaimsService } from '../claims/claims.service.js';
import { ConversationsService } from '../conversations/conversations.service.js';
import { PayoutsService } from '../credits/payouts.service.js';
import { EnquiriesService } from '../enquiries/enquiries.service.js';
import { countForBadge } from '../ground/contract/paging.js';
import { afterCommit, Database } from '../ground/database/database.js';
import { Publisher } from '../ground/publisher.js';
import { Clock } from '../ground/time/clock.js';
import { Writes } from '../ground/writes/writes.js';
import { OversightService } from '../rentals/oversight.service.js';
import { ReportsService } from '../reports/reports.service.js';
import { QueueService } from '../waitlist/queue.service.js';

const NEVER = new Date(0);

@Injectable()
export class AdminBadgesService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(Publisher) publisher;
  @Inject(Writes) writes;
  @Inject(ConversationsService) conversations;
  @Inject(QueueService) queue;
  @Inject(EnquiriesService) enquiries;
  @Inject(OversightService) oversight;
  @Inject(ClaimsService) claims;
  @Inject(ReportsService) reports;
  @Inject(PayoutsService) payouts;

  async count(admin) {
    const care = {
      rentals: await this.oversight.countNeedingAttention(),
      claims: await this.claims.countOpen(),
      support: await this.conversations.countWaitingSupport(admin),
      reports: await this.reports.countOpen(),
      payouts: await this.payouts.countPending(),
    };
    const urgentEnquiries = await this.enquiries.countUrgent();
    const unseen = await this.#countUnseen(admin);
    return {
      admin: {
        waiting: (await this.queue.counts()).waiting,
        enquiries: await this.enquiries.countOpen(),
        ...care,
      },
      attention: {
        total: sum(Object.values({ ...care, ...unseen, urgentEnquiries })),
        urgentEnquiries,
        unseen,
      },
    };
  }

  async #countUnseen({ id: userId }) {
    const seen = await this.db.seenList.findMany({ where: { userId } });
    const lastSaw = (wanted) =>
      seen.find(({ list }) => list === wanted)?.seenAt ?? NEVER;
    return {
      // An import is the club's own doing, and no news.
      waitlist: await countForBadge(this.db.waitlistEntry, {
        stage: 'waiting',
        isImported: false,
        createdAt: { gt: lastSaw('waitlist') },
      }),
      enquiries: await this.enquiries.countFromStrangers(lastSaw('enquiries')),
    };
  }

  markSeen(admin, list) {
    const hers = { userId: admin.id, list };
    const seenAt = this.clock.now();
    return this.writes.by(admin, async (tx) => {
      await tx.seenList.upsert({
        where: { userId_list: hers },
        create: { ...hers, seenAt },
        update: { seenAt },
      });
      afterCommit(tx, () => this.publisher.tell([admin.id], 'account:update'));
    });
  }
}
