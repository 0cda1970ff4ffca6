import { useEffect } from 'react';
import { markRentalSeen } from '../../api/renting';
import { useIsLooking } from '../../hooks/useIsLooking';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Takes a rental off her badge once she is looking at it. A later version stays unseen. */
export function useSeenRental({ id, version, isUnseen } = {}) {
  const isLooking = useIsLooking();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isUnseen || !isLooking || !isOnline) return;
    // If it fails the mark stays, and her next look tries again.
    markRentalSeen(id, version).catch(() => {});
  }, [id, version, isUnseen, isLooking, isOnline]);
}
