import { createHmac } from 'node:crypto';
import bcrypt from 'bcrypt';

export const BCRYPT_COST = 10;

/** bcrypt reads only 72 bytes, so it is given a digest of the whole password. */
const digest = (password) =>
  createHmac('sha256', 'peer-peer password').update(password).digest('base64');

/** Matches nothing, but takes as long to compare as a real hash. */
const DECOY_HASH = bcrypt.genSaltSync(BCRYPT_COST).padEnd(60, '.');

export const hashPassword = (password) =>
  bcrypt.hash(digest(password), bcrypt.genSaltSync(BCRYPT_COST));

export const passwordMatches = (password, hash) =>
  bcrypt.compare(digest(password), hash || DECOY_HASH);
