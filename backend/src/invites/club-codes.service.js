import { Inject, Injectable } from '@nestjs/common';
import {
  mapPage,
  NEWEST_FIRST,
  pageSize,
  readCursor,
  readPage,
  toPage,
} from '../ground/contract/paging.js';
import { escapeLike } from '../ground/contract/text.js';
import { Database, sql } from '../ground/database/database.js';
import { Clock } from '../ground/time/clock.js';
import { Writes } from '../ground/writes/writes.js';
import { PERSON_COLUMNS } from '../members/dto/member.dto.js';
import { bareCode } from './invite-code.js';
import { InvitesService } from './invites.service.js';

/** The codes that admins make, which all of them share. A batch is those with one label. */
@Injectable()
export class ClubCodesService {
  @Inject(Database) db;
  @Inject(Clock) clock;
  @Inject(Writes) writes;
  @Inject(InvitesService) invites;

  /** A label typed in other capitals adds to the batch that has it. */
  async #asFirstSpelt(tx, label) {
    const [earlier] = await tx.rows`
      SELECT label FROM invite_codes WHERE origin = 'club' AND lower(label) = lower(${label})
      ORDER BY label <> ${label} LIMIT 1`;
    return earlier?.label ?? label;
  }

  create(admin, { count, label }) {
    return this.writes.by(admin, async (tx) => {
      const source = {
        createdBy: admin.id,
        origin: 'club',
        label: label && (await this.#asFirstSpelt(tx, label)),
      };
      return { items: await this.invites.issue(tx, source, count) };
    });
  }

  async list(page) {
    const label = page.unlabelled ? null : (page.label ?? undefined);
    const codes = await readPage(this.db.inviteCode, page, {
      where: { origin: 'club', label },
      include: { guest: PERSON_COLUMNS, creator: PERSON_COLUMNS },
      order: NEWEST_FIRST,
    });
    return mapPage(codes, (invite) => this.invites.describe(invite));
  }

  /** The last added to comes first. A search finds part of a label, or a whole code. */
  async listBatches(page) {
    const { q, cursor } = page;
    // Arrays are equal even where both hold a null, the label of the unlabelled.
    const matches = q
      ? sql`label ILIKE ${`%${escapeLike(q)}%`}
          OR ARRAY[label] = ARRAY(SELECT label FROM invite_codes WHERE origin = 'club' AND code = ${bareCode(q)})`
      : sql`true`;
    const isBeyondCursor = cursor
      ? sql`id < ${readCursor(cursor, NEWEST_FIRST).id}::uuid`
      : sql`true`;
    // The index alone finds the page, and only its batches' codes are read.
    const batches = await this.db.rows`
      WITH page AS (
        SELECT * FROM (
          SELECT DISTINCT ON (label) label, id FROM invite_codes WHERE origin = 'club'
          ORDER BY label DESC, id DESC OFFSET 0
        ) latest WHERE (${matches}) AND ${isBeyondCursor} ORDER BY id DESC LIMIT ${pageSize(page) + 1})
      SELECT page.id, totals.* FROM page JOIN (
        SELECT label, max("createdAt") AS "lastCreatedAt", count(*)::int AS total, count("usedBy")::int AS used,
          count(*) FILTER (WHERE "usedBy" IS NULL AND NOT revoked AND "expiresAt" > ${this.clock.now()})::int AS active
        FROM invite_codes WHERE origin = 'club' AND (label = ANY(ARRAY(SELECT label FROM page)) OR label IS NULL)
        GROUP BY label
      ) totals ON totals.label IS NOT DISTINCT FROM page.label ORDER BY page.id DESC`;
    return toPage(batches, page, NEWEST_FIRST);
  }

  /** Counts those that it really ended. */
  revoke(admin, typedCodes) {
    return this.writes.by(admin, async (tx) => {
      const codes = typedCodes.map(bareCode);
      return { revoked: await this.invites.expireClubCodes(tx, codes) };
    });
  }
}
