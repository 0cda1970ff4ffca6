import * as Notifications from 'expo-notifications';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Asks once. Call it when she has just done something that will get an answer. */
export async function offerNotifications() {
  const { status } = await Notifications.getPermissionsAsync();
  if (status !== 'undetermined') return;
  // Android shows its prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync('club', {
    name: 'Messages and orders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  await Notifications.requestPermissionsAsync();
}

/** `target` is the `[screen, params]` that a tap opens. */
export async function notify({ title, body, target }) {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: { target } },
    trigger: { channelId: 'club' },
  });
}

export function onNotificationOpened(open) {
  const subscription = Notifications.addNotificationResponseReceivedListener(
    ({ notification }) => open(notification.request.content.data.target),
  );
  return () => subscription.remove();
}
