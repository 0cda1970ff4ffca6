import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const onAppFocus = (notify) => focusManager.subscribe(notify);
const isAppFocused = () => focusManager.isFocused();

/** Whether this screen is in front, in an app or browser tab that is too. */
export function useIsLooking() {
  const isInFront = useIsFocused();
  return useSyncExternalStore(onAppFocus, isAppFocused) && isInFront;
}
