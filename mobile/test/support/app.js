import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import {
  act,
  cleanup,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { AxiosError, create, getAdapter } from 'axios';
import { Linking } from 'react-native';
import App from '../../App';
import { http } from '../../src/api/client';
import { GATHER_MS } from '../../src/services/freshness';
import { queryClient } from '../../src/services/queryCache';
import { isSecondTap } from '../../src/device/tapGuard';
import { clearStoredApplication } from '../../src/stores/application';
import { useOverlays } from '../../src/stores/overlays';
import { usePreferences } from '../../src/stores/preferences';
import { beginSession, forgetSession } from '../../src/stores/session';
import { keychain } from './standIns/keychain';
import { network } from './standIns/network';

export const PASSWORD = 'silk and cashmere';
export const EMPTY_HOME = 'No listings yet — be the first to lend.';

const unanswered = new Set();

http.defaults.adapter = async (request) => {
  if (!network.isConnected)
    throw new AxiosError('Network Error', 'ERR_NETWORK', request);
  const reply = getAdapter('http')(request);
  unanswered.add(reply);
  return reply.finally(() => unanswered.delete(reply));
};

/** Waits for the app's requests, and for those that their replies lead to. */
export async function settle() {
  do {
    await Promise.allSettled([...unanswered]);
    await new Promise((resolve) => setTimeout(resolve));
    await new Promise((resolve) => setTimeout(resolve, GATHER_MS));
  } while (unanswered.size > 0);
}

/** Calls the API as someone other than the app's user. */
export function callerWith(token) {
  const caller = create({
    adapter: 'http',
    baseURL: process.env.EXPO_PUBLIC_API_URL,
    headers: { Authorization: `Bearer ${token}` },
  });
  caller.interceptors.response.use(
    ({ data }) => data,
    // Jest cannot report an axios error, which is circular.
    ({ message, response }) =>
      Promise.reject(new Error(response?.data.message ?? message)),
  );
  return caller;
}

export const admin = callerWith(process.env.TEST_ADMIN_TOKEN);

let serial = 0;
export const newEmail = () =>
  `app${(serial += 1)}.${process.pid}.${Date.now()}@example.com`;

export async function newMember(displayName = 'Member') {
  const { code } = await admin.post('/invites');
  const form = {
    code,
    email: newEmail(),
    password: PASSWORD,
    displayName,
    country: 'FR',
  };
  return { ...(await admin.post('/auth/signup', form)), code };
}

export function launch({ link = null, session } = {}) {
  Linking.getInitialURL.mockResolvedValue(link);
  if (session) beginSession(session);
  render(<App />);
}

async function emptyMemory() {
  cleanup();
  // A late reply would otherwise reach the next launch.
  await settle();
  forgetSession();
  clearStoredApplication();
  usePreferences.setState(usePreferences.getInitialState());
  useOverlays.setState(useOverlays.getInitialState());
  queryClient.clear();
  onlineManager.setOnline(true);
}

/** Ends the app, keeping only what it had stored on the device. */
export async function quit() {
  const secrets = [...keychain];
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await emptyMemory();
  await new Promise((resolve) => setTimeout(resolve));
  secrets.forEach((entry) => keychain.set(...entry));
  await AsyncStorage.multiSet(stored);
}

export const setConnected = (isConnected) =>
  act(async () => network.connect(isConnected));

export async function press(name, role = 'button') {
  // Here every tap lands at 0, 0, so a quick one would pass for half of a double tap.
  await waitFor(() =>
    expect(isSecondTap({ nativeEvent: { pageX: 0, pageY: 0 } })).toBe(false),
  );
  await userEvent.press(
    await screen.findByRole(role, { name, disabled: false }),
  );
}

export async function fill(values) {
  for (const [label, value] of Object.entries(values)) {
    await userEvent.paste(await screen.findByLabelText(label), value);
  }
}

export const sees = async (text) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

export const isIn = async () =>
  expect(await screen.findByRole('tab', { name: 'Closet' })).toBeOnTheScreen();

/** The same path, through the app's own scheme. */
export const inApp = (link) => link.replace(/^.*?\/app\//, 'peerpeer://');

afterEach(async () => {
  await emptyMemory();
  network.connect(true);
  jest.clearAllMocks();
});
