import { countries } from 'countries-list';
import { getLocales } from 'expo-localization';

const fold = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();

const COUNTRIES = Object.entries(countries)
  .map(([code, { name, native, alias = [] }]) => ({
    code,
    name,
    searchText: fold([name, native, code, ...alias].join(' ')),
  }))
  .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));

export const countryName = (code) => countries[code]?.name;

/** Countries where a word starts with the query come before other matches. */
export function findCountries(query) {
  const wanted = fold(query);
  const startsWord = ({ searchText }) =>
    ` ${searchText}`.includes(` ${wanted}`);
  return COUNTRIES.filter(({ searchText }) => searchText.includes(wanted)).sort(
    (first, second) => startsWord(second) - startsWord(first),
  );
}

export const localCountry = () =>
  getLocales().find(({ regionCode }) => countryName(regionCode))?.regionCode ??
  '';
