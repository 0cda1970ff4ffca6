import { pickBy } from 'es-toolkit/object';
import { takeTurn } from '../ground/database/database.js';
import { OperatorError } from '../ground/faults/operator-error.js';
import { Clock } from '../ground/time/clock.js';
import { hasPrices } from '../listings/pricing.js';
import { redateDeadlines } from '../rentals/day-deadlines.js';

export const DEFAULTS = { currency: 'USD', timeZone: 'UTC' };

export async function readStored(db) {
  const rows = await db.rows`SELECT name, value FROM club_settings`;
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

/** Stores those of `wanted` that are given. `refusal` words the error for a currency that prices have fixed. */
export async function store(tx, wanted, refusal) {
  await takeTurn(tx, 'club');
  const stored = await readStored(tx);
  const changes = pickBy(
    wanted,
    (value, name) => value && value !== stored[name],
  );
  for (const [name, value] of Object.entries(changes)) {
    await tx.clubSetting.upsert({
      where: { name },
      create: { name, value },
      update: { value },
    });
  }
  // Asked only now: writing the currency has waited for any piece that was being priced.
  if (changes.currency && stored.currency && (await hasPrices(tx)))
    throw refusal(stored.currency);
  if (changes.timeZone) await redateDeadlines(tx, new Clock(changes));
}

/** Brings the copy that this process keeps in `settings` up to date. */
export async function loadStored(db, settings) {
  const { currency, timeZone, publicUrl } = {
    ...DEFAULTS,
    ...(await readStored(db)),
  };
  return Object.assign(settings, {
    currency,
    timeZone,
    storedOrigin: publicUrl,
  });
}

/** Stores what the operator gave, and fills in what she did not. */
export async function adoptStoredSettings(db, settings) {
  const { givenCurrency, givenTimeZone, givenOrigin } = settings;
  const given = {
    currency: givenCurrency,
    timeZone: givenTimeZone,
    // A plain http: address is a trial's, and lasts for one start.
    publicUrl: givenOrigin?.startsWith('https:') && givenOrigin,
  };
  const refusal = (fixed) =>
    new OperatorError(
      `CLUB_CURRENCY is ${givenCurrency}, but this club's prices are in ${fixed}. Unset it, or set it to ${fixed}.`,
    );
  await db.atomically(async (tx) => {
    await store(tx, given, refusal);
    // Prices from before it was stored may be in any currency, so no guess is kept.
    if (await hasPrices(tx)) return;
    await tx.clubSetting.createMany({
      data: Object.entries(DEFAULTS).map(([name, value]) => ({ name, value })),
      skipDuplicates: true,
    });
  });
  return loadStored(db, settings);
}
