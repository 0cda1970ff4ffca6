import AsyncStorage from '@react-native-async-storage/async-storage';
import { askToNotify } from '../device/notifications';
import { keptStore } from './kept';

export const usePreferences = keptStore(
  'preferences',
  { appearance: 'dark', wasOfferedNotifications: false, welcomedIds: [] },
  AsyncStorage,
);

/** Asks once. Call it when she has just done something that will get an answer. */
export async function offerNotifications() {
  if (usePreferences.getState().wasOfferedNotifications) return;
  usePreferences.setState({ wasOfferedNotifications: await askToNotify() });
}
