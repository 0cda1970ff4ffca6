import { onlineManager } from '@tanstack/react-query';
import { clubAnswers } from '../api/client';
import { onConnectionChange } from '../device/connection';

const RETRY_MS = 3000;

let isConnected = true;
let retry, checking;

/** Online means that the club answers, whatever the device believes of the internet. */
export function checkReachability() {
  clearTimeout(retry);
  checking ??= clubAnswers().then((isUp) => {
    checking = null;
    onlineManager.setOnline(isUp && isConnected);
    if (!isUp && isConnected) retry = setTimeout(checkReachability, RETRY_MS);
  });
}

export function watchConnectivity() {
  // The query library would otherwise follow the browser's own verdict too.
  onlineManager.setEventListener(() => undefined);
  const stop = onConnectionChange((hasConnection) => {
    isConnected = hasConnection;
    if (isConnected) checkReachability();
    else onlineManager.setOnline(false);
  });
  return () => {
    stop();
    clearTimeout(retry);
  };
}
