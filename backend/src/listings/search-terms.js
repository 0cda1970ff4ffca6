// What a piece is found by, and what a search asks for. A term is a word, or a
// facet such as "#colour:blue", which no word can be mistaken for.
import { fold } from '../ground/contract/text.js';
import { sql } from '../ground/database/database.js';
import { readSizes } from './sizes.js';

const SAME_WORDS = new Map([
  ['gray', 'grey'],
  ['jewellery', 'jewelry'],
]);
/** Scripts that put no space between words are matched by the character. */
const WORD =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]|[^\P{L}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]+|\p{N}+/gu;
const PLURALS = [
  [/s$/, ''],
  [/es$/, ''],
  [/ies$/, 'y'],
  [/y$/, 'ies'],
  [/ves$/, 'f'],
  [/f$/, 'ves'],
];

const wordsIn = (text) =>
  (
    fold(text ?? '')
      .replace(/'|\p{M}|\b([a-z])\.(?=[a-z]\b)/gu, '$1')
      .match(WORD) ?? []
  )
    .filter((word) => word !== 'and')
    .map((word) => SAME_WORDS.get(word) ?? word.slice(0, 60));

const facet = (name, ...parts) => `#${name}:${parts.join(':')}`;

export const KEYS = {
  designer: (typed) => wordsIn(typed).join('') || fold(typed),
  size: (typed) =>
    readSizes(typed)
      .map(({ system, value }) => `${system ?? ''}${value}`)
      .join(' '),
  colour: (typed) => wordsIn(typed).join(' '),
};

export function searchColumnsOf({
  designer,
  title,
  description,
  size,
  colour,
  category,
  condition,
  localArea,
}) {
  const sizes = readSizes(size);
  const terms = [
    ...wordsIn(
      [
        designer,
        title,
        colour,
        size,
        category?.replace(/[A-Z]/g, ' $&'),
        localArea,
        description,
      ].join(' '),
    ),
    ...sizes.flatMap(({ system, value }) => [
      value,
      facet('size', value),
      facet('size', value, system),
    ]),
    ...wordsIn(colour).map((word) => facet('colour', word)),
    facet('category', category),
    facet('condition', condition),
  ];
  return {
    designerKey: designer ? KEYS.designer(designer) : null,
    sizeKey: size ? KEYS.size(size) : null,
    colourKey: colour ? KEYS.colour(colour) : null,
    words: terms.map(exactly).join(' '),
  };
}

// No term holds a quote or a backslash, so each can be quoted as it is.
const exactly = (term) => `'${term}'`;
const NOTHING = exactly('#');
const anyOf = (queries) => `(${queries.join(' | ') || NOTHING})`;
const allOf = (queries) => `(${queries.join(' & ') || NOTHING})`;

function wordQuery(word) {
  const otherForms = PLURALS.filter(
    ([ending]) => word.length > 3 && ending.test(word) && !word.endsWith('ss'),
  ).map((rule) => word.replace(...rule));
  // A number is whole: 10 is not the start of 100.
  return anyOf([
    /^\d/.test(word) ? exactly(word) : `${exactly(word)}:*`,
    ...otherForms.map(exactly),
  ]);
}

/** "UK 10" also finds a plain "10", and "10" finds it in any system. */
const sizeTerms = ({ system, value }) =>
  system
    ? [facet('size', value, system), facet('size', value, undefined)]
    : [facet('size', value)];

/** The condition on listing `l` for a search's words and facets, or nothing. */
export function matchesTerms({ q, size, colour, category, condition }) {
  const queries = [
    ...wordsIn(q).map(wordQuery),
    size?.length &&
      anyOf(size.flatMap(readSizes).flatMap(sizeTerms).map(exactly)),
    colour?.length &&
      anyOf(
        colour.map((typed) =>
          allOf(wordsIn(typed).map((word) => exactly(facet('colour', word)))),
        ),
      ),
    category && exactly(facet('category', category)),
    condition && exactly(facet('condition', condition)),
  ].filter(Boolean);
  return queries.length > 0 && sql`l.words @@ ${allOf(queries)}::tsquery`;
}
