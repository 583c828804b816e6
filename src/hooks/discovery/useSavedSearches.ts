import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  createSavedSearchMutation,
  deleteSavedSearchMutation,
  listSavedSearchesQueryKey,
  markSavedSearchViewedMutation,
} from '@/api/generated/@tanstack/react-query.gen';

function useRefreshSavedSearches(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: listSavedSearchesQueryKey() });
}

export function useCreateSavedSearch() {
  return useMutation({ ...createSavedSearchMutation(), onSuccess: useRefreshSavedSearches() });
}

export function useDeleteSavedSearch() {
  return useMutation({ ...deleteSavedSearchMutation(), onSuccess: useRefreshSavedSearches() });
}

export function useMarkSavedSearchViewed() {
  return useMutation({ ...markSavedSearchViewedMutation(), onSuccess: useRefreshSavedSearches() });
}
