import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getCardListOptions, type CardListSource } from '@/services/discovery/cardQueries';

/** The next page is requested when this few profiles remain. */
const PREFETCH_DISTANCE = 3;

/** The profiles before and after `profileId` in the list that it was opened from. */
export function useAdjacentProfiles(source: CardListSource, profileId: string) {
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...getCardListOptions(source),
    // Reads the list as the recruiter left it: a refetch could reorder it.
    enabled: false,
  });

  // Only grows, so that unsaving the open profile does not lose its position in a saved list.
  const [profileIds, setProfileIds] = useState<string[]>([]);
  const listedIds = data?.pages.flatMap((page) => page.items.map(({ id }) => id)) ?? [];
  const mergedIds = [...new Set([...profileIds, ...listedIds])];
  if (mergedIds.length > profileIds.length) setProfileIds(mergedIds);

  const index = mergedIds.indexOf(profileId);
  const isNearEnd = mergedIds.length - index <= PREFETCH_DISTANCE;
  useEffect(() => {
    if (isNearEnd && hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [isNearEnd, hasNextPage, fetchNextPage, profileId]);

  return {
    previousId: index > 0 ? mergedIds[index - 1] : undefined,
    nextId: index >= 0 ? mergedIds.at(index + 1) : undefined,
  };
}
