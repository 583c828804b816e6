import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  correctBirthDateMutation,
  reinstateSubjectMutation,
  rejectMembershipMutation,
  removeReportedLinkMutation,
  removeReportedMediaMutation,
  resolveReportMutation,
  verifyMembershipMutation,
} from '@/api/generated/@tanstack/react-query.gen';

const ADMIN_QUERY_IDS = [
  'getQueueCounts',
  'getReport',
  'listMemberships',
  'listReports',
  'listSuspensions',
];

/** Every action refetches the queues, also on failure: another admin may have acted first. */
function useQueueRefresh() {
  const queryClient = useQueryClient();
  return {
    onSettled: () =>
      Promise.all(
        ADMIN_QUERY_IDS.map((_id) => queryClient.invalidateQueries({ queryKey: [{ _id }] })),
      ),
  };
}

export function useVerifyMembership() {
  return useMutation({ ...verifyMembershipMutation(), ...useQueueRefresh() });
}

export function useRejectMembership() {
  return useMutation({ ...rejectMembershipMutation(), ...useQueueRefresh() });
}

export function useResolveReport() {
  return useMutation({ ...resolveReportMutation(), ...useQueueRefresh() });
}

export function useCorrectBirthDate() {
  return useMutation({ ...correctBirthDateMutation(), ...useQueueRefresh() });
}

export function useRemoveReportedLink() {
  return useMutation({ ...removeReportedLinkMutation(), ...useQueueRefresh() });
}

export function useRemoveReportedMedia() {
  return useMutation({ ...removeReportedMediaMutation(), ...useQueueRefresh() });
}

export function useReinstateSubject() {
  return useMutation({ ...reinstateSubjectMutation(), ...useQueueRefresh() });
}
