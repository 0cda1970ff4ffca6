import { Inject, Injectable } from '@nestjs/common';
import { chunk } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { v7 as newId } from 'uuid';
import { readInput } from '../ground/contract/read-input.js';
import {
  afterCommit,
  Database,
  takeTurn,
} from '../ground/database/database.js';
import { Publisher } from '../ground/publisher.js';
import { Refusal } from '../ground/faults/refusals.js';
import { newSecretToken } from '../ground/secrets/secret-tokens.js';
import { Clock } from '../ground/time/clock.js';
import { Writes } from '../ground/writes/writes.js';
import { readApplicants } from './applicant-lists.js';
import { ApplicationDto } from './dto/waitlist.dto.js';
import { columnsOf } from './entry-columns.js';

const BATCH = 250;
const SAMPLE_SIZE = 5;

/**
 * Adds a list to the queue. One long transaction would shut an embedded club's door,
 * so each batch is final, and importing again finishes an interrupted list.
 */
@Injectable()
export class ImportService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(Writes) writes;
  @Inject(Publisher) publisher;

  /** Checks the rows, and gives each batch to `add`, which says how many were new. */
  async #report(applicants, add) {
    const report = { added: 0, duplicates: 0, invalid: [], sample: [] };
    const seen = new Set();
    for (const batch of chunk(applicants, BATCH)) {
      const entries = [];
      for (const { row, ...fields } of batch) {
        try {
          const entry = columnsOf(readInput(ApplicationDto, fields));
          if (!seen.has(entry.email)) entries.push(entry);
          seen.add(entry.email);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          report.invalid.push({ row, message: error.message });
        }
      }
      report.added += await add(entries);
      report.sample.push(
        ...entries.slice(0, SAMPLE_SIZE - report.sample.length),
      );
    }
    return {
      ...report,
      duplicates: applicants.length - report.invalid.length - report.added,
    };
  }

  preview(bytes) {
    return this.#report(readApplicants(bytes), async (entries) => {
      const where = { email: { in: entries.map(({ email }) => email) } };
      return entries.length - (await this.db.waitlistEntry.count({ where }));
    });
  }

  #add(admin, entries) {
    // No one holds these tickets. An admin can make her a private link.
    const rows = entries.map((entry) => ({
      ...entry,
      id: newId(),
      ticketHash: newSecretToken(),
    }));
    return this.writes.by(omit(admin, ['intent']), async (tx) => {
      await takeTurn(tx, 'waitlist');
      afterCommit(tx, this.publisher.nudgeAdmins);
      const added = await tx.rows`
        INSERT INTO waitlist_entries
          (id, email, name, handle, "profileUrl", about, "ticketHash", "searchText", "isImported", "createdAt")
        SELECT id, email, name, handle, "profileUrl", about, "ticketHash", "searchText", true, ${this.clock.now()}::timestamptz
        FROM json_populate_recordset(NULL::waitlist_entries, ${JSON.stringify(rows)}::text::json)
        ON CONFLICT (email) DO NOTHING RETURNING id`;
      return added.length;
    });
  }

  async import(admin, bytes) {
    const report = await this.#report(readApplicants(bytes), (entries) =>
      this.#add(admin, entries),
    );
    // Only a finished import answers for its Idempotency-Key.
    return this.writes.by(admin, () => report);
  }
}
