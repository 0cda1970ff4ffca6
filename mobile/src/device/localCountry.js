import { getLocales } from 'expo-localization';
import { countryName } from '../utils/countries';

export const localCountry = () =>
  getLocales()
    .map(({ regionCode }) => regionCode)
    .find(countryName) ?? '';
