import { useState } from 'react';
import { addDays, DAY_MS, touchesAny } from '../../utils/days';

/** Her period, delivery and start date, among the days that the server says are free. `searched` is her `{ from, to }`. */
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
  const [chosen, setChosen] = useState({
    startDate:
      /^\d{4}-\d\d-\d\d$/.test(searched.from) && Date.parse(searched.from)
        ? searched.from
        : undefined,
    delivery: offered.find((method) => earliestStart[method] <= searched.from),
    periodDays:
      Date.parse(searched.to) - Date.parse(searched.from) >= 7 * DAY_MS
        ? 14
        : 7,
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

  // The first free day is the earliest, or the one after a booking.
  const firstFree = [earliest, ...bookedDates.map(({ to }) => addDays(to, 1))]
    .sort()
    .find(canStart);
  const wanted = chosen.startDate;
  const startDate = wanted && canStart(wanted) ? wanted : null;

  return {
    terms: { periodDays, delivery, startDate },
    endDate: startDate && endOf(startDate),
    priceCents: periodDays === 7 ? price7Cents : price14Cents,
    opensAt: wanted ?? firstFree ?? earliest,
    canStart,
    choose: (change) => setChosen({ ...chosen, ...change }),
  };
}
