import { getAccessToken } from '@/api/client';
import { signOut } from '@/api/generated';
import { useConfirm, type ConfirmOptions } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { countUnsyncedChanges } from '@/services/signOutHandlers';
import { formatCount } from '@/utils/numbers';

function getPrompt(unsyncedCount: number): ConfirmOptions {
  if (unsyncedCount === 0) {
    return {
      title: 'Sign out?',
      message: 'To come back, we’ll email you a new code.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: 'Sign out and lose changes?',
    message: `You have ${formatCount(unsyncedCount, 'change')} saved only on this phone. Stay signed in and go online to keep your work.`,
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}

/** Returns a function that asks for confirmation and then signs out. */
export function useSignOut(): () => Promise<void> {
  const confirm = useConfirm();
  const { endSession } = useSession();

  return async () => {
    if (!(await confirm(getPrompt(countUnsyncedChanges())))) return;
    // Not awaited: a shared phone must be able to sign out without a connection.
    void signOut({ headers: { Authorization: `Bearer ${getAccessToken()}` }, throwOnError: false });
    await endSession();
  };
}
