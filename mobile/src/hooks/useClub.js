import { useQuery } from '@tanstack/react-query';
import { badges, club } from '../api/account';
import { useSession } from '../stores/session';
import { formatCents } from '../utils/money';
import { useRead } from './useRead';

export function useClub() {
  const enabled = useSession(({ token }) => Boolean(token));
  return useQuery({ ...club, enabled, staleTime: 60_000 }).data ?? {};
}

/** Gives a function that writes cents in the club's currency. */
export function useMoney() {
  const { currency } = useClub();
  return (cents) => formatCents(cents, currency);
}

export const useBadges = () =>
  useRead({ ...badges, staleTime: 10_000, refetchInterval: 60_000 }).data ?? {};
