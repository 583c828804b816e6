import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { RequestStatus } from '@/api/generated';
import {
  getInboxSummaryOptions,
  listRequestsInfiniteOptions,
  listThreadsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { cursorPagingOptions } from '@/api/queryOptions';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useIsVerified } from '@/hooks/accounts/useIsVerified';
import { isFamilyRole } from '@/utils/roles';

export function useHasInbox(): boolean {
  const { role } = useCurrentUser();
  const isVerified = useIsVerified();
  return isFamilyRole(role) || (role === 'recruiter' && isVerified);
}

/** Covers all of a parent's students, so that nothing waits unseen behind the student switcher. */
export function useInboxSummary() {
  return useQuery({ ...getInboxSummaryOptions(), enabled: useHasInbox() });
}

export function useThreads() {
  return useInfiniteQuery({ ...listThreadsInfiniteOptions(), ...cursorPagingOptions });
}

export function useRequests(status: RequestStatus | undefined) {
  return useInfiniteQuery({
    ...listRequestsInfiniteOptions({ query: { status } }),
    ...cursorPagingOptions,
  });
}
