import type { Query, QueryClient } from '@tanstack/react-query';

import {
  getOutreachOptions,
  getProfileOptions,
  getProfileViewOptions,
  getProfileViewsOptions,
  listProfileMediaOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { persistedQueryOptions } from '@/api/queryOptions';
import { getTasksQueryOptions } from '@/services/tracker/taskCache';

interface ProfileQueryKey {
  path?: { profile_id?: string };
  query?: { profileId?: string };
}

/** Stores what Home, Profile and Tracker show for `profileId`. A failed request is ignored. */
export async function prefetchStudent(queryClient: QueryClient, profileId: string): Promise<void> {
  const request = { path: { profile_id: profileId } };

  // Home shows these two first, so the others must not compete with them.
  await Promise.all([
    queryClient.prefetchQuery({ ...getProfileOptions(request), ...persistedQueryOptions }),
    queryClient.prefetchQuery(getTasksQueryOptions(profileId)),
  ]);
  await Promise.all([
    queryClient.prefetchQuery({ ...getProfileViewsOptions(request), ...persistedQueryOptions }),
    queryClient.prefetchQuery({ ...getProfileViewOptions(request), ...persistedQueryOptions }),
    queryClient.prefetchQuery({ ...listProfileMediaOptions(request), ...persistedQueryOptions }),
    queryClient.prefetchQuery({ ...getOutreachOptions(request), ...persistedQueryOptions }),
  ]);
}

function getQueryProfileId({ queryKey }: Query): string | undefined {
  const { path, query } = queryKey[0] as ProfileQueryKey;
  return path?.profile_id ?? query?.profileId;
}

/** Deletes the cached data of every profile that is not in `linkedProfileIds`. */
export function removeUnlinkedStudents(queryClient: QueryClient, linkedProfileIds: string[]): void {
  queryClient.removeQueries({
    predicate(query) {
      const profileId = getQueryProfileId(query);
      return profileId !== undefined && !linkedProfileIds.includes(profileId);
    },
  });
}
