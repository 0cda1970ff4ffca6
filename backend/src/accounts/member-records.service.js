import { Inject, Injectable } from '@nestjs/common';
import { sendCsv } from '../ground/contract/csv.js';
import { Database } from '../ground/database/database.js';
import { InvitesService } from '../invites/invites.service.js';
import { MembersService } from '../members/members.service.js';
import { BOOKED_STATUSES } from '../rules/statuses.js';

/** A request that was declined or cancelled is no rental had. */
const WENT_AHEAD = [...BOOKED_STATUSES, 'completed', 'refunded'];

const EXPORT_BATCH = 1000;
const EXPORT_COLUMNS = [
  'name',
  'email',
  'country',
  'role',
  'status',
  'joinedAt',
  'joinedBy',
  'inviter',
];

const asExported = (member) => ({
  ...member,
  name: member.displayName,
  joinedAt: member.createdAt.toISOString(),
  inviter: member.inviter?.displayName,
});

/** Gathers for an admin what several features know of a member. */
@Injectable()
export class MemberRecordsService {
  @Inject(Database) db;
  @Inject(MembersService) members;
  @Inject(InvitesService) invites;

  async *#exportedRows(admin, q) {
    let cursor;
    do {
      const page = await this.members.list(admin, {
        q,
        cursor,
        limit: EXPORT_BATCH,
      });
      yield page.items.map(asExported);
      cursor = page.nextCursor;
    } while (cursor);
  }

  /** The members whom the list shows for the search `q`, in its order. */
  sendExport(admin, q, response) {
    return sendCsv(
      response,
      'members.csv',
      EXPORT_COLUMNS,
      this.#exportedRows(admin, q),
    );
  }

  async #countRentals(id) {
    const [counts] = await this.db.rows`
      SELECT
        count(*) FILTER (WHERE "borrowerId" = ${id}::uuid AND r.status = ANY(${WENT_AHEAD}))::int AS borrowed,
        count(*) FILTER (WHERE "lenderId" = ${id}::uuid AND r.status = ANY(${WENT_AHEAD}))::int AS lent,
        (count(*) FILTER (WHERE problems <> '[]'))::int AS problems,
        count(c.id)::int AS claims
      FROM rentals r LEFT JOIN fit_claims c ON c."rentalId" = r.id
      WHERE "borrowerId" = ${id}::uuid OR "lenderId" = ${id}::uuid`;
    return counts;
  }

  async read(admin, id) {
    const member = await this.members.read(this.db, admin, id);
    const [{ liveClubCodes, ...codes }, rentals, application] =
      await Promise.all([
        this.invites.concerning(member),
        this.#countRentals(id),
        this.db.waitlistEntry.findFirst({
          where: { memberId: id },
          orderBy: { createdAt: 'asc' },
        }),
      ]);
    return {
      ...member,
      ...codes,
      application,
      counts: { ...rentals, liveClubCodes },
    };
  }
}
