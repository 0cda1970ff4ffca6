// A size is read as a system and a value. None is converted, as houses differ.
import { range } from 'es-toolkit/math';
import { fold } from '../ground/contract/text.js';

const SYSTEMS = {
  uk: 'uk',
  us: 'us',
  usa: 'us',
  eu: 'eu',
  eur: 'eu',
  fr: 'fr',
  it: 'it',
  de: 'de',
  au: 'au',
  aus: 'au',
  jp: 'jp',
};

const SPELLINGS = [
  [/one[\s-]*size( fits \w+)?|\bosfa\b|\bo\/s\b/g, 'os'],
  [/\b(size|sz|taille)(?![a-z])/g, ' '],
  [/\bextra[\s-]*|\bx[\s-]+(?=[xsl])/g, 'x'],
  [/(?<=\b|x)small\b/g, 's'],
  [/\bmed(ium)?\b/g, 'm'],
  [/(?<=\b|x)large\b/g, 'l'],
  [/\b([2-5])x([sl])\b/g, (_, times, letter) => 'x'.repeat(times) + letter],
  [/(\d),5\b/g, '$1.5'],
  [/(\d) ?1[/⁄]2\b/g, '$1.5'],
  [/ ?(\p{Pd}|\bto\b) ?/gu, '-'],
  // "UK 8-UK 12" is "UK 8-12".
  [/\b([a-z]+) ?([\d.]+)-\1 ?(?=\d)/g, '$1 $2-'],
];

const LETTERS = 'xxxs xxs xs s m l xl xxl xxxl xxxxl xxxxxl'.split(' ');
/** Numbers further apart are one size in two systems, as in "10-38". */
const WIDEST_RANGE = 16;

const rangeOf = (size) => `${size}(?:-${size})*`;
const NUMBERS = rangeOf(String.raw`\d{1,20}(?:\.\d|,5\b)?`);
const TOKEN = new RegExp(
  String.raw`${NUMBERS}|${rangeOf('(?:x*[sl]|m)')}(?!\p{L})|\p{L}+`,
  'gu',
);
// A system that is also a word needs "size" before it: "wore it 2 times" names none.
const NAMED_SIZE = new RegExp(
  String.raw`(?<!one.|plus.|to.)\bsize:? (?:extra.|x-|\d?x*)(?:s|m|l|small|medium|large)\b|` +
    String.raw`\b(?:size:? ?(?:${Object.keys(SYSTEMS).join('|')})?|uk|us|eu|fr) ?${NUMBERS}`,
  'g',
);

const isNumber = (token = '') => /^\d/.test(token);

function sizesBetween(first, last) {
  if (!isNumber(first))
    return LETTERS.slice(LETTERS.indexOf(first) + 1, LETTERS.indexOf(last));
  return last - first <= WIDEST_RANGE
    ? range(Math.floor(first) + 1, Math.ceil(last)).map(String)
    : [];
}

/** A range, such as "8-12" or "s-l", holds its ends and the whole sizes between them. */
const valuesIn = (token) =>
  token
    .split('-')
    .flatMap((value, place, ends) =>
      place > 0 ? [...sizesBetween(ends[place - 1], value), value] : value,
    );

/** Each `{ system, value }` in what she typed, as in "M (UK 10)". A system may be missing. */
export function readSizes(typed) {
  const text = SPELLINGS.reduce(
    (spelt, [pattern, standard]) => spelt.replace(pattern, standard),
    fold(typed ?? ''),
  );
  const tokens = text.match(TOKEN) ?? [];
  const systemAt = (place) =>
    Object.hasOwn(SYSTEMS, tokens[place]) ? SYSTEMS[tokens[place]] : undefined;
  // "UK 10 US 6" puts each system first, and "10 UK 6 US" puts it last.
  const side = isNumber(
    tokens[tokens.findLastIndex((_, place) => systemAt(place)) + 1],
  )
    ? -1
    : 1;
  return tokens.flatMap((token, place) => {
    if (systemAt(place)) return [];
    const system = isNumber(token) ? systemAt(place + side) : undefined;
    return valuesIn(token).map((value) => ({ value, system }));
  });
}

/** The `sizes` that a sentence names, as in "size M" or "UK 10", and the `rest` of it. */
export function takeSizesFrom(sentence) {
  const text = fold(sentence);
  return {
    sizes: (text.match(NAMED_SIZE) ?? []).flatMap(readSizes),
    rest: text.replace(NAMED_SIZE, ' '),
  };
}
