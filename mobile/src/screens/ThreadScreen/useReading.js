import { useEffect } from 'react';
import { useIsLooking } from '../../hooks/useIsLooking';
import { useLive } from '../../stores/live';

/** So that scrolling past many messages sends one receipt. */
const PAUSE_MS = 150;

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
    if (!isLooking || !isConnected || !upTo) return undefined;
    const pause = setTimeout(
      () => socket.emit('message:read', { conversationId, upTo }),
      PAUSE_MS,
    );
    return () => clearTimeout(pause);
  }, [isLooking, isConnected, upTo, socket, conversationId]);
}
