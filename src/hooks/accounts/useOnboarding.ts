import { useMutation } from '@tanstack/react-query';

import {
  onboardParentMutation,
  onboardStaffMutation,
  onboardStudentMutation,
  resubmitMembershipMutation,
} from '@/api/generated/@tanstack/react-query.gen';

import { useSetCurrentUser } from './useCurrentUserQuery';

export function useOnboardStudent() {
  return useMutation({ ...onboardStudentMutation(), onSuccess: useSetCurrentUser() });
}

export function useOnboardParent() {
  return useMutation({ ...onboardParentMutation(), onSuccess: useSetCurrentUser() });
}

export function useOnboardStaff() {
  return useMutation({ ...onboardStaffMutation(), onSuccess: useSetCurrentUser() });
}

export function useResubmitMembership() {
  return useMutation({ ...resubmitMembershipMutation(), onSuccess: useSetCurrentUser() });
}
