import { useQuery } from '@tanstack/react-query';

import { getProfileViewsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { persistedQueryOptions } from '@/api/queryOptions';

export function useProfileViews(profileId: string) {
  return useQuery({
    ...getProfileViewsOptions({ path: { profile_id: profileId } }),
    ...persistedQueryOptions,
  });
}
