import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { ProfileDetail } from '@/api/generated';
import {
  getProfileOptions,
  getProfileQueryKey,
  getProfileViewOptions,
  getProfileViewQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { persistedQueryOptions } from '@/api/queryOptions';
import { useIsOnline } from '@/hooks/useIsOnline';

/** The family's copy of a profile: every section, its completeness and the caller's permissions. */
export function useProfile(profileId: string) {
  return useQuery({
    ...getProfileOptions({ path: { profile_id: profileId } }),
    ...persistedQueryOptions,
  });
}

/** The family's own profile in the recruiter's schema. */
export function useProfilePreview(profileId: string) {
  return useQuery({
    ...getProfileViewOptions({ path: { profile_id: profileId } }),
    ...persistedQueryOptions,
    // The preview claims to be exact, and another family member may have edited the profile.
    staleTime: 0,
  });
}

export function useIsReadOnly(profile: ProfileDetail): boolean {
  return !useIsOnline() || !profile.canEdit;
}

/** Returns a function that caches the profile with which a mutation answered. */
export function useCacheProfile(): (profile: ProfileDetail) => Promise<void> {
  const queryClient = useQueryClient();

  return async (profile) => {
    const options = { path: { profile_id: profile.id } };
    // A fetch that started before the mutation would overwrite the result with older data.
    await queryClient.cancelQueries({ queryKey: getProfileQueryKey(options) });
    queryClient.setQueryData(getProfileQueryKey(options), profile);
    void queryClient.invalidateQueries({ queryKey: getProfileViewQueryKey(options) });
  };
}
