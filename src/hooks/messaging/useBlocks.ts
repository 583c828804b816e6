import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';

import { blockRecruiter, unblockRecruiter } from '@/api/generated';
import { listBlocksInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { cursorPagingOptions } from '@/api/queryOptions';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { invalidateRequests } from '@/services/messaging/inboxCache';

interface Recruiter {
  id: string;
  displayName: string;
}

export function useBlocks(profileId: string) {
  const path = { profile_id: profileId };
  return useInfiniteQuery({
    ...listBlocksInfiniteOptions({ path }),
    ...cursorPagingOptions,
    initialPageParam: { path },
  });
}

/** Each action asks for confirmation and reports its outcome in a toast. */
export function useBlockActions(profileId: string) {
  const queryClient = useQueryClient();
  const runConfirmedAction = useConfirmedAction();

  async function sendAction(
    action: typeof blockRecruiter | typeof unblockRecruiter,
    recruiterId: string,
  ) {
    await action({ path: { profile_id: profileId, recruiter_id: recruiterId } });
    await invalidateRequests(queryClient);
  }

  return {
    block: ({ id, displayName }: Recruiter) =>
      runConfirmedAction({
        prompt: {
          title: `Block ${displayName}?`,
          message:
            'They won’t be able to find the profile or write again. We don’t tell them: the profile just looks private.',
          confirmLabel: 'Block',
          isDestructive: true,
        },
        perform: () => sendAction(blockRecruiter, id),
        successMessage: `${displayName} is blocked`,
      }),

    unblock: ({ id, displayName }: Recruiter) =>
      runConfirmedAction({
        prompt: {
          title: `Unblock ${displayName}?`,
          message:
            'They can see the profile again whenever other recruiters can. Ended conversations stay ended.',
          confirmLabel: 'Unblock',
        },
        perform: () => sendAction(unblockRecruiter, id),
        successMessage: `${displayName} is unblocked`,
      }),
  };
}
