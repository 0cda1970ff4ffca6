import { createHmac } from 'node:crypto';
import { availableParallelism } from 'node:os';
import bcrypt from 'bcrypt';
import pLimit from 'p-limit';
import { unavailable } from '../ground/faults/refusals.js';

export const BCRYPT_COST = 10;

/** bcrypt reads only 72 bytes, so it is given a digest of the whole password. */
const digest = (password) =>
  createHmac('sha256', 'peer-peer password').update(password).digest('base64');

/** Matches nothing, but takes as long to compare as a real hash. */
const DECOY_HASH = bcrypt.genSaltSync(BCRYPT_COST).padEnd(60, '.');

const MOST_WAITING = 250;
// More would gain nothing, and would take the threads that read files.
const hashing = pLimit(Math.min(availableParallelism(), 8));

/** Runs work that hashes when a core is free, or refuses if too many wait. */
export function whenACoreIsFree(work) {
  if (hashing.pendingCount >= MOST_WAITING)
    throw unavailable('The door is busy just now. Try again in a moment.');
  return hashing(work);
}

export const hashPassword = (password) =>
  whenACoreIsFree(() =>
    bcrypt.hash(digest(password), bcrypt.genSaltSync(BCRYPT_COST)),
  );

/** Call it inside `whenACoreIsFree`. */
export const passwordMatches = (password, hash) =>
  bcrypt.compare(digest(password), hash || DECOY_HASH);
