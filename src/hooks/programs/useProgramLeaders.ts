import { useMutation, useQuery } from '@tanstack/react-query';

import { acceptLeaderInvitation, inviteLeader, withdrawLeaderInvitation } from '@/api/generated';
import {
  listLeaderInvitationsOptions,
  listProgramLeadersOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { useRefreshCurrentUser } from '@/hooks/accounts/useCurrentUserQuery';

import { useRefreshPrograms } from './useRefreshPrograms';

export function useProgramLeaders() {
  return useQuery(listProgramLeadersOptions());
}

export function useInviteLeader() {
  return useMutation({
    mutationFn: (email: string) => inviteLeader({ body: { email } }),
    onSuccess: useRefreshPrograms(),
  });
}

export function useWithdrawLeaderInvitation() {
  return useMutation({
    mutationFn: (invitationId: string) =>
      withdrawLeaderInvitation({ path: { invitation_id: invitationId } }),
    onSuccess: useRefreshPrograms(),
  });
}

export function useLeaderInvitations() {
  return useQuery(listLeaderInvitationsOptions());
}

export function useAcceptLeaderInvitation() {
  const refreshCurrentUser = useRefreshCurrentUser();
  const refreshPrograms = useRefreshPrograms();
  return useMutation({
    mutationFn: (invitationId: string) =>
      acceptLeaderInvitation({ path: { invitation_id: invitationId } }),
    async onSuccess() {
      await refreshCurrentUser();
      await refreshPrograms();
    },
  });
}
