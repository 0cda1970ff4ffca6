import names from 'countries-list/minimal/countries.en.min.json';
import nativeNames from 'countries-list/minimal/countries.native.min.json';

const fold = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();

const ALSO_KNOWN_AS = {
  AE: 'UAE',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain England Scotland Wales Northern Ireland',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA America',
};

const COUNTRIES = Object.entries(names)
  .map(([code, name]) => ({
    code,
    name,
    searchText: fold(
      [name, nativeNames[code], code, ALSO_KNOWN_AS[code]].join(' '),
    ),
  }))
  .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));

export const countryName = (code) => names[code];

/** Countries where a word starts with the query come before other matches. */
export function findCountries(query) {
  const wanted = fold(query);
  const startsWord = ({ searchText }) =>
    ` ${searchText}`.includes(` ${wanted}`);
  return COUNTRIES.filter(({ searchText }) => searchText.includes(wanted)).sort(
    (first, second) => startsWord(second) - startsWord(first),
  );
}
