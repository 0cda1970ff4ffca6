import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useLive } from '../../stores/live';

const onAppFocus = (notify) => focusManager.subscribe(notify);
const isAppFocused = () => focusManager.isFocused();

/** While she is looking at a thread, marks messages `upTo` a number as read, and keeps it from notifying. */
export function useReading(conversationId, upTo) {
  const { socket, isConnected } = useLive();
  const isInFront = useIsFocused();
  const isLooking = useSyncExternalStore(onAppFocus, isAppFocused) && isInFront;

  useEffect(() => {
    if (!isLooking) return undefined;
    useLive.setState({ openThreadId: conversationId });
    return () => useLive.setState({ openThreadId: null });
  }, [isLooking, conversationId]);

  useEffect(() => {
    if (isLooking && isConnected && upTo)
      socket.emit('message:read', { conversationId, upTo });
  }, [isLooking, isConnected, upTo, socket, conversationId]);
}
