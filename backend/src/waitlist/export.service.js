import { Inject, Injectable } from '@nestjs/common';
import { sendCsv } from '../ground/contract/csv.js';
import { Database } from '../ground/database/database.js';
import { invalid } from '../ground/faults/refusals.js';
import { dayInWords } from '../ground/time/days.js';
import { displayCode } from '../invites/invite-code.js';
import { QueueService } from './queue.service.js';
import { HOLDING_A_CODE } from './stages.js';

const BATCH = 1000;
const COLUMNS = [
  'name',
  'email',
  'handle',
  'stage',
  'code',
  'link',
  'expiresAt',
  'about',
  'lastDay',
];

/** A spreadsheet would turn a code such as 2345E678 into a number. */
const asText = (code) =>
  Number.isNaN(Number(code)) ? code : displayCode(code);

@Injectable()
export class ExportService {
  @Inject(Database) db;
  @Inject(QueueService) queue;

  /** Only a code that still works is given. */
  #rowOf(entry) {
    if (!HOLDING_A_CODE.includes(entry.stage)) return entry;
    const { code, link, expiresAt, lastDay } = this.queue.invitationOf(entry);
    return {
      ...entry,
      code: asText(code),
      link,
      expiresAt,
      lastDay: dayInWords(lastDay),
    };
  }

  async *#batches(where) {
    for (let last = 0; ;) {
      const entries = await this.db.waitlistEntry.findMany({
        where: { ...where, arrival: { gt: last } },
        include: { invite: true },
        orderBy: { arrival: 'asc' },
        take: BATCH,
      });
      if (entries.length === 0) return;
      yield entries.map((entry) => this.#rowOf(entry));
      last = entries.at(-1).arrival;
    }
  }

  async send({ ids, q, ...asked }, response) {
    if (!ids && !asked.stage)
      throw invalid('stage', 'Choose a stage or some applicants.');
    const stage = asked.stage ?? 'all';
    const where = {
      ...(await this.queue.whereFor({ stage, q })),
      ...(ids && { id: { in: ids } }),
    };
    await sendCsv(
      response,
      `waitlist-${stage}.csv`,
      COLUMNS,
      this.#batches(where),
    );
  }
}
