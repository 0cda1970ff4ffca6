import { useEffect } from 'react';
import { useIsLooking } from '../../hooks/useIsLooking';
import { useLive } from '../../stores/live';

/** While she is looking at a thread, marks messages `upTo` a number as read, and keeps it from notifying. */
export function useReading(conversationId, upTo) {
  const { socket, isConnected } = useLive();
  const isLooking = useIsLooking();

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
