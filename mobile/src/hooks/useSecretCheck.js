import { useQuery } from '@tanstack/react-query';

/** Whether a code or a link still works. The answer is never stored. */
export const useSecretCheck = (check, secret) =>
  useQuery({
    queryKey: ['secret', secret],
    queryFn: () => check(secret),
    meta: { isFleeting: true },
    gcTime: 0,
  });
