import { useEffect, useState } from 'react';
import { ApiError, clubAnswers } from '../api/client';
import { useIsOnline } from '../hooks/useIsOnline';

const NOT_LOADED = 'The connection dropped, or the club has just been updated.';

let loaded;

/** Fetched once she signs in, and all at once, so that every screen then opens offline. */
export function useClubRoutes(isWanted) {
  const [outcome, setOutcome] = useState({ data: loaded });
  const isOnline = useIsOnline();
  // It tries again when the connection returns.
  useEffect(() => {
    if (!isWanted || loaded) return;
    import('./routes')
      .then(({ CLUB_ROUTES }) => setOutcome({ data: (loaded = CLUB_ROUTES) }))
      .catch(() => setOutcome({ error: new Error(NOT_LOADED) }));
  }, [isWanted, isOnline]);

  // A reload mends a page from before an upgrade, whose scripts are gone.
  // With the club out of reach, it would strand her on the browser's error page.
  async function refetch() {
    setOutcome({ ...outcome, isFetching: true });
    if (await clubAnswers()) window.location.reload();
    else setOutcome({ data: loaded, error: new ApiError() });
  }

  return { ...outcome, refetch };
}
