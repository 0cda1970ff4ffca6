import { useCallback, useEffect, useState } from 'react';
import { useIsLooking } from '../../hooks/useIsLooking';

/** A message is on screen when all of it is, or when it fills this much of the list. */
const ON_SCREEN = { viewAreaCoveragePercentThreshold: 20 };
const SEEK_EVERY_MS = 100;

/** The list is inverted, so its position 1 is the top. */
const bringToTop = (list, index) =>
  list.current?.scrollToIndex({ index, viewPosition: 1, animated: false });

/**
 * Scrolls `list` back to the message numbered `firstUnread` whenever more have
 * come than fit on screen. `seenUpTo` passes it only once it has been shown.
 */
export function useFirstUnread(list, messages, firstUnread) {
  const { items, hasNextPage, isFetching, error, fetchNextPage } = messages;
  const isLooking = useIsLooking();
  const [onScreen, setOnScreen] = useState([]);
  // The latest message that had come when a first unread one was last on screen.
  const [reachable, setReachable] = useState(0);
  const [openedAt, setOpenedAt] = useState(null);

  const latest = items.find(({ senderId }) => senderId)?.number;
  const isUnseen =
    isLooking && firstUnread > reachable && firstUnread <= latest;
  const isAbove =
    isUnseen && onScreen.length > 0 && firstUnread < Math.min(...onScreen);
  if (isUnseen && onScreen.includes(firstUnread)) setReachable(latest);
  if (isAbove && openedAt !== firstUnread) setOpenedAt(firstUnread);

  const index = items.findIndex(({ number }) => number === firstUnread);
  const needsPage =
    isAbove && index < 0 && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (needsPage) fetchNextPage({ cancelRefetch: false });
  }, [needsPage, items.length, fetchNextPage]);

  // The list can reach only rows that it has measured, so a far one takes several steps.
  useEffect(() => {
    if (!isAbove || index < 0) return undefined;
    const seeking = setInterval(() => bringToTop(list, index), SEEK_EVERY_MS);
    return () => clearInterval(seeking);
  }, [isAbove, index, list]);

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }) =>
      setOnScreen(viewableItems.map(({ item }) => item.number).filter(Boolean)),
    [],
  );
  const lastOnScreen = Math.max(0, ...onScreen);
  return {
    openedAt,
    lastOnScreen,
    seenUpTo: Math.min(lastOnScreen, reachable),
    listProps: {
      viewabilityConfig: ON_SCREEN,
      onViewableItemsChanged,
      onScrollToIndexFailed: ({ highestMeasuredFrameIndex }) =>
        bringToTop(list, highestMeasuredFrameIndex),
    },
  };
}
