import { sumBy } from 'es-toolkit/math';
import { invalid } from '../ground/faults/refusals.js';

export const FEE_PERCENT = 10;
export const EARNING_PERCENT = 85;

/** Rounds half up, in integers, to the currency's smallest amount. */
const percentOf = (cents, percent, unitCents = 1) =>
  unitCents *
  Math.floor((cents * percent + 50 * unitCents) / (100 * unitCents));

export const feeOn = (priceCents, unitCents) =>
  percentOf(priceCents, FEE_PERCENT, unitCents);

export const earningOn = (priceCents, unitCents) =>
  percentOf(priceCents, EARNING_PERCENT, unitCents);

/** Refuses any of a form's amounts that the currency cannot express. */
export function requireWholeUnits(form, { unitCents, currency }) {
  const [name] =
    Object.entries(form).find(
      ([field, cents]) => field.endsWith('Cents') && cents % unitCents,
    ) ?? [];
  if (name)
    throw invalid(name, `Amounts in ${currency} must be whole numbers.`);
}

/** Adds each line's fee, spends up to `creditsCents` in order, and totals. */
export function priceLines(unpriced, creditsCents, unitCents = 1) {
  let creditsLeft = creditsCents - (creditsCents % unitCents);
  const lines = unpriced.map((line) => {
    const feeCents = feeOn(line.priceCents, unitCents);
    const dueCents = line.priceCents + feeCents;
    const creditsUsedCents = Math.min(creditsLeft, dueCents);
    creditsLeft -= creditsUsedCents;
    return {
      ...line,
      feeCents,
      creditsUsedCents,
      paidCents: dueCents - creditsUsedCents,
    };
  });
  const total = (amount) => sumBy(lines, (line) => line[amount]);
  return {
    lines,
    priceCents: total('priceCents'),
    feeCents: total('feeCents'),
    creditsUsedCents: total('creditsUsedCents'),
    paidCents: total('paidCents'),
  };
}
