import NetInfo from '@react-native-community/netinfo';

/** Tells whether there is any network, now and at each change. */
export function onConnectionChange(listener) {
  // NetInfo would poll a Google address. Its verdict on the internet is of no use
  // here: on Android it is the system's, which is "no" on a Wi-Fi with only the club.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
}
