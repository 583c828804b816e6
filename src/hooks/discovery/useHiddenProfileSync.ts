import { useQueryClient } from '@tanstack/react-query';

import { getProfileViewQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { useLiveEvent } from '@/hooks/messaging/useLiveEvent';
import { refreshCardLists, removeCachedCard } from '@/services/discovery/cardQueries';

/** Takes a profile off the screen as soon as the recruiter may no longer see it. */
export function useHiddenProfileSync(): void {
  const queryClient = useQueryClient();

  useLiveEvent('profile_hidden', (profileId) => {
    if (profileId === null) {
      refreshCardLists(queryClient);
      void queryClient.invalidateQueries({ queryKey: [{ _id: 'getProfileView' }] });
      return;
    }
    removeCachedCard(queryClient, profileId);
    void queryClient.resetQueries({
      queryKey: getProfileViewQueryKey({ path: { profile_id: profileId } }),
    });
  });
}
