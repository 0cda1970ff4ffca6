import fc from 'fast-check';
import { draftOf, mergedLists, resumed } from '../src/utils/drafts';

const list = fc.shuffledSubarray([...'abcdef']);
const SEEDED = { seed: 23 };

test('a merge holds what either added, and nothing that either removed', () => {
  fc.assert(
    fc.property(list, list, list, (before, hers, theirs) => {
      const expected = [...'abcdef'].filter((item) => {
        const holders = [hers, theirs].filter((one) => one.includes(item));
        return holders.length >= (before.includes(item) ? 2 : 1);
      });
      expect(mergedLists(before, hers, theirs).sort()).toEqual(expected);
    }),
    SEEDED,
  );
});

test.each([
  ['ba', 'abc'],
  ['abc', 'ba'],
])('a new cover and a new photo both stand: %s with %s', (hers, theirs) => {
  expect(mergedLists([...'ab'], [...hers], [...theirs])).toEqual([...'bac']);
});

test('a draft brings back only what she changed', () => {
  const saved = { title: 'Old', size: 'M', photoUrls: ['a', 'b'] };
  const draft = draftOf({ ...saved, title: 'New', photoUrls: ['b'] }, saved);
  expect(resumed(draft, saved)).toEqual({
    changes: { title: 'New', photoUrls: ['b'] },
    merged: [],
  });
  expect(
    resumed(draft, { title: 'Old', size: 'L', photoUrls: ['a', 'b', 'c'] }),
  ).toEqual({
    changes: { title: 'New', photoUrls: ['b', 'c'] },
    merged: ['photoUrls'],
  });
});
