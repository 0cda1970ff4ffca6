// Which pieces can be rented, and when. These are conditions on a listing `l`,
// which the calendar, the bag, checkout, search and accepting all share.
import { join, raw, sql } from '../ground/database/database.js';
import { BUFFER_DAYS, latestEnd } from '../rules/dates.js';
import { BOOKED_STATUSES, OUT_STATUSES } from '../rules/statuses.js';

/** The listings that members can find and rent. */
// Not NOT IN, which PostgreSQL 19 plans as a join. For one lender it then expects no rows, and sorts them all.
export const ON_OFFER = sql`(l.status = 'active'
  AND (l."lenderId" IN (SELECT id FROM users WHERE status = 'suspended')) IS FALSE)`;

/** Those that are off offer only until their lender resumes them, or is restored. */
export const ON_HOLD = sql`(NOT l."takenDown" AND (l.status = 'paused'
  OR (l.status = 'active' AND l."lenderId" = ANY(ARRAY(SELECT id FROM users WHERE status = 'suspended')))))`;

const BUFFER = raw(String(BUFFER_DAYS));
const listed = (statuses) =>
  raw(statuses.map((status) => `'${status}'`).join());
const [BOOKED, OUT] = [BOOKED_STATUSES, OUT_STATUSES].map(listed);

/** Whether a rental or bag line lies too close to a span. Its ends are days, or SQL. */
export const clashesWith = ({ from, to }, firstDay = sql`"startDate"`) =>
  sql`"endDate" >= ${from}::date - ${BUFFER} AND ${firstDay} <= ${to}::date + ${BUFFER}`;

const TAKEN_FROM = sql`least("startDate", "sentOn")`;

const isOverdueOn = (today) =>
  sql`(status IN (${OUT}) AND "endDate" < ${today}::date)`;

/** No one knows when an overdue piece will be back, so it has no free day. */
export const isOverduePiece = ({ today }) =>
  sql`EXISTS (SELECT FROM rentals WHERE "listingId" = l.id AND ${isOverdueOn(today)})`;

/**
 * What keeps a member from a span: anyone's bookings, her own requests and bag,
 * and its lender's days off. Each gives the days that it closes, buffers included.
 * Every deadline ends its rental, so one that is past it no longer counts.
 */
const obstaclesTo = (
  memberId,
  span,
  { now, today },
  exceptLine = sql`NULL`,
) => [
  sql`SELECT ${TAKEN_FROM} - ${BUFFER} AS "from",
      CASE WHEN ${isOverdueOn(today)} THEN ${latestEnd(today)}::date ELSE "endDate" + ${BUFFER} END AS "to"
    FROM rentals
    WHERE "listingId" = l.id AND (${clashesWith(span, TAKEN_FROM)} OR ${isOverdueOn(today)})
      AND ("dueAt" <= ${now}) IS NOT TRUE
      AND (status IN (${BOOKED}) OR (status = 'requested' AND "borrowerId" = ${memberId}::uuid))`,
  sql`SELECT "startDate" - ${BUFFER}, "endDate" + ${BUFFER} FROM bag_lines
    WHERE "listingId" = l.id AND ${clashesWith(span)}
      AND "userId" = ${memberId}::uuid AND notice IS NULL AND id IS DISTINCT FROM ${exceptLine}`,
  sql`SELECT "startDate", "endDate" FROM days_off
    WHERE "lenderId" = l."lenderId" AND ("listingId" IS NULL OR "listingId" = l.id)
      AND "endDate" >= ${span.from}::date AND "startDate" <= ${span.to}::date`,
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
