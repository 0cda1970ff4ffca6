import fc from 'fast-check';
import { numberFormsOf } from '../../src/listings/words.js';
import { useClub } from '../support/club.js';
import { closetsIn, expectFinds } from '../support/finding.js';
import { listPiece } from '../support/market.js';

const club = useClub();
const closetOf = closetsIn(club);

test('text may name a size', async () => {
  const twelves = ['12', 'UK12', 'UK 10-14'];
  await expectFinds(
    await closetOf('size', [...twelves, 'US 12', '120', 'M', 'One size']),
    'q',
    [
      ['size 12', [...twelves, 'US 12']],
      ['12', [...twelves, 'US 12']],
      ['a piece in size UK 12', twelves],
      ['size m', ['M']],
      ['Size Medium', ['M']],
      ['one size', ['One size']],
    ],
  );
  const found = await closetOf('description', [
    'Fits a size 12',
    'A 12 cm heel, true to size',
  ]);
  expect(await found({ q: 'size 12' })).toEqual(['Fits a size 12']);
  expect(await found({ size: '12' })).toEqual([]);
});

test('text finds a piece in her own words', async () => {
  const [gown, ...minis] = ['Navy silk gown', 'Minidress', 'Mini dress'];
  const bags = ['Black handbag', 'Black clutches'];
  const found = await closetOf('title', [
    gown,
    ...minis,
    ...bags,
    'Black and gold cape',
    'Cap',
    'd’Orsay pumps',
    "L'Agence top",
    'Jewellery roll',
  ]);
  await expectFinds(found, 'q', [
    ['silk gown in blue', [gown]],
    ['dress', [gown, ...minis]],
    ['gown', [gown]],
    ['mini dress', minis],
    ['minidresses', minis],
    ['black bag', bags],
    ['capes', ['Black and gold cape']],
    ['caps', ['Cap']],
    ['orsay', ['d’Orsay pumps']],
    ['dorsay', ['d’Orsay pumps']],
    ['agence', ["L'Agence top"]],
    ['jewell', ['Jewellery roll']],
    ['jewelry', ['Jewellery roll']],
    ['and', []],
    ['?!', []],
  ]);
});

test('a description gives a piece its kind, but no colour or size by chance', async () => {
  const text = 'A gown with no wine stains. I wore it 2 times.';
  await expectFinds(await closetOf('description', [text]), 'q', [
    ['dress', [text]],
    ['red', []],
    ['size 2', []],
  ]);
});

test('each beginning of a word in its title or designer finds a piece', async () => {
  const lender = await club.newMember();
  const { id } = await listPiece(lender);
  const word = fc.oneof(
    fc.constantFrom(
      ...'Jewellery gray d’Orsay Andrew indigo The J.Crew A.P.C. Off-White 1970s 2.55 scarves accessory Hermès Größe 着物'.split(
        ' ',
      ),
    ),
    fc
      .string({
        unit: fc.constantFrom(...'adefinsvyÉßж'),
        minLength: 1,
        maxLength: 7,
      })
      .filter((made) => made !== 'and'),
  );
  const name = fc
    .array(word, { minLength: 1, maxLength: 2 })
    .map((words) => words.join(' '));
  const beginningsOf = (text) =>
    [...text].map((_, last) => text.slice(0, last + 1));

  await fc.assert(
    fc.asyncProperty(name, name, async (designer, title) => {
      await lender.patch(`/listings/${id}`, { designer, title }).expect(200);
      const whole = `${designer} ${title}`;
      for (const q of new Set(
        [whole, ...whole.split(' ')].flatMap(beginningsOf),
      )) {
        const { items } = await lender.read('/listings', {
          q,
          lenderId: lender.id,
        });
        expect([q, items.length]).toEqual([q, 1]);
      }
    }),
    { numRuns: 20 },
  );
});

test('a word finds the pieces with a word that it begins, and no others', async () => {
  const word = fc
    .string({
      unit: fc.constantFrom(...'sehxyi𐐨'),
      minLength: 1,
      maxLength: 4,
    })
    .map((end) => `z${end}`);
  const areas = [...new Set(fc.sample(word, { numRuns: 30, seed: 2027 }))];
  const found = await closetOf('localArea', areas);
  const typed = areas.flatMap((area) =>
    ['', 'e', 's', 'es'].map((ending) => area + ending),
  );
  await expectFinds(
    found,
    'q',
    typed.map((q) => [
      q,
      areas.filter((area) =>
        numberFormsOf(area).some((form) => form.startsWith(q)),
      ),
    ]),
  );
});

test('text matches words, their beginnings and their plurals', async () => {
  const found = await closetOf('title', [
    'Red lace dress',
    'Embroidered dress',
    'Dior navy scarf',
    "Tod's loafers",
    '青い着物',
  ]);
  await expectFinds(found, 'q', [
    ['red dress', ['Red lace dress']],
    ['dresses', ['Red lace dress', 'Embroidered dress']],
    ['Dior, navy', ['Dior navy scarf']],
    ['scarves', ['Dior navy scarf']],
    ['tods loaf', ["Tod's loafers"]],
    ['着物', ['青い着物']],
  ]);
  expect(
    await (
      await closetOf('localArea', ['Södermalm', 'Chelsea'])
    )({ q: 'sodermalm' }),
  ).toEqual(['Södermalm']);
});

test('any text is a search, and never an error', () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({
        unit: fc.constantFrom(..."a1 '\\&|!():*<#é李ʼ"),
        maxLength: 12,
      }),
      async (text) => {
        await club.admin
          .get('/listings', {
            q: text,
            size: text,
            colour: text,
            designer: text,
          })
          .expect(200);
      },
    ),
    { numRuns: 60 },
  ));
