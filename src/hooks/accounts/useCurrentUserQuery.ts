import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Me } from '@/api/generated';
import { getMeOptions, getMeQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { persistedQueryOptions } from '@/api/queryOptions';

const WAITING_POLL_INTERVAL_MS = 20_000;

/** True while the user's next step depends on an admin's review or a parent's acceptance. */
function isWaitingForSomeoneElse(user: Me | undefined): boolean {
  return user?.membership?.status === 'pending' || user?.setupStep === 'parent_invite';
}

export function useCurrentUserQuery() {
  return useQuery({
    ...getMeOptions(),
    ...persistedQueryOptions,
    refetchInterval: ({ state }) => isWaitingForSomeoneElse(state.data) && WAITING_POLL_INTERVAL_MS,
  });
}

/** Returns a function that refetches `GET /me`, for changes to students, links or membership. */
export function useRefreshCurrentUser(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: getMeQueryKey() }),
    [queryClient],
  );
}

/** Returns a function that stores the user with which a mutation answered. */
export function useSetCurrentUser(): (user: Me) => void {
  const queryClient = useQueryClient();
  return useCallback((user) => void queryClient.setQueryData(getMeQueryKey(), user), [queryClient]);
}
