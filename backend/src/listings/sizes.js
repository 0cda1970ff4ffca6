// A size is read as a system and a value. None is converted, as houses differ.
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
  [/(\d),(\d)\b/g, '$1.$2'],
  [/(\d) ?1[/⁄]2\b/g, '$1.5'],
];

const isNumber = (token = '') => /^\d/.test(token);

/** Each `{ system, value }` in what she typed, as in "M (UK 10)". A system may be missing. */
export function readSizes(typed) {
  const text = SPELLINGS.reduce(
    (spelt, [pattern, standard]) => spelt.replace(pattern, standard),
    fold(typed ?? ''),
  );
  const tokens = text.match(/\d+(?:\.\d)?|\p{L}+/gu) ?? [];
  const systemAt = (place) =>
    Object.hasOwn(SYSTEMS, tokens[place]) ? SYSTEMS[tokens[place]] : undefined;
  // "UK 10 US 6" puts each system first, and "10 UK 6 US" puts it last.
  const side = isNumber(
    tokens[tokens.findLastIndex((_, place) => systemAt(place)) + 1],
  )
    ? -1
    : 1;
  return tokens.flatMap((value, place) =>
    systemAt(place)
      ? []
      : { value, system: isNumber(value) ? systemAt(place + side) : undefined },
  );
}
