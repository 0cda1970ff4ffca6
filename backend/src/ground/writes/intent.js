import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
} from 'node:crypto';
import { invalid } from '../faults/refusals.js';

export const KEY_HEADER = 'Idempotency-Key';

const LONGEST_KEY = 255;
const SHORTEST_SECRET_KEY = 20;
const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

function requireUsable(key, isSignedIn) {
  // Signed out, the key is all that proves that a retry is hers.
  const shortest = isSignedIn ? 1 : SHORTEST_SECRET_KEY;
  if (key.length < shortest || key.length > LONGEST_KEY) {
    throw invalid(
      KEY_HEADER,
      `${KEY_HEADER} must be ${shortest} to ${LONGEST_KEY} random characters, such as a UUID.`,
    );
  }
}

/** What a caller means by one Idempotency-Key at one address. */
export class Intent {
  #secret;
  #pick;

  constructor(key, { user, originalUrl, rawBody, body, file }, pick) {
    requireUsable(key, Boolean(user));
    const derive = (purpose, content = '') =>
      createHmac('sha256', key)
        .update(`${purpose} ${user?.id} ${originalUrl} `)
        .update(content)
        .digest();

    this.id = derive('id').toString('base64url');
    const form = file
      ? derive(`form ${JSON.stringify(body)}`, file.buffer)
      : derive('form', rawBody);
    this.fingerprint = form.toString('base64url');
    this.#secret = derive('seal');
    this.#pick = pick;
  }

  /** A reply can hold a ticket or a code, so only the key's owner can read it back. */
  seal(result) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(CIPHER, this.#secret, iv);
    const text = JSON.stringify({ reply: this.#pick(result) });
    const sealed = Buffer.concat([cipher.update(text), cipher.final()]);
    return Buffer.concat([iv, cipher.getAuthTag(), sealed]).toString('base64');
  }

  unseal(sealedReply) {
    const bytes = Buffer.from(sealedReply, 'base64');
    const start = IV_BYTES + TAG_BYTES;
    const decipher = createDecipheriv(
      CIPHER,
      this.#secret,
      bytes.subarray(0, IV_BYTES),
    ).setAuthTag(bytes.subarray(IV_BYTES, start));
    return JSON.parse(
      Buffer.concat([decipher.update(bytes.subarray(start)), decipher.final()]),
    );
  }
}
