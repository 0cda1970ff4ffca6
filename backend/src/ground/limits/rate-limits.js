import { Dependencies, Inject, Injectable } from '@nestjs/common';
import { mapValues } from 'es-toolkit/object';
import RateLimiterMemory from 'rate-limiter-flexible/lib/RateLimiterMemory.js';
import RateLimiterPostgres from 'rate-limiter-flexible/lib/RateLimiterPostgres.js';
import { batchedLookUp } from '../database/batched-look-up.js';
import { Connection } from '../database/connection.js';
import { Database, sql } from '../database/database.js';
import { Refusal } from '../faults/refusals.js';

/** `points` are allowed in each `duration`, in seconds. */
const LIMITS = {
  guesses: { points: 300, duration: 3600 },
  signInsToOneEmail: { points: 10, duration: 900 },
  signIns: { points: 100, duration: 900 },
  waitlistJoins: { points: 300, duration: 3600 },
  enquiries: { points: 60, duration: 3600 },
  uploads: { points: 300, duration: 3600 },
  // It guards no secret, and a row for each event would double a message's commits.
  socketEvents: { points: 200, duration: 10, Store: RateLimiterMemory },
};

function tooMany({ msBeforeNext }) {
  const minutes = Math.ceil(msBeforeNext / 60_000);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  return new Refusal(429, `Too many attempts. Try again in ${wait}.`, {
    retryAfterSeconds: Math.max(1, Math.ceil(msBeforeNext / 1000)),
  });
}

@Injectable()
@Dependencies(Connection)
export class RateLimits {
  @Inject(Database) db;

  findCount = batchedLookUp(
    this,
    { key: 'text' },
    () => sql`SELECT points, expire FROM rate_limits r WHERE r.key = asked.key`,
  );

  constructor({ pool }) {
    this.limiters = mapValues(
      LIMITS,
      ({ Store = RateLimiterPostgres, ...limit }, keyPrefix) =>
        new Store({
          ...limit,
          keyPrefix,
          storeClient: pool,
          storeType: 'pool',
          tableName: 'rate_limits',
          tableCreated: true,
        }),
    );
  }

  /** Counts one event, and refuses it if it is past the limit. */
  async count(limit, key) {
    const state = await this.limiters[limit].penalty(key);
    if (state.consumedPoints > LIMITS[limit].points) throw tooMany(state);
  }

  async refuseIfSpent(limit, key) {
    const count = await this.findCount({ key: `${limit}:${key}` });
    const msBeforeNext = count?.expire - Date.now();
    if (count?.points >= LIMITS[limit].points && msBeforeNext > 0)
      throw tooMany({ msBeforeNext });
  }

  /** Clears a limit for every key that begins with `prefix`. */
  forgive(tx, limit, prefix) {
    return tx.rows`DELETE FROM rate_limits WHERE starts_with(key, ${`${limit}:${prefix}`})`;
  }

  /** Counts only a miss. Call it after the look-up, so that a hit among parallel misses is withheld too. */
  judgeGuess(network, isHit) {
    return isHit
      ? this.refuseIfSpent('guesses', network)
      : this.count('guesses', network);
  }
}
