import { spanOf } from '../rules/dates.js';
import { after, HOUR_MS } from '../settings/clock.js';

export const MONEY_GOES_BACK = ['declined', 'cancelled', 'refunded'];
export const CLAIM_HOURS = 24;

export const claimDeadline = ({ receivedAt }) =>
  receivedAt && after(receivedAt, CLAIM_HOURS * HOUR_MS);

const always = () => true;
const oncePaid = (rental) => !rental.awaitsCapture;
const inClaimWindow = (rental, { now }) => now <= claimDeadline(rental);
const afterEndDate = (rental, { today }) => today > spanOf(rental).to;

/**
 * Every step a rental can take: where it leads, who may take it, from which
 * statuses, and when. The `club` is an admin or a deadline.
 */
export const STEPS = {
  accept: { to: 'accepted', lender: { requested: always } },
  decline: { to: 'declined', lender: { requested: always } },
  ship: { to: 'shipped', lender: { accepted: oncePaid } },
  cancel: {
    to: 'cancelled',
    borrower: { requested: always, accepted: always },
    lender: { accepted: always },
  },
  receive: { to: 'received', borrower: { shipped: always } },
  return: { to: 'returned', borrower: { received: always } },
  claim: { to: 'claimed', borrower: { received: inClaimWindow } },
  confirm: {
    to: 'completed',
    lender: { returned: always, shipped: afterEndDate, received: afterEndDate },
  },
  lapse: {
    to: 'declined',
    club: { requested: always, accepted: (rental) => rental.awaitsCapture },
  },
  approveClaim: { to: 'refunded', club: { claimed: always } },
  rejectClaim: { to: 'returned', club: { claimed: always } },
  complete: { to: 'completed', club: { returned: always } },
};

/** How long a status may last, and the step that the club then takes. */
export const DEADLINES = {
  requested: { hours: 48, step: 'lapse' },
  claimed: { hours: 72, step: 'approveClaim' },
  returned: { hours: 5 * 24, step: 'complete' },
};

export const dueAfter = (status, now) =>
  DEADLINES[status] ? after(now, DEADLINES[status].hours * HOUR_MS) : null;

export const isOverdue = ({ dueAt }, now) => Boolean(dueAt) && dueAt <= now;

export function roleIn({ borrowerId, lenderId }, memberId) {
  return { [borrowerId]: 'borrower', [lenderId]: 'lender' }[memberId];
}

export const mayTake = (step, role, rental, moment) =>
  Boolean(STEPS[step][role]?.[rental.status]?.(rental, moment));

export const MEMBER_STEPS = Object.keys(STEPS).filter(
  (step) => !STEPS[step].club,
);

export const stepsOpenTo = (role, rental, moment) =>
  MEMBER_STEPS.filter((step) => mayTake(step, role, rental, moment));
