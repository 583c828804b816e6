import { useMutation, usePrefetchQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getErrorStatus } from '@/api/errors';
import {
  getContactStatusOptions,
  getProfileCardOptions,
  getProfileViewOptions,
  recordProfileVisitMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import {
  patchCachedCard,
  refreshSavedLists,
  removeCachedCard,
} from '@/services/discovery/cardQueries';

/** Loads a profile and the recruiter's own state for it, and records the visit. */
export function useRecruiterProfile(profileId: string) {
  const queryClient = useQueryClient();
  const options = { path: { profile_id: profileId } };
  const viewQuery = useQuery({ ...getProfileViewOptions(options), staleTime: 0 });
  const cardQuery = useQuery(getProfileCardOptions(options));
  // The contact button mounts only after the profile has loaded.
  usePrefetchQuery(getContactStatusOptions(options));
  const { mutate: recordVisit } = useMutation({
    ...recordProfileVisitMutation(),
    onSuccess: (_data, { path }) => {
      patchCachedCard(queryClient, path.profile_id, { isViewed: true, hasUpdate: false });
      refreshSavedLists(queryClient);
    },
  });

  // A cached copy does not count as a visit: it may predate the change that the badge announces.
  const isFresh = viewQuery.isSuccess && viewQuery.isFetchedAfterMount;
  const viewedVersion = isFresh ? viewQuery.data.updatedAt : undefined;
  useEffect(() => {
    if (viewedVersion) recordVisit({ path: { profile_id: profileId } });
  }, [viewedVersion, profileId, recordVisit]);

  const isUnavailable = getErrorStatus(viewQuery.error) === 404;
  useEffect(() => {
    if (isUnavailable) removeCachedCard(queryClient, profileId);
  }, [isUnavailable, profileId, queryClient]);

  return {
    viewQuery,
    card: cardQuery.data,
    isUnavailable,
    refresh: () => Promise.all([viewQuery.refetch(), cardQuery.refetch()]),
  };
}
