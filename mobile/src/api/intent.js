import { http } from './client';
import { uniqueKey } from './uniqueKey';

const KEY_HEADER = 'Idempotency-Key';

const wasBeaten = (error) => error.status === 409 && error.fields[KEY_HEADER];

/**
 * One thing that she means to create. Its tries share a key until one is
 * answered, so that a lost reply cannot make it twice.
 */
export class Intent {
  #key = uniqueKey();
  #unanswered = [];
  /** What to tell her, when the reply is that of a try before she edited the form. */
  caveat = null;

  #send = ({ path, body, options }) =>
    http.post(path, body, {
      ...options,
      headers: { ...options?.headers, [KEY_HEADER]: this.#key },
    });

  #startAfresh() {
    this.#key = uniqueKey();
    this.#unanswered = [];
  }

  /** The server gives a reply only to the same request, so each is sent again. */
  async #recover(error) {
    for (const earlier of this.#unanswered) {
      try {
        const reply = await this.#send(earlier);
        this.caveat = error.message;
        return reply;
      } catch (failure) {
        if (!wasBeaten(failure)) throw failure;
      }
    }
    throw error;
  }

  async post(path, body, options) {
    const request = { path, body, options };
    this.caveat = null;
    try {
      const reply = await this.#send(request).catch((error) =>
        wasBeaten(error) ? this.#recover(error) : Promise.reject(error),
      );
      this.#startAfresh();
      return reply;
    } catch (error) {
      if (error.isOutage) this.#unanswered.push(request);
      else if (error.status !== 429) this.#startAfresh();
      throw error;
    }
  }
}
