import { useClub } from '../support/club.js';
import { listPiece, newPhoto } from '../support/market.js';
import { atOnce } from '../support/visitor.js';

const club = useClub();

let lender, other;
beforeAll(async () => {
  [lender, other] = await atOnce(2, () => club.newMember());
});

test('Home shows collections in order, with only pieces on offer', async () => {
  const [first, second] = await atOnce(2, () => listPiece(lender));
  const form = {
    title: 'Weddings',
    kind: 'occasion',
    order: 2,
    listingIds: [second.id, first.id],
  };
  const weddings = await club.admin.send('/admin/collections', form);
  await club.admin.send('/admin/collections', {
    title: 'Winter',
    kind: 'season',
    order: 1,
    listingIds: [first.id],
  });
  const shown = async () =>
    (await other.read('/home')).collections.map(({ title, listingIds }) => [
      title,
      listingIds,
    ]);

  expect(await shown()).toEqual([
    ['Winter', [first.id]],
    ['Weddings', form.listingIds],
  ]);
  await lender.patch(`/listings/${first.id}`, { status: 'paused' });
  await club.admin
    .patch(`/admin/collections/${weddings.id}`, { ...form, title: 'Galas' })
    .expect(200);
  expect(await shown()).toEqual([['Galas', [second.id]]]);
  await club.admin.delete(`/admin/collections/${weddings.id}`).expect(204);
  expect(await shown()).toEqual([]);
});

test('a story shows once it is published', async () => {
  const photoUrls = [await newPhoto(club.admin)];
  const form = {
    memberId: lender.id,
    title: 'At work',
    body: 'One\n\nTwo',
    photoUrls,
    isPublished: false,
  };
  const { id } = await club.admin.send('/admin/stories', form);
  await other.get(`/stories/${id}`).expect(404);
  expect(await other.readAll('/stories')).toEqual([]);

  await club.admin
    .patch(`/admin/stories/${id}`, { ...form, videoId: crypto.randomUUID() })
    .expect(422);
  await club.admin
    .patch(`/admin/stories/${id}`, { ...form, isPublished: true })
    .expect(200);
  expect(await other.readAll('/stories')).toMatchObject([
    { id, body: 'One\n\nTwo', member: { id: lender.id } },
  ]);
});

test('a report is dismissed, or takes the listing down for good', async () => {
  const path = `/listings/${(await listPiece(lender)).id}`;
  const reportAnd = async (verdict) => {
    await other.post(`${path}/report`, { reason: 'Looks fake' }).expect(204);
    await other.post(`${path}/report`, { reason: 'Again' }).expect(409);
    const [report] = await club.admin.readAll('/admin/reports');
    await club.admin.post(`/admin/reports/${report.id}/${verdict}`).expect(204);
  };

  await reportAnd('dismiss');
  await other.get(path).expect(200);
  await reportAnd('take-down');
  await other.get(path).expect(404);
  await lender.patch(path, { takenDown: false }).expect(409);
  await lender.patch(path, { status: 'active' }).expect(409);
  expect(await club.admin.readAll('/admin/reports')).toEqual([]);
});
