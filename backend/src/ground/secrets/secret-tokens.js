import { createHash, randomBytes } from 'node:crypto';

export const newSecretToken = () => randomBytes(32).toString('base64url');

export const hashToken = (token) =>
  createHash('sha256').update(token).digest('base64url');
