import { conflict } from '../ground/faults/refusals.js';
import { unitCentsOf } from '../ground/settings.js';
import { requireWholeUnits } from '../rules/money.js';

const PRICES = ['retailCents', 'price7Cents', 'price14Cents'];

export async function hasPrices(db) {
  const where = { OR: PRICES.map((price) => ({ [price]: { not: null } })) };
  return Boolean(await db.listing.findFirst({ where, select: { id: true } }));
}

/** Checks a form's prices against the stored currency, which then cannot change until `tx` ends. */
export async function holdCurrencyFor(tx, form, settings) {
  if (!PRICES.some((price) => form[price])) return;
  const [stored] = await tx.rows`
    SELECT value FROM club_settings WHERE name = 'currency' FOR SHARE`;
  const currency = stored?.value ?? settings.currency;
  if (form.currency && form.currency !== currency) {
    throw conflict(
      `The club's currency is now ${currency}. Check your prices, then save again.`,
    );
  }
  requireWholeUnits(form, { currency, unitCents: unitCentsOf(currency) });
}
