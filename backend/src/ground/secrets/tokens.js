import { Inject, Injectable } from '@nestjs/common';
import jwt from 'jsonwebtoken';
import { TOKEN_KEY } from './token-key.js';

export const ALGORITHMS = ['HS256'];

/** Signed tokens. The audience keeps one kind from passing as another. */
@Injectable()
export class Tokens {
  @Inject(TOKEN_KEY) key;

  sign(audience, subject, options) {
    return jwt.sign({}, this.key, { audience, subject, ...options });
  }

  /** The token's subject, or null if it is forged, expired or of another kind. */
  subjectOf(audience, token) {
    try {
      return jwt.verify(token, this.key, { audience, algorithms: ALGORITHMS })
        .sub;
    } catch {
      return null;
    }
  }
}
