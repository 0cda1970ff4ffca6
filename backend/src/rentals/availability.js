// What keeps a member from a piece: anyone's bookings, and her own requests and
// bag lines. Once as a filter for search, and once as SQL for a single piece.
import { Prisma } from '../../prisma/client/index.js';
import { BOOKED_STATUSES, clashingWith, withBuffer } from './rules/dates.js';

export function isFreeFor(memberId, span) {
  const inSpan = clashingWith(span);
  const OR = [
    { status: { in: BOOKED_STATUSES } },
    { status: 'requested', borrowerId: memberId },
  ];
  return {
    rentals: { none: { ...inSpan, OR } },
    bagLines: { none: { ...inSpan, userId: memberId, notice: null } },
  };
}

/** A column of the `{ from, to }` taken on listing `l`. A bag `line` leaves itself out. */
export function takenSpansFor(memberId, today, line = Prisma.sql`NULL`) {
  const { from } = withBuffer({ from: today, to: today });
  return Prisma.sql`(
    SELECT coalesce(json_agg(taken), '[]') FROM (
      SELECT "startDate" AS "from", "endDate" AS "to" FROM rentals
      WHERE "listingId" = l.id AND "endDate" >= ${from}::date
        AND (status = ANY(${BOOKED_STATUSES}::text[])
          OR (status = 'requested' AND "borrowerId" = ${memberId}::uuid))
      UNION ALL
      SELECT "startDate", "endDate" FROM bag_lines
      WHERE "userId" = ${memberId}::uuid AND "listingId" = l.id
        AND notice IS NULL AND id IS DISTINCT FROM ${line}
    ) taken
  ) AS "takenSpans"`;
}
