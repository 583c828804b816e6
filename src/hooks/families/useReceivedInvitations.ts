import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { findFamilyInvitation } from '@/api/generated';
import {
  acceptClaimInvitationMutation,
  acceptParentInvitationMutation,
  declineFamilyInvitationMutation,
  listFamilyInvitationsOptions,
  listFamilyInvitationsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';

/** The open invitations that are addressed to the signed-in email. */
export function useReceivedInvitations({ enabled }: { enabled: boolean }) {
  return useQuery({ ...listFamilyInvitationsOptions(), enabled, select: ({ items }) => items });
}

export function useInvitationByCode(code: string) {
  return useQuery({
    queryKey: ['findFamilyInvitation', code],
    queryFn: async ({ signal }) => (await findFamilyInvitation({ body: { code }, signal })).data,
    // A code works once, so a cached answer must not outlive the screen.
    gcTime: 0,
  });
}

export function useInvitationAnswers() {
  const queryClient = useQueryClient();
  const onSettled = () =>
    void queryClient.invalidateQueries({ queryKey: listFamilyInvitationsQueryKey() });

  return {
    acceptAsParent: useMutation({ ...acceptParentInvitationMutation(), onSettled }),
    acceptAsStudent: useMutation({ ...acceptClaimInvitationMutation(), onSettled }),
    decline: useMutation({ ...declineFamilyInvitationMutation(), onSettled }),
  };
}
