import { infiniteQueryOptions, type InfiniteData, type QueryClient } from '@tanstack/react-query';

import {
  listSavedProfiles,
  searchProfiles,
  type ListSavedProfilesData,
  type PageProfileCard,
  type ProfileCard,
  type SearchProfilesData,
} from '@/api/generated';
import {
  countFollowUpdatesQueryKey,
  getProfileCardQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';

/** Identifies a list of cards. It is serializable, so that a route can carry it. */
export type CardListSource =
  | { kind: 'search'; query: SearchProfilesData['query'] }
  | { kind: 'saved'; query: ListSavedProfilesData['query'] };

const CARD_LISTS_KEY = ['profileCards'];

/** One key prefix for search results and saved lists lets a change reach a card in all of them. */
export function getCardListOptions(source: CardListSource) {
  return infiniteQueryOptions({
    queryKey: [...CARD_LISTS_KEY, source.kind, source.query],
    queryFn: async ({ pageParam: cursor, signal }): Promise<PageProfileCard> => {
      const response = await (source.kind === 'search'
        ? searchProfiles({ query: { ...source.query, cursor }, signal })
        : listSavedProfiles({ query: { ...source.query, cursor }, signal }));
      return response.data;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    // A cached page may hold a profile that has since been hidden.
    staleTime: 0,
  });
}

function updateCardLists(
  queryClient: QueryClient,
  updateItems: (items: ProfileCard[]) => ProfileCard[],
): void {
  queryClient.setQueriesData<InfiniteData<PageProfileCard>>(
    { queryKey: CARD_LISTS_KEY },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
      },
  );
}

/** Patches one card in every cached list, without a refetch that could reorder the results. */
export function patchCachedCard(
  queryClient: QueryClient,
  profileId: string,
  patch: Partial<ProfileCard>,
): void {
  const patchCard = (card: ProfileCard) => (card.id === profileId ? { ...card, ...patch } : card);
  updateCardLists(queryClient, (items) => items.map(patchCard));
  queryClient.setQueryData<ProfileCard>(
    getProfileCardQueryKey({ path: { profile_id: profileId } }),
    (card) => card && patchCard(card),
  );
}

/** Keeps a refetch that predates a change from overwriting it. First and next pages still load. */
export function cancelCardListRefetches(queryClient: QueryClient): Promise<void> {
  return queryClient.cancelQueries({
    queryKey: CARD_LISTS_KEY,
    predicate: ({ state }) => state.data !== undefined && !state.fetchMeta?.fetchMore,
  });
}

export function removeCachedCard(queryClient: QueryClient, profileId: string): void {
  updateCardLists(queryClient, (items) => items.filter(({ id }) => id !== profileId));
  refreshCardLists(queryClient);
}

export function refreshCardLists(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: [...CARD_LISTS_KEY, 'search'] });
  void queryClient.invalidateQueries({ queryKey: [{ _id: 'countMatches' }] });
  refreshSavedLists(queryClient);
}

export function refreshSavedLists(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: [...CARD_LISTS_KEY, 'saved'] });
  void queryClient.invalidateQueries({ queryKey: countFollowUpdatesQueryKey() });
}
