// What a piece is found by, and what a search asks for. A term is a word, or a
// facet such as "#colour:blue", which no word can be mistaken for. A piece is
// stored with every word that should find it, so a search widens no word.
import { fold } from '../ground/contract/text.js';
import { sql } from '../ground/database/database.js';
import { readSizes, takeSizesFrom } from './sizes.js';
import {
  coloursOf,
  everyWordIn,
  kindsOf,
  numberFormsOf,
  spellingsOf,
  typedWordsIn,
  wordsIn,
} from './words.js';

const NOT_REQUIRED = new Set(
  'a an and at by color colour for from in of on or size the to with'.split(
    ' ',
  ),
);

const facet = (name, ...parts) => `#${name}:${parts.join(':')}`;
const isNumber = (word) => /^\d/.test(word);
const beginningsOf = (number) =>
  [...number].map((_, last, digits) => digits.slice(0, last + 1).join(''));

/**
 * A word is stored with a mark before its singular's last letter: "velve~ts".
 * The index gathers every piece that a beginning matches, but skips ahead among
 * those of an exact term. The mark puts a finished word out of reach of the first
 * way, so that it is found by the second.
 */
const termOf = (word) =>
  isNumber(word) ? word : word.replace(/([sxh]es|.s?)$/u, '~$1');

/** All that can follow the letter after a mark. */
const ENDINGS = ['', 's', 'es'];

export const KEYS = {
  designer: (typed) => wordsIn(typed).join('') || fold(typed),
  size: (typed) =>
    readSizes(typed)
      .map(({ system, value }) => `${system ?? ''}${value}`)
      .join(' '),
  colour: (typed) =>
    wordsIn(typed)
      .map((word) => spellingsOf(word)[0])
      .join(' '),
};

function wordTermsOf(piece) {
  const { designer, title, colour, size, localArea, description } = piece;
  const own = everyWordIn(
    title,
    colour,
    piece.category?.replace(/[A-Z]/g, ' $&'),
  );
  const words = [
    ...own,
    ...everyWordIn(designer, size, localArea, description),
  ];
  return [
    ...words,
    ...words.flatMap(kindsOf),
    // "No wine stains" in a description does not make it red.
    ...own.flatMap(coloursOf),
    ...readSizes(size).map(({ value }) => value),
    // A number is asked for whole, as size 10 is not 100. One in a name is found as she types.
    ...wordsIn([designer, title].join(' '))
      .filter(isNumber)
      .flatMap(beginningsOf),
  ]
    .flatMap(spellingsOf)
    .flatMap(numberFormsOf)
    .map(termOf);
}

const sizeFacets = (name, sizes) =>
  sizes.flatMap(({ system, value }) => [
    facet(name, value),
    facet(name, value, system),
  ]);

function facetsOf(piece) {
  const { designer, title, description } = piece;
  const sizes = readSizes(piece.size);
  const mentioned = takeSizesFrom([designer, title, description].join('\n'));
  return [
    ...sizeFacets('size', sizes),
    // The filter goes by its size alone, and text also by "fits a size 12".
    ...sizeFacets('fits', [...sizes, ...mentioned.sizes]),
    ...everyWordIn(piece.colour)
      .flatMap((word) => [word, ...coloursOf(word)])
      .flatMap(spellingsOf)
      .map((word) => facet('colour', word)),
    ...[...everyWordIn(designer), wordsIn(designer).join('')]
      .filter(Boolean)
      .map((word) => facet('designer', word)),
    facet('category', piece.category),
    facet('condition', piece.condition),
  ];
}

export function searchColumnsOf(piece) {
  const { designer, size, colour } = piece;
  const terms = new Set([...wordTermsOf(piece), ...facetsOf(piece)]);
  return {
    designerKey: designer ? KEYS.designer(designer) : null,
    sizeKey: size ? KEYS.size(size) : null,
    colourKey: colour ? KEYS.colour(colour) : null,
    words: [...terms].map(exactly).join(' '),
  };
}

// No term holds a quote or a backslash, so each can be quoted as it is.
const exactly = (term) => `'${term}'`;
const NOTHING = exactly('#');
const anyOf = (queries) => `(${[...new Set(queries)].join(' | ') || NOTHING})`;
const allOf = (queries) => `(${queries.join(' & ') || NOTHING})`;

/** "UK 10" also finds a plain "10", and "10" finds it in any system. */
const sizeQuery = (name, sizes) =>
  anyOf(
    sizes
      .flatMap(({ system, value }) =>
        system
          ? [facet(name, value, system), facet(name, value, undefined)]
          : [facet(name, value)],
      )
      .map(exactly),
  );

/** Finds the words that `word` begins, whether it stops before their mark or after. */
function wordQuery(word) {
  if (isNumber(word)) return exactly(word);
  const finished = ENDINGS.map((ending) => termOf(word + ending)).filter(
    (term) => !term.startsWith(word),
  );
  return anyOf([...finished.map(exactly), `${exactly(word)}:*`]);
}

function textQuery(q) {
  const { sizes, rest } = takeSizesFrom(q);
  const words = typedWordsIn(rest);
  const required = words
    .filter((word) => !NOT_REQUIRED.has(word))
    .map(wordQuery);
  if (sizes.length > 0) required.push(sizeQuery('fits', sizes));
  // On its own, "in" may be on the way to "indigo".
  return allOf(required.length > 0 ? required : words.map(wordQuery));
}

/** The words of each choice in a filter. "Red, Blue" is two choices. */
const choicesIn = (values) =>
  values.flatMap((typed) => typed.split(/[,;]| or /i)).map(wordsIn);

const wholeWordsQuery = (name, choices) =>
  anyOf(
    choices.map((words) =>
      allOf(words.map((word) => exactly(facet(name, word)))),
    ),
  );

/** "Max Mara" is also written "MaxMara". */
const withJoined = (words) =>
  words.length > 1 ? [words, [words.join('')]] : [words];

/** The condition on listing `l` for a search's words and facets, or nothing. */
export function matchesTerms({
  q,
  designer,
  size,
  colour,
  category,
  condition,
}) {
  const queries = [
    q && textQuery(q),
    designer?.length &&
      wholeWordsQuery('designer', choicesIn(designer).flatMap(withJoined)),
    size?.length && sizeQuery('size', size.flatMap(readSizes)),
    colour?.length && wholeWordsQuery('colour', choicesIn(colour)),
    category && exactly(facet('category', category)),
    condition && exactly(facet('condition', condition)),
  ].filter(Boolean);
  return queries.length > 0 && sql`l.words @@ ${allOf(queries)}::tsquery`;
}
