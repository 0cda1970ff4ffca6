import { getRandomValues } from './random';

/** Cannot be guessed. `randomUUID` is missing in a browser on plain HTTP. */
export const uniqueKey = () =>
  Array.from(getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
