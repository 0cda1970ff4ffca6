import { randomInt } from 'node:crypto';

const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const LENGTH = 8;

export const CODES_PER_MEMBER = 3;
export const CODE_DAYS = 30;

export const newCode = () =>
  Array.from(
    { length: LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)],
  ).join('');

/** Drops case, white space, every kind of dash and invisible characters. */
export const bareCode = (typed) =>
  typed
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{C}\u2212]/gu, '')
    .toUpperCase();

export const displayCode = (code) => `${code.slice(0, 4)}-${code.slice(4)}`;

export function inviteStatus({ usedBy, revoked, expiresAt }, now) {
  if (usedBy) return 'used';
  return revoked || expiresAt <= now ? 'expired' : 'active';
}
