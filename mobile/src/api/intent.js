import { uniqueKey } from '../device/uniqueKey';
import { http } from './client';

const KEY_HEADER = 'Idempotency-Key';

const wasBeaten = (error) => error.status === 409 && error.fields[KEY_HEADER];

const send = (key, { path, body, options }) =>
  http.post(path, body, {
    ...options,
    headers: { ...options?.headers, [KEY_HEADER]: key },
  });

function inMemory() {
  let tries;
  return { read: () => tries, write: (latest) => (tries = latest) };
}

/**
 * One thing that she means to create. Its tries share a key until one is
 * answered, so that a lost reply cannot make it twice.
 */
export class Intent {
  /** What to tell her, when the reply is that of a try before she edited the form. */
  caveat = null;

  constructor(tries = inMemory()) {
    this.tries = tries;
  }

  /** The server gives a reply only to the same request, so each is sent again. */
  async #recover(key, unanswered, error) {
    for (const earlier of unanswered) {
      try {
        const reply = await send(key, earlier);
        this.caveat = error.message;
        return reply;
      } catch (failure) {
        if (!wasBeaten(failure)) throw failure;
      }
    }
    throw error;
  }

  async post(path, body, options) {
    const { key = uniqueKey(), unanswered = [] } = this.tries.read() ?? {};
    const request = { path, body, options };
    this.caveat = null;
    this.tries.write({ key, unanswered: [...unanswered, request] });
    try {
      const reply = await send(key, request).catch((error) =>
        wasBeaten(error)
          ? this.#recover(key, unanswered, error)
          : Promise.reject(error),
      );
      this.tries.write(null);
      return reply;
    } catch (error) {
      if (!error.isOutage && error.status !== 429) this.tries.write(null);
      throw error;
    }
  }
}
