import fc from 'fast-check';
import { earningOn, feeOn, priceLines } from '../../src/rules/money.js';
import { Clock } from '../../src/ground/time/clock.js';
import { isDay } from '../../src/ground/time/days.js';
import { Settings } from '../../src/ground/settings.js';

const cents = fc.integer({ min: 100, max: 10 ** 12 });

test('rounding is half up', () => {
  expect([feeOn(1010), earningOn(1010), feeOn(105), feeOn(104)]).toEqual([
    101, 859, 11, 10,
  ]);
  fc.assert(
    fc.property(cents, (price) => {
      const excess = earningOn(price) * 100 - price * 85;
      expect(excess > -50 && excess <= 50).toBe(true);
    }),
  );
});

test('in a currency with no minor unit, ¥4,985 has a fee of ¥499 and earns ¥4,237', () => {
  const { unitCents } = new Settings({ CLUB_CURRENCY: 'JPY' });
  expect([feeOn(498_500, unitCents), earningOn(498_500, unitCents)]).toEqual([
    49_900, 423_700,
  ]);
});

test('credits cover up to the whole total, and no line goes negative', () => {
  fc.assert(
    fc.property(fc.array(cents), fc.nat(30_000_000), (prices, credits) => {
      const bag = priceLines(
        prices.map((priceCents) => ({ priceCents })),
        credits,
      );
      const due = bag.priceCents + bag.feeCents;
      expect([bag.creditsUsedCents, bag.paidCents]).toEqual([
        Math.min(credits, due),
        Math.max(0, due - credits),
      ]);
      expect(bag.lines.every((line) => line.paidCents >= 0)).toBe(true);
    }),
  );
});

test('only real days are days', () => {
  const days = [
    '2028-02-29',
    '2027-02-29',
    '2027-13-01',
    '2027-3-1',
    '2027-03-10T00:00:00Z',
  ];
  expect(days.filter(isDay)).toEqual(['2028-02-29']);
});

test("a day ends at the club's midnight, also when the clocks change", () => {
  const clock = new Clock({ timeZone: 'America/New_York' });
  expect(clock.endOf('2027-03-13').toISOString()).toBe(
    '2027-03-14T05:00:00.000Z',
  );
  expect(clock.endOf('2027-03-14').toISOString()).toBe(
    '2027-03-15T04:00:00.000Z',
  );
});
