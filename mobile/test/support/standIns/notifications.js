// expo-notifications, as on iOS and on Android 13.
import { Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';
const listeners = new Set();
let channels, isGranted, lastResponse;

/** What the system has done: its prompts, and the notifications on show. */
export const system = {
  reset() {
    [channels, isGranted, lastResponse] = [new Set(), false, null];
    Object.assign(system, { prompts: 0, shown: [], sheAllows: true });
  },
  tap(content) {
    lastResponse = { notification: { request: { content } } };
    listeners.forEach((listener) => listener(lastResponse));
  },
};

export const AndroidImportance = { DEFAULT: 5 };
export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async (id) => channels.add(id);
export const getLastNotificationResponse = () => lastResponse;
export const clearLastNotificationResponse = () => (lastResponse = null);

export async function getPermissionsAsync() {
  const canAskAgain = system.prompts < (isAndroid ? 2 : 1);
  const refusal = isAndroid || system.prompts ? 'denied' : 'undetermined';
  const status = isGranted ? 'granted' : refusal;
  return { status, granted: isGranted, canAskAgain };
}

export async function requestPermissionsAsync() {
  if (!isAndroid || channels.size > 0) {
    system.prompts += 1;
    isGranted = system.sheAllows;
  }
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync({ content }) {
  if (isGranted) system.shown.push(content);
}

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
