import { sql } from '../ground/database/database.js';
import { DEADLINES, dueAtFor } from './transition-table.js';

const ENDING_WITH_A_DAY = Object.keys(DEADLINES).filter(
  (status) => DEADLINES[status].day,
);

/** Moves the deadlines that end with a day into `clock`'s time zone. One that has passed stands. */
export async function redateDeadlines(tx, clock) {
  const running = sql`
    FROM rentals WHERE status = ANY(${ENDING_WITH_A_DAY}::text[]) AND "dueAt" > ${clock.now()}`;
  const pieces = await tx.rows`
    SELECT id FROM listings WHERE id IN (SELECT "listingId" ${running})
    ORDER BY id FOR NO KEY UPDATE`;
  const rentals = await tx.rows`
    SELECT id, status, "startDate", "endDate", "createdAt" ${running}
      AND "listingId" = ANY(${pieces.map(({ id }) => id)}::uuid[])`;
  const moved = rentals.map((rental) => ({
    id: rental.id,
    dueAt: dueAtFor(rental, clock, rental.createdAt),
  }));
  await tx.rows`
    UPDATE rentals r SET "dueAt" = moved."dueAt"
    FROM json_populate_recordset(NULL::rentals, ${JSON.stringify(moved)}::text::json) moved
    WHERE r.id = moved.id AND r."dueAt" <> moved."dueAt"`;
}
