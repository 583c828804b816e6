import { useEffect } from 'react';

import { useCurrentUser } from '@/contexts/CurrentUserContext';

import { useUpdateAccount } from './useAccountMutations';

/** Sends the phone's time zone once per start, so that reminders arrive in the user's daytime. */
export function useTimeZoneSync(): void {
  const storedTimeZone = useCurrentUser().timeZone;
  const { mutate: updateAccount, isIdle } = useUpdateAccount();

  useEffect(() => {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    if (isIdle && timeZone !== storedTimeZone) updateAccount({ body: { timeZone } });
  }, [isIdle, storedTimeZone, updateAccount]);
}
