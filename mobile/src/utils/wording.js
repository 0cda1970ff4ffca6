import { DAY_AND_MONTH, DAY_MS, LONG_DATE, SHORT_DATE } from './days';

const TIME = { hour: 'numeric', minute: '2-digit' };

export const counted = (count, one, many = `${one}s`) =>
  `${count.toLocaleString()} ${count === 1 ? one : many}`;

export const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

export function daysLeft(expiresAt) {
  const days = (new Date(expiresAt) - Date.now()) / DAY_MS;
  return days < 1
    ? 'Less than a day left'
    : `${counted(Math.round(days), 'day')} left`;
}

const written = (parts) => (instant) =>
  new Date(instant).toLocaleString(undefined, parts);

export const shortDate = written(SHORT_DATE);
export const longDate = written(LONG_DATE);
export const timeOfDay = written(TIME);
export const dateAndTime = written({ ...DAY_AND_MONTH, ...TIME });
