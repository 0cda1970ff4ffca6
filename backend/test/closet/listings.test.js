import fc from 'fast-check';
import { DAY, useClub } from '../support/club.js';
import { listingForm, listPiece, newPhoto } from '../support/market.js';
import { atOnce } from '../support/visitor.js';

const club = useClub();
const idsOf = (items) => items.map(({ id }) => id);

let lender, other;
beforeAll(async () => {
  [lender, other] = await atOnce(2, () => club.newMember());
});
const found = async (search) => idsOf(await other.readAll('/listings', search));
const newToday = async () => idsOf((await other.read('/home')).newToday);

test('acceptance check 4: a new piece is in New today, and found by designer and size', async () => {
  expect(await other.read('/home')).toEqual({
    collections: [],
    newToday: [],
    earlier: [],
    story: null,
    welcome: expect.anything(),
  });
  const photoUrls = await atOnce(3, () => newPhoto(lender));
  const { id } = await listPiece(lender, {
    designer: 'Hermès',
    size: 'FR 38',
    photoUrls,
  });

  expect(await newToday()).toEqual([id]);
  expect(await found({ designer: 'hermes', size: ' fr  38' })).toEqual([id]);
  expect(await found({ q: 'HERMES slip' })).toEqual([id]);
  expect(await found({ designer: 'hermes', size: 'S' })).toEqual([]);
  expect(
    await other.read('/suggestions', { field: 'designer', q: 'herme' }),
  ).toEqual({ items: ['Hermès'] });
  const listing = await other.read(`/listings/${id}`);
  expect(listing).toMatchObject({
    photoUrls,
    price7Cents: 5000,
    price14Cents: 8000,
  });
  expect(JSON.stringify(listing)).not.toContain(lender.user.email);
});

test('bad listings name their field', async () => {
  const refusals = [
    { photoUrls: await atOnce(11, () => newPhoto(lender)) },
    { photoUrls: [] },
    { photoUrls: [await newPhoto(other)] },
    { price7Cents: 99 },
    { price14Cents: 4999 },
    { delivery: [] },
    { title: '  ' },
  ];
  for (const fields of refusals) {
    const { body } = await lender
      .post('/listings', await listingForm(lender, fields))
      .expect(422);
    expect(Object.keys(body.fields)).toEqual(Object.keys(fields));
  }
});

test('a draft may be incomplete and is hers alone, and New today counts from first publication', async () => {
  const { id } = await lender.send('/listings', {
    status: 'draft',
    title: 'Secret',
  });
  const path = `/listings/${id}`;
  for (const outsider of [other, club.admin])
    await outsider.get(path).expect(404);
  expect(await found({ lenderId: lender.id })).not.toContain(id);
  expect(idsOf(await lender.readAll('/closet'))).toContain(id);
  await lender.patch(path, { status: 'active' }).expect(422);

  club.wait(3 * DAY);
  await lender
    .patch(path, await listingForm(lender, { status: 'active' }))
    .expect(200);
  club.wait(DAY - 1);
  expect(await newToday()).toEqual([id]);
  club.wait(1);
  await lender.patch(path, { status: 'paused' }).expect(200);
  await lender.patch(path, { status: 'active' }).expect(200);
  expect(await newToday()).toEqual([]);
});

test('only its lender edits or deletes a listing', async () => {
  const path = `/listings/${(await listPiece(lender)).id}`;
  for (const outsider of [other, club.admin]) {
    await outsider.patch(path, { title: 'Mine' }).expect(403);
    await outsider.delete(path).expect(403);
  }
  await lender.patch(path, { price7Cents: 9000 }).expect(422);
  expect((await lender.patch(path, { title: 'New' })).body).toMatchObject({
    title: 'New',
    size: 'M',
  });
  await lender.delete(path).expect(204);
  await lender.get(path).expect(404);
});

