import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android needs it before it will ask, or show anything under our name. */
async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('club', {
    name: 'Messages and orders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Resolves to whether she has had her say. */
export async function askToNotify() {
  await createChannel();
  // Not the status, which on a fresh Android 13 is already "denied".
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  return true;
}

/** `target` is the `[screen, params]` that a tap opens. */
export async function notify({ title, body, target }) {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: { target } },
    trigger: { channelId: 'club' },
  });
}

export function onNotificationOpened(open) {
  function follow({ notification }) {
    Notifications.clearLastNotificationResponse();
    open(notification.request.content.data.target);
  }
  // The tap that started the app came before anyone was listening.
  const first = Notifications.getLastNotificationResponse();
  if (first) follow(first);
  const subscription =
    Notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
}
