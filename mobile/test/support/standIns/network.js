// NetInfo on Android, on a Wi-Fi that reaches the club but not the internet.
const listeners = new Set();
const state = () => ({
  isConnected: network.isConnected,
  isInternetReachable: false,
});

export const network = {
  isConnected: true,
  connect(isConnected) {
    network.isConnected = isConnected;
    listeners.forEach((listener) => listener(state()));
  },
};

export default {
  configure() {},
  addEventListener(listener) {
    listeners.add(listener);
    listener(state());
    return () => listeners.delete(listener);
  },
};
