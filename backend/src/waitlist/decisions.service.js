import { Inject, Injectable } from '@nestjs/common';
import { difference, keyBy, partition } from 'es-toolkit/array';
import { afterCommit, sql, takeTurn } from '../ground/database/database.js';
import { Publisher } from '../ground/publisher.js';
import { Refusal } from '../ground/faults/refusals.js';
import { InvitesService } from '../invites/invites.service.js';
import { MembersService } from '../members/members.service.js';
import { Clock } from '../ground/time/clock.js';
import { Writes } from '../ground/writes/writes.js';
import { Stage } from './dto/waitlist.dto.js';
import { QueueService, WITH_CODE_AND_MEMBER } from './queue.service.js';
import { HOLDING_A_CODE } from './stages.js';
import { WaitlistService } from './waitlist.service.js';

const idsOf = (rows) => rows.map(({ id }) => id);

/** Names each one, so that a screen can untick them. */
const gone = (ids) =>
  new Refusal(
    404,
    'Someone in this selection has left the waitlist, so nothing was changed.',
    {
      fields: Object.fromEntries(
        ids.map((id) => [id, 'She is no longer on the waitlist.']),
      ),
    },
  );

/** What an admin does to applicants. */
@Injectable()
export class DecisionsService {
  @Inject(Writes) writes;
  @Inject(Clock) clock;
  @Inject(Publisher) publisher;
  @Inject(InvitesService) invites;
  @Inject(MembersService) members;
  @Inject(QueueService) queue;
  @Inject(WaitlistService) waitlist;

  /** Each says which stage it had `before`, so that a screen can count what changed. */
  async #read(tx, ids, before = []) {
    const entries = await tx.waitlistEntry.findMany({
      where: { id: { in: ids } },
      include: WITH_CODE_AND_MEMBER,
      orderBy: { arrival: 'asc' },
    });
    const earlier = keyBy(before, ({ id }) => id);
    const items = (await this.queue.describe(tx, entries)).map((entry) => ({
      ...entry,
      previousStage: (earlier[entry.id] ?? entry).stage,
    }));
    return { items };
  }

  /** Applies `decide` to the entries that `choose` names. Admins take turns. */
  #decide(admin, choose, decide) {
    return this.writes.by(admin, async (tx) => {
      await takeTurn(tx, 'decisions');
      await this.queue.settleExpiries(tx);
      const ids = Array.isArray(choose) ? choose : await choose(tx);
      const entries = await tx.rows`
        SELECT * FROM waitlist_entries WHERE id = ANY(${ids}::uuid[])
        ORDER BY id FOR NO KEY UPDATE`;
      const missing = difference(ids, idsOf(entries));
      if (missing.length > 0) throw gone(missing);
      await decide(tx, (...stages) =>
        entries.filter(({ stage }) => stages.includes(stage)),
      );
      afterCommit(tx, this.publisher.nudgeAdmins);
      return this.#read(tx, ids, entries);
    });
  }

  #move(tx, entries, data) {
    return tx.waitlistEntry.updateMany({
      where: { id: { in: idsOf(entries) } },
      data,
    });
  }

  async #invite(tx, admin, lacking) {
    const members = await this.members.byEmail(
      tx,
      lacking.map(({ email }) => email),
    );
    const [inAlready, outside] = partition(lacking, ({ email }) =>
      members.has(email),
    );
    for (const entry of inAlready)
      await this.waitlist.markJoined(tx, [entry], members.get(entry.email));
    const invites = await this.invites.issue(
      tx,
      { createdBy: admin.id, origin: 'waitlist' },
      outside.length,
    );
    await tx.rows`
      UPDATE waitlist_entries e
      SET stage = 'toTell', "inviteId" = i.id, "decidedBy" = ${admin.id}::uuid, "decidedAt" = i."createdAt"
      FROM unnest(${idsOf(outside)}::uuid[], ${idsOf(invites)}::uuid[]) AS given (entry, invite)
        JOIN invite_codes i ON i.id = given.invite
      WHERE e.id = given.entry`;
  }

  approve(admin, choose) {
    return this.#decide(admin, choose, (tx, inStages) =>
      this.#invite(tx, admin, inStages('waiting', 'expired', 'rejected')),
    );
  }

  approveNext(admin, take) {
    const next = {
      where: { stage: 'waiting' },
      orderBy: { arrival: 'asc' },
      select: { id: true },
      take,
    };
    return this.approve(admin, async (tx) =>
      idsOf(await tx.waitlistEntry.findMany(next)),
    );
  }

  /** One who has joined stays as she is. */
  reject(admin, ids) {
    return this.#decide(admin, ids, async (tx, inStages) => {
      const entries = inStages('waiting', 'toTell', 'told', 'expired');
      await this.waitlist.expireCodesOf(tx, entries);
      await this.#move(tx, entries, {
        stage: 'rejected',
        decidedBy: admin.id,
        decidedAt: this.clock.now(),
      });
    });
  }

  reopen(admin, ids) {
    return this.#decide(admin, ids, (tx, inStages) =>
      this.#move(tx, inStages('rejected'), {
        stage: 'waiting',
        inviteId: null,
        decidedBy: null,
        decidedAt: null,
      }),
    );
  }

  async correct(admin, id, changes) {
    const { items } = await this.#decide(admin, [id], async (tx, inStages) => {
      const [entry] = inStages(...Stage.values);
      const corrected = await this.waitlist.correct(tx, entry, changes);
      if (
        corrected.email === entry.email ||
        !HOLDING_A_CODE.includes(entry.stage)
      )
        return;
      // Her code may have gone to a stranger at the old address.
      await this.waitlist.expireCodesOf(tx, [entry]);
      await this.#invite(tx, admin, [corrected]);
    });
    return items[0];
  }

  setTold(admin, ids, isTold) {
    return this.#decide(admin, ids, (tx, inStages) =>
      this.#move(tx, inStages('toTell', 'told'), {
        stage: isTold ? 'told' : 'toTell',
      }),
    );
  }

  /** Gives those that were still there. */
  erase(admin, ids) {
    return this.writes.by(admin, async (tx) => {
      const erased = await this.#read(tx, ids);
      await this.waitlist.remove(tx, sql`id = ANY(${ids}::uuid[])`);
      return erased;
    });
  }
}
