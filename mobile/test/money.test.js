import fc from 'fast-check';
import { centsAsInput, parseCents } from '../src/utils/money';

test.each([
  [
    4950,
    [
      '49,50',
      '49.5',
      '$49.50',
      ' 49,50 € ',
      'US$49.50',
      'EUR 49,5',
      '４９．５０',
    ],
  ],
  [
    120_000,
    ['1,200', '1.200,00', '1 200', '1,200.00', "1'200", '1200', '1200,-'],
  ],
  [50, ['.5', '0,50']],
  [
    null,
    [
      '',
      '$',
      'free',
      '-5',
      '12k',
      '1,2,3',
      '0.500',
      '1.200.00',
      '1e3',
      '50-60',
      '49 50',
    ],
  ],
])('%p cents is what these mean: %j', (cents, forms) => {
  expect(forms.map(parseCents)).toEqual(forms.map(() => cents));
});

test('an amount survives being written in any of these locales', () => {
  const locale = fc.constantFrom(
    'en-US',
    'de-DE',
    'fr-FR',
    'de-CH',
    'en-IN',
    'sv-SE',
  );
  fc.assert(
    fc.property(fc.nat(1_000_000_000), locale, (cents, tag) => {
      const written = (cents / 100).toLocaleString(tag, {
        style: 'currency',
        currency: 'EUR',
      });
      expect([written, centsAsInput(cents)].map(parseCents)).toEqual([
        cents,
        cents,
      ]);
    }),
    { numRuns: 500 },
  );
});
