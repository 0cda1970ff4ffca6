import { readStanding } from '../api/entry';
import { useApplication } from '../stores/application';
import { useRead } from './useRead';

/** Where this device's applicant stands on the waitlist, kept fresh. */
export function useStanding() {
  const { ticket } = useApplication();
  return useRead({
    queryKey: ['standing', ticket],
    queryFn: () => readStanding(ticket),
    enabled: Boolean(ticket),
    // A refused ticket counts as a guess, so it is not sent over and over.
    refetchInterval: ({ state }) => state.error?.status !== 422 && 15_000,
  });
}
