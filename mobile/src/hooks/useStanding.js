import { readStanding } from '../api/entry';
import { useRead } from './useRead';

/** Where a ticket's applicant stands on the waitlist, kept fresh. */
export function useStanding(ticket) {
  // A refused ticket counts as a guess, so it is not sent over and over.
  const isWorthAsking = ({ state }) => state.error?.status !== 422;
  return useRead({
    queryKey: ['standing', ticket],
    queryFn: () => readStanding(ticket),
    enabled: Boolean(ticket),
    refetchInterval: (query) => isWorthAsking(query) && 15_000,
    refetchOnWindowFocus: isWorthAsking,
  });
}
