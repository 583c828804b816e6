import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Outreach } from '@/api/generated';
import {
  createDeadlineMutation,
  createShareLinkMutation,
  deleteApplicationMutation,
  deleteRecommendationMutation,
  getOutreachOptions,
  getOutreachQueryKey,
  revokeShareLinkMutation,
  saveApplicationMutation,
  saveRecommendationMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { persistedQueryOptions } from '@/api/queryOptions';
import { invalidateTasks } from '@/services/tracker/taskCache';

export function useOutreach(profileId: string) {
  const query = useQuery({
    ...getOutreachOptions({ path: { profile_id: profileId } }),
    ...persistedQueryOptions,
  });
  const { refetch } = query;

  // Visibility and parent links decide which share links work, and other screens change those.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return query;
}

/** Each mutation answers with the whole outreach, which replaces the cached copy. */
export function useOutreachMutations(profileId: string) {
  const queryClient = useQueryClient();

  function cacheOutreach(outreach: Outreach) {
    const queryKey = getOutreachQueryKey({ path: { profile_id: profileId } });
    // A refetch that started before the change would otherwise overwrite it.
    void queryClient.cancelQueries({ queryKey }, { revert: false, silent: true });
    queryClient.setQueryData(queryKey, outreach);
  }

  // Closing or deleting an application also removes its deadlines from the task list.
  function cacheOutreachAndTasks(outreach: Outreach) {
    cacheOutreach(outreach);
    void invalidateTasks(queryClient, profileId);
  }

  return {
    saveApplication: useMutation({
      ...saveApplicationMutation(),
      onSuccess: cacheOutreachAndTasks,
    }),
    deleteApplication: useMutation({
      ...deleteApplicationMutation(),
      onSuccess: cacheOutreachAndTasks,
    }),
    createDeadline: useMutation({
      ...createDeadlineMutation(),
      onSuccess: () => invalidateTasks(queryClient, profileId),
    }),
    createShareLink: useMutation({ ...createShareLinkMutation(), onSuccess: cacheOutreach }),
    revokeShareLink: useMutation({ ...revokeShareLinkMutation(), onSuccess: cacheOutreach }),
    saveRecommendation: useMutation({ ...saveRecommendationMutation(), onSuccess: cacheOutreach }),
    deleteRecommendation: useMutation({
      ...deleteRecommendationMutation(),
      onSuccess: cacheOutreach,
    }),
  };
}
