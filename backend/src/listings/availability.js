// Which pieces can be rented, and when. These are conditions on a listing `l`,
// which the calendar, the bag, checkout, search and accepting all share.
import { join, raw, sql } from '../ground/database/database.js';
import { BUFFER_DAYS } from '../rules/dates.js';
import { BOOKED_STATUSES, OUT_STATUSES } from '../rules/statuses.js';

/** The listings that members can find and rent. */
// Not NOT IN, which PostgreSQL 19 plans as a join. For one lender it then expects no rows, and sorts them all.
export const ON_OFFER = sql`(l.status = 'active'
  AND (l."lenderId" IN (SELECT id FROM users WHERE status = 'suspended')) IS FALSE)`;

const BUFFER = raw(String(BUFFER_DAYS));
const listed = (statuses) =>
  raw(statuses.map((status) => `'${status}'`).join());
const [BOOKED, OUT] = [BOOKED_STATUSES, OUT_STATUSES].map(listed);

/** Whether a rental or bag line lies too close to a span. Its ends are days, or SQL. */
export const clashesWith = ({ from, to }, lastDay = sql`"endDate"`) =>
  sql`${lastDay} >= ${from}::date - ${BUFFER} AND "startDate" <= ${to}::date + ${BUFFER}`;

/** A piece that is overdue counts as ending today. */
const lastDayOut = (today) =>
  sql`greatest("endDate", CASE WHEN status IN (${OUT}) THEN ${today}::date END)`;

/**
 * What keeps a member from a span: anyone's bookings, and her own requests and bag.
 * Every deadline ends its rental, so one that is past it no longer counts.
 */
const obstaclesTo = (
  memberId,
  span,
  { now, today },
  exceptLine = sql`NULL`,
) => [
  sql`SELECT "startDate" AS "from", ${lastDayOut(today)} AS "to" FROM rentals
    WHERE "listingId" = l.id AND ${clashesWith(span, lastDayOut(today))} AND ("dueAt" <= ${now}) IS NOT TRUE
      AND (status IN (${BOOKED}) OR (status = 'requested' AND "borrowerId" = ${memberId}::uuid))`,
  sql`SELECT "startDate", "endDate" FROM bag_lines
    WHERE "listingId" = l.id AND ${clashesWith(span)}
      AND "userId" = ${memberId}::uuid AND notice IS NULL AND id IS DISTINCT FROM ${exceptLine}`,
];

/** A bag line passes its id, to leave itself out. */
export const isFreeFor = (memberId, span, moment, exceptLine) =>
  join(
    obstaclesTo(memberId, span, moment, exceptLine).map(
      (taken) => sql`NOT EXISTS (${taken})`,
    ),
    ' AND ',
  );

/** Each `{ from, to }` that is taken for her, from today on. */
export function takenSpansFor(memberId, moment) {
  const taken = obstaclesTo(
    memberId,
    { from: moment.today, to: sql`'infinity'` },
    moment,
  );
  return sql`(SELECT coalesce(json_agg(taken), '[]') FROM (${join(taken, ' UNION ALL ')}) taken)`;
}
