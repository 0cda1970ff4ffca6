// A day is a YYYY-MM-DD string. It is handled in UTC, so no phone's zone shifts it.

export const DAY_MS = 86_400_000;

export const DAY_AND_MONTH = { day: 'numeric', month: 'short' };
export const SHORT_DATE = { ...DAY_AND_MONTH, year: 'numeric' };
export const LONG_DATE = { ...SHORT_DATE, month: 'long' };

export const addDays = (day, count) =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

export const formatDay = (day, parts = SHORT_DATE) =>
  new Date(day).toLocaleDateString(undefined, { ...parts, timeZone: 'UTC' });

export const formatSpan = (from, to) =>
  from === to
    ? formatDay(to)
    : `${formatDay(from, DAY_AND_MONTH)} – ${formatDay(to)}`;

export const countDays = ({ from, to }) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;

/** A tap on a calendar ends the span that she has begun, or begins another. */
export const spanAfterTap = ({ from, to }, day) =>
  from && !to && day >= from ? { from, to: day } : { from: day, to: '' };

export const touchesAny = (spans, from, to = from) =>
  spans.some((span) => from <= span.to && to >= span.from);
