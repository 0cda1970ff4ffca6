import { addDays, columnToDay } from '../ground/time/days.js';

export const BUFFER_DAYS = 3;
const NOTICE_DAYS = { shipping: 3, local: 1 };
const HORIZON_DAYS = 365;

export const PERIOD_DAYS = [7, 14];
export const LONGEST_DAYS = Math.max(...PERIOD_DAYS);

export const lastDayOf = (startDate, periodDays) =>
  addDays(startDate, periodDays - 1);

export const earliestStart = (today, delivery) =>
  addDays(today, NOTICE_DAYS[delivery]);

export const latestStart = (today) => addDays(today, HORIZON_DAYS);

export const latestEnd = (today) => lastDayOf(latestStart(today), LONGEST_DAYS);

/** The days that a stored rental or bag line covers. */
export const spanOf = ({ startDate, endDate }) => ({
  from: columnToDay(startDate),
  to: columnToDay(endDate),
});
