// Stand-ins for what only a phone has.
import { configure } from '@testing-library/react-native';
import fc from 'fast-check';

configure({ asyncUtilTimeout: 20_000 });
fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 2027) });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});
jest.mock('socket.io-client', () => jest.requireActual('./memorySocket'));
jest.mock('expo-video', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-linking', () => ({ createURL: () => 'peerpeer:///' }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'SE' }],
}));
jest.mock('expo-crypto', () => ({
  getRandomValues: (array) =>
    jest.requireActual('node:crypto').randomFillSync(array),
}));
jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');

// Replies from the real server arrive when they will, outside any act().
const { error } = console;
console.error = (message, ...rest) =>
  String(message).includes('not wrapped in act') || error(message, ...rest);
