// A day is a YYYY-MM-DD string. It is handled in UTC, so no phone's zone shifts it.

export const addDays = (day, count) =>
  new Date(Date.parse(day) + count * 86_400_000).toISOString().slice(0, 10);

export const formatDay = (
  day,
  parts = { day: 'numeric', month: 'short', year: 'numeric' },
) => new Date(day).toLocaleDateString(undefined, { ...parts, timeZone: 'UTC' });

export const formatSpan = (from, to) =>
  `${formatDay(from, { day: 'numeric', month: 'short' })} – ${formatDay(to)}`;

export const touchesAny = (spans, from, to = from) =>
  spans.some((span) => from <= span.to && to >= span.from);
