const DAY_MS = 24 * 3_600_000;

export const counted = (count, one, many = `${one}s`) =>
  `${count.toLocaleString()} ${count === 1 ? one : many}`;

export const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

export function daysLeft(expiresAt) {
  const days = (new Date(expiresAt) - Date.now()) / DAY_MS;
  return days < 1
    ? 'Less than a day left'
    : `${counted(Math.round(days), 'day')} left`;
}

export const shortDate = (instant) =>
  new Date(instant).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

export const dateAndTime = (instant) =>
  new Date(instant).toLocaleString(undefined, {
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  });

export const longDate = (instant) =>
  new Date(instant).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });

export const timeOfDay = (instant) =>
  new Date(instant).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
