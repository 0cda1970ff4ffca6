// What must hold of every calendar, whatever members have done.
import { expect } from '@jest/globals';
import { lastDayOf } from '../../src/rules/dates.js';
import { UNENDED_STATUSES } from '../../src/rules/statuses.js';
import { addToBag, inDays } from '../support/market.js';

const DAYS_COMPARED = 45;

export async function expectOneHolderEach(db) {
  expect(
    await db.rows`
      SELECT "listingId" FROM rentals WHERE status IN ('shipped', 'received')
      GROUP BY 1 HAVING count(DISTINCT "borrowerId") > 1`,
  ).toEqual([]);
}

/** Each range is the reply that made it, so nothing in it may have been requested or accepted since. */
export async function expectDaysOffKept(db, ranges) {
  for (const { lenderId, listingId, from, to, rentals: shown } of ranges) {
    const inside = await db.rental.findMany({
      where: {
        lenderId,
        listingId: listingId ?? undefined,
        status: { in: UNENDED_STATUSES },
        startDate: { lte: new Date(to) },
        endDate: { gte: new Date(from) },
      },
    });
    const cameFirst = ({ id, status }) =>
      shown.some(
        (then) =>
          then.id === id &&
          (then.status !== 'requested' || status === 'requested'),
      );
    expect(inside.filter((rental) => !cameFirst(rental))).toEqual([]);
  }
}

/** Gives, for each start date tried, whether all three found it free. */
export async function expectSearchCalendarAndBagAgree(member, piece) {
  const { ok, body: page } = await member.get(`/listings/${piece.id}`);
  const answers = [];
  for (let ahead = 0; ahead < DAYS_COMPARED; ahead += 1) {
    const periodDays = ahead % 3 ? 7 : 14;
    const from = inDays(ahead);
    const to = lastDayOf(from, periodDays);
    const calendar =
      ok &&
      from >= page.earliestStart.local &&
      !page.bookedDates.some((taken) => taken.from <= to && taken.to >= from);
    const found = await member.readAll('/listings', {
      lenderId: piece.lenderId,
      from,
      to,
    });
    const line = await addToBag(member, piece, {
      startDate: from,
      periodDays,
      delivery: 'local',
    });
    if (line.ok) await member.delete(`/bag/${line.body.id}`);
    expect({
      from,
      search: found.some(({ id }) => id === piece.id),
      bag: line.ok,
    }).toEqual({ from, search: calendar, bag: calendar });
    answers.push(calendar);
  }
  return answers;
}
