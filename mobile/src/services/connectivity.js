import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { SERVER_URL } from '../api/address';

export function watchConnectivity() {
  // By default NetInfo polls a Google address.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/health`,
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineManager.setOnline(
      isConnected !== false && isInternetReachable !== false,
    ),
  );
}
