import { useState } from 'react';
import { Period } from '../../generated/enums';
import { TERMS } from '../../generated/terms';
import { addDays, countDays, touchesAny } from '../../utils/days';

/** A parcel due on the very day that she needs it may come too late. */
const PARCEL_LEAD_DAYS = 2;

const dayIn = (text) =>
  /^\d{4}-\d\d-\d\d$/.test(text) && Date.parse(text) ? text : null;

/** The days that she came looking for, from the screen's params. */
function soughtIn(params) {
  const [from, to] = [params.from, params.to].map(dayIn);
  return from && { from, to: to && to > from ? to : from };
}

/** Her period, delivery and start date, among the days that the server says are free. `searched` is her `{ from, to, delivery }`. */
export function useBooking(
  {
    delivery: offered,
    bookedDates,
    earliestStart,
    latestStart,
    price7Cents,
    price14Cents,
  },
  searched,
) {
  const sought = soughtIn(searched);
  const soughtDays = sought ? countDays(sought) : 0;
  const [chosen, setChosen] = useState({
    delivery:
      searched.delivery ??
      offered.find((method) => earliestStart[method] <= sought?.from),
    periodDays: Period.find((days) => days >= soughtDays) ?? TERMS.longestDays,
  });
  const { periodDays } = chosen;
  const delivery = offered.includes(chosen.delivery)
    ? chosen.delivery
    : offered[0];
  const earliest = earliestStart[delivery ?? 'local'];
  const endOf = (day) => addDays(day, periodDays - 1);
  const canStart = (day) =>
    day >= earliest &&
    day <= latestStart &&
    !touchesAny(bookedDates, day, endOf(day));

  function startFor({ from, to }) {
    const early = addDays(from, -PARCEL_LEAD_DAYS);
    return delivery === 'shipping' && canStart(early) && endOf(early) >= to
      ? early
      : from;
  }

  // The first free day is the earliest, or the one after a booking.
  const firstFree = [earliest, ...bookedDates.map(({ to }) => addDays(to, 1))]
    .sort()
    .find(canStart);
  const isProposed = Boolean(sought) && !('startDate' in chosen);
  const wanted = isProposed ? startFor(sought) : chosen.startDate;
  const startDate = wanted && canStart(wanted) ? wanted : null;

  function remarkOnProposal() {
    if (!startDate)
      return 'The dates you wanted are not available. Choose others in the calendar.';
    if (soughtDays > TERMS.longestDays)
      return `You searched for ${soughtDays} days, but ${TERMS.longestDays} days is the most that a rental lasts.`;
    if (startDate < sought.from)
      return `It starts ${PARCEL_LEAD_DAYS} days before your date, so that the parcel has time to reach you.`;
  }

  return {
    terms: { periodDays, delivery, startDate },
    endDate: startDate && endOf(startDate),
    priceCents: periodDays === 7 ? price7Cents : price14Cents,
    opensAt: wanted >= earliest ? wanted : (firstFree ?? earliest),
    remark: isProposed ? remarkOnProposal() : undefined,
    canStart,
    choose: (change) => setChosen({ ...chosen, ...change }),
  };
}
