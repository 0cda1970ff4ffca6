import { createSecretKey } from 'node:crypto';
import { Database } from '../database/database.js';
import { newSecretToken } from './secret-tokens.js';

export const TOKEN_KEY = Symbol('token key');

/** Made at first start. It lives in the database, so all processes share it. */
export const tokenKeyProvider = {
  provide: TOKEN_KEY,
  inject: [Database],
  async useFactory(db) {
    const name = 'token';
    const data = { name, value: newSecretToken() };
    await db.secret.createMany({ data, skipDuplicates: true });
    const { value } = await db.secret.findUnique({ where: { name } });
    return createSecretKey(value, 'base64url');
  },
};
