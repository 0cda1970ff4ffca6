import { onlineManager } from '@tanstack/react-query';

/** The query library follows the browser's events, but assumes it starts online. */
export function watchConnectivity() {
  onlineManager.setOnline(navigator.onLine);
}
