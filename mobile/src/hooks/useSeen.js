import { useEffect } from 'react';
import { markSeen } from '../api/account';
import { useBadges } from './useClub';
import { useIsLooking } from './useIsLooking';

/** Takes what is new in `list` off an admin's badge, once she is looking at its `pages`. */
export function useSeen(list, pages) {
  const hasNews = useBadges().attention?.unseen[list] > 0;
  const isShown =
    useIsLooking() && pages.isSuccess && pages.fetchStatus === 'idle';

  useEffect(() => {
    if (!hasNews || !isShown) return;
    // If it fails the badge stays, and the list's next read tries again.
    markSeen(list).catch(() => {});
  }, [list, hasNews, isShown]);
}
