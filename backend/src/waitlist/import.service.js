import { Inject, Injectable } from '@nestjs/common';
import { chunk, uniqBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { v7 as newId } from 'uuid';
import {
  afterCommit,
  Database,
  empty,
  raw,
  sql,
  takeTurn,
} from '../ground/database/database.js';
import { Publisher } from '../ground/publisher.js';
import { newSecretToken } from '../ground/secrets/secret-tokens.js';
import { Clock } from '../ground/time/clock.js';
import { Writes } from '../ground/writes/writes.js';
import { applicantIn, readList, requireSettled } from './applicant-lists.js';
import { DeparturesService } from './departures.service.js';
import { checkApplicant, cutTo, filledIn } from './imported-entries.js';
import { MOST_TITLE_ROWS } from './list-rows.js';

const BATCH = 250;
const SAMPLE_SIZE = 5;
const LONGEST_SHOWN = 200;

function reportOn(rows) {
  const whose = (...wanted) =>
    rows.filter(({ outcome }) => wanted.includes(outcome));
  const entries = whose('added', 'duplicate').map(({ entry }) => entry);
  return {
    added: whose('added').length,
    duplicates: whose('duplicate').length,
    filledIn: rows.filter(({ fillsIn }) => fillsIn).length,
    invalid: whose('invalid'),
    notAdded: rows
      .filter(({ outcome }) => outcome !== 'added')
      .map(({ row, outcome, message, cells }) => ({
        row,
        outcome,
        message,
        text: cutTo(LONGEST_SHOWN, cells.filter(Boolean).join(', ')),
      })),
    sample: uniqBy(entries, ({ email }) => email).slice(0, SAMPLE_SIZE),
  };
}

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
  @Inject(DeparturesService) departures;

  /** The top of a list, with what is proposed for it. */
  layout(bytes, choice) {
    const { above, body, ...proposal } = readList(bytes, choice);
    const top = [
      ...above.slice(-MOST_TITLE_ROWS),
      ...body.slice(0, SAMPLE_SIZE),
    ];
    return {
      ...proposal,
      rows: top.map(({ row, cells }) => ({
        row,
        cells: cells.map((cell) => cutTo(LONGEST_SHOWN, cell)),
      })),
    };
  }

  /** Checks the rows, and gives each batch to `settle`, which gives every row its outcome. */
  async #report(bytes, choice, settle) {
    const list = readList(bytes, choice);
    requireSettled(list);
    const rows = list.above.map((line) => ({
      ...line,
      outcome: line.row === list.headerRow ? 'header' : 'title',
    }));
    for (const batch of chunk(list.body, BATCH)) {
      const checked = batch.map((line) => ({
        ...line,
        ...checkApplicant(applicantIn(line.cells, list)),
      }));
      rows.push(...(await settle(checked)));
    }
    return reportOn(rows);
  }

  /** Holds a batch against the queue and those `known` already. Gives its rows, and the entries to store. */
  async #compare(db, batch, { known = new Map(), locking = empty }) {
    const emails = batch.flatMap(({ entry }) => entry?.email ?? []);
    const stored = await db.rows`
      SELECT id, email, name, handle, "profileUrl", about, "isImported"
      FROM waitlist_entries WHERE email = ANY(${emails}::text[]) ${locking}`;
    for (const entry of stored)
      if (!known.has(entry.email)) known.set(entry.email, entry);
    // Read second, so that one who is leaving just now is found in one or the other.
    const departed = await this.departures.among(db, emails);
    const changed = new Map();
    const rows = batch.map((line) => {
      if (!line.entry) return line;
      const { email } = line.entry;
      const earlier = known.get(email);
      if (!earlier && departed.has(email))
        return { ...line, outcome: 'departed' };
      const latest = earlier
        ? filledIn(earlier, line.entry)
        : { ...line.entry, id: newId(), isImported: true };
      if (latest) {
        known.set(email, latest);
        changed.set(email, latest);
      }
      return earlier
        ? { ...line, outcome: 'duplicate', fillsIn: Boolean(latest) }
        : { ...line, outcome: 'added' };
    });
    return { rows, entries: [...changed.values()] };
  }

  async #store(tx, entries) {
    if (entries.length === 0) return;
    const names = Object.keys(entries[0]).map((name) => `"${name}"`);
    const columns = raw(names.join());
    // No one holds these tickets. An admin can make her a private link.
    const rows = entries.map((entry) => ({
      ...entry,
      ticketHash: newSecretToken(),
    }));
    await tx.rows`
      INSERT INTO waitlist_entries (${columns}, "ticketHash", "createdAt")
      SELECT ${columns}, "ticketHash", ${this.clock.now()}::timestamptz
      FROM json_populate_recordset(NULL::waitlist_entries, ${JSON.stringify(rows)}::text::json)
      ON CONFLICT (email) DO UPDATE
      SET (${columns}) = (${raw(names.map((name) => `excluded.${name}`).join())})
      WHERE waitlist_entries.id = excluded.id`;
    afterCommit(tx, this.publisher.nudgeAdmins);
  }

  preview(bytes, choice) {
    const known = new Map();
    return this.#report(
      bytes,
      choice,
      async (batch) => (await this.#compare(this.db, batch, { known })).rows,
    );
  }

  async import(admin, bytes, choice) {
    const locking = sql`ORDER BY id FOR UPDATE`;
    const report = await this.#report(bytes, choice, (batch) =>
      this.writes.by(omit(admin, ['intent']), async (tx) => {
        await takeTurn(tx, 'waitlist');
        const { rows, entries } = await this.#compare(tx, batch, { locking });
        await this.#store(tx, entries);
        return rows;
      }),
    );
    // Only a finished import answers for its Idempotency-Key.
    return this.writes.by(admin, () => report);
  }
}
