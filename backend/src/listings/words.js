// How text is cut into words, and which other words each one stands for.
import { fold } from '../ground/contract/text.js';

/** Each word, with the words that it includes. */
const KINDS = {
  dress: 'gown ballgown minidress mididress maxidress sundress shirtdress',
  skirt: 'miniskirt midiskirt maxiskirt',
  bag: 'handbag clutch tote satchel',
};
const SHADES = {
  beige: 'camel nude sand taupe',
  blue: 'navy cobalt azure indigo sapphire teal turquoise',
  brown: 'tan camel chocolate cognac',
  green: 'emerald olive sage khaki mint lime teal',
  grey: 'charcoal slate',
  orange: 'coral rust peach',
  pink: 'blush fuchsia magenta rose coral',
  purple: 'lilac lavender violet plum mauve',
  red: 'burgundy crimson scarlet maroon wine ruby',
  white: 'ivory cream ecru',
  yellow: 'mustard lemon',
};
const SPELLINGS = [
  ['grey', 'gray'],
  ['jewelry', 'jewellery'],
];
/** The first ending that fits gives a word's singular and plural. One that begins the other is left out. */
const NUMBER_FORMS = [
  [/(ss|x|ch|sh)$/, '$1es'],
  [/ies$/, 'ies', 'y'],
  [/([lr])ves$/, '$1ves', '$1f'],
  [/([^aeiou])y$/, '$1y', '$1ies'],
  [/([lr])f$/, '$1fs', '$1ves'],
  [/[a-z]{2}[a-rt-z]$/, '$&s'],
];

/** Scripts that put no space between words are matched by the character. */
const WORD =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]|[^\P{L}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]+|\p{N}+/gu;

/** "d’Orsay" and "A.P.C." are one word each. */
export const typedWordsIn = (text) =>
  (
    fold(text ?? '')
      .replace(/['ʼ`]|\p{M}|\b([a-z])\.(?=[a-z]\b)/gu, '$1')
      .match(WORD) ?? []
  ).map((word) => word.slice(0, 60));

/** In a piece or a name, "and" counts no more than "&". */
export const wordsIn = (text) =>
  typedWordsIn(text).filter((word) => word !== 'and');

/** The words however she may join or part them: also "orsay", "jcrew" and "minidress". */
export function everyWordIn(...texts) {
  const text = fold(texts.join(' '));
  return [
    text,
    text.replace(/['ʼ`.]/g, ' '),
    text.replace(/[-.](?!\d)|(?<=\bm(?:ini|idi|axi)) (?=dress|skirt)/g, ''),
  ].flatMap(wordsIn);
}

/** From a word, singular or plural, to those in `table` that include it. */
function widening(table) {
  const rows = Object.entries(table).map(([wider, words]) => [
    wider,
    new RegExp(`^(${words.replaceAll(' ', '|')})(e?s)?$`),
  ]);
  return (word) =>
    rows.filter(([, words]) => words.test(word)).map(([wider]) => wider);
}

export const kindsOf = widening(KINDS);
export const coloursOf = widening(SHADES);

/** The usual spelling comes first. */
export const spellingsOf = (word) =>
  SPELLINGS.find((same) => same.includes(word)) ?? [word];

/** Words that the singular and the plural of `word` each begin. */
export function numberFormsOf(word) {
  const [ending, ...forms] =
    NUMBER_FORMS.find(([pattern]) => pattern.test(word)) ?? [];
  return ending ? forms.map((form) => word.replace(ending, form)) : [word];
}
