import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import { SERVER_URL } from '../api/address';

export function linkingFor(routes) {
  const screens = Object.entries(routes).map(([name, { path, screens }]) => [
    name,
    { path, screens },
  ]);
  return {
    prefixes: [
      `${SERVER_URL}/app`,
      'peerpeer://app',
      'peerpeer://',
      createURL('/'),
    ],
    config: {
      path: Platform.select({ web: 'app' }),
      initialRouteName: screens[0][0],
      screens: Object.fromEntries(screens),
    },
  };
}
