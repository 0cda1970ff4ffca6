// What keeps a member from listing `l`: anyone's bookings, and her own requests
// and bag lines. The calendar, the bag, checkout and search all read it here.
import { Prisma } from '../../prisma/client/index.js';
import { BOOKED_STATUSES, withBuffer } from './dates.js';

const { join, sql } = Prisma;

const takenSince = (day, memberId, exceptLine = sql`NULL`) => [
  sql`SELECT "startDate" AS "from", "endDate" AS "to" FROM rentals
    WHERE "listingId" = l.id AND "endDate" >= ${day}::date
      AND (status = ANY(${BOOKED_STATUSES}::text[])
        OR (status = 'requested' AND "borrowerId" = ${memberId}::uuid))`,
  sql`SELECT "startDate", "endDate" FROM bag_lines
    WHERE "listingId" = l.id AND "endDate" >= ${day}::date
      AND "userId" = ${memberId}::uuid AND notice IS NULL AND id IS DISTINCT FROM ${exceptLine}`,
];

export function isFreeFor(memberId, span) {
  const { from, to } = withBuffer(span);
  const noneOf = (taken) =>
    sql`NOT EXISTS (${taken} AND "startDate" <= ${to}::date)`;
  return join(takenSince(from, memberId).map(noneOf), ' AND ');
}

/** A column listing each taken `{ from, to }`. A bag line passes its id, to leave itself out. */
export function takenSpansFor(memberId, today, exceptLine) {
  const { from } = withBuffer({ from: today, to: today });
  const taken = join(takenSince(from, memberId, exceptLine), ' UNION ALL ');
  return sql`(SELECT coalesce(json_agg(taken), '[]') FROM (${taken}) taken) AS "takenSpans"`;
}
