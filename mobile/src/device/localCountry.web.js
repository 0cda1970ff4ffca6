import { countryName } from '../utils/countries';

/** Not expo-localization, which loads each language's number formats before the door can open. */
export const localCountry = () =>
  navigator.languages
    .map((tag) => /-([A-Z]{2})\b/.exec(tag.toUpperCase())?.[1])
    .find(countryName) ?? '';
