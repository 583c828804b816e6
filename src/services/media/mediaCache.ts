import { QueryObserver, type QueryClient } from '@tanstack/react-query';

import type { MediaLibrary, MediaResponse } from '@/api/generated';
import {
  getMediaOptions,
  getProfileQueryKey,
  getProfileViewQueryKey,
  listProfileMediaQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';

export const PROCESSING_POLL_INTERVAL_MS = 1_500;

/** Refetches everything that shows a profile's media or depends on it, such as completeness. */
export async function refreshProfileMedia(
  queryClient: QueryClient,
  profileId: string,
): Promise<void> {
  const options = { path: { profile_id: profileId } };
  void queryClient.invalidateQueries({ queryKey: getProfileQueryKey(options) });
  void queryClient.invalidateQueries({ queryKey: getProfileViewQueryKey(options) });
  await queryClient.invalidateQueries({ queryKey: listProfileMediaQueryKey(options) });
}

/** Lists an accepted upload at once, and refreshes its profile when processing ends. */
export function trackUploadedItem(queryClient: QueryClient, item: MediaResponse): void {
  queryClient.setQueryData<MediaLibrary>(
    listProfileMediaQueryKey({ path: { profile_id: item.profileId } }),
    (library) =>
      library && { ...library, items: [...library.items.filter(({ id }) => id !== item.id), item] },
  );

  const observer = new QueryObserver(queryClient, {
    ...getMediaOptions({ path: { media_id: item.id } }),
    refetchInterval: PROCESSING_POLL_INTERVAL_MS,
    staleTime: 0,
    gcTime: 0,
  });
  const unsubscribe = observer.subscribe(({ data, isFetchedAfterMount, isError }) => {
    if (!isError && (!isFetchedAfterMount || data?.status === 'uploading')) return;
    unsubscribe();
    void refreshProfileMedia(queryClient, item.profileId);
  });
}
