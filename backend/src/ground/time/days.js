// A day is a YYYY-MM-DD string. They compare as text, and belong to no time zone.

const DAY_MS = 86_400_000;

/** Prisma reads and writes a `date` column as midnight UTC. */
export const dayToColumn = (day) => new Date(day);

export const columnToDay = (date) => date.toISOString().slice(0, 10);

export const addDays = (day, count) =>
  columnToDay(new Date(Date.parse(day) + count * DAY_MS));

export const isDay = (text) =>
  /^2\d{3}-\d\d-\d\d$/.test(text) &&
  !Number.isNaN(Date.parse(text)) &&
  addDays(text, 0) === text;

const IN_WORDS = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'long',
  timeZone: 'UTC',
});

export const dayInWords = (day) => IN_WORDS.format(dayToColumn(day));
