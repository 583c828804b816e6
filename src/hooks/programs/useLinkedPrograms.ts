import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  acceptProgramInvitation,
  dismissProgramInvitation,
  findProgramInvitation,
  leaveProgram,
  type JoinRequest,
} from '@/api/generated';
import {
  findProgramInvitationMutation,
  getLinkedProgramsOptions,
  listProgramInvitationsOptions,
} from '@/api/generated/@tanstack/react-query.gen';

import { useRefreshPrograms } from './useRefreshPrograms';

export function useLinkedPrograms(profileId: string) {
  // The answer depends on the profile's visibility, which another screen changes.
  return useQuery({
    ...getLinkedProgramsOptions({ path: { profile_id: profileId } }),
    staleTime: 0,
  });
}

/** The open invitations that are addressed to the signed-in email. */
export function useProgramInvitations() {
  return useQuery(listProgramInvitationsOptions());
}

export function useFindInvitation() {
  return useMutation(findProgramInvitationMutation());
}

export function useInvitationByCode(code: string) {
  return useQuery({
    queryKey: ['findProgramInvitation', code],
    queryFn: async ({ signal }) => (await findProgramInvitation({ body: { code }, signal })).data,
    // A code works once, so it is looked up once and the answer ends with the screen.
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useJoinProgram(invitationId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: JoinRequest) =>
      acceptProgramInvitation({ path: { invitation_id: invitationId }, body }),
    // Joining can change the profile's visibility, which the account and profile queries hold.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

export function useDismissInvitation(invitationId: string) {
  return useMutation({
    mutationFn: () => dismissProgramInvitation({ path: { invitation_id: invitationId } }),
    onSuccess: useRefreshPrograms(),
  });
}

export function useLeaveProgram(profileId: string) {
  return useMutation({
    mutationFn: (organizationId: string) =>
      leaveProgram({ path: { profile_id: profileId, organization_id: organizationId } }),
    onSuccess: useRefreshPrograms(),
  });
}
