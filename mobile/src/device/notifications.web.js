let openTarget;

/** A browser remembers her answer itself, and may not have shown the question. */
export async function askToNotify() {
  if (window.Notification?.permission === 'default')
    await Notification.requestPermission();
  return false;
}

export async function notify({ title, body, target }) {
  if (window.Notification?.permission !== 'granted' || document.hasFocus())
    return;
  try {
    new Notification(title, { body }).onclick = () => {
      window.focus();
      openTarget?.(target);
    };
  } catch {
    // Browsers on Android allow this only from a service worker. Badges still show.
  }
}

export function onNotificationOpened(open) {
  openTarget = open;
  return () => (openTarget = undefined);
}
