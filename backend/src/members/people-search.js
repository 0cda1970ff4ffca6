import { escapeLike, likeFragments } from '../ground/contract/text.js';

const matchingWords = (query) =>
  likeFragments(query).map((contains) => ({ searchText: { contains } }));

/** Conditions that find people. An email's domain, which thousands share, is kept from the index. */
export function matchingPeople(query) {
  const [, mailbox] = /^([^\s@]{3,}@)\S+$/.exec(query ?? '') ?? [];
  if (!mailbox) return matchingWords(query);
  return [
    ...matchingWords(mailbox),
    { email: { contains: escapeLike(query.toLowerCase()) } },
  ];
}
