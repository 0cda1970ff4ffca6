import { pipeline } from 'node:stream/promises';
import { Inject, Injectable } from '@nestjs/common';
import Papa from 'papaparse';
import { Database } from '../ground/database/database.js';
import { displayCode } from '../invites/invite-code.js';
import { InvitesService } from '../invites/invites.service.js';
import { FORMULA } from './applicant-lists.js';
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
];
/** Without it, Excel reads accents wrongly. */
const BYTE_ORDER_MARK = '\ufeff';

const asLines = (rows) =>
  `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

/** A spreadsheet would turn a code such as 2345E678 into a number. */
const asText = (code) =>
  Number.isNaN(Number(code)) ? code : displayCode(code);

@Injectable()
export class ExportService {
  @Inject(Database) db;
  @Inject(QueueService) queue;
  @Inject(InvitesService) invites;

  #cellsOf({ name, email, handle, stage, invite }) {
    const { code, expiresAt } = invite ?? {};
    const invitation = HOLDING_A_CODE.includes(stage)
      ? [asText(code), this.invites.linkTo(code), expiresAt.toISOString()]
      : ['', '', ''];
    return [name, email, handle, stage, ...invitation];
  }

  async *#lines(stage) {
    yield BYTE_ORDER_MARK + asLines([COLUMNS]);
    for (let last = 0; ;) {
      const entries = await this.db.waitlistEntry.findMany({
        where: { arrival: { gt: last }, ...(stage !== 'all' && { stage }) },
        include: { invite: true },
        orderBy: { arrival: 'asc' },
        take: BATCH,
      });
      if (entries.length === 0) return;
      yield asLines(entries.map((entry) => this.#cellsOf(entry)));
      last = entries.at(-1).arrival;
    }
  }

  /** Streams a stage as CSV. Only a code that still works is given. */
  async send(stage, response) {
    await this.queue.settleExpiries();
    response.attachment(`waitlist-${stage}.csv`);
    await pipeline(this.#lines(stage), response).catch((error) => {
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
    });
  }
}
