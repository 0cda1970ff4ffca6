// What a rental waits for, and so where it stands in Orders.
import { spanOf } from '../rules/dates.js';
import { isOverdue } from './transition-table.js';

/** `due` is the column that says when. */
const NEXT = {
  requested: { step: 'accept', by: 'lender', due: 'dueAt' },
  accepted: { step: 'ship', by: 'lender', due: 'startDate' },
  shipped: { step: 'receive', by: 'borrower', due: 'startDate' },
  received: { step: 'return', by: 'borrower', due: 'endDate' },
  claimed: { step: 'decide', by: 'club', due: 'dueAt' },
  returned: { step: 'confirm', by: 'lender', due: 'dueAt' },
};

export const NEXT_STEPS = Object.values(NEXT).map(({ step }) => step);

export function nextStepOf(rental, clock) {
  const moment = clock.moment();
  const next = NEXT[isOverdue(rental, moment) ? 'received' : rental.status];
  if (!next) return null;
  if (rental.problemAt && next.by === 'lender')
    return { ...NEXT.claimed, day: clock.dayOf(rental.problemAt) };
  const { from, to } = spanOf(rental);
  // A deadline at midnight belongs to the day that it ends.
  const day =
    { startDate: from, endDate: to }[next.due] ?? clock.dayOf(rental.dueAt - 1);
  return { ...next, day, ...(rental.unconfirmed && { by: 'club' }) };
}

const LAST_PLACE = 2 ** 31 - 1;
const minutesTo = (instant) => Math.floor(new Date(instant) / 60_000);

/** One number to sort by: open rentals by when they are due, then ended ones from the latest back. */
export function placeInOrders(rental) {
  const changedAt = rental.timeline.at(-1)?.at ?? rental.createdAt;
  const next = NEXT[rental.status];
  return next
    ? minutesTo(rental[next.due] ?? changedAt)
    : LAST_PLACE - minutesTo(changedAt);
}
