import { setTimeout as sleep } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { chunk } from 'es-toolkit/array';
import { v7 as newId } from 'uuid';
import { readInput } from '../ground/contract/read-input.js';
import {
  afterCommit,
  Database,
  sql,
  takeTurn,
} from '../ground/database/database.js';
import { Publisher } from '../ground/publisher.js';
import { logFault } from '../ground/faults/log-fault.js';
import { conflict, Refusal } from '../ground/faults/refusals.js';
import { newSecretToken } from '../ground/secrets/secret-tokens.js';
import { after, Clock, MINUTE_MS } from '../ground/time/clock.js';
import { Writes } from '../ground/writes/writes.js';
import { readApplicants } from './applicant-lists.js';
import { ApplicationDto } from './dto/waitlist.dto.js';
import { columnsOf } from './entry-columns.js';
import { WaitlistService } from './waitlist.service.js';

const BATCH = 250;
const SAMPLE_SIZE = 5;
const ABANDONED_MS = MINUTE_MS;

/**
 * Adds a list to the queue. The embedded database has one connection, so one long
 * transaction would shut the door. It goes in by batches instead, and an import
 * that does not finish is taken out again.
 */
@Injectable()
@Dependencies(Database, Clock, Writes, Publisher, WaitlistService)
export class ImportService {
  constructor(db, clock, writes, publisher, waitlist) {
    this.db = db;
    this.clock = clock;
    this.writes = writes;
    this.publisher = publisher;
    this.waitlist = waitlist;
  }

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
      const known = await this.db.$executeRaw`
        SELECT FROM waitlist_entries WHERE email = ANY(${entries.map(({ email }) => email)}::text[])`;
      return entries.length - known;
    });
  }

  /** Imports take turns, or one could count as duplicates what another then takes out. */
  async #begin() {
    const id = newId();
    for (let waited = 0; waited < ABANDONED_MS; waited += 200) {
      const data = { id, touchedAt: this.clock.now() };
      const { count } = await this.db.waitlistImport.createMany({
        data,
        skipDuplicates: true,
      });
      if (count > 0) return id;
      await sleep(200);
    }
    throw conflict('Another import is under way. Try again in a minute.');
  }

  async #touch(tx, id) {
    const { count } = await tx.waitlistImport.updateMany({
      where: { id },
      data: { touchedAt: this.clock.now() },
    });
    if (count === 0)
      throw conflict(
        'The import was interrupted, and no one was added. Try again.',
      );
  }

  #add(importId, entries) {
    // No one holds these tickets. An admin can make her a private link.
    const rows = entries.map((entry) => ({
      ...entry,
      id: newId(),
      ticketHash: newSecretToken(),
    }));
    return this.db.atomically(async (tx) => {
      await this.#touch(tx, importId);
      await takeTurn(tx, 'waitlist');
      return tx.$executeRaw`
        INSERT INTO waitlist_entries
          (id, email, name, handle, "profileUrl", about, "ticketHash", "searchText", "importId", "createdAt")
        SELECT id, email, name, handle, "profileUrl", about, "ticketHash", "searchText",
          ${importId}::uuid, ${this.clock.now()}::timestamptz
        FROM json_populate_recordset(NULL::waitlist_entries, ${JSON.stringify(rows)}::text::json)
        ON CONFLICT (email) DO NOTHING`;
    });
  }

  async import(admin, bytes) {
    const applicants = readApplicants(bytes);
    const id = await this.#begin();
    try {
      const report = await this.#report(applicants, (entries) =>
        this.#add(id, entries),
      );
      return await this.writes.by(admin, async (tx) => {
        await this.#touch(tx, id);
        await tx.waitlistImport.delete({ where: { id } });
        afterCommit(tx, this.publisher.nudgeAdmins);
        return report;
      });
    } catch (error) {
      await this.#undo(sql`id = ${id}::uuid`);
      throw error;
    }
  }

  /** A failure leaves the import's row, so that it is tried again. */
  async #undo(condition) {
    await this.db
      .atomically(async (tx) => {
        const [unfinished] =
          await tx.$queryRaw`DELETE FROM waitlist_imports WHERE ${condition} RETURNING id`;
        if (unfinished)
          await this.waitlist.remove(
            tx,
            sql`"importId" = ${unfinished.id}::uuid AND stage = 'waiting'`,
          );
      })
      .catch((error) => logFault(error, 'Undoing an import'));
  }

  /** If another process is in fact still at it, its import fails whole. */
  onApplicationBootstrap() {
    return this.#undo(sql`true`);
  }

  @Interval(MINUTE_MS)
  undoAbandoned() {
    return this.#undo(
      sql`"touchedAt" < ${after(this.clock.now(), -ABANDONED_MS)}`,
    );
  }
}
