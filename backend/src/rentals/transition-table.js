import { spanOf } from '../rules/dates.js';
import { BOOKED_STATUSES, OUT_STATUSES } from '../rules/statuses.js';
import { after, HOUR_MS } from '../ground/time/clock.js';
import { addDays, dayInWords } from '../ground/time/days.js';

export const MONEY_GOES_BACK = ['declined', 'cancelled', 'refunded'];
export const CLAIM_HOURS = 24;
const SENDING_DAYS = 14;

export const claimDeadline = ({ receivedAt }) =>
  receivedAt && after(receivedAt, CLAIM_HOURS * HOUR_MS);
export const firstSendingDay = (rental) =>
  addDays(spanOf(rental).from, -SENDING_DAYS);

const always = () => true;
const oncePaid = (rental) => !rental.awaitsCapture;
const inClaimWindow = (rental, { now }) => now <= claimDeadline(rental);
const afterEndDate = (rental, { today }) => today > spanOf(rental).to;
const inSendingTime = (rental, { today }) => today >= firstSendingDay(rental);
const hasProblem = (rental) => Boolean(rental.problemAt);
const wasClaimed = ({ timeline }) =>
  timeline.some(({ status }) => status === 'claimed');
// These two come from `whereaboutsOf`.
const isPieceAway = (rental) => rental.isPieceAway;
const isBookedEarlier = (rental) => rental.isBookedEarlier;
const not =
  (test) =>
  (...facts) =>
    !test(...facts);
const all =
  (...tests) =>
  (...facts) =>
    tests.every((test) => test(...facts));
const from = (statuses, test) =>
  Object.fromEntries(statuses.map((status) => [status, test]));

const reportedBy = (role) => (rental) =>
  hasProblem(rental) && rental.problems.some(({ by }) => by === role);
const reporting = (role, statuses) =>
  from(statuses, all(oncePaid, not(reportedBy(role))));

/**
 * Every step a rental can take: where it leads, who may take it, from which
 * statuses, and when. The `club` is a deadline or a consequence of something else.
 */
export const STEPS = {
  accept: { to: 'accepted', lender: { requested: always } },
  decline: { to: 'declined', lender: { requested: always } },
  ship: {
    to: 'shipped',
    lender: {
      accepted: all(
        oncePaid,
        inSendingTime,
        not(afterEndDate),
        not(hasProblem),
        not(isPieceAway),
        not(isBookedEarlier),
      ),
    },
  },
  receive: { to: 'received', borrower: { shipped: not(afterEndDate) } },
  return: {
    to: 'returned',
    borrower: { received: always, shipped: afterEndDate },
  },
  claim: {
    to: 'claimed',
    borrower: { received: all(inClaimWindow, not(wasClaimed)) },
  },
  confirm: {
    to: ({ status }) => (status === 'shipped' ? 'returned' : 'completed'),
    lender: {
      shipped: all(afterEndDate, not(hasProblem)),
      received: all(afterEndDate, not(inClaimWindow), not(hasProblem)),
      returned: all(({ unconfirmed }) => !unconfirmed, not(hasProblem)),
    },
  },
  cancel: {
    to: 'cancelled',
    borrower: { requested: always, accepted: always },
    lender: { accepted: always },
  },
  problem: {
    borrower: reporting('borrower', ['accepted', ...OUT_STATUSES, 'returned']),
    lender: reporting('lender', BOOKED_STATUSES),
    club: from(BOOKED_STATUSES, not(reportedBy('club'))),
  },

  refund: { to: 'refunded', admin: from(BOOKED_STATUSES, oncePaid) },
  complete: {
    to: 'completed',
    admin: {
      ...from(['shipped', 'received', 'returned'], always),
      accepted: all(oncePaid, hasProblem),
    },
    club: { returned: always },
  },
  dismiss: { admin: from(BOOKED_STATUSES, hasProblem) },
  approveClaim: {
    to: 'refunded',
    admin: { claimed: always },
    club: { claimed: always },
  },
  rejectClaim: { to: 'returned', admin: { claimed: always } },
  rejectUnsentClaim: { to: 'received', admin: { claimed: not(isPieceAway) } },
  lapse: {
    to: 'declined',
    club: { requested: always, accepted: not(oncePaid) },
  },
  cancelUnsent: { to: 'cancelled', club: { accepted: afterEndDate } },
};

