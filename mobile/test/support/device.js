// Stand-ins for what only a phone has.
import { configure } from '@testing-library/react-native';
import fc from 'fast-check';
import { PhoneFormData, removeCache } from './standIns/files';
import { system } from './standIns/notifications';
import { library } from './standIns/pictures';

configure({ asyncUtilTimeout: 20_000 });
fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 2027) });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('./standIns/network'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () =>
  jest.requireActual('./standIns/Modal'),
);
jest.mock('expo-secure-store', () => jest.requireActual('./standIns/keychain'));
jest.mock('socket.io-client', () => jest.requireActual('./memorySocket'));
jest.mock('expo-video', () => ({}));
jest.mock('expo-image', () => ({
  Image: Object.assign(jest.requireActual('expo-image').Image, {
    loadAsync: jest.requireActual('./standIns/pictures').loadAsync,
    clearDiskCache() {},
  }),
}));
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('./standIns/pictures').manipulator,
);
jest.mock(
  'expo-image-picker',
  () => jest.requireActual('./standIns/pictures').picker,
);
jest.mock('expo-notifications', () =>
  jest.requireActual('./standIns/notifications'),
);
jest.mock('expo-file-system', () => jest.requireActual('./standIns/files'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-linking', () => ({ createURL: () => 'peerpeer:///' }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'SE' }],
}));
jest.mock('expo-crypto', () => ({
  getRandomValues: (array) =>
    jest.requireActual('node:crypto').randomFillSync(array),
}));
jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');

globalThis.FormData = PhoneFormData;

beforeEach(() => {
  system.reset();
  library.reset();
});
afterAll(removeCache);

// A phone ends an app's timers with it, such as a toast's and the cache's next save.
const timers = [];
const startTimer = setTimeout;
globalThis.setTimeout = (...callbackAndDelay) => {
  const timer = startTimer(...callbackAndDelay);
  timers.push(timer);
  return timer;
};
afterAll(() => timers.forEach(clearTimeout));

// Replies from the real server arrive when they will, outside any act().
const { error } = console;
console.error = (message, ...rest) =>
  String(message).includes('not wrapped in act') || error(message, ...rest);
