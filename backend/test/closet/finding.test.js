import fc from 'fast-check';
import { readSizes } from '../../src/listings/sizes.js';
import { useClub } from '../support/club.js';
import { inDays, listPiece, newPhoto } from '../support/market.js';
import { PASSWORD } from '../support/visitor.js';

const club = useClub();

/** Lists a piece for each value of `field`. Gives a search that answers with those values. */
async function closetOf(field, values) {
  const lender = await club.newMember();
  const valueOf = {};
  for (const value of values)
    valueOf[(await listPiece(lender, { title: 'Piece', [field]: value })).id] =
      value;
  return async (search) =>
    (await club.admin.readAll('/listings', { ...search, lenderId: lender.id }))
      .map(({ id }) => valueOf[id])
      .reverse();
}

test('a size is a system and a value', async () => {
  const tens = ['10', 'Size 10', 'UK10', '10 UK', 'M (UK 10)'];
  const found = await closetOf('size', [
    ...tens,
    'US 10',
    '100',
    'Medium',
    'X-Small',
    'UK 6 / US 2',
    '38,5',
    'One size',
  ]);

  expect(await found({ size: '10' })).toEqual([...tens, 'US 10']);
  expect(await found({ size: 'UK 10' })).toEqual(tens);
  expect(await found({ size: 'm' })).toEqual(['M (UK 10)', 'Medium']);
  expect(await found({ size: 'US 6' })).toEqual([]);
  expect(await found({ size: ['XS', 'us2', 'EU 38½', 'OS'] })).toEqual([
    'X-Small',
    'UK 6 / US 2',
    '38,5',
    'One size',
  ]);
});

test('a size is read the same however its system is placed', () => {
  const system = fc.constantFrom('UK', 'US', 'EU', 'FR', 'IT');
  fc.assert(
    fc.property(system, fc.integer({ min: 0, max: 60 }), (name, n) => {
      for (const typed of [
        `${name}${n}`,
        `${n} ${name}`,
        `Size ${name}-${n}`,
        `${n} (${name.toLowerCase()})`,
      ]) {
        expect(readSizes(typed)).toEqual([
          { system: name.toLowerCase(), value: String(n) },
        ]);
      }
    }),
  );
});

test('a colour matches by word', async () => {
  const found = await closetOf('colour', [
    'navy blue',
    'Dark blue',
    'Blue/gray',
    'Bluebell',
    'Red',
  ]);
  expect(await found({ colour: 'Blue' })).toEqual([
    'navy blue',
    'Dark blue',
    'Blue/gray',
  ]);
  expect(await found({ colour: ['grey', 'Navy Blue', 'red'] })).toEqual([
    'navy blue',
    'Blue/gray',
    'Red',
  ]);
});

test('text matches words, their beginnings and their plurals', async () => {
  const found = await closetOf('title', [
    'Red lace dress',
    'Embroidered dress',
    'Dior navy scarf',
    "Tod's loafers",
    '青い着物',
  ]);
  for (const [q, expected] of [
    ['red dress', ['Red lace dress']],
    ['dresses', ['Red lace dress', 'Embroidered dress']],
    ['Dior, navy', ['Dior navy scarf']],
    ['scarves', ['Dior navy scarf']],
    ['tods loaf', ["Tod's loafers"]],
    ['着物', ['青い着物']],
  ]) {
    expect([q, await found({ q })]).toEqual([q, expected]);
  }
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

test('one house is one designer', async () => {
  const spellings = ['Dolce & Gabbana', 'Dolce and Gabbana', 'DOLCE&GABBANA'];
  const found = await closetOf('designer', [...spellings, 'Dolce Vita']);
  expect(await found({ designer: 'Dolce & Gabbana' })).toEqual(spellings);
  expect(
    (await club.admin.read('/suggestions', { field: 'designer', q: 'dolce' }))
      .items,
  ).toHaveLength(2);
});

test('dates find only what she could book, notice included', async () => {
  const found = await closetOf('delivery', [['shipping'], ['local']]);
  expect(await found({ from: inDays(0) })).toEqual([]);
  expect(await found({ from: inDays(1) })).toEqual([['local']]);
  expect(await found({ from: inDays(3), to: inDays(4) })).toHaveLength(2);
  expect(await found({ from: inDays(366) })).toEqual([]);
});

test('the commonest colours are offered first', async () => {
  await closetOf('colour', ['Amber', 'Yellow', 'yellow', 'Yellow']);
  expect(
    (await club.admin.read('/suggestions', { field: 'colour' })).items.slice(
      0,
      2,
    ),
  ).toEqual(['Ivory', 'Yellow']);
});

test('a piece that was taken down says why, and cannot be edited', async () => {
  const lender = await club.newMember();
  const path = `/listings/${(await listPiece(lender)).id}`;
  await club.admin.send(`${path}/report`, { reason: 'Fake' });
  const [{ id }] = await club.admin.readAll('/admin/reports');
  await club.admin.send(`/admin/reports/${id}/take-down`, {
    reason: 'Not genuine',
  });

  expect((await lender.read(path)).takeDownReason).toBe('Not genuine');
  await lender.patch(path, { title: 'Genuine' }).expect(409);
});

test('an edit to a story keeps the rest, and its photos go with her account', async () => {
  const member = await club.newMember();
  const photoUrls = [await newPhoto(club.admin)];
  const { id } = await club.admin.send('/admin/stories', {
    memberId: member.id,
    title: 'A',
    body: 'B',
    photoUrls,
    isPublished: true,
  });
  expect(
    (await club.admin.patch(`/admin/stories/${id}`, { title: 'C', body: null }))
      .body,
  ).toMatchObject({
    title: 'C',
    body: 'B',
    photoUrls,
    publishedAt: expect.any(String),
  });

  await member.patch('/me', { displayName: 'Club  Support.' }).expect(422);
  await member.send('/me/delete', { currentPassword: PASSWORD });
  await club.admin.get(photoUrls[0]).expect(404);
});
