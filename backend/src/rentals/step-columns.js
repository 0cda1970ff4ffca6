// What each step writes on a rental.
import { dayToColumn } from '../ground/time/days.js';
import { UNENDED_STATUSES } from '../rules/statuses.js';
import { placeInOrders } from './next-step.js';
import { dueAtFor, roleIn, statusAfter } from './transition-table.js';

function endsProblem(rental, step, status) {
  if (step === 'dismiss' || !UNENDED_STATUSES.includes(status)) return true;
  // Deciding a claim settles the lender's answer to it, but not a hold of the club's.
  return (
    rental.status === 'claimed' &&
    status !== 'claimed' &&
    rental.problems.every(({ by }) => by !== 'club')
  );
}

/** `actorId` is the member who takes the step, and `note` her report of a problem. */
export function columnsAfter(
  rental,
  step,
  { actorId, note, ...changes },
  clock,
) {
  const now = clock.now();
  const status = statusAfter(step, rental);
  const by = roleIn(rental, actorId) ?? 'club';
  const data = {
    ...changes,
    status,
    version: rental.version + 1,
    borrowerUnseen: by !== 'borrower',
    lenderUnseen: by !== 'lender',
  };
  if (status !== rental.status) {
    data.timeline = [...rental.timeline, { status, at: now }];
    data.awaitsCapture = status === 'accepted';
  }
  if (step === 'ship') data.sentOn = dayToColumn(clock.today());
  if (step === 'receive') data.receivedAt = now;
  if (step === 'confirm') data.unconfirmed = status === 'returned';
  if (step === 'problem') {
    data.problems = [
      ...(rental.problemAt ? rental.problems : []),
      { by, note, at: now },
    ];
    data.problemAt = rental.problemAt ?? now;
    data.ruling = null;
  }
  if (endsProblem(rental, step, status)) data.problemAt = null;
  // Nothing stops or restarts a claim's hours.
  const isStillClaimed = rental.status === 'claimed' && status === 'claimed';
  data.dueAt =
    (isStillClaimed && rental.dueAt) || dueAtFor({ ...rental, ...data }, clock);
  return { ...data, place: placeInOrders({ ...rental, ...data }) };
}
