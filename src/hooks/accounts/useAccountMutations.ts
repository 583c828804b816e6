import { useMutation } from '@tanstack/react-query';

import {
  verifyEmailChangeMutation,
  deleteMeMutation,
  deleteProfileMutation,
  startEmailChangeMutation,
  updateMeMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { useSession } from '@/contexts/SessionContext';

import { useRefreshCurrentUser, useSetCurrentUser } from './useCurrentUserQuery';

export function useUpdateAccount() {
  return useMutation({
    ...updateMeMutation(),
    // Updates run one at a time, so a slow answer cannot overwrite a later one.
    scope: { id: 'updateMe' },
    onSuccess: useSetCurrentUser(),
  });
}

export function useStartEmailChange() {
  return useMutation(startEmailChangeMutation());
}

export function useVerifyEmailChange() {
  return useMutation({ ...verifyEmailChangeMutation(), onSuccess: useSetCurrentUser() });
}

interface DeletionCallbacks {
  /** Runs before the account state changes, which can unmount the calling screen. */
  onDeleted: () => void;
}

export function useDeleteAccount({ onDeleted }: DeletionCallbacks) {
  const { endSession } = useSession();
  return useMutation({
    ...deleteMeMutation(),
    async onSuccess() {
      onDeleted();
      await endSession();
    },
  });
}

export function useDeleteStudent({ onDeleted }: DeletionCallbacks) {
  const refreshCurrentUser = useRefreshCurrentUser();
  return useMutation({
    ...deleteProfileMutation(),
    async onSuccess() {
      onDeleted();
      await refreshCurrentUser();
    },
  });
}
