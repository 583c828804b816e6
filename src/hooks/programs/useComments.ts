import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import { createComment } from '@/api/generated';
import {
  listCommentsInfiniteOptions,
  listCommentsInfiniteQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { cursorPagingOptions } from '@/api/queryOptions';
import { useLiveEvent } from '@/hooks/messaging/useLiveEvent';
import { useSubmissionId } from '@/hooks/useSubmissionId';

function useRefreshComments(profileId: string): () => Promise<void> {
  const queryClient = useQueryClient();
  const queryKey = listCommentsInfiniteQueryKey({ path: { profile_id: profileId } });
  return () => queryClient.invalidateQueries({ queryKey });
}

/** Newest first, and kept current by live events. */
export function useComments(profileId: string) {
  const refreshComments = useRefreshComments(profileId);
  useLiveEvent('comment', (changedProfileId) => {
    if (changedProfileId === null || changedProfileId === profileId) void refreshComments();
  });

  const path = { profile_id: profileId };
  return useInfiniteQuery({
    ...listCommentsInfiniteOptions({ path }),
    ...cursorPagingOptions,
    initialPageParam: { path },
    // No event arrives for a student who is not on screen.
    staleTime: 0,
  });
}

/** `onPosted` also runs when the caller has unmounted in the meantime. */
export function usePostComment(
  profileId: string,
  { onPosted }: { onPosted: (body: string) => void },
) {
  const submissionId = useSubmissionId();
  const refreshComments = useRefreshComments(profileId);

  return useMutation({
    mutationFn: (body: string) =>
      createComment({
        path: { profile_id: profileId },
        body: { id: submissionId.getId({ profileId, body }), body },
      }),
    onSuccess(_response, body) {
      submissionId.reset();
      onPosted(body);
      return refreshComments();
    },
  });
}
