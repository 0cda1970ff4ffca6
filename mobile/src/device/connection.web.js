export function onConnectionChange(listener) {
  const tell = () => listener(navigator.onLine);
  if (!navigator.onLine) tell();
  const events = ['online', 'offline'];
  events.forEach((event) => window.addEventListener(event, tell));
  return () =>
    events.forEach((event) => window.removeEventListener(event, tell));
}
