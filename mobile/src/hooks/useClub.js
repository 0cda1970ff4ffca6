import { useQuery } from '@tanstack/react-query';
import { badges, club } from '../api/account';
import { useSession } from '../stores/session';
import { formatCents } from '../utils/money';
import { useRead } from './useRead';

const untilKnown = ({ state }) => (state.data ? false : 3000);

export function useClub() {
  const enabled = useSession(({ token }) => Boolean(token));
  const { data } = useQuery({
    ...club,
    enabled,
    staleTime: 60_000,
    refetchInterval: untilKnown,
  });
  return data ?? {};
}

/** Gives a function that writes cents in the club's currency, and no figure until that is known. */
export function useMoney() {
  const { currency } = useClub();
  return (cents) => (currency ? formatCents(cents, currency) : '…');
}

export const useBadges = () =>
  useRead({ ...badges, staleTime: 10_000, refetchInterval: 60_000 }).data ?? {};