/** How long a status may last, or until the end of which day, and the step that the club then takes. */
export const DEADLINES = {
  requested: { hours: 48, day: 'from', step: 'lapse' },
  accepted: { day: 'to', step: 'cancelUnsent' },
  claimed: { hours: 72, step: 'approveClaim' },
  returned: { hours: 5 * 24, step: 'complete' },
};

/** The deadline of a rental that has been as it is `since` then. A problem stops it. */
export function dueAtFor(rental, clock, since = clock.now()) {
  const { hours, day, step } = DEADLINES[rental.status] ?? {};
  if (!step || hasProblem(rental)) return null;
  const limits = [
    hours && after(since, hours * HOUR_MS),
    day && clock.endOf(spanOf(rental)[day]),
  ];
  return new Date(Math.min(...limits.filter(Boolean)));
}

export function statusAfter(step, rental) {
  const { to = rental.status } = STEPS[step];
  return typeof to === 'function' ? to(rental) : to;
}

export const isPastDeadline = ({ dueAt }, now) =>
  Boolean(dueAt) && dueAt <= now;

/** The piece is still out after its end date. */
export const isOverdue = (rental, moment) =>
  OUT_STATUSES.includes(rental.status) && afterEndDate(rental, moment);

export function roleIn({ borrowerId, lenderId }, memberId) {
  return { [borrowerId]: 'borrower', [lenderId]: 'lender' }[memberId];
}

export const mayTake = (step, role, rental, moment) =>
  Boolean(STEPS[step][role]?.[rental.status]?.(rental, moment));

export const MEMBER_STEPS = Object.keys(STEPS).filter(
  (step) => STEPS[step].lender || STEPS[step].borrower,
);
/** Those that put the piece in the borrower's hands. */
export const STEPS_THAT_HAND_OUT = ['ship', 'rejectUnsentClaim'];
export const RULINGS = ['refund', 'complete', 'dismiss'];

export const stepsOpenTo = (role, rental, moment) =>
  (role === 'admin' ? RULINGS : MEMBER_STEPS).filter((step) =>
    mayTake(step, role, rental, moment),
  );

/** Why a step that is not open is not, in her words. */
export function whyNot(step, role, rental) {
  if (!STEPS[step][role]?.[rental.status])
    return `That is not possible while this rental is ${rental.status}.`;
  if (rental.awaitsCapture)
    return 'The payment is still being taken. Try again in a minute.';
  if (hasProblem(rental) && ['confirm', 'ship'].includes(step))
    return 'A problem has been reported, and an admin will settle it.';
  if (rental.isPieceAway && STEPS_THAT_HAND_OUT.includes(step))
    return 'Another member has this piece just now.';
  if (rental.isBookedEarlier && step === 'ship')
    return 'Another member has booked this piece first. Send it once it is back from her.';
  if (step === 'claim' && wasClaimed(rental))
    return 'This rental has already had its claim.';
  const reasons = {
    ship: `It can be sent from ${dayInWords(firstSendingDay(rental))} until its end date.`,
    receive: 'The end date has passed. Mark it returned, or report a problem.',
    problem:
      'You have already reported a problem. Write to support to add to it.',
    return: 'Mark it received first.',
    claim: `The fit guarantee ended ${CLAIM_HOURS} hours after you received this piece.`,
    confirm: rental.unconfirmed
      ? 'It was never marked received, so it completes by itself after five days.'
      : `You can confirm once the end date and her ${CLAIM_HOURS} hours have passed.`,
  };
  return reasons[step] ?? 'No problem is open on this rental.';
}
