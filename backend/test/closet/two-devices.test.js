import { useClub } from '../support/club.js';
import { listingForm, listPiece, newPhoto } from '../support/market.js';
import { atOnce } from '../support/visitor.js';

const club = useClub();

const COLLECTION = { title: 'Galas', kind: 'occasion', order: 1 };
const newPiece = async (lender) => (await listPiece(lender)).id;
const storyForm = ({ id }) => ({
  memberId: id,
  title: 'At work',
  body: 'One',
  isPublished: true,
});

test.each([
  ['/listings', 'photoUrls', newPhoto, listingForm],
  ['/admin/stories', 'photoUrls', newPhoto, storyForm],
  ['/admin/collections', 'listingIds', newPiece, () => COLLECTION],
])('%s: of two edits of %s, one is told', async (root, name, make, formFor) => {
  const { admin } = club;
  const [a, b, c] = await atOnce(3, () => make(admin));
  const { id } = await admin.send(root, {
    ...(await formFor(admin)),
    [name]: [a, b],
  });
  const edit = (list, before = [a, b]) =>
    admin.patch(`${root}/${id}`, { [name]: list, [`${name}Before`]: before });

  const replies = await Promise.all([edit([a, b, c]), edit([b, a])]);
  const [won, lost] = replies.sort((one, other) => one.status - other.status);
  expect([won.status, lost.status]).toEqual([200, 409]);
  expect(lost.body.fields[name]).toMatch(/changed elsewhere/);

  await edit(won.body[name]).expect(200);
  const merged = await edit([b, a, c], won.body[name]).expect(200);
  expect(merged.body[name]).toEqual([b, a, c]);
});

test.each([[undefined], [[]]])('pieces %j ask for one', async (listingIds) => {
  const { body } = await club.admin
    .post('/admin/collections', { ...COLLECTION, listingIds })
    .expect(422);
  expect(body.message).toBe('Pieces cannot be empty. Add at least one.');
});
