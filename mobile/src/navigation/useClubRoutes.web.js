import { useEffect, useState } from 'react';
import { ApiError } from '../api/client';

let loaded;

/** Fetched once she signs in, and all at once, so that every screen then opens offline. */
export function useClubRoutes(isWanted) {
  const [outcome, setOutcome] = useState({ data: loaded });
  useEffect(() => {
    if (!isWanted || loaded) return;
    import('./routes').then(
      ({ CLUB_ROUTES }) => setOutcome({ data: (loaded = CLUB_ROUTES) }),
      () => setOutcome({ error: new ApiError() }),
    );
  }, [isWanted]);
  // A reload also mends a page from before an upgrade, whose scripts are gone.
  return { ...outcome, refetch: () => window.location.reload() };
}
