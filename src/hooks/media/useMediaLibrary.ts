import { useQuery } from '@tanstack/react-query';

import { listProfileMediaOptions } from '@/api/generated/@tanstack/react-query.gen';
import { persistedQueryOptions } from '@/api/queryOptions';
import { PROCESSING_POLL_INTERVAL_MS } from '@/services/media/mediaCache';

/** The family's view of a profile's media. It polls while the server is processing an item. */
export function useMediaLibrary(profileId: string) {
  return useQuery({
    ...listProfileMediaOptions({ path: { profile_id: profileId } }),
    ...persistedQueryOptions,
    // The cached copy is for offline use. An upload may have finished while the app was closed.
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.items.some(({ status }) => status === 'uploading')
        ? PROCESSING_POLL_INTERVAL_MS
        : false,
  });
}
