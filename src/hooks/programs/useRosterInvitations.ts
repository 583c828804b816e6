import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import {
  resendRosterInvitation,
  withdrawRosterInvitation,
  type InviteStatus,
  type RosterRowInput,
} from '@/api/generated';
import { listRosterInvitationsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { cursorPagingOptions } from '@/api/queryOptions';

import { useRefreshPrograms } from './useRefreshPrograms';

export function useRosterInvitations(query: { status: InviteStatus; search: string }) {
  return useInfiniteQuery({
    ...listRosterInvitationsInfiniteOptions({ query }),
    ...cursorPagingOptions,
    // Emails bounce in the background, moments after an import.
    staleTime: 0,
  });
}

export function useResendInvitation(invitationId: string) {
  return useMutation({
    mutationFn: (body: RosterRowInput) =>
      resendRosterInvitation({ path: { invitation_id: invitationId }, body }),
    onSuccess: useRefreshPrograms(),
  });
}

export function useWithdrawInvitation(invitationId: string) {
  return useMutation({
    mutationFn: () => withdrawRosterInvitation({ path: { invitation_id: invitationId } }),
    onSuccess: useRefreshPrograms(),
  });
}