test('saved pieces are listed while they are on offer', async () => {
  const owner = await club.newMember();
  const { id } = await listPiece(owner);
  await atOnce(2, () => other.put(`/saved/${id}`).expect(204));
  expect(idsOf(await other.readAll('/saved'))).toEqual([id]);

  await club.admin.send(`/admin/members/${owner.id}/suspend`);
  expect(await other.readAll('/saved')).toEqual([]);
  expect(await found()).not.toContain(id);
  await other.get(`/listings/${id}`).expect(404);
  await club.admin.send(`/admin/members/${owner.id}/restore`);
  expect((await other.read(`/listings/${id}`)).isSaved).toBe(true);
  await other.delete(`/saved/${id}`).expect(204);
  expect(await other.readAll('/saved')).toEqual([]);
});

test('saved pieces that may return are counted', async () => {
  const [owner, shopper] = await atOnce(2, () => club.newMember());
  const { id } = await listPiece(owner);
  const counted = async () => (await shopper.read('/saved')).pausedCount;
  await shopper.put(`/saved/${id}`).expect(204);
  expect(await counted()).toBe(0);
  await owner.patch(`/listings/${id}`, { status: 'paused' }).expect(200);
  expect(await counted()).toBe(1);
  await owner.delete(`/listings/${id}`).expect(204);
  expect(await counted()).toBe(0);
});

test('any filters, sort and page size give exactly the matching pieces in order', async () => {
  const owner = await club.newMember();
  const facets = {
    colour: fc.constantFrom('Red', 'Écru'),
    size: fc.constantFrom('S', 'M'),
    category: fc.constantFrom('shoes', 'vintage'),
    condition: fc.constantFrom('new', 'fair'),
  };
  const price = fc.constantFrom(1000, 2000, 3000);
  club.wait(0);
  const pieces = [];
  for (const fields of fc.sample(
    fc.record({ ...facets, price7Cents: price }),
    40,
  )) {
    pieces.push(await listPiece(owner, fields));
  }
  const search = fc.record(
    { ...facets, minCents: price },
    { requiredKeys: [] },
  );
  const sort = fc.constantFrom('newest', 'price', 'priceDesc');

  await fc.assert(
    fc.asyncProperty(
      search,
      sort,
      fc.integer({ min: 2, max: 9 }),
      async ({ minCents = 0, ...wanted }, sort, limit) => {
        const expected = pieces
          .filter(
            (piece) =>
              piece.price7Cents >= minCents &&
              Object.keys(wanted).every((key) => piece[key] === wanted[key]),
          )
          .sort(
            (a, b) =>
              (sort === 'newest' ? 0 : a.price7Cents - b.price7Cents) ||
              (a.id < b.id ? -1 : 1),
          );
        if (sort !== 'price') expected.reverse();
        expect(
          await found({ ...wanted, minCents, sort, limit, lenderId: owner.id }),
        ).toEqual(idsOf(expected));
      },
    ),
    { numRuns: 30 },
  );
  expect((await other.get('/listings')).text.length).toBeLessThan(20_000);
});

test("a suspended lender's piece is on offer nowhere", async () => {
  const [owner, shopper] = await atOnce(2, () => club.newMember());
  const { id } = await listPiece(owner, { designer: 'Zyxwell' });
  await shopper.put(`/saved/${id}`).expect(204);
  await club.admin.send('/admin/collections', {
    title: 'One',
    kind: 'season',
    order: 1,
    listingIds: [id],
  });
  const paths = [
    '/suggestions?field=designer&q=zyx',
    '/listings?q=zyxwell',
    '/saved',
    '/home',
    `/listings/${id}`,
  ];
  const showing = async () => {
    const replies = await Promise.all(paths.map((path) => shopper.get(path)));
    return paths.filter((_, n) => replies[n].text.includes('Zyxwell'));
  };

  expect(await showing()).toEqual(paths);
  await club.admin.send(`/admin/members/${owner.id}/suspend`);
  expect(await showing()).toEqual([]);
});
