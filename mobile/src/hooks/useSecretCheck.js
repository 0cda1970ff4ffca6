import { useQuery } from '@tanstack/react-query';

/** Checks a code or a link. Each refusal counts as a guess, so none is repeated unasked. */
export const useSecretCheck = (check, secret) =>
  useQuery({
    queryKey: ['guess', secret],
    queryFn: () => check(secret),
    meta: { isFleeting: true },
    gcTime: 0,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
