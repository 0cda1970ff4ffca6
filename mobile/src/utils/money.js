const CURRENCY_MARK =
  /^(?:[a-z]{3}|[a-z]{0,2}[$€£¥₹₩]|kr\.?)|(?:[a-z]{3}|[$€£¥₹₩]|kr\.?|[.,]-)$/gi;
const PLAIN = /^(\d*)(?:[.,](\d{0,2}))?$/;
// One separator between thousands (or lakhs), and another before any cents.
const GROUPED =
  /^([1-9]\d{0,2}([., '’])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d{0,2}))?$/;

/** The cents in an amount as people write it, or null if it is not one. */
export function parseCents(typed) {
  const text = typed.normalize('NFKC').trim().replace(CURRENCY_MARK, '').trim();
  const plain = PLAIN.exec(text);
  const grouped = GROUPED.exec(text);
  if (!/\d/.test(text) || !(plain || grouped)) return null;
  const [units, fraction = ''] = plain
    ? [plain[1], plain[2]]
    : [grouped[1], grouped[3]];
  return Number(units.replace(/\D/g, '') + fraction.padEnd(2, '0'));
}

export const centsAsInput = (cents) =>
  typeof cents === 'number' ? (cents / 100).toFixed(cents % 100 ? 2 : 0) : '';

/** Whole amounts drop their zeros. */
export function formatCents(cents, currency) {
  const digits = cents % 100 ? 2 : 0;
  return (cents / 100).toLocaleString(undefined, {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
}
