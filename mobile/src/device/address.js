import Constants from 'expo-constants';
import { createURL } from 'expo-linking';

const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0];
const developmentPort = process.env.EXPO_PUBLIC_API_PORT ?? 3000;

/** Set when building for a club. In development it is the computer running Expo. */
export const SERVER_URL =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') ??
  `http://${developmentHost ?? 'localhost'}:${developmentPort}`;

/** Where links to this copy of the app begin, also inside Expo Go. */
export const APP_URL = createURL('/');
