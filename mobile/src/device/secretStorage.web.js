// A browser has no keychain.
export { default as secretStorage } from '@react-native-async-storage/async-storage';

export function onStoredElsewhere(listener) {
  const onStorage = ({ key }) => listener(key);
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
