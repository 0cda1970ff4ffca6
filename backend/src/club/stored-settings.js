import { OperatorError } from '../ground/faults/operator-error.js';

const DEFAULTS = { currency: 'USD', timeZone: 'UTC' };

/** Stores the currency and time zone that were given, and fills in those that were not. */
export async function adoptStoredSettings(db, settings) {
  const rows = await db.clubSetting.findMany();
  const stored = Object.fromEntries(
    rows.map(({ name, value }) => [name, value]),
  );
  const priced = {
    OR: ['retailCents', 'price7Cents', 'price14Cents'].map((price) => ({
      [price]: { not: null },
    })),
  };
  const hasPrices = Boolean(
    await db.listing.findFirst({ where: priced, select: { id: true } }),
  );
  if (
    hasPrices &&
    stored.currency &&
    settings.currency &&
    settings.currency !== stored.currency
  ) {
    throw new OperatorError(
      `CLUB_CURRENCY is ${settings.currency}, but this club's prices are in ${stored.currency}. Unset it, or set it to ${stored.currency}.`,
    );
  }
  for (const [name, fallback] of Object.entries(DEFAULTS)) {
    const known = settings[name] ?? stored[name];
    const value = (settings[name] = known ?? fallback);
    // Prices from before it was stored may be in any currency, so no guess is kept.
    if (value === stored[name] || (!known && hasPrices)) continue;
    await db.clubSetting.upsert({
      where: { name },
      create: { name, value },
      update: { value },
    });
  }
  return settings;
}
