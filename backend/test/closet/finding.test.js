import fc from 'fast-check';
import { readSizes } from '../../src/listings/sizes.js';
import { useClub } from '../support/club.js';
import { closetsIn, expectFinds } from '../support/finding.js';
import { inDays, listPiece, newPhoto } from '../support/market.js';
import { PASSWORD } from '../support/visitor.js';

const club = useClub();
const closetOf = closetsIn(club);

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

test('a range holds its sizes', async () => {
  const ranges = ['UK 8-12', '8 – 12 UK', 'UK 8 to UK 12'];
  const found = await closetOf('size', [
    ...ranges,
    'US 8-12',
    'Small-Large',
    '6-34',
  ]);
  await expectFinds(found, 'size', [
    ['UK 10', ranges],
    ['12', [...ranges, 'US 8-12']],
    ['US 12', ['US 8-12']],
    ['14', []],
    ['M', ['Small-Large']],
    ['XL', []],
    ['4,6', ['6-34']],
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

test('a colour includes its shades, and a list is any of them', async () => {
  const found = await closetOf('colour', [
    'Navy',
    'Blue',
    'Red',
    'Charcoal',
    'Gray',
  ]);
  await expectFinds(found, 'colour', [
    ['Blue', ['Navy', 'Blue']],
    ['Navy', ['Navy']],
    ['Red, Blue', ['Navy', 'Blue', 'Red']],
    ['red or grey', ['Red', 'Charcoal', 'Gray']],
  ]);
  await expectFinds(found, 'q', [
    ['piece in blue', ['Navy', 'Blue']],
    ['gra', ['Charcoal', 'Gray']],
    ['gre', ['Charcoal', 'Gray']],
  ]);
  expect(
    (await club.admin.read('/suggestions', { field: 'colour', q: 'gra' }))
      .items,
  ).toContain('Gray');
});

test('one house is one designer', async () => {
  const spellings = ['Dolce & Gabbana', 'Dolce and Gabbana', 'DOLCE&GABBANA'];
  const found = await closetOf('designer', [...spellings, 'Dolce Vita']);
  expect(await found({ designer: 'Dolce & Gabbana' })).toEqual(spellings);
  expect(
    (await club.admin.read('/suggestions', { field: 'designer', q: 'dolce' }))
      .items,
  ).toHaveLength(2);
});

test('the designer filter goes by whole words, and takes several', async () => {
  const diors = ['Dior', 'Christian Dior'];
  const maras = ['Max Mara', 'MaxMara'];
  const found = await closetOf('designer', [
    ...diors,
    'Diorama',
    ...maras,
    'L’Agence',
  ]);
  await expectFinds(found, 'designer', [
    ['Dior', diors],
    ['Christian Dior', ['Christian Dior']],
    ['Max Mara', maras],
    ['maxmara', maras],
    [
      ['dior', 'Agence'],
      [...diors, 'L’Agence'],
    ],
    ["Dior, L'Agence", [...diors, 'L’Agence']],
    ['Piece', []],
    ['&', []],
  ]);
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
