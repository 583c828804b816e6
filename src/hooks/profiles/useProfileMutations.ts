import { useMutation } from '@tanstack/react-query';

import type { ProfileDetail } from '@/api/generated';
import {
  updateBirthDateMutation,
  updateVisibilityMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { useRefreshCurrentUser } from '@/hooks/accounts/useCurrentUserQuery';

import { useCacheProfile } from './useProfile';

/** `GET /me` repeats each student's visibility and age-based permissions. */
function useCacheProfileAndRefreshUser(): (profile: ProfileDetail) => Promise<void> {
  const cacheProfile = useCacheProfile();
  const refreshCurrentUser = useRefreshCurrentUser();

  return async (profile) => {
    await cacheProfile(profile);
    void refreshCurrentUser();
  };
}

export function useUpdateVisibility() {
  return useMutation({ ...updateVisibilityMutation(), onSuccess: useCacheProfileAndRefreshUser() });
}

export function useUpdateBirthDate() {
  return useMutation({ ...updateBirthDateMutation(), onSuccess: useCacheProfileAndRefreshUser() });
}
