import { createHmac } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { TOKEN_KEY } from '../ground/secrets/token-key.js';

/** Those who left by themselves, known only by a keyed hash, so that no import brings them back. */
@Injectable()
export class DeparturesService {
  @Inject(TOKEN_KEY) key;

  #hashOf(email) {
    return createHmac('sha256', this.key)
      .update(`departure ${email}`)
      .digest('base64url');
  }

  record(tx, people) {
    return tx.departure.createMany({
      data: people.map(({ email }) => ({ emailHash: this.#hashOf(email) })),
      skipDuplicates: true,
    });
  }

  /** Those of `emails` who have left. */
  async among(db, emails) {
    const byHash = new Map(emails.map((email) => [this.#hashOf(email), email]));
    const found = await db.rows`
      SELECT "emailHash" FROM departures WHERE "emailHash" = ANY(${[...byHash.keys()]}::text[])`;
    return new Set(found.map(({ emailHash }) => byHash.get(emailHash)));
  }
}
