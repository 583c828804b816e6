import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';

import { blockRecruiter, unblockRecruiter } from '@/api/generated';
import { listBlocksInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { cursorPagingOptions } from '@/api/queryOptions';
import { useConfirm, useToast } from '@/components/ui';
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
  const confirm = useConfirm();
  const toast = useToast();

  async function sendAction(
    action: typeof blockRecruiter | typeof unblockRecruiter,
    recruiterId: string,
    successMessage: string,
  ) {
    try {
      await action({ path: { profile_id: profileId, recruiter_id: recruiterId } });
      toast.showSuccess(successMessage);
      await invalidateRequests(queryClient);
    } catch (error) {
      toast.showError(error);
    }
  }

  return {
    async block({ id, displayName }: Recruiter) {
      const isConfirmed = await confirm({
        title: `Block ${displayName}?`,
        message:
          'They won’t be able to find the profile or write again. We don’t tell them: the profile just looks private.',
        confirmLabel: 'Block',
        isDestructive: true,
      });
      if (isConfirmed) await sendAction(blockRecruiter, id, `${displayName} is blocked`);
    },

    async unblock({ id, displayName }: Recruiter) {
      const isConfirmed = await confirm({
        title: `Unblock ${displayName}?`,
        message:
          'They can see the profile again whenever other recruiters can. Ended conversations stay ended.',
        confirmLabel: 'Unblock',
      });
      if (isConfirmed) await sendAction(unblockRecruiter, id, `${displayName} is unblocked`);
    },
  };
}
