import { DAY_AND_MONTH, DAY_MS, LONG_DATE, SHORT_DATE } from './days';

const MOST_NAMED = 5;
const TIME = { hour: 'numeric', minute: '2-digit' };

export const counted = (count, one, many = `${one}s`) =>
  `${count.toLocaleString()} ${count === 1 ? one : many}`;

/** "Ana, Bea and Cat", or the first few and how many more. */
export function fewNamed(all) {
  const names = all.slice(0, MOST_NAMED);
  if (all.length > MOST_NAMED)
    names.push(counted(all.length - MOST_NAMED, 'other'));
  const last = names.pop();
  return names.length > 0 ? `${names.join(', ')} and ${last}` : last;
}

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
