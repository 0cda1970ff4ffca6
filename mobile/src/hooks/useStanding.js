import { readStanding } from '../api/entry';
import { keepApplication, useApplication } from '../stores/application';
import { useRead } from './useRead';

export const isUnknownTicket = (error) => error?.status === 422;

async function restoreFromCookie() {
  const standing = await readStanding().catch((error) =>
    isUnknownTicket(error) ? null : Promise.reject(error),
  );
  // A link may have been opened meanwhile.
  if (standing && !useApplication.getState().ticket) keepApplication(standing);
  return null;
}

/**
 * Where a ticket's applicant stands on the waitlist, kept fresh. A ticket that
 * works is stored, and where none is, the server is asked once for its cookie's.
 */
export function useStanding(ticket) {
  useRead({
    queryKey: ['ticketCookie'],
    queryFn: restoreFromCookie,
    enabled: !useApplication().ticket,
    staleTime: Infinity,
    meta: { isFleeting: true },
  });

  const isWorthAsking = ({ state }) => !isUnknownTicket(state.error);
  return useRead({
    queryKey: ['standing', ticket],
    async queryFn({ signal }) {
      const standing = await readStanding(ticket);
      if (!signal.aborted) keepApplication(standing, { isFromLink: true });
      return standing;
    },
    enabled: Boolean(ticket),
    refetchInterval: (query) => isWorthAsking(query) && 15_000,
    refetchOnWindowFocus: isWorthAsking,
  });
}
