import { useQuery } from '@tanstack/react-query';

import { getMediaOptions } from '@/api/generated/@tanstack/react-query.gen';

/**
 * Fetches the item once for each viewing. The signed URL in a cached profile may have expired, and
 * a new URL in the middle of playback would restart the player.
 */
export function usePlayableMedia(mediaId: string) {
  return useQuery({
    ...getMediaOptions({ path: { media_id: mediaId } }),
    staleTime: Infinity,
    gcTime: 0,
  });
}
