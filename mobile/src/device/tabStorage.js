// A phone has no tabs. There this outlasts the system ending the app.
export { default as tabStorage } from '@react-native-async-storage/async-storage';

/** Its stores are always loaded, and reset themselves. */
export function clearTabStorage() {}
