import { useQuery } from '@tanstack/react-query';

import { countFollowUpdatesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useIsVerified } from '@/hooks/accounts/useIsVerified';

const POLL_INTERVAL_MS = 60_000;

/** The number of followed profiles that changed since the recruiter last opened them. */
export function useFollowUpdateCount(): number {
  const { data } = useQuery({
    ...countFollowUpdatesOptions(),
    enabled: useIsVerified(),
    refetchInterval: POLL_INTERVAL_MS,
  });
  return data?.count ?? 0;
}
