import { sumBy } from 'es-toolkit/math';

/** Rounds half up, in integers. */
const percentOf = (cents, percent) => Math.floor((cents * percent + 50) / 100);

export const feeOn = (priceCents) => percentOf(priceCents, 10);

export const EARNING_PERCENT = 85;

export const earningOn = (priceCents) => percentOf(priceCents, EARNING_PERCENT);

/** Adds each line's fee, spends up to `creditsCents` in order, and totals. */
export function priceLines(unpriced, creditsCents) {
  let creditsLeft = creditsCents;
  const lines = unpriced.map((line) => {
    const feeCents = feeOn(line.priceCents);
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
