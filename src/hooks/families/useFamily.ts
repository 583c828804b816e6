import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  inviteParent,
  inviteStudentToClaim,
  unlinkParent,
  withdrawFamilyInvitation,
  type SentFamilyInvitation,
} from '@/api/generated';
import { getFamilyOptions, getFamilyQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { useRefreshCurrentUser } from '@/hooks/accounts/useCurrentUserQuery';
import { useSubmissionId } from '@/hooks/useSubmissionId';

export type InvitationDraft = Pick<SentFamilyInvitation, 'kind' | 'email' | 'canEdit'>;

export function useFamily(profileId: string) {
  // Another device may have accepted an invitation since the last visit.
  return useQuery({ ...getFamilyOptions({ path: { profile_id: profileId } }), staleTime: 0 });
}

function useRefreshFamily(profileId: string): () => Promise<void> {
  const queryClient = useQueryClient();
  const queryKey = getFamilyQueryKey({ path: { profile_id: profileId } });
  return () => queryClient.invalidateQueries({ queryKey });
}

/** Sending to an address again replaces its earlier invitation. */
export function useSendInvitation(profileId: string) {
  const submissionId = useSubmissionId();
  const refreshFamily = useRefreshFamily(profileId);
  const path = { profile_id: profileId };

  return useMutation({
    mutationFn({ kind, email, canEdit }: InvitationDraft) {
      const id = submissionId.getId({ profileId, kind, email, canEdit });
      return kind === 'parent'
        ? inviteParent({ path, body: { id, email, canEdit } })
        : inviteStudentToClaim({ path, body: { id, email } });
    },
    onSuccess() {
      submissionId.reset();
      return refreshFamily();
    },
  });
}

export function useWithdrawInvitation(profileId: string) {
  return useMutation({
    mutationFn: (invitationId: string) =>
      withdrawFamilyInvitation({ path: { profile_id: profileId, invitation_id: invitationId } }),
    onSuccess: useRefreshFamily(profileId),
  });
}

/** `onUnlinked` runs before the refetches, which may unmount the caller. */
export function useUnlinkParent(profileId: string, { onUnlinked }: { onUnlinked: () => unknown }) {
  const refreshFamily = useRefreshFamily(profileId);
  const refreshCurrentUser = useRefreshCurrentUser();

  return useMutation({
    mutationFn: (linkId: string) =>
      unlinkParent({ path: { profile_id: profileId, link_id: linkId } }),
    async onSuccess() {
      onUnlinked();
      // In this order, a parent who left no longer observes the family when it is invalidated.
      await refreshCurrentUser();
      await refreshFamily();
    },
  });
}
